import { expect, test } from "vitest";
import { wasFollowed } from "./followed";

const outfit = (...all) =>
  all.map((details) => ({ id: details.part === "extra" ? details.type : details.part, details }));
const tee = { part: "top", type: "tee", color: "red", pattern: "graphic", hem: "untucked" };
const sneakers = { part: "shoes", type: "sneakers", color: "white" };
const cap = { part: "extra", type: "cap" };
const before = outfit(tee, sneakers, cap);
const toLoafers = { pieceId: "shoes", details: { type: "loafers", color: "brown" } };

test.each([
  ["a swap, in any color", toLoafers, { part: "shoes", type: "loafers", color: "black" }, sneakers],
  ["a swap for a near type", toLoafers, { part: "shoes", type: "laceups" }, { part: "shoes", type: "slides" }],
  ["a tuck", { pieceId: "top", details: { hem: "tucked" } }, { ...tee, hem: "tucked" }, { ...tee, hem: undefined }],
  ["a new color", { pieceId: "top", details: { color: "navy" } }, { ...tee, color: "black" }, tee],
  [
    "a plain version",
    { pieceId: "top", details: { pattern: null, color: "white" } },
    { ...tee, pattern: undefined },
    tee,
  ],
  ["taking a cap off", { pieceId: "cap", details: null }, tee, cap],
  [
    "swapping a cap for another hat is not taking it off",
    { pieceId: "cap", details: null },
    tee,
    { part: "extra", type: "beanie" },
  ],
  ["adding a layer", { details: { part: "outer", type: "blazer" } }, { part: "outer", type: "blazer" }, tee],
  ["adding a belt", { details: { part: "extra", type: "belt" } }, { part: "extra", type: "belt" }, cap],
])("%s", (_, change, done, notDone) => {
  expect(wasFollowed(change, before, outfit(done))).toBe(true);
  expect(wasFollowed(change, before, outfit(notDone))).toBe(false);
});

test("pieces stored without details show nothing", () => {
  expect(wasFollowed({ pieceId: "cap", details: null }, [{ id: "cap" }], [])).toBe(false);
});
