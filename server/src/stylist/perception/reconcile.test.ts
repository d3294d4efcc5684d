import fc from "fast-check";
import { expect, test } from "vitest";
import { QUESTIONS } from "../labels";
import { reconcile } from "./reconcile";

const chances = (question, given) => Object.fromEntries(QUESTIONS[question].map((name) => [name, given[name] ?? 0]));
const judged = (top, bottom) => reconcile({ top: chances("top", top), bottom: chances("bottom", bottom) });
const anyChances = (question) =>
  fc
    .array(fc.integer({ min: 1, max: 1000 }), {
      minLength: QUESTIONS[question].length,
      maxLength: QUESTIONS[question].length,
    })
    .map((weights) => {
      const total = weights.reduce((sum, weight) => sum + weight ** 4, 0);
      return Object.fromEntries(QUESTIONS[question].map((name, index) => [name, weights[index] ** 4 / total]));
    });

test("of a jumpsuit and pants, only the surer stays likely", () => {
  const { top, bottom } = judged({ jumpsuit: 0.8, shirt: 0.2 }, { pants: 0.95, none: 0.05 });
  expect(top.jumpsuit).toBeLessThan(0.5);
  expect(bottom.pants).toBeGreaterThan(0.8);
});

test.each([
  ["traditional", "pants"],
  ["minidress", "leggings"],
])("%s and %s go together", (upper, lower) => {
  const { top, bottom } = judged({ [upper]: 0.9, tee: 0.1 }, { [lower]: 0.9, none: 0.1 });
  expect([top[upper], bottom[lower]]).toEqual([0.9, 0.9]);
});

test("each slot's probabilities still sum to 1", () => {
  fc.assert(
    fc.property(anyChances("top"), anyChances("bottom"), (top, bottom) => {
      for (const slot of Object.values(judged(top, bottom)))
        expect(Object.values(slot).reduce((sum, chance) => sum + chance)).toBeCloseTo(1);
    }),
    { seed: 1 },
  );
});
