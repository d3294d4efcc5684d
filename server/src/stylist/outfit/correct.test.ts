import { expect, test } from "vitest";
import { blazerAndJeans } from "../testing/samples";
import { BadCorrection, correct } from "./correct";
import { settle } from "./settle";

const outfit = settle(blazerAndJeans);
const detailsAfter = (id, ...corrections) =>
  correct(outfit, corrections).pieces.find((piece) => piece.id === id)?.details;

test("a change keeps the other fields, but for those that the new type cannot have", () => {
  expect(detailsAfter("bottom", { pieceId: "bottom", details: { type: "skirt" } })).toEqual({
    part: "bottom",
    type: "skirt",
    color: "blue",
    fabric: "denim",
  });
});

test("null clears a field", () => {
  expect(detailsAfter("bottom", { pieceId: "bottom", details: { fabric: null } })).not.toHaveProperty("fabric");
});

test("removing the hero piece leaves no hero, and the marks stay the photo's", () => {
  const corrected = correct(outfit, [{ pieceId: "outer", details: null }]);
  expect(corrected).toMatchObject({ heroId: null, marks: outfit.marks });
  expect(corrected.pieces.map(({ id }) => id)).toEqual(["top", "bottom", "shoes"]);
});

test("an added piece can be changed in turn", () => {
  const corrections = [{ details: { part: "extra", type: "belt" } }, { pieceId: "belt", details: { color: "brown" } }];
  expect(detailsAfter("belt", ...corrections)).toEqual({ part: "extra", type: "belt", color: "brown" });
});

test.each([
  [{ pieceId: "bag", details: null }, /no piece "bag"/],
  [{ pieceId: "shoes", details: { type: "blazer" } }, /"blazer" is not a type/],
  [{ details: { part: "shoes", type: "loafers" } }, /already has/],
  [{ details: { type: "belt" } }, /part to add/],
  [{ details: { part: "extra" } }, /needs a type/],
])("%j is refused", (correction, message) => {
  expect(() => correct(outfit, [correction])).toThrow(BadCorrection);
  expect(() => correct(outfit, [correction])).toThrow(message);
});
