import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from "jose";
import { describe, expect, test, vi } from "vitest";
import { later } from "../calendar";
import { signInCodes } from "../db/schema";
import { newEmail, TestClient } from "../testing";
import { countOutcomes, outcome, serverForSuite, times } from "../testing/suite";
import { GUESSES_PER_CODE } from "./codes";

const [providerKey, strangerKey] = await times(2, () => generateKeyPair("RS256"));
const keySet = createLocalJWKSet({ keys: [await exportJWK(providerKey.publicKey)] });
const server = serverForSuite({
  env: { APPLE_CLIENT_IDS: "com.example.app", GOOGLE_CLIENT_IDS: "web.example.com, com.example.app" },
  providerKeys: { apple: keySet, google: keySet },
});
const post = (path, body) => new TestClient(server.url).send(`POST /auth/${path}`, body);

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

  test("a code dies after too many guesses, or with age", async () => {
    const [guessed, old] = await times(2, sendCode);
    await times(GUESSES_PER_CODE, () => post("email/verify", guessed.wrong));
    expect(outcome(await post("email/verify", guessed.right))).toBe("400 invalid_code");
    server.clock.advance({ minutes: 10 });
    expect(outcome(await post("email/verify", old.right))).toBe("400 invalid_code");
  });

  test.each(["nobody", "a@example.com\r\nBcc: b@example.com", "a@example.com, b@example.com"])(
    "%j is not an address",
    async (email) => expect((await post("email/start", { email })).body.message).toMatch(/^Enter an e-mail address/),
  );

  test("a mail server's failure is a retryable error", async () => {
    vi.spyOn(server.services, "sendCode").mockRejectedValueOnce(new Error("a scripted outage"));
    expect(outcome(await post("email/start", { email: newEmail() }))).toBe("502 mail_failed");
  });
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

describe.each([
  ["apple", "https://appleid.apple.com"],
  ["google", "accounts.google.com"],
])("%s sign-in", (provider, iss) => {
  async function signIn(claims, { privateKey } = providerKey) {
    const identityToken = await new SignJWT({
      ...{ iss, aud: "com.example.app", sub: newEmail(), exp: later(server.clock.now(), { minutes: 5 }) / 1000 },
      ...claims,
    })
      .setProtectedHeader({ alg: "RS256" })
      .sign(privateKey);
    return post(provider, { identityToken });
  }

  test("one subject is one account, even signing in twice at once", async () => {
    const [first, second] = await times(2, () => signIn({ sub: "subject" }));
    expect(first.body.user).toEqual(second.body.user);
    expect(first.body.user.email).toBeNull();
  });

  test("joins an account only on a verified address", async () => {
    const { id, email } = (await server.signIn()).session.user;
    for (const email_verified of [true, "true"]) {
      expect((await signIn({ email: email.toUpperCase(), email_verified })).body.user.id).toBe(id);
    }
    for (const email_verified of [false, "false", undefined]) {
      expect((await signIn({ email, email_verified })).body.user.email).toBeNull();
    }
  });

  test.each([
    ["signature", {}, strangerKey],
    ["issuer", { iss: "https://example.com" }],
    ["audience", { aud: "com.example.other" }],
    ["expiry", { exp: 1 }],
    ["missing expiry", { exp: undefined }],
  ])("checks the %s", async (_, claims, key = providerKey) => {
    expect(outcome(await signIn(claims, key))).toBe("401 invalid_identity_token");
  });
});
