import {
  OCCASIONS,
  PLAN_OCCASIONS,
  PLANS,
  reviewSchema,
  scoresByCategory,
  totalScore,
  VOICES,
} from "@outfit-rating/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { anyObservation } from "../testing/arbitrary";
import { reviewOutfit } from "./review";

const anyBrief = fc
  .tuple(fc.constantFrom(...OCCASIONS, ...PLANS), fc.constantFrom(...VOICES))
  .map(([where, voice]) =>
    where in PLAN_OCCASIONS ? { occasion: PLAN_OCCASIONS[where], plan: where, voice } : { occasion: where, voice },
  );

const always = (name, check) =>
  test(name, { timeout: 60_000 }, () => {
    const property = fc.property(
      anyObservation,
      anyBrief,
      (seen, brief) => void check(reviewOutfit(seen, brief), seen, brief),
    );
    fc.assert(property, { seed: 12, numRuns: Number(process.env.PROPERTY_RUNS ?? 100) });
  });

const ofKind = (review, kind) => review.feedback.filter((item) => item.kind === kind);
const changesIn = (review) => ofKind(review, "suggestion").filter(({ change }) => change);
const textOf = (review) => [
  review.verdict,
  ...review.categories.map(({ comment }) => comment),
  ...review.feedback.map(({ text }) => text),
];

always("a review has the contract's shape, whole sentences, and only its own pieces", (review) => {
  reviewSchema.parse(review);
  expect(review.totalScore).toBe(totalScore(scoresByCategory(review.categories)));
  expect(review.occasionTotals[review.occasion]).toBe(review.totalScore);
  for (const text of textOf(review)) {
    expect(text).toMatch(/^[A-Z].*[.?]$/);
    expect(text).not.toMatch(/[{}[\]]|undefined| {2}|\b(the the|body|slimming|flatter\w*|woman|man|ladylike)\b/i);
  }
  const ids = review.pieces.map(({ id }) => id);
  for (const { pieceIds } of review.feedback) expect(ids).toEqual(expect.arrayContaining(pieceIds));
});

always("with nothing corrected and no plan, the scores are the photo's marks", (_, seen, { occasion, voice }) => {
  const { suits, ...marks } = seen.marks;
  expect(scoresByCategory(reviewOutfit(seen, { occasion, voice }).categories)).toEqual({
    ...marks,
    occasion: suits[occasion],
  });
});

always("the voice moves no score and no change", (review, seen, brief) => {
  const substance = (of) => [
    scoresByCategory(of.categories),
    of.firstChange,
    changesIn(of).map(({ change, gain }) => [change, gain]),
  ];
  expect(substance(reviewOutfit(seen, { ...brief, voice: "brutal" }))).toEqual(substance(review));
});

always("applying a change gives exactly its gain, and it is not asked for again", (review, seen, brief) => {
  for (const { change, gain } of changesIn(review)) {
    const after = reviewOutfit(seen, { ...brief, corrections: [change] });
    expect(gain).toBeGreaterThan(0);
    expect(after.totalScore - review.totalScore).toBe(gain);
    expect(changesIn(after).map((again) => again.change)).not.toContainEqual(change);
  }
});

always("all of a review's changes can be made together", (review, seen, brief) => {
  reviewSchema.parse(reviewOutfit(seen, { ...brief, corrections: changesIn(review).map(({ change }) => change) }));
});

always("following the first suggestion ends in ready or start over within five steps", (first, seen, brief) => {
  const corrections = [];
  for (let review = first; ![null, "all"].includes(review.firstChange);) {
    corrections.push(ofKind(review, "suggestion")[0].change);
    expect(corrections.length).toBeLessThanOrEqual(5);
    review = reviewOutfit(seen, { ...brief, corrections });
  }
});

always("the first change, weakness and suggestion are one point", (review) => {
  const [[weakness], suggestions] = [ofKind(review, "weakness"), ofKind(review, "suggestion")];
  if (review.firstChange === null) {
    expect(review.verdict).toMatch(/you're ready/i);
    expect(suggestions).toHaveLength(1);
  } else if (review.firstChange === "all") {
    expect(weakness.text).toMatch(/^No single change/);
    expect(suggestions[0].text).toMatch(/^Start again/);
  } else {
    expect(weakness.pieceIds).toContain(review.firstChange);
    expect(suggestions[0].pieceIds).toEqual([review.firstChange]);
  }
});

always("a declined change is not offered, and the scores stay", (review, seen, brief) => {
  const declined = changesIn(review).map(({ change }) => change);
  const next = reviewOutfit(seen, { ...brief, declined });
  expect(next.totalScore).toBe(review.totalScore);
  for (const { change } of changesIn(next)) expect(declined).not.toContainEqual(change);
});

always("heels, skirts and dresses are offered only to someone who wears them", (review) => {
  const worn = review.pieces.map(({ name }) => name).join();
  const offered = review.feedback.filter(({ kind, topic }) => kind === "suggestion" || topic === "alternative");
  for (const kind of [/pumps|heel|wedges/, /skirt/, /\bdress\b|gown/]) {
    if (!kind.test(worn)) for (const { text } of offered) expect(text).not.toMatch(kind);
  }
});

always("a head wrap, a scarf, glasses and traditional dress are never faulted or changed", (review) => {
  const kept = review.pieces.filter(({ details }) =>
    ["headwrap", "scarf", "glasses", "traditional"].includes(details.type),
  );
  for (const { id } of kept) {
    expect(review.firstChange).not.toBe(id);
    expect(changesIn(review).map(({ change }) => change.pieceId)).not.toContain(id);
  }
  if (kept.some(({ kind }) => kind === "traditional") && review.firstChange === "all")
    expect(ofKind(review, "suggestion")[0].text).toMatch(/in the same tradition/);
});

always("no outfit is ready with a low occasion score", (review) => {
  if (review.firstChange === null) expect(scoresByCategory(review.categories).occasion).toBeGreaterThanOrEqual(40);
});

always("Premium gets at least one insight", (review) => {
  expect(ofKind(review, "insight")).not.toEqual([]);
});
