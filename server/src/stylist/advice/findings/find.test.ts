import type { Occasion } from "@outfit-rating/contract";
import { describe, expect, test } from "vitest";
import { SWATCHES } from "../../colors/swatches";
import type { SeenPiece } from "../../observation";
import { buildObservation, dressedAs, seenPiece as piece, type ObservationOverrides } from "../../testing/build";
import { readLook } from "../look/look";
import { garmentsIn } from "../words/line";
import { findStrengths, findWeaknesses } from "./find";

const { black, white, navy, tan } = SWATCHES;
const [red, green, blue] = ["#c0222b", "#2f9a4c", "#4a6fa8"];
const outline = (lowerToUpperWidth: number, topHem = 0.38, outerHem: number | null = null) => ({
  outline: { lowerToUpperWidth, topHem, outerHem, lowerHem: 0.86 },
});

/** The finding, the pieces it is about, what is worn, and anything else that it needs. */
type Case = [string, string[], SeenPiece[], (ObservationOverrides & { occasion?: Occasion })?];

function piecesFound(find: typeof findStrengths, mark: number, [id, , pieces, rest = {}]: Case) {
  const { occasion = "work", ...overrides } = rest;
  const marks = { fit: mark, color: mark, accessories: mark, suits: { [occasion]: mark } };
  const finding = find(readLook(buildObservation({ pieces, marks, ...overrides }), occasion)).find((f) => f.id === id);
  return finding && garmentsIn(finding.cast).flatMap(({ pieceIds }) => pieceIds);
}

const striped = piece("shirt", white, { pattern: "stripe" });

const STRENGTHS: Case[] = [
  ["color.accent", ["top", "bottom"], [piece("sweater", red), piece("pants", navy)]],
  ["color.tonal", ["top", "bottom"], [piece("shirt", blue), piece("pants", navy)]],
  ["color.contrast", ["top", "bottom"], [piece("tee", white), piece("pants", black)]],
  ["color.framedPattern", ["top", "bottom"], [striped, piece("pants", navy)]],
  ["color.echo", ["shoes", "bag"], [piece("dress", navy), piece("boots", tan), piece("bag", tan)]],
  ["fit.suit", ["outer", "bottom"], [piece("suit", navy), piece("pants", navy)]],
  ["fit.volumeAbove", ["outer", "bottom"], [piece("coat", tan), piece("jeans", navy)], outline(0.42)],
  ["fit.waistline", ["top", "bottom"], [piece("tee", white), piece("pants", navy)], outline(0.7, 0.28)],
  ["fit.longLayer", ["outer", "bottom"], [piece("coat", tan), piece("pants", navy)], outline(0.7, 0.38, 0.72)],
  ["occasion.sets.work", ["outer"], [piece("blazer", navy), piece("jeans", blue)]],
  ["occasion.walkable", ["shoes"], [piece("tee", white), piece("sneakers", white)], { occasion: "travel" }],
  ["accessories.liftingShoes", ["shoes", "bottom"], [piece("jeans", blue), piece("dress-shoes", tan)]],
];

const WEAKNESSES: Case[] = [
  ["color.clash", ["top", "bottom"], [piece("sweater", red), piece("pants", green)]],
  ["color.rivalPatterns", ["top", "bottom"], [striped, piece("skirt", red, { pattern: "floral" })]],
  ["color.nearMiss", ["top", "bottom"], [piece("sweater", black), piece("pants", navy)]],
  [
    "fit.volumeTwice",
    ["top", "bottom"],
    [piece("hoodie", tan), piece("pants", navy)],
    { cut: "oversized", ...outline(1.1) },
  ],
  ["fit.longTop", ["top", "bottom"], [piece("shirt", white), piece("pants", navy)], outline(0.7, 0.55)],
  ["fit.rumpled", ["top"], [piece("dress", navy)], { flaw: "rumpled" }],
  ["occasion.casual.work", ["shoes"], [piece("blazer", navy), piece("pants", navy), piece("sneakers", white)]],
  ["occasion.footwear", ["shoes"], [piece("jeans", blue), piece("heels", black)], { occasion: "travel" }],
  ["occasion.dressy", ["top"], [piece("gown", red)], { occasion: "everyday" }],
  ["accessories.tooFew", ["top"], [piece("dress", navy)]],
  [
    "accessories.backpack",
    ["backpack", "outer"],
    [piece("suit", navy), piece("backpack", red)],
    { dressCode: dressedAs("business") },
  ],
];

describe.each([
  ["strength", findStrengths, STRENGTHS, 80, 45],
  ["weakness", findWeaknesses, WEAKNESSES, 45, 80],
])("a %s", (_, find, cases, agreeing, disagreeing) => {
  test.each(cases)("%s names its pieces, and is silent when the mark disagrees", (...example) => {
    expect(piecesFound(find, agreeing, example)).toEqual(example[1]);
    expect(piecesFound(find, disagreeing, example)).toBeUndefined();
  });
});

test("the colors of traditional dress do not clash", () => {
  const pieces = [piece("traditional", red), piece("bag", green)];
  expect(piecesFound(findWeaknesses, 30, ["color.clash", [], pieces])).toBeUndefined();
});

test("two pieces in one print are a set, not rivals", () => {
  const pieces = [piece("jacket", red, { pattern: "print" }), piece("skirt", red, { pattern: "print" })];
  expect(piecesFound(findWeaknesses, 45, ["color.rivalPatterns", [], pieces])).toBeUndefined();
});

test("shoes do not take all the blame for an outfit that is far from formal", () => {
  const pieces = [piece("coat", tan), piece("pants", navy), piece("boots", black)];
  expect(piecesFound(findWeaknesses, 5, ["occasion.casual.formal", [], pieces, { occasion: "formal" }])).toEqual([
    "outer",
    "shoes",
  ]);
});

test("the whole palette is not judged when half the outfit was not made out", () => {
  const jacket = piece("leather", black);
  expect(piecesFound(findWeaknesses, 45, ["color.drab", [], [jacket, piece("pants", black)]])).toBeDefined();
  expect(piecesFound(findWeaknesses, 45, ["color.drab", [], [jacket]])).toBeUndefined();
});

test("a top that barely shows takes no blame", () => {
  const pieces = [piece("coat", navy), piece("tee", white, { share: 0.02 }), piece("pants", navy)];
  expect(piecesFound(findWeaknesses, 45, ["occasion.casual.work", [], pieces])).toBeUndefined();
});
