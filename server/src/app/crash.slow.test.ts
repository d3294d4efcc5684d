import { randomUUID } from "node:crypto";
import { connect } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";
import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";
import { processForTest, storageForTest, times } from "../testing/suite";

// Each moment is so many requests in, so that a slow machine is not always still at the first upload.
const MOMENTS = fc.sample(fc.noBias(fc.record({ requests: fc.integer({ min: 1, max: 40 }), ms: fc.nat(60) })), {
  seed: 1,
  numRuns: 30,
});

/** Makes checks until they run out or the server dies, noting what the server acknowledged. */
async function work(account, onRequest) {
  try {
    for (;;) {
      onRequest();
      const imageUrl = await account.user.upload();
      account.photos.push(imageUrl);
      account.unanswered = { id: randomUUID(), imageUrl };
      onRequest();
      const { status, body } = await account.user.tryCheck(account.unanswered);
      account.unanswered = null;
      if (status === 402) return;
      expect(status).toBe(200);
      account.checks.push(body);
    }
  } catch (error) {
    // This is how fetch reports a lost connection.
    if (!(error instanceof TypeError)) throw error;
  }
}

async function expectNothingLost({ user, photos, checks }) {
  const { items } = await user.ok("GET /checks");
  expect(items).toEqual(expect.arrayContaining(checks));
  expect((await user.me()).checksLeft).toBe(3 - items.length);
  expect((await user.ok("GET /me/stats")).checkCount).toBe(items.length);
  for (const url of photos)
    expect(
      (
        await sharp(await user.ok(`GET ${url}`))
          .raw()
          .toBuffer()
      ).length,
    ).toBe(96 * 128 * 3);
}

test("kill -9 at 30 moments under load loses nothing acknowledged and charges nothing unfinished", async () => {
  // Only here does a kill take the database down too. cluster.slow.test.ts kills a server that is on PostgreSQL.
  const { env } = await storageForTest({ embedded: true });
  const everyone = [];
  let server = await processForTest(env);
  for (const { requests, ms } of MOMENTS) {
    const accounts = await times(8, async () => ({ user: await server.signIn(), photos: [], checks: [] }));
    let [sent, working] = [0, []];
    await new Promise(
      (resolve) => (working = accounts.map((account) => work(account, () => ++sent === requests && resolve()))),
    );
    await Promise.all([...working, sleep(ms).then(() => server.stop("SIGKILL"))]);
    server = await processForTest(env);
    everyone.push(...accounts);
    for (const { user } of everyone) user.url = server.url;
    await Promise.all(accounts.map(expectNothingLost));
  }

  const interrupted = everyone.filter(({ unanswered, checks }) => unanswered && checks.length < 3);
  expect(interrupted.length).toBeGreaterThan(10);
  for (const { user, checks, unanswered } of interrupted) {
    checks.push(await user.check(unanswered));
    expect((await user.me()).checksLeft).toBe(3 - checks.length);
  }
  for (const account of everyone) await expectNothingLost(account);
});

test("SIGTERM lets running and queued checks finish, then exits cleanly", async () => {
  const { env } = await storageForTest();
  const server = await processForTest({ ...env, LOOK_MS: "1500", STYLIST_CONCURRENCY: "1" });
  const user = await server.signIn();
  const uploads = await times(2, () => user.upload());
  const checks = Promise.all(uploads.map((imageUrl) => user.check({ imageUrl })));
  await server.printed(/Looking at a photo/);
  // Browsers and proxies open connections ahead of need.
  connect(new URL(server.url).port, "127.0.0.1").on("error", () => {});
  await sleep(500);
  expect(await server.stop("SIGTERM")).toBe(0);

  user.url = (await processForTest(env)).url;
  expect((await user.ok("GET /checks")).items).toEqual(expect.arrayContaining(await checks));
});

test("a second process cannot open the embedded database", async () => {
  const { env } = await storageForTest({ embedded: true });
  await processForTest(env);
  await expect(processForTest(env)).rejects.toThrow("Another server is using");
});
