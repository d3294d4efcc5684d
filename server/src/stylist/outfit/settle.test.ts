import { FIELDS, MAIN_PARTS, nameOf, PART_FIELDS, takes } from "@outfit-rating/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { buildObservation } from "../testing/build";
import { settle } from "./settle";

const bare = buildObservation({ pieces: [] });
const seeing = (part, fields, worn = 0.99) =>
  settle({ ...bare, parts: { ...bare.parts, [part]: { worn, fields, place: null } } });
const namesIn = ({ pieces }) => pieces.map(({ details, family }) => nameOf(details, family));
function wearing(chances) {
  const extras = Object.entries(chances).map(([type, worn]) => [type, { worn, fields: {}, place: null }]);
  return settle({ ...bare, extras: { ...bare.extras, ...Object.fromEntries(extras) } });
}

test.each([
  ["black leather biker jacket", "outer", { type: { biker: 0.9 }, color: { black: 0.95 }, fabric: { leather: 0.9 } }],
  [
    "pleated cream skirt",
    "bottom",
    { type: { skirt: 0.98 }, color: { cream: 0.5, white: 0.45 }, shape: { pleated: 0.9 } },
  ],
  ["ripped blue jeans", "bottom", { type: { jeans: 0.98 }, color: { blue: 0.9 }, trim: { ripped: 0.9 } }],
  ["blue jeans", "bottom", { type: { jeans: 0.98 }, color: { blue: 0.9 }, trim: { ripped: 0.6 } }],
  [
    "tan suede boots",
    "shoes",
    { type: { tallboots: 0.45, heelboots: 0.4, pumps: 0.15 }, color: { camel: 0.9 }, fabric: { suede: 0.9 } },
  ],
  [
    "jacket",
    "outer",
    { type: { blazer: 0.4, overcoat: 0.3, cardigan: 0.3 }, color: { navy: 0.4, black: 0.35, gray: 0.25 } },
  ],
  [
    "red shoes",
    "shoes",
    { type: { pumps: 0.4, flats: 0.3, sandals: 0.3 }, color: { red: 0.9 }, pattern: { dots: 0.4 } },
  ],
])("it says %s", (name, part, fields) => {
  expect(namesIn(seeing(part, fields))).toEqual([name]);
});

test("a doubtful piece is neither listed nor taken to be missing", () => {
  expect(seeing("bag", { type: { tote: 1 } }, 0.4)).toMatchObject({ pieces: [], maybeWorn: ["bag"] });
  expect(seeing("bag", { type: { tote: 1 } }, 0.05).maybeWorn).toEqual([]);
});

test("torn between a dress and separates, it still lists clothes", () => {
  const torn = (worn) => ({ worn, fields: {}, place: null });
  const parts = { ...bare.parts, top: torn(0.55), bottom: torn(0.6), onePiece: torn(0.4) };
  expect(namesIn(settle({ ...bare, parts }))).toEqual(["top", "pants"]);
  const onePiece = { ...torn(0.65), fields: { type: { dress: 0.9 } } };
  expect(namesIn(settle({ ...bare, parts: { ...parts, onePiece } }))).toEqual(["dress"]);
  expect(namesIn(settle({ ...bare, parts: { ...parts, onePiece, top: torn(0.9) } }))).toEqual(["top", "pants"]);
});

test("black is said of cloth that is surely there, be it a dress or a skirt", () => {
  const black = (worn, type) => ({ worn, fields: { type: { [type]: 0.99 }, color: { black: 0.95 } }, place: null });
  const parts = { ...bare.parts, top: black(0.6, "tank"), bottom: black(0.6, "skirt"), onePiece: black(0.4, "dress") };
  expect(settle({ ...bare, parts }).pieces.map(({ details }) => details)).toEqual([
    { part: "top", color: "black" },
    { part: "bottom", color: "black" },
  ]);
});

test("sleeves that are probably hidden are not guessed at", () => {
  expect(seeing("top", { sleeves: { shortsleeve: 0.3 } }).pieces[0].details).toEqual({ part: "top" });
});

test("a necklace of doubtful size is still a necklace, but a doubtful hat is not called a cap", () => {
  expect(namesIn(wearing({ necklace: 0.5, bignecklace: 0.4, cap: 0.5, beanie: 0.4 }))).toEqual(["necklace"]);
});

test("whatever the chances, what is said is possible, and is also the best guess", () => {
  const chancesOver = (words) =>
    fc
      .array(fc.tuple(fc.constantFrom(...words), fc.integer({ min: 1, max: 9 })), { minLength: 1, maxLength: 3 })
      .map((weights) => {
        const total = weights.reduce((sum, [, weight]) => sum + weight, 0);
        return Object.fromEntries(weights.map(([word, weight]) => [word, weight / total]));
      });
  const sighting = fc.constantFrom(...MAIN_PARTS).chain((part) => {
    const fields = Object.entries(PART_FIELDS[part]).map(([field, words]) => [field, chancesOver(words)]);
    return fc.tuple(fc.constant(part), fc.record(Object.fromEntries(fields)));
  });
  fc.assert(
    fc.property(sighting, ([part, fields]) => {
      const [{ details, likely, certain, family }] = seeing(part, fields).pieces;
      for (const field of FIELDS) if (likely[field]) expect(takes(likely, field, likely[field])).toBe(true);
      expect(likely).toMatchObject(details);
      expect(details).toMatchObject(certain);
      expect(nameOf(details, family)).not.toMatch(/layer|bottoms|undefined/);
    }),
    { seed: 1, numRuns: 500 },
  );
});
