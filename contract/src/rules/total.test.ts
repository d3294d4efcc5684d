import fc from "fast-check";
import { expect, test } from "vitest";
import { totalScore, weightedSum } from "./total";

const score = fc.integer({ min: 0, max: 100 });
const scores = fc.record({ fit: score, color: score, occasion: score, accessories: score });
const SEEDED = { seed: 1, numRuns: 2000 };

test("acceptance check 3: scores of 80/70/90/60 give a total of 78", () => {
  const categories = { fit: 80, color: 70, occasion: 90, accessories: 60 };
  expect(weightedSum(categories)).toBe(77.5);
  expect(totalScore(categories)).toBe(78);
});

test("the total is the weighted sum in exact arithmetic, with halves rounded up", () => {
  fc.assert(
    fc.property(scores, (given) => {
      const hundredths = BigInt(30 * given.fit + 25 * given.color + 30 * given.occasion + 15 * given.accessories);
      expect(totalScore(given)).toBe(Number((hundredths + 50n) / 100n));
    }),
    SEEDED,
  );
});

test("the total lies between the lowest and the highest category", () => {
  fc.assert(
    fc.property(scores, (given) => {
      expect(totalScore(given)).toBeGreaterThanOrEqual(Math.min(...Object.values(given)));
      expect(totalScore(given)).toBeLessThanOrEqual(Math.max(...Object.values(given)));
    }),
    SEEDED,
  );
});
