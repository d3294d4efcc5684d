import { expect, test } from "vitest";
import { heldStep } from "../testing";
import { outcome, serverForSuite } from "../testing/suite";

const server = serverForSuite({ env: { STYLIST_CONCURRENCY: "1", STYLIST_QUEUE: "1" } });

async function occupyStylist(user) {
  const held = heldStep();
  server.script.nextOutfits(held.step);
  const reply = user.tryCheck();
  await held.started;
  return { reply, finish: held.finish };
}

test("past the queue's capacity a check gets 503 at once and free, while other routes answer", async () => {
  const user = await server.signIn();
  const running = await occupyStylist(user);
  const contenders = [user.tryCheck(), user.tryCheck()];
  const refused = await Promise.race(contenders);
  expect([outcome(refused), refused.headers.get("retry-after")]).toEqual(["503 busy", "5"]);
  expect((await user.ok("GET /me/stats")).checkCount).toBe(0);

  running.finish();
  await Promise.all([running.reply, ...contenders]);
  expect((await user.me()).checksLeft).toBe(1);
});

test("the server gives up before the app does, and charges nothing", async ({ onTestFinished }) => {
  const { deadlineMs } = server.services;
  expect(deadlineMs).toBeLessThan(45_000);
  server.services.deadlineMs = 2000;
  onTestFinished(() => void (server.services.deadlineMs = deadlineMs));

  const user = await server.signIn();
  const running = await occupyStylist(user);
  expect(outcome(await running.reply)).toBe("504 timeout");
  running.finish();
  expect((await user.me()).checksLeft).toBe(3);
});
