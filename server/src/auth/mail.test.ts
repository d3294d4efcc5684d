import { randomUUID } from "node:crypto";
import { afterAll, beforeEach, expect, test } from "vitest";
import { RATE_LIMITS } from "../rate-limits/limits";
import { newEmail, signInByEmail, TestClient } from "../testing";
import { startMailServer } from "../testing/mail.mjs";
import { outcome, serverForSuite } from "../testing/suite";

const mail = await startMailServer();
const server = serverForSuite({
  sendCode: undefined,
  env: { SMTP_URL: mail.url, MAIL_FROM: "stylist@example.com", RATE_LIMIT_SCALE: "1", LOG_LEVEL: "silent" },
});
beforeEach(() => void (mail.mode = "normal"));
afterAll(mail.close);

const post = async (path, body) => outcome(await new TestClient(server.url).send(`POST /auth/email/${path}`, body));
const signIn = async (email) => (await signInByEmail(server.url, email, mail.lastCode)).session.user;

test.each(["anna@müller.de", "a&b@example.com", "o'neil=x/y@example.com", "zoë@example.com", "иван@пример.рф"])(
  "%s gets its code and signs in",
  async (email) => {
    expect((await signIn(email)).email).toBe(email);
    expect(mail.inbox.at(-1).to).toEqual([email]);
  },
);

test("every spelling of an address is one account", async () => {
  const { id } = await signIn("jo@müller.de");
  for (const spelling of ["jo@xn--mller-kva.de", "JO@MU\u0308LLER.DE", "jo＠müller.de"]) {
    expect((await signIn(spelling)).id).toBe(id);
  }
});

test("a mailbox that does not exist is an error", async () => {
  expect(await post("start", { email: `gone${randomUUID()}@example.com` })).toBe("502 mail_failed");
});

test.each(["failing", "hanging"])(
  "a resend to a %s mail server leaves the first code working",
  { timeout: 30_000 },
  async (mode) => {
    const email = newEmail();
    await post("start", { email });
    const code = mail.lastCode();
    mail.mode = mode;
    expect(await post("start", { email })).toBe("502 mail_failed");
    expect(await post("verify", { email, code })).toBe("200");
  },
);

test("an outage does not use up the day's codes", async () => {
  const email = newEmail();
  mail.mode = "failing";
  for (let tries = 0; tries < RATE_LIMITS.dailyCodesByPair.most; tries++) {
    expect(await post("start", { email })).toBe("502 mail_failed");
    server.clock.advance({ minutes: 5 });
  }
  mail.mode = "normal";
  expect((await signIn(email)).email).toBe(email);
});
