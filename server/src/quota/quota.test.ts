import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { expect, test } from "vitest";
import { reservations } from "../db/schema";
import { heldStep, noOutfit } from "../testing";
import { countOutcomes, outcome, serverForSuite, times } from "../testing/suite";
import { updateUser } from "../users/users";

const server = serverForSuite();
const reservationsOf = ({ session }) =>
  server.services.db.$count(reservations, eq(reservations.userId, session.user.id));

test("three checks a day, and three more at local midnight", async () => {
  const user = await server.signIn();
  user.headers["x-time-zone"] = "America/New_York";
  await times(3, () => user.check());
  expect(outcome(await user.tryCheck())).toBe("402 quota_exhausted");
  server.clock.set("2027-03-02T04:55:00Z");
  expect((await user.me()).checksLeft).toBe(0);
  server.clock.set("2027-03-02T05:00:00Z");
  expect((await user.me()).checksLeft).toBe(3);
});

test("a zone where it is already tomorrow gives no more", async () => {
  const user = await server.signIn();
  await times(3, () => user.check());
  user.headers["x-time-zone"] = "Pacific/Kiritimati";
  expect(outcome(await user.tryCheck())).toBe("402 quota_exhausted");
});

test("after a move from Los Angeles to Berlin, checks reset at Berlin's midnight", async () => {
  const user = await server.signIn();
  user.headers["x-time-zone"] = "America/Los_Angeles";
  await times(3, () => user.check());
  user.headers["x-time-zone"] = "Europe/Berlin";
  for (const day of [2, 3]) {
    server.clock.set(`2027-03-0${day}T06:00:00Z`);
    expect(await user.me()).toMatchObject({ checksLeft: 3, checksResetAt: `2027-03-0${day}T23:00:00.000Z` });
    await times(3, () => user.check());
  }
});

test.each([
  ["GMT+05:30", undefined, "2027-03-01T18:30"],
  ["-08:00", undefined, "2027-03-02T08:00"],
  ["Etc/Unknown", "-210", "2027-03-02T03:30"],
  ["Etc/Unknown", undefined, "2027-03-02T00:00"],
  ["GMT+99", "soon", "2027-03-02T00:00"],
])("in the zone %s with the offset %s, checks work and the day ends at %s UTC", async (zone, offset, end) => {
  const user = await server.signIn();
  user.headers = { "x-time-zone": zone, ...(offset && { "x-utc-offset": offset }) };
  await user.check();
  expect(await user.me()).toMatchObject({ checksLeft: 2, checksResetAt: `${end}:00.000Z` });
});

test("20 simultaneous checks with 3 left complete exactly 3, and the stylist works on no more", async () => {
  const user = await server.signIn();
  const uploads = await times(20, () => user.upload());
  const looksBefore = server.script.looks;
  const replies = await Promise.all(uploads.map((imageUrl) => user.tryCheck({ imageUrl })));
  expect(countOutcomes(replies)).toEqual({ 200: 3, "402 quota_exhausted": 17 });
  expect(server.script.looks - looksBefore).toBe(3);
  expect((await user.ok("GET /checks")).items).toHaveLength(3);
});

test("a check that fails hands its place to one that was waiting", async () => {
  const user = await server.signIn();
  server.script.nextOutfits(noOutfit(), noOutfit());
  const replies = await times(6, () => user.tryCheck());
  expect(countOutcomes(replies)).toEqual({ 200: 3, "422 no_outfit": 2, "402 quota_exhausted": 1 });
});

test("one id is charged once, sent at the same time, later, or with no checks left", async () => {
  const user = await server.signIn();
  const request = { id: randomUUID(), imageUrl: await user.upload() };
  const [first, ...others] = await times(5, () => user.check(request));
  expect(others).toEqual(Array(4).fill(first));
  expect((await user.me()).checksLeft).toBe(2);
  await times(2, () => user.check());
  expect(await user.check({ id: request.id.toUpperCase() })).toEqual(first);
});

test("the quota stays exact when a reservation lapses mid-work", async () => {
  const user = await server.signIn();
  await times(2, () => user.check());
  const slow = heldStep();
  server.script.nextOutfits(slow.step);
  const overtaken = user.tryCheck();
  await slow.started;
  server.clock.advance({ seconds: 11 });
  await user.check();
  slow.finish();
  expect(outcome(await overtaken)).toBe("402 quota_exhausted");
  expect((await user.ok("GET /checks")).items).toHaveLength(3);
});

test("a cancelled check is released and never charged", async () => {
  const user = await server.signIn();
  const slow = heldStep();
  server.script.nextOutfits(slow.step);
  const cancel = new AbortController();
  const attempt = user.tryCheck({}, cancel.signal);
  await slow.started;
  expect(await reservationsOf(user)).toBe(1);
  cancel.abort();
  await expect(attempt).rejects.toThrow();
  await expect.poll(() => reservationsOf(user)).toBe(0);
  slow.finish();
  await user.check();
  expect((await user.me()).checksLeft).toBe(2);
});

test("premium has no quota, only the cap of 100 a day", async () => {
  const user = await server.signIn();
  const { id, checksLeft } = await user.goPremium();
  expect(checksLeft).toBeNull();
  await times(4, () => user.check());
  await updateUser(server.services.db, id, { checksUsed: 99 });
  expect(countOutcomes(await times(3, () => user.tryCheck()))).toEqual({ 200: 1, "429 fair_use_cap": 2 });
});

test("bonus checks stop at the same cap, and wait for tomorrow", async () => {
  const [inviter, user] = await times(2, () => server.signIn());
  await user.ok("POST /referrals/redeem", { code: inviter.session.user.referralCode });
  await user.check();
  await updateUser(server.services.db, user.session.user.id, { checksUsed: 99 });
  expect(countOutcomes(await times(3, () => user.tryCheck()))).toEqual({ 200: 1, "429 fair_use_cap": 2 });
  expect((await user.me()).bonusChecks).toBe(4);
});
