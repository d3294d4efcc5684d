import { CATEGORIES, OCCASIONS, reviewSchema, totalScore, VOICES, type Review } from "@outfit-rating/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { anyObservation } from "../testing/arbitrary";
import { commentOn } from "./comments";
import { HIGH_MARK, MISMATCH, SOUND_MARK } from "./findings/rule";
import { isOffLimits } from "./look/garment";
import { readLook } from "./look/look";
import { planReview } from "./plan";
import { reviewOutfit } from "./review";
import { verdictOn } from "./verdict";
import { subjectOf } from "./words/line";

const requests = fc.tuple(anyObservation, fc.constantFrom(...OCCASIONS), fc.constantFrom(...VOICES));
const cases = fc.sample(requests, { seed: 4, numRuns: 2500 }).map(([seen, occasion, voice]) => {
  const look = readLook(seen, occasion);
  return { seen, look, plan: planReview(look), review: reviewOutfit(seen, occasion, voice) };
});

const linesOf = ({ feedback }: Review, kind: string) => feedback.filter((line) => line.kind === kind);
const textsOf = (review: Review) => [
  review.verdict,
  ...review.categories.map(({ comment }) => comment),
  ...review.feedback.map(({ text }) => text),
];
const adviceOf = (review: Review) => linesOf(review, "suggestion").map(({ text }) => text);

/** Tests a rule on every generated review that it applies to, of which there must be some. */
function always(name: string, rule: (c: (typeof cases)[0]) => void, applies = (_: (typeof cases)[0]) => true) {
  test(name, () => {
    const relevant = cases.filter(applies);
    expect(relevant.length).toBeGreaterThan(10);
    relevant.forEach(rule);
  });
}

describe("the shape of a review", () => {
  always("fits the contract, with the marks as its scores", ({ seen: { marks }, review }) => {
    const scores = { ...marks, occasion: marks.suits[review.occasion] };
    expect(reviewSchema.parse(review)).toEqual(review);
    expect(review.categories.map(({ score }) => score)).toEqual(CATEGORIES.map((category) => scores[category]));
    expect([review.totalScore, review.occasionTotals[review.occasion]]).toEqual([
      totalScore(scores),
      totalScore(scores),
    ]);
  });

  always("has the promised number of each kind of line", ({ review }) => {
    const [strengths, weaknesses, suggestions] = ["strength", "weakness", "suggestion"].map(
      (kind) => linesOf(review, kind).length,
    );
    expect(strengths).toBeGreaterThanOrEqual(review.totalScore < 50 ? 1 : 2);
    expect(weaknesses).toBeGreaterThanOrEqual(review.totalScore < 85 ? 1 : 0);
    expect(suggestions).toBeGreaterThanOrEqual(2);
    expect(Math.max(strengths, weaknesses, suggestions)).toBeLessThanOrEqual(4);
  });

  always("has silhouette notes, and 2 or 3 alternatives with colors", ({ review: { feedback } }) => {
    const alternatives = feedback.filter(({ topic, hex }) => topic === "alternative" && hex);
    expect([2, 3]).toContain(alternatives.length);
    expect(feedback.some(({ topic }) => topic === "silhouette")).toBe(true);
  });

  always("makes no point twice", ({ review, plan }) => {
    for (const list of [
      textsOf(review),
      plan.weaknesses.map(({ topic }) => topic),
      plan.suggestions.map(({ id }) => id),
    ]) {
      expect(list).toEqual([...new Set(list)]);
    }
  });

  always("answers each weakness in order, and has a change for right now", ({ review, plan }) => {
    plan.weaknesses.forEach(({ fixes }, i) => expect(fixes).toContain(plan.suggestions[i]));
    expect(linesOf(review, "suggestion").map(({ effort }) => effort)).toContain("now");
  });

  always(
    "ties each line to pieces that were seen",
    ({ seen, review }) => {
      for (const { pieceIds } of review.feedback.filter(({ kind }) => kind !== "insight")) {
        expect(pieceIds).not.toEqual([]);
        expect(seen.pieces.map(({ id }) => id)).toEqual(expect.arrayContaining(pieceIds));
      }
    },
    ({ look }) => look.clothes.length > 0,
  );

  test("a voice changes the words and nothing else", () => {
    for (const { seen, review } of cases.slice(0, 200)) {
      const reviews = VOICES.map((voice) => reviewOutfit(seen, review.occasion, voice));
      const substance = reviews.map((r) =>
        JSON.stringify([r.occasionTotals, r.pieces, r.feedback.map(({ kind }) => kind)]),
      );
      expect(new Set(substance).size).toBe(1);
      expect(new Set(reviews.map(({ verdict }) => verdict)).size).toBe(3);
      expect(reviews).toContainEqual(review);
    }
  });
});

describe("words agree with numbers", () => {
  always("a low category says what is wrong, and a high one what is right", ({ look, plan }) => {
    for (const category of CATEGORIES) {
      const { id } = commentOn(look, plan, category);
      if (look.scores[category] >= HIGH_MARK) expect(id).toMatch(/high$/);
      if (look.scores[category] < SOUND_MARK) expect(id).toMatch(/(low|mixed)$/);
    }
  });

  always("nothing is praised under 50 or faulted from 85", ({ look, plan }) => {
    for (const { category } of plan.merits) expect(look.scores[category]).toBeGreaterThanOrEqual(50);
    for (const { category } of plan.weaknesses) expect(look.scores[category]).toBeLessThan(85);
  });

  always("the verdict leads with a mismatch exactly when there is one", ({ look, plan }) => {
    expect(verdictOn(look, plan).id.startsWith("verdict.mismatch")).toBe(look.scores.occasion < MISMATCH);
    if (look.scores.occasion < MISMATCH) expect(plan.weaknesses[0].category).toBe("occasion");
  });

  always(
    "a poor total gets no approving verdict",
    ({ look, plan }) => expect(verdictOn(look, plan).id).toMatch(/mismatch|poor/),
    ({ review }) => review.totalScore < 50,
  );
});

describe("advice suits what is worn", () => {
  always(
    "a one-piece is never tucked",
    ({ review }) => expect(adviceOf(review).join(" ")).not.toMatch(/tuck/i),
    ({ seen }) => seen.onePiece,
  );

  always("nothing is added that may be worn already", ({ seen, plan }) => {
    const added = {
      "swap.belt": "belt",
      "swap.watch": "wrist",
      "swap.chain": "necklace",
      "swap.scarf": "scarf",
      "swap.layer": "outer",
    };
    for (const thing of plan.suggestions.flatMap(({ id }) => added[id] ?? [])) {
      expect(seen.mayWear[thing]).toBeLessThanOrEqual(0.2);
      expect(seen.pieces.map(({ id }) => id)).not.toContain(thing);
    }
  });

  always("no hat, scarf or glasses are faulted or taken off", ({ plan }) => {
    const blamed = [
      ...plan.weaknesses.flatMap(({ cast }) => subjectOf(cast)),
      ...plan.suggestions.flatMap(({ removes }) => removes),
    ];
    expect(blamed.filter(isOffLimits)).toEqual([]);
  });

  always(
    "traditional dress is not traded for another style, or uncovered",
    ({ review }) =>
      expect(adviceOf(review).join(" ")).not.toMatch(/\b(tuck|roll|cuff|dark suit|tailoring|evening wear|denim)\b/i),
    ({ seen }) =>
      seen.pieces.some(({ kind }) => kind === "traditional") && !seen.pieces.some(({ id }) => id === "outer"),
  );

  always(
    "shoes out of frame are not mentioned, except in the framing note",
    ({ review }) => {
      expect(textsOf(review).join(" ")).not.toMatch(/shoes|boots|sneakers|loafers|heels|slip-ons|lace-ups/);
      expect(review.framingNote).toMatch(/not judged/);
    },
    ({ seen }) => seen.framing !== "full",
  );

  always(
    "no skirt, dress or heels are offered to someone wearing none",
    ({ review }) =>
      expect(textsOf(review).join(" ")).not.toMatch(/skirt|gown|heels|(midi|knit|satin|wrap|shirt) dress\b/),
    ({ seen }) => !seen.pieces.some(({ kind }) => /skirt|dress$|gown|heels/.test(kind ?? "")),
  );
});

always("sentences are well formed", ({ review }) => {
  for (const text of textsOf(review)) {
    expect(text).toMatch(/^[A-Z].*[.?]"?$/);
    expect(text).not.toMatch(
      /[{}]|undefined| {2}|\b([Tt]he|[Yy]our|[Aa]n?) (the|your|an?)\b|\b[Aa] [aeio]|\b[Aa]n [b-df-hj-np-tv-z]/,
    );
  }
});
