import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { signInCodes } from "../db/schema";
import { RATE_LIMITS } from "../rate-limits/limits";
import { newEmail, TestClient } from "../testing";
import { countOutcomes, outcome, serverForSuite, times } from "../testing/suite";

const server = serverForSuite({ env: { TRUST_PROXY: "127.0.0.1" } });

function post(path, body, from = "192.0.2.1") {
  const client = new TestClient(server.url);
  client.headers["x-forwarded-for"] = from;
  return client.send(`POST /auth/${path}`, body);
}

describe("e-mail codes", () => {
  async function sendCode() {
    const email = newEmail();
    await post("email/start", { email });
    const code = server.codeFor(email);
    return { right: { email, code }, wrong: { email, code: code === "000000" ? "000001" : "000000" } };
  }

  test("an address and a code work as people type them", async () => {
    const email = newEmail();
    const { session } = await server.signIn(email);
    await post("email/start", { email: ` ${email.toUpperCase()} ` });
    const { body } = await post("email/verify", { email, code: server.codeFor(email).replace(/.../, " $& ") });
    expect(body.user.id).toBe(session.user.id);
  });

  test("a code is stored hashed, survives a typo, and works once", async () => {
    const { right, wrong } = await sendCode();
    const stored = JSON.stringify(await server.services.db.select().from(signInCodes));
    for (const secret of Object.values(right)) expect(stored).not.toContain(secret);
    expect(outcome(await post("email/verify", wrong))).toBe("400 invalid_code");
    expect(countOutcomes(await times(3, () => post("email/verify", right)))).toEqual({ 200: 1, "400 invalid_code": 2 });
  });

  test("after a lost reply the code works again, for that attempt alone", async () => {
    const { right } = await sendCode();
    const attempt = { ...right, attemptId: randomUUID() };
    const [lost, again] = [await post("email/verify", attempt), await post("email/verify", attempt, "192.0.2.2")];
    expect(again.body.user.id).toBe(lost.body.user.id);
    expect(outcome(await post("email/verify", { ...right, attemptId: randomUUID() }))).toBe("400 invalid_code");
    await post("email/start", right);
    expect(outcome(await post("email/verify", attempt))).toBe("400 invalid_code");
  });

  test("a code dies with age, and asking again does not revive it", async () => {
    const { right } = await sendCode();
    server.clock.advance({ minutes: 10 });
    expect(outcome(await post("email/verify", right))).toBe("400 invalid_code");
    await post("email/start", right);
    expect(outcome(await post("email/verify", right))).toBe("400 invalid_code");
  });

  test("5 wrong guesses stop a client until it has the code sent again", async () => {
    const { right, wrong } = await sendCode();
    await times(RATE_LIMITS.guessesByPair.most, () => post("email/verify", wrong));
    expect((await post("email/verify", right)).body.message).toMatch(/too many wrong tries/);
    await post("email/start", right);
    expect(outcome(await post("email/verify", right))).toBe("200");
  });

  /** Gives how many of its guesses were compared with the code. */
  async function guessAtLength(wrong, from) {
    const replies = [];
    for (let round = 0; round < 5; round++) {
      await post("email/start", wrong, from);
      replies.push(...(await times(6, () => post("email/verify", wrong, from))));
    }
    return replies.filter(({ body }) => body.message.startsWith("That code is wrong")).length;
  }

  test("a stranger gets 20 guesses a day, and leaves the owner's code working", async () => {
    const { right, wrong } = await sendCode();
    expect(await guessAtLength(wrong, "198.51.100.1")).toBe(20);
    expect(outcome(await post("email/verify", right))).toBe("200");
  });

  test("many strangers together get 100 guesses a day", async () => {
    const { wrong } = await sendCode();
    const compared = await times(6, (index) => guessAtLength(wrong, `198.51.100.${index}`));
    expect(compared.reduce((sum, count) => sum + count)).toBe(100);
  });

  test("right codes use up no guesses", async () => {
    const email = newEmail();
    for (let count = 0; count < RATE_LIMITS.dailyGuessesByPair.most; count++) await server.signIn(email);
    expect((await server.signIn(email)).session.user.email).toBe(email);
  });

  test.each([
    "nobody",
    "a@example",
    "a..b@example.com",
    "a<b@example.com>",
    "a@example.com\r\nBcc: b@example.com",
    "a@example.com, b@example.com",
  ])("%j is not an address", async (email) =>
    expect((await post("email/start", { email })).body.message).toMatch(/^Enter an e-mail address/),
  );
});

describe("tokens", () => {
  test("an access token expires, and neither token passes for the other", async () => {
    const user = await server.signIn();
    const { accessToken, refreshToken } = user.session;
    expect(outcome(await post("refresh", { refreshToken: accessToken }))).toBe("401 unauthorized");
    const confused = Object.assign(new TestClient(server.url), { session: { accessToken: refreshToken } });
    expect(outcome(await confused.send("GET /me"))).toBe("401 unauthorized");
    server.clock.advance({ minutes: 61 });
    expect(outcome(await user.send("GET /me"))).toBe("401 unauthorized");
    await user.refresh();
    expect(outcome(await user.send("GET /me"))).toBe("200");
  });

  test("refresh tokens rotate and survive lost replies, but a copied one ends the session", async () => {
    const user = await server.signIn();
    const original = { refreshToken: user.session.refreshToken };
    expect(countOutcomes(await times(3, () => post("refresh", original)))).toEqual({ 200: 3 });
    server.clock.advance({ days: 1 });
    await user.refresh();
    expect(user.session.refreshToken).not.toBe(original.refreshToken);
    await user.refresh();
    expect(outcome(await post("refresh", original))).toBe("401 unauthorized");
    expect(outcome(await user.send("GET /me"))).toBe("401 unauthorized");
  });

  test("signing out ends that session at once, and no other", async () => {
    const email = newEmail();
    const [phone, tablet] = [await server.signIn(email), await server.signIn(email)];
    expect(outcome(await post("sign-out", { refreshToken: phone.session.refreshToken }))).toBe("204");
    expect([(await phone.send("GET /me")).status, (await tablet.send("GET /me")).status]).toEqual([401, 200]);
  });
});
