import fc from "fast-check";
import { expect, test } from "vitest";
import { CATEGORIES, OCCASIONS } from "../vocabulary";
import { EMPTY_TALLY, summarizeTally, tallyCheck, tallyComparison, tallyDeletion } from "./stats";

const TODAY = "2027-03-20";

const check = ({ score = 70, day = "2027-03-01", ...rest } = {}) => ({
  totalScore: score,
  categories: CATEGORIES.map((category) => ({ category, score, comment: "" })),
  occasion: "work",
  challengeId: null,
  createdAt: `${day}T12:00:00.000Z`,
  ...rest,
});
const tallyOf = (checks) =>
  checks.reduce((tally, next) => tallyCheck(tally, next, next.createdAt.slice(0, 10)), EMPTY_TALLY);
const earnedAt = (tally, badge) => summarizeTally(tally, TODAY).badges.find(({ code }) => code === badge).earnedAt;

test.each([
  ["first-check", [check()]],
  ["streak-7", [1, 2, 3, 4, 5, 6, 7].map((day) => check({ day: `2027-03-0${day}` }))],
  ["score-90", [check({ score: 89 }), check({ score: 90 })]],
  ["checks-10", Array(10).fill(check())],
  ["occasion-explorer", ["work", ...OCCASIONS].map((occasion) => check({ occasion }))],
])("%s is earned by its last check, keeps that date, and survives deletion", (badge, checks) => {
  expect(earnedAt(tallyOf(checks.slice(0, -1)), badge)).toBeNull();
  const afterwards = checks.reduce(tallyDeletion, tallyOf([...checks, check({ day: TODAY })]));
  expect(earnedAt(afterwards, badge)).toBe(checks.at(-1).createdAt);
});

test("compare-pro takes 5 comparisons", () => {
  const at = `${TODAY}T12:00:00.000Z`;
  const after = (count) => Array(count).fill(at).reduce(tallyComparison, EMPTY_TALLY);
  expect([earnedAt(after(4), "compare-pro"), earnedAt(after(5), "compare-pro")]).toEqual([null, at]);
});

test("averages are the mean of the checks that are kept", () => {
  fc.assert(
    fc.property(fc.array(fc.record({ score: fc.nat(100), deleted: fc.boolean() })), (history) => {
      const checks = history.map(check);
      const kept = history.filter(({ deleted }) => !deleted);
      const tally = checks.filter(({ deleted }) => deleted).reduce(tallyDeletion, tallyOf(checks));
      const { checkCount, averageScore, categoryAverages } = summarizeTally(tally, TODAY);
      expect(checkCount).toBe(kept.length);
      if (kept.length === 0) return void expect([averageScore, categoryAverages]).toEqual([null, null]);
      const mean = kept.reduce((sum, { score }) => sum + score, 0) / kept.length;
      expect(Math.abs(averageScore - mean)).toBeLessThan(0.0501);
      expect(categoryAverages.fit).toBe(averageScore);
    }),
    { seed: 1 },
  );
});
