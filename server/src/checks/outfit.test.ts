import { MOST_CORRECTIONS, OCCASIONS } from "@outfit-rating/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { themeOf } from "../challenge/themes";
import { checks } from "../db/schema";
import { reviewOf } from "../reviews/review";
import { blazerAndJeans, hoodieAndShorts } from "../stylist/testing/samples";
import { noOutfit, scoring } from "../testing";
import { outcome, serverForSuite, storedFiles } from "../testing/suite";
import { isCheck } from "./lookup";
import { marksBehind } from "./outfit";

const server = serverForSuite();
const LOAFERS = { pieceId: "shoes", details: { type: "loafers", color: "brown" } };
const NO_BLAZER = { pieceId: "outer", details: null };
const scoresOf = ({ totalScore, categories }) => [totalScore, ...categories.map(({ score }) => score)];
const firstSuggestion = ({ feedback }) => feedback.find(({ kind }) => kind === "suggestion");
const correct = (user, { id }, ...corrections) => user.ok(`PATCH /checks/${id}`, { corrections });
const improve = (user, check) => correct(user, check, firstSuggestion(check).change);
const setObservation = ({ session }, { id }, observation) =>
  server.services.db.update(checks).set({ observation }).where(isCheck(session.user.id, id));

async function userWithCheck(request) {
  const user = await server.signIn();
  return { user, check: await user.check(request) };
}

/** Moves the clock to a day whose challenge is for this occasion, and gives that day. */
function challengeDay(occasion) {
  const days = Array.from({ length: 28 }, (_, index) => `2027-03-${String(index + 1).padStart(2, "0")}`);
  const day = days.find((each) => themeOf(each).occasion === occasion);
  server.clock.set(`${day}T12:00:00Z`);
  return day;
}

describe("corrections", () => {
  test("change the review everywhere, for free, and an empty list undoes them", async () => {
    const { user, check } = await userWithCheck();
    const looks = server.script.looks;
    const corrected = await correct(user, check, LOAFERS, NO_BLAZER);
    expect(scoresOf(corrected)).not.toEqual(scoresOf(check));
    expect(corrected.pieces.map(({ name }) => name)).toContain("brown loafers");
    expect(corrected.palette.map(({ name }) => name)).toContain("brown");
    expect((await user.ok("GET /checks")).items).toEqual([corrected]);
    expect(scoresOf(await user.ok(`PATCH /checks/${check.id}`, { voice: "brutal" }))).toEqual(scoresOf(corrected));

    expect(await user.ok(`PATCH /checks/${check.id}`, { corrections: [], voice: check.voice })).toEqual(check);
    expect([(await user.me()).checksLeft, server.script.looks]).toEqual([2, looks]);
  });

  test.each([
    ["an unknown word", [{ pieceId: "shoes", details: { color: "puce" } }], "Unknown color"],
    ["a word for another piece", [{ pieceId: "shoes", details: { type: "blazer" } }], '"blazer"'],
    ["an unknown field", [{ pieceId: "shoes", details: { heel: "high" } }], "heel"],
    ["a missing piece", [LOAFERS, { pieceId: "bag", details: null }], 'no piece "bag"'],
    ["a second pair of shoes", [{ details: { part: "shoes" } }], "already has"],
    ["too many", Array(MOST_CORRECTIONS + 1).fill(LOAFERS), "at most 30"],
  ])("with %s are refused, and nothing changes", async (_, corrections, words) => {
    const { user, check } = await userWithCheck();
    const replies = [
      await user.send(`PATCH /checks/${check.id}`, { corrections, favorite: true }),
      await user.send(`POST /checks/${check.id}/estimate`, { changes: corrections }),
    ];
    for (const reply of replies) {
      expect([outcome(reply), reply.body.message]).toEqual(["400 invalid_request", expect.stringContaining(words)]);
    }
    expect(await user.ok(`GET /checks/${check.id}`)).toEqual(check);
  });

  test("keep the averages at the mean of the totals, also when they race", async () => {
    const { user, check } = await userWithCheck();
    const [other, deleted] = [await user.check({ occasion: "date" }), await user.check()];
    await Promise.all(
      [check, check, other, deleted].map((each, index) =>
        correct(user, each, index ? firstSuggestion(check).change : NO_BLAZER),
      ),
    );
    await user.ok(`DELETE /checks/${deleted.id}`);

    const [[a, b], stats] = [(await user.ok("GET /checks")).items, await user.ok("GET /me/stats")];
    expect(stats.averageScore).toBe((a.totalScore + b.totalScore) / 2);
    expect(stats.categoryAverages.occasion).toBe((a.categories[2].score + b.categories[2].score) / 2);
    expect(stats.trend.map(({ score }) => score)).toEqual([b.totalScore, a.totalScore]);
  });

  test("win no badge and no challenge", async () => {
    const challengeId = challengeDay(null);
    server.script.nextOutfits(scoring(59), scoring(89));
    const { user, check } = await userWithCheck({ challengeId });
    const corrected = await improve(user, check);
    expect([corrected.totalScore >= 60, corrected.challengePassed]).toEqual([true, false]);
    expect((await user.ok("GET /challenge/today")).completed).toBe(false);
    expect((await improve(user, await user.check())).totalScore).toBeGreaterThanOrEqual(90);
    expect((await user.ok("GET /me/stats")).badges).toContainEqual({ code: "score-90", earnedAt: null });
  });

  test("keep their scores in a new voice, even if the outfit would now score otherwise", async () => {
    const { user, check } = await userWithCheck();
    const corrected = await improve(user, check);
    await setObservation(user, check, scoring(20));
    expect(scoresOf(await user.ok(`PATCH /checks/${check.id}`, { voice: "brutal" }))).toEqual(scoresOf(corrected));
  });

  test("belong to their check, not to its photo, and count in a comparison", async () => {
    const { user, check } = await userWithCheck();
    const corrected = await improve(user, check);
    expect((await user.check({ imageUrl: check.imageUrl })).totalScore).toBe(check.totalScore);
    const { a } = await user.ok("POST /compare", {
      a: { checkId: check.id },
      b: { imageUrl: await user.upload() },
      occasion: "work",
    });
    expect(a.totalScore).toBe(corrected.totalScore);
  });
});

describe("reading a check again", () => {
  test("gives any occasion's full review, for free, and saves nothing", async () => {
    const { user, check } = await userWithCheck({ voice: "brutal" });
    const corrected = await improve(user, check);
    for (const occasion of OCCASIONS) {
      const review = await user.ok(`GET /checks/${check.id}/review?occasion=${occasion}`);
      expect(review).toMatchObject({ occasion, voice: "brutal", totalScore: corrected.occasionTotals[occasion] });
      expect(review.feedback.map(({ kind }) => kind)).not.toContain("insight");
    }
    expect([(await user.ok("GET /checks")).items, (await user.me()).checksLeft]).toEqual([[corrected], 2]);
  });

  test("keeps the check's plan until another outing is named", async () => {
    const { user, check } = await userWithCheck({ plan: " Interview " });
    const read = (query) => user.ok(`GET /checks/${check.id}/review?${query}`);
    expect(await read("voice=brutal")).toMatchObject({ plan: "interview", totalScore: check.totalScore });
    expect(await read("occasion=work")).toMatchObject({ plan: null });
    expect(await read("plan=wedding")).toMatchObject({ occasion: "formal", plan: "wedding" });
    const { status, body } = await user.send(`GET /checks/${check.id}/review?occasion=work&plan=coffee`);
    expect([status, body.message]).toEqual([400, 'The plan "coffee" goes with the occasion Date.']);
    expect(outcome(await user.tryCheck({ plan: "coffee" }))).toBe("400 invalid_request");
  });

  test("a tried change is worth its gain, and one that is declined gives way to another", async () => {
    const { user, check } = await userWithCheck();
    const { change, gain } = firstSuggestion(check);
    const estimate = await user.ok(`POST /checks/${check.id}/estimate`, { changes: [change] });
    expect(estimate.totalScore).toBe(check.totalScore + gain);
    expect(await user.ok(`GET /checks/${check.id}`)).toEqual(check);

    const next = await user.ok(`PATCH /checks/${check.id}`, { declined: [change] });
    expect(firstSuggestion(next).change).not.toEqual(change);
    expect(scoresOf(next)).toEqual(scoresOf(check));
  });

  test("is a 404 for anyone else, on every route", async () => {
    const [{ check }, stranger] = [await userWithCheck(), await server.signIn()];
    const replies = [
      await stranger.send(`GET /checks/${check.id}/review?occasion=date`),
      await stranger.send(`POST /checks/${check.id}/estimate`, { changes: [] }),
      await stranger.send(`PATCH /checks/${check.id}`, { corrections: [] }),
      await stranger.tryCheck({ after: check.id }),
    ];
    expect(replies.map(outcome)).toEqual(Array(4).fill("404 check_not_found"));
    expect((await stranger.me()).checksLeft).toBe(3);
  });
});

describe("a check that follows another", () => {
  test("costs one, borrows its choices, counts for its challenge, and carries its scores and advice", async () => {
    const challengeId = challengeDay("work");
    server.script.nextOutfits(scoring(40), scoring(80));
    const { user, check } = await userWithCheck({ plan: "interview", voice: "brutal", challengeId });
    const next = await user.check({ after: check.id });
    expect([check.challengePassed, check.before]).toEqual([false, null]);
    expect(next).toMatchObject({ plan: "interview", voice: "brutal", challengeId, challengePassed: true });
    expect(next.before).toMatchObject({ id: check.id, imageUrl: check.imageUrl, categories: check.categories });
    expect(next.before.feedback).toEqual(check.feedback.filter(({ kind }) => kind === "suggestion"));
    expect([(await user.ok("GET /challenge/today")).completed, (await user.me()).checksLeft]).toEqual([true, 1]);
  });

  test("scores the earlier outfit for its own occasion, and forgets it once that is deleted", async () => {
    const { user, check } = await userWithCheck({ plan: "interview" });
    const next = await user.check({ after: check.id, occasion: "party" });
    expect([next.plan, next.before.totalScore]).toEqual([null, check.occasionTotals.party]);
    await user.ok(`DELETE /checks/${check.id}`);
    expect(await user.ok(`GET /checks/${next.id}`)).toEqual({ ...next, before: null });
  });

  test("has the current models look at the earlier photo, and leaves that check as it was", async () => {
    const { user, check } = await userWithCheck();
    const corrected = await correct(user, check, NO_BLAZER);
    server.script.models = "retrained";
    server.script.nextOutfits(blazerAndJeans, hoodieAndShorts);
    const { before } = await user.check({ after: check.id });
    expect(scoresOf(before)).toEqual(scoresOf(reviewOf({ observation: hoodieAndShorts }, check)));
    expect(scoresOf(await user.ok(`PATCH /checks/${check.id}`, { voice: "brutal" }))).toEqual(scoresOf(corrected));
  });
});

test("a challenge for one occasion does not count a check for another", async () => {
  const challengeId = challengeDay("date");
  const { user, check } = await userWithCheck({ challengeId, occasion: "everyday" });
  expect([check.challengeId, (await user.ok("GET /challenge/today")).completed]).toEqual([null, false]);
});

describe("a check stored without an Observation", () => {
  async function oldCheck() {
    const { user, check } = await userWithCheck();
    await setObservation(user, check, null);
    server.script.models += "+";
    return { user, check, looks: server.script.looks };
  }

  test("is looked at once, when its pieces are needed, and keeps its scores", async () => {
    const { user, check, looks } = await oldCheck();
    server.script.nextOutfits(hoodieAndShorts);
    await user.ok(`PATCH /checks/${check.id}`, { favorite: true });
    expect(server.script.looks).toBe(looks);
    expect((await user.ok(`GET /checks/${check.id}/review?occasion=party`)).totalScore).toBe(
      check.occasionTotals.party,
    );
    expect(await user.ok(`GET /checks/${check.id}`)).toEqual({ ...check, favorite: true });
    expect(scoresOf(await user.ok(`PATCH /checks/${check.id}`, { voice: "brutal" }))).toEqual(scoresOf(check));
    expect(server.script.looks).toBe(looks + 1);
  });

  test("stays as it is, and can still be followed, if the current models refuse its photo", async () => {
    const { user, check } = await oldCheck();
    server.script.nextOutfits(noOutfit(), blazerAndJeans, noOutfit());
    expect((await user.send(`PATCH /checks/${check.id}`, { voice: "brutal" })).body.message).toContain("older photo");
    expect((await user.check({ after: check.id })).before).toBeNull();
    expect(await user.ok(`GET /checks/${check.id}`)).toEqual(check);
  });

  test("gets back its scores and every occasion's total, whatever they were", () => {
    const mark = fc.integer({ min: 0, max: 100 });
    const suits = fc.record(Object.fromEntries(OCCASIONS.map((occasion) => [occasion, mark])));
    const marks = fc.record({ fit: mark, color: mark, accessories: mark, suits });
    fc.assert(
      fc.property(marks, fc.constantFrom(...OCCASIONS), (given, occasion) => {
        const reading = { occasion, voice: "balanced" };
        const old = reviewOf({ observation: { ...blazerAndJeans, marks: given } }, reading);
        const again = reviewOf({ observation: { ...hoodieAndShorts, marks: marksBehind(old) } }, reading);
        expect([scoresOf(again), again.occasionTotals]).toEqual([scoresOf(old), old.occasionTotals]);
      }),
      { seed: 13, numRuns: 25 },
    );
  });
});

test("deleting a check takes its comparisons and their photos, but not its twin's", async () => {
  const { user, check } = await userWithCheck();
  await user.goPremium();
  const twin = await user.check({ imageUrl: check.imageUrl });
  const compare = async (a) => user.ok("POST /compare", { a, b: { imageUrl: await user.upload() }, occasion: "date" });
  const [own, twins] = [await compare({ checkId: check.id }), await compare({ checkId: twin.id })];
  const byPhoto = await compare({ imageUrl: check.imageUrl });
  const left = async () => (await user.ok("GET /comparisons")).items.map(({ id }) => id);

  await user.ok(`DELETE /checks/${check.id}`);
  expect([await left(), await storedFiles(server, own.b.imageUrl)]).toEqual([[byPhoto.id, twins.id], 0]);
  await user.ok(`DELETE /checks/${twin.id}`);
  expect([await left(), await storedFiles(server, check.imageUrl)]).toEqual([[], 0]);
  expect(outcome(await user.send(`GET ${check.imageUrl}`))).toBe("404 photo_not_found");
});
