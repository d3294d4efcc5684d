import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { newEmail, signInByEmail } from "../testing";
import { SCRIPTED_SERVER } from "../testing/serverProcess";
import { outcome, processForTest, storageForTest } from "../testing/suite";

async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("gone") ? new Error(`<${address}>: no such mailbox`) : undefined),
    async onData(message, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo.map(({ address }) => address), message: await text(message) });
      done();
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  onTestFinished(() => smtp.close());
  return { inbox, url: `smtp://127.0.0.1:${listener.address().port}` };
}

test("outside demo mode codes go by mail, receipts buy nothing, and the log holds nothing private", async () => {
  const [mail, { env }] = [await startMailServer(), await storageForTest()];
  const settings = { ...env, AUTH_SECRET: newEmail(), SMTP_URL: mail.url, MAIL_FROM: "stylist@example.com" };
  const server = await processForTest(settings, SCRIPTED_SERVER);
  const email = newEmail();
  const mailedCode = () => /Enter (\d{6})/.exec(mail.inbox[0].message)[1];
  const user = await signInByEmail(server.url, email, mailedCode);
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
  for (const secret of [`\\b${mailedCode()}\\b`, email, settings.AUTH_SECRET, TOKEN_START, "JFIF", "remoteAddress"]) {
    expect(server.output()).not.toMatch(new RegExp(secret));
  }
});
