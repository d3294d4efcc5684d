import { expect, test } from "vitest";
import { newEmail, TestClient } from "../testing";
import { countOutcomes, outcome, serverForSuite, times } from "../testing/suite";
import { RATE_LIMITS } from "./limits";

const direct = serverForSuite({ env: { RATE_LIMIT_SCALE: "1" } });
const proxied = serverForSuite({ env: { RATE_LIMIT_SCALE: "1", TRUST_PROXY: "127.0.0.1" } });
const { most: PER_CLIENT } = RATE_LIMITS.codesFromClient;

function askForCode(server, forwardedFor, email = newEmail()) {
  const client = new TestClient(server.url);
  client.headers["x-forwarded-for"] = forwardedFor;
  return client.send("POST /auth/email/start", { email });
}

test("a client gets 5 codes to an address in 15 minutes and 20 in a day, and locks nobody else out", async () => {
  const email = newEmail();
  for (let quarter = 0; quarter < 4; quarter++) {
    const replies = await times(6, () => askForCode(proxied, "192.0.2.1", email));
    expect(countOutcomes(replies)).toEqual({ 200: 5, "429 rate_limited": 1 });
    proxied.clock.advance({ minutes: 15 });
  }
  const refused = await askForCode(proxied, "192.0.2.1", email);
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(22 * 3600);
  expect(refused.body.message).toMatch("in 23 hours");
  expect((await proxied.signIn(email)).session.user.email).toBe(email);
});

test("an address gets 100 codes a day from all clients together", async () => {
  const email = newEmail();
  const replies = await times(101, (index) => askForCode(proxied, `198.51.100.${index}`, email));
  expect(countOutcomes(replies)).toEqual({ 200: 100, "429 rate_limited": 1 });
});

test("with no trusted proxy, X-Forwarded-For changes nothing", async () => {
  const replies = await times(PER_CLIENT + 1, (index) => askForCode(direct, `192.0.2.${index}`));
  expect(countOutcomes(replies)).toEqual({ 200: PER_CLIENT, "429 rate_limited": 1 });
});

test("behind a proxy, a client is the address that the proxy saw, or its IPv6 network", async () => {
  const replies = await times(PER_CLIENT + 1, (index) => askForCode(proxied, `192.0.2.${index}, 2001:db8::${index}`));
  expect(countOutcomes(replies)).toEqual({ 200: PER_CLIENT, "429 rate_limited": 1 });
  expect(outcome(await askForCode(proxied, "2001:db8:1::1"))).toBe("200");
});

test("invite codes cannot be guessed at length", async () => {
  const [user, { most }] = [await proxied.signIn(), RATE_LIMITS.redeemsByUser];
  const replies = await times(most + 1, () => user.send("POST /referrals/redeem", { code: "AAAAAAAA" }));
  expect(countOutcomes(replies)).toEqual({ "404 unknown_code": most, "429 rate_limited": 1 });
});
