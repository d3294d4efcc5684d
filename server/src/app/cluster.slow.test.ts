import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import { newEmail, TestClient } from "../testing";
import { countOutcomes, outcome, processForTest, storageForTest, times } from "../testing/suite";

let servers;

beforeEach(async ({ skip }) => {
  skip(!process.env.TEST_DATABASE_URL || !process.env.TEST_S3_URL, "TEST_DATABASE_URL or TEST_S3_URL is not set");
  const { env } = await storageForTest();
  // They start together, on an empty database, and share no folder.
  const settings = (index) => ({ ...env, DATA_DIR: `${env.DATA_DIR}/${index}`, RATE_LIMIT_SCALE: "1", LOOK_MS: "500" });
  servers = await times(2, (index) => processForTest(settings(index)));
});

/** One user's session, as `on(n)` sends it to each server in turn. */
async function signIn() {
  const { session } = await servers[0].signIn();
  return (index) => Object.assign(new TestClient(servers[index % 2].url), { session });
}

test("two servers keep quota, ids, rewards, limits and deletion exact", async () => {
  const [on, friendOn] = await times(2, signIn);
  const uploads = await times(20, (index) => on(index + 1).upload());
  const replies = await times(20, (index) => on(index).tryCheck({ imageUrl: uploads[index] }));
  expect(countOutcomes(replies)).toEqual({ 200: 3, "402 quota_exhausted": 17 });

  const request = { id: randomUUID(), imageUrl: await friendOn(0).upload() };
  const invite = { code: on(0).session.user.referralCode };
  const [, redeems] = await Promise.all([
    times(6, (index) => friendOn(index).check(request)),
    times(6, (index) => friendOn(index).send("POST /referrals/redeem", invite)),
  ]);
  expect(countOutcomes(redeems)).toEqual({ 200: 1, "409 already_redeemed": 5 });
  expect(await friendOn(1).me()).toMatchObject({ checksLeft: 2, bonusChecks: 5 });
  expect(await on(1).me()).toMatchObject({ checksLeft: 0, bonusChecks: 5 });

  const email = newEmail();
  const mails = await times(10, (index) => on(index).send("POST /auth/email/start", { email }));
  expect(countOutcomes(mails)).toEqual({ 200: 5, "429 rate_limited": 5 });

  await on(0).ok("DELETE /me");
  expect(outcome(await on(1).send(`GET ${uploads[0]}`))).toBe("401 unauthorized");
});

test("a check cut off with one server is finished by the other, for one charge", async () => {
  const on = await signIn();
  const request = { id: randomUUID(), imageUrl: await on(0).upload() };
  const lost = expect(on(0).check(request)).rejects.toThrow();
  await servers[0].printed(/Looking at a photo/);
  await servers[0].stop("SIGKILL");
  await lost;
  expect((await on(1).me()).checksLeft).toBe(3);
  expect((await on(1).check(request)).id).toBe(request.id);
  expect((await on(1).me()).checksLeft).toBe(2);
});
