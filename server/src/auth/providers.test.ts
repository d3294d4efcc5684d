import { createHash, randomUUID } from "node:crypto";
import { afterAll, beforeEach, describe, expect, test } from "vitest";
import { sweep } from "../app/sweep";
import { appleGrants } from "../db/schema";
import { newEmail, TestClient } from "../testing";
import { startProviders } from "../testing/providers";
import { outcome, serverForSuite, times } from "../testing/suite";
import { revokeAppleGrants } from "./appleGrants";

const now = () => server.clock.now();
const [providers, impostor] = await times(2, () => startProviders(now));
const server = serverForSuite({ ...providers.options, env: { ...providers.options.env, LOG_LEVEL: "silent" } });
beforeEach(async () => {
  providers.mode = "normal";
  providers.granted.clear();
  await server.services.db.delete(appleGrants);
});
afterAll(() => [providers, impostor].forEach(({ close }) => close()));

const signIn = async (provider, claims = {}, body = {}, signer = providers) =>
  new TestClient(server.url).send(`POST /auth/${provider}`, {
    identityToken: await signer.sign(provider, claims),
    ...body,
  });

describe.each(["apple", "google"])("%s sign-in", (provider) => {
  test("one subject is one account, even signing in twice at once", async () => {
    const [first, second] = await times(2, () => signIn(provider, { sub: "subject" }));
    expect(first.body.user).toEqual(second.body.user);
    expect(first.body.user.email).toBeNull();
  });

  test("joins an account only on a verified address", async () => {
    const { id, email } = (await server.signIn(`${randomUUID()}@gmail.com`)).session.user;
    for (const email_verified of [true, "true"]) {
      expect((await signIn(provider, { email: email.toUpperCase(), email_verified })).body.user.id).toBe(id);
    }
    for (const email_verified of [false, "false", undefined]) {
      expect((await signIn(provider, { email, email_verified })).body.user.email).toBeNull();
    }
  });

  test.each([
    ["signature", {}, impostor],
    ["issuer", { iss: "https://example.com" }],
    ["audience", { aud: "com.example.other" }],
    ["expiry", { exp: 1 }],
    ["missing expiry", { exp: undefined }],
  ])("checks the %s", async (_, claims, signer = providers) => {
    expect(outcome(await signIn(provider, claims, {}, signer))).toBe("401 invalid_identity_token");
  });

  test("a token works only with the nonce that it was asked for with", async () => {
    const nonce = createHash("sha256").update("secret").digest("hex");
    expect(outcome(await signIn(provider, { nonce }, { nonce: "secret" }))).toBe("200");
    for (const [claimed, sent] of [[nonce], [nonce, nonce], [nonce, "other"], [undefined, "secret"]]) {
      expect(outcome(await signIn(provider, { nonce: claimed }, { nonce: sent }))).toBe("401 invalid_identity_token");
    }
  });
});

test("outside Gmail, Google opens an address's account only for a Workspace domain", async () => {
  const { id, email } = (await server.signIn()).session.user;
  expect(outcome(await signIn("google", { email, email_verified: true }))).toBe("409 use_email_code");
  expect((await signIn("google", { email, email_verified: true, hd: "example.com" })).body.user.id).toBe(id);
});

test("an address that Google cannot vouch for does not lead its owner into someone else's account", async () => {
  const email = newEmail();
  const { body } = await signIn("google", { email, email_verified: true });
  expect((await server.signIn(email)).session.user.id).not.toBe(body.user.id);
});

test("the Hide My Email address that the user is shown opens the same account with a code", async () => {
  const { user } = (await signIn("apple", { email: "x7k2@privaterelay.appleid.com", email_verified: "true" })).body;
  expect((await server.signIn(user.email)).session.user.id).toBe(user.id);
});

const signInWithApple = (sub = randomUUID()) => signIn("apple", { sub }, { authorizationCode: providers.newCode() });

async function signUpAndLeave(sub) {
  const user = Object.assign(new TestClient(server.url), { session: (await signInWithApple(sub)).body });
  expect(outcome(await user.send("DELETE /me"))).toBe("204");
}

const grantsHeld = () => server.services.db.$count(appleGrants);

test("deleting an account revokes its Apple sign-in and no other, even after an outage", async () => {
  await signInWithApple();
  const staying = [...providers.granted];
  await signUpAndLeave();
  providers.mode = "failing";
  await revokeAppleGrants(server.services);
  expect(providers.granted.size).toBe(2);
  providers.mode = "normal";
  await revokeAppleGrants(server.services);
  expect([...providers.granted]).toEqual(staying);
  expect(await grantsHeld()).toBe(1);
});

test("signing up again before the revocation calls it off", async () => {
  await signUpAndLeave("returning");
  await signInWithApple("returning");
  await revokeAppleGrants(server.services);
  expect(providers.granted.size).toBe(2);
});

test("a token that Apple never revokes is still gone within 30 days", async () => {
  await signUpAndLeave();
  providers.mode = "failing";
  await revokeAppleGrants(server.services);
  server.clock.advance({ days: 29 });
  await sweep(server.services);
  expect(await grantsHeld()).toBe(0);
});

test("a code that Apple refuses signs nobody in", async () => {
  expect(outcome(await signIn("apple", {}, { authorizationCode: "used" }))).toBe("401 invalid_identity_token");
});

test.each(["failing", "hanging"])(
  "a %s provider is an error that a retry gets past",
  { timeout: 30_000 },
  async (mode) => {
    await signUpAndLeave();
    const tryBoth = async () => (await Promise.all([signInWithApple(), signIn("google")])).map(outcome);
    providers.mode = mode;
    const [outcomes] = await Promise.all([tryBoth(), revokeAppleGrants(server.services)]);
    expect(outcomes).toEqual(Array(2).fill("503 provider_unreachable"));
    expect(await grantsHeld()).toBe(1);
    providers.mode = "normal";
    expect(await tryBoth()).toEqual(["200", "200"]);
  },
);
