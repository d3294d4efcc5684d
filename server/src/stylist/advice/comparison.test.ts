import { OCCASIONS, VOICES } from "@outfit-rating/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { anyObservation } from "../testing/arbitrary";
import { blazerAndJeans } from "../testing/samples";
import { wearing } from "../testing/wearing";
import { explainComparison } from "./comparison";

const explain = (a, b, occasion = "work", voice = "balanced") =>
  explainComparison({ observation: a }, { observation: b }, { occasion, voice });

test("two photos of one outfit are called nearly the same, whatever their marks", () => {
  const mirrored = { ...blazerAndJeans, marks: { ...blazerAndJeans.marks, fit: 60 } };
  expect(explain(blazerAndJeans, mirrored)).toMatch(/^These are nearly the same outfit.*comes from the photos/);
});

test("the reason names the piece that differs, and none that is shared", () => {
  const smart = wearing("white shirt, navy trousers, brown loafers", { marks: { suits: { work: 85 } } });
  const sloppy = wearing("white shirt, navy trousers, black slides", { marks: { suits: { work: 50 } } });
  const reason = explain(sloppy, smart);
  expect(reason).toMatch(/^B wins.*in A, the slides/);
  expect(reason).not.toMatch(/shirt|trousers/);
});

test("each side's corrections count", () => {
  const corrections = [{ pieceId: "bottom", details: { type: "shorts" } }];
  const reason = explainComparison(
    { observation: blazerAndJeans, corrections },
    { observation: blazerAndJeans },
    { occasion: "work", voice: "balanced" },
  );
  expect(reason).toMatch(/^B wins.*shorts/);
});

test("swapping the sides changes only the letters", { timeout: 60_000 }, () => {
  const swapLetters = (text) => text.replace(/\b[AB]\b(?!-| tie)/g, (letter) => (letter === "A" ? "B" : "A"));
  const property = fc.property(
    anyObservation,
    anyObservation,
    fc.constantFrom(...OCCASIONS),
    fc.constantFrom(...VOICES),
    (a, b, occasion, voice) => {
      expect(explain(b, a, occasion, voice)).toBe(swapLetters(explain(a, b, occasion, voice)));
    },
  );
  fc.assert(property, { seed: 12, numRuns: 100 });
});
