import { OCCASIONS, pickWinner, VOICES } from "@outfit-rating/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { anyObservation } from "../testing/arbitrary";
import { blazerAndJeans, eveningGown, hoodieAndShorts } from "../testing/samples";
import { explainComparison } from "./comparison";
import { reviewOutfit } from "./review";

const swapLetters = (text: string) => text.replace(/\b[AB]\b/g, (letter) => (letter === "A" ? "B" : "A"));

test("names the winner first, and the pieces on both sides", () => {
  const reason = explainComparison(hoodieAndShorts, blazerAndJeans, "work", "balanced");
  expect(reason).toMatch(/^B .*B's navy blazer.*A's .*pale sweatshirt/);
});

test("says so when the winner is wrong for the occasion too", () => {
  expect(explainComparison(hoodieAndShorts, eveningGown, "work", "balanced")).toContain("Neither");
});

test("one outfit in both slots is a tie with a reason", () => {
  expect(explainComparison(eveningGown, eveningGown, "formal", "brutal")).toMatch(/tie.*gown/);
});

test("agrees with the totals, and swapping the slots changes only the letters", () => {
  const [occasions, voices] = [fc.constantFrom(...OCCASIONS), fc.constantFrom(...VOICES)];
  const property = fc.property(
    anyObservation,
    anyObservation,
    fc.boolean(),
    occasions,
    voices,
    (a, other, level, occasion, voice) => {
      const b = level ? { ...other, marks: a.marks } : other;
      const reason = explainComparison(a, b, occasion, voice);
      const winner = pickWinner(
        reviewOutfit(a, occasion, voice).totalScore,
        reviewOutfit(b, occasion, voice).totalScore,
      );
      expect(explainComparison(b, a, occasion, voice)).toBe(swapLetters(reason));
      if (winner === "tie") expect(reason.split(".")[0]).toMatch(/tie|level|dead heat|even/i);
      else expect(reason.match(/\b[AB]\b/)?.[0]).toBe(winner);
    },
  );
  fc.assert(property, { seed: 6, numRuns: 600 });
});
