import { expect, onTestFinished, test } from "vitest";
import { newEmail, signInByEmail } from "../testing";
import { startMailServer } from "../testing/mail.mjs";
import { SCRIPTED_SERVER } from "../testing/serverProcess";
import { outcome, processForTest, storageForTest } from "../testing/suite";

test("outside demo mode codes go by mail, receipts buy nothing, and the log holds nothing private", async () => {
  const [mail, { env }] = [await startMailServer(), await storageForTest()];
  onTestFinished(mail.close);
  const settings = { ...env, AUTH_SECRET: newEmail(), SMTP_URL: mail.url, MAIL_FROM: "stylist@example.com" };
  const server = await processForTest(settings, SCRIPTED_SERVER);
  const email = newEmail();
  const user = await signInByEmail(server.url, email, mail.lastCode);
  expect(mail.inbox).toEqual([{ to: [email], message: expect.stringContaining("From: stylist@example.com") }]);
  expect(outcome(await user.send("POST /auth/email/start", { email: `gone${email}` }))).toBe("502 mail_failed");

  expect(await user.ok("GET /capabilities")).toMatchObject({ codeInLog: false, purchases: false });
  await expect(user.goPremium()).rejects.toThrow("501 purchases_unavailable");
  await user.check();
  await user.refresh();
  expect(user.session.user.isPremium).toBe(false);

  await server.stop("SIGTERM");
  expect(server.output()).toContain('"url":"/checks"');
  const TOKEN_START = "eyJ";
  for (const secret of [
    `\\b${mail.lastCode()}\\b`,
    email,
    settings.AUTH_SECRET,
    TOKEN_START,
    "JFIF",
    "remoteAddress",
  ]) {
    expect(server.output()).not.toMatch(new RegExp(secret));
  }
});
