import { checkSchema, NO_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { describe, expect, test } from "vitest";
import { noOutfit, scoring, uniquePhoto } from "../testing";
import { outcome, serverForSuite, storedFiles } from "../testing/suite";

const server = serverForSuite();
const insightsOf = ({ feedback }) => feedback.filter(({ kind }) => kind === "insight");
const scoresOf = ({ totalScore, categories }) => [totalScore, ...categories.map(({ score }) => score)];

describe("making a check", () => {
  test("gives a full review in the user's voice, and costs one", async () => {
    const user = await server.signIn();
    await user.ok("PATCH /me", { defaultVoice: "brutal" });
    server.script.nextOutfits(scoring({ fit: 80, color: 70, occasion: 90, accessories: 60 }));
    const check = checkSchema.parse(await user.check({ occasion: " Work " }));
    expect(check).toMatchObject({
      totalScore: 78,
      occasion: "work",
      voice: "brutal",
      imageWidth: 96,
      imageHeight: 128,
    });
    expect((await user.me()).checksLeft).toBe(2);
    expect(await user.ok(`GET /checks/${check.id}`)).toEqual(check);
  });

  test("a photo with no outfit gets the advice and costs nothing", async () => {
    const user = await server.signIn();
    server.script.nextOutfits(noOutfit());
    expect(await user.tryCheck()).toMatchObject({
      status: 422,
      body: { code: "no_outfit", message: NO_OUTFIT_MESSAGE },
    });
    expect((await user.me()).checksLeft).toBe(3);
  });

  test.each([
    ["throws", new Error("a scripted failure")],
    ["gives an invalid review", scoring(NaN)],
  ])("a stylist that %s gets one retry, then the check fails free of charge", async (_, failure) => {
    const user = await server.signIn();
    server.script.nextOutfits(failure, scoring(66), failure, failure, scoring(99));
    expect((await user.check()).totalScore).toBe(66);
    expect(outcome(await user.tryCheck())).toBe("502 stylist_failed");
    expect((await user.me()).checksLeft).toBe(2);
  });

  test("the models see a photo once for each user, whatever the occasion, voice or upload", async () => {
    const [user, other, photo] = [await server.signIn(), await server.signIn(), await uniquePhoto()];
    const looksBefore = server.script.looks;
    const first = await user.check({ imageUrl: await user.upload(photo) });
    await user.check({ imageUrl: first.imageUrl, occasion: "party", voice: "brutal" });
    const again = await user.check({ imageUrl: await user.upload(photo) });
    await user.ok(`PATCH /checks/${again.id}`, { voice: "supportive" });
    expect(again.feedback).toEqual(first.feedback);
    expect(server.script.looks - looksBefore).toBe(1);
    await other.check({ imageUrl: await other.upload(photo) });
    expect(server.script.looks - looksBefore).toBe(2);
  });

  test.each([
    [{ imageUrl: "https://example.com/photo.jpg" }, "imageUrl"],
    [{ imageUrl: "/media/../me" }, "imageUrl"],
    [{ occasion: "gym" }, "occasion"],
    [{ id: "1" }, "id"],
  ])("%j is refused by name", async (request, field) => {
    const reply = await (await server.signIn()).tryCheck(request);
    expect([outcome(reply), reply.body.message]).toEqual(["400 invalid_request", expect.stringContaining(field)]);
  });
});

test("insights reach premium users only, on every route", async () => {
  const user = await server.signIn();
  const made = await user.check();
  const readEveryWay = async () => [
    await user.check({ id: made.id }),
    await user.ok(`GET /checks/${made.id}`),
    await user.ok(`PATCH /checks/${made.id}`, { voice: "brutal" }),
    await user.ok(`GET /checks/${made.id}/review?occasion=date`),
    await user.ok(`POST /checks/${made.id}/estimate`, { changes: [] }),
    ...(await user.ok("GET /checks")).items,
  ];
  expect([made, ...(await readEveryWay())].flatMap(insightsOf)).toEqual([]);
  await user.goPremium();
  for (const check of await readEveryWay()) expect(insightsOf(check)).not.toEqual([]);
});

test("another voice changes the words, not the scores or the quota", async () => {
  const user = await server.signIn();
  const gentle = await user.check({ voice: "supportive" });
  const brutal = await user.ok(`PATCH /checks/${gentle.id}`, { voice: "brutal" });
  expect(brutal.verdict).not.toBe(gentle.verdict);
  expect(scoresOf(brutal)).toEqual(scoresOf(gentle));
  expect(await user.ok(`GET /checks/${gentle.id}`)).toEqual(brutal);
  expect(await user.ok(`PATCH /checks/${gentle.id}`, { voice: "supportive" })).toEqual(gentle);
  expect((await user.me()).checksLeft).toBe(2);
});

test("deleting gives nothing back, and removes the photo with its last check", async () => {
  const user = await server.signIn();
  const first = await user.check();
  const second = await user.check({ imageUrl: first.imageUrl, occasion: "date" });
  await user.ok(`DELETE /checks/${first.id}`);
  expect(await storedFiles(server, first.imageUrl)).toBe(2);
  await user.ok(`DELETE /checks/${second.id}`);
  expect(await storedFiles(server, first.imageUrl)).toBe(0);

  expect(outcome(await user.tryCheck({ id: first.id }))).toBe("404 check_not_found");
  expect((await user.me()).checksLeft).toBe(1);
  const { checkCount, currentStreak, badges } = await user.ok("GET /me/stats");
  expect([checkCount, currentStreak, badges[0].earnedAt]).toEqual([0, 1, first.createdAt]);
});

test("a delete may declare JSON and send none", async () => {
  const user = await server.signIn();
  const { id } = await user.check();
  user.headers["content-type"] = "application/json";
  expect(outcome(await user.send(`DELETE /checks/${id}`))).toBe("204");
});

test("history filters, sorts and pages", async () => {
  const user = await server.signIn();
  await user.goPremium();
  const ids = [];
  for (const [index, score] of [50, 90, 70, 70, 30].entries()) {
    server.script.nextOutfits(scoring(score));
    ids.push((await user.check({ occasion: index % 2 ? "date" : "work" })).id);
  }
  await user.ok(`PATCH /checks/${ids[2]}`, { favorite: true });

  async function list(query, cursor = "") {
    const { items, nextCursor } = await user.ok(`GET /checks?limit=2&${query}&cursor=${cursor}`);
    return [...items.map(({ id }) => ids.indexOf(id)), ...(nextCursor ? await list(query, nextCursor) : [])];
  }
  expect(await list("")).toEqual([4, 3, 2, 1, 0]);
  expect(await list("sort=score")).toEqual([1, 3, 2, 0, 4]);
  expect(await list("sort=score&occasion=work")).toEqual([2, 0, 4]);
  expect(await list("favorite=true")).toEqual([2]);
  expect(outcome(await user.send("GET /checks?cursor=nonsense"))).toBe("400 invalid_request");
});

test("stats follow checks on 3 local days in a row", async () => {
  const user = await server.signIn();
  user.headers["x-time-zone"] = "Asia/Tokyo";
  const scoreAt = { "2027-03-01T14:00Z": 60, "2027-03-01T16:00Z": 71, "2027-03-03T02:00Z": 81 };
  for (const [instant, score] of Object.entries(scoreAt)) {
    server.clock.set(instant);
    server.script.nextOutfits(scoring(score));
    await user.check();
  }
  const stats = await user.ok("GET /me/stats");
  expect(stats).toMatchObject({ checkCount: 3, averageScore: 70.7, currentStreak: 3, lastCheckDay: "2027-03-03" });
  expect(stats.trend.map(({ score }) => score)).toEqual([60, 71, 81]);
  server.clock.advance({ days: 2 });
  expect(await user.ok("GET /me/stats")).toMatchObject({ currentStreak: 0, longestStreak: 3 });
});
