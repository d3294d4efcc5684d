import { OCCASIONS, type Slot } from "@outfit-rating/contract";
import fc from "fast-check";
import { SWATCHES } from "../colors/swatches";
import { CUTS, DRESS_CODES, EXTRA_KINDS, FLAWS, PATTERNS, type PieceKind } from "../labels";
import type { Observation, Outline, SeenPiece } from "../observation";
import { buildObservation, dressedAs, KINDS_BY_SLOT, seenPiece } from "./build";

// fast-check favors the ends of a range, and the rules' thresholds lie in the middle.
const between = (min: number, max: number): fc.Arbitrary<number> => fc.noBias(fc.integer({ min, max }));
const share = (min = 0, max = 100): fc.Arbitrary<number> => between(min, max).map((percent) => percent / 100);
const mostly = <T, U>(common: fc.Arbitrary<T>, rare: fc.Arbitrary<U>): fc.Arbitrary<T | U> =>
  fc.oneof({ arbitrary: common, weight: 4 }, { arbitrary: rare, weight: 1 });
const none = fc.constant(null);

const recordOf = <Key extends string, T>(keys: readonly Key[], value: fc.Arbitrary<T>): fc.Arbitrary<Record<Key, T>> =>
  fc
    .tuple(...keys.map(() => value))
    .map((values) => Object.fromEntries(keys.map((key, i) => [key, values[i]])) as Record<Key, T>);

export const anyHex: fc.Arbitrary<string> = between(0, 0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, "0")}`);

const clothHex = fc.oneof(fc.constant(SWATCHES.black), fc.constantFrom(...Object.values(SWATCHES)), anyHex);

function pieceOf(kind: fc.Arbitrary<PieceKind | Exclude<Slot, "extra">>): fc.Arbitrary<SeenPiece> {
  const hexes = mostly(fc.array(clothHex, { minLength: 1, maxLength: 3 }), fc.constant([]));
  return fc
    .tuple(kind, hexes, mostly(none, fc.constantFrom(...PATTERNS)), share(1, 90), mostly(share(85, 100), share(65, 85)))
    .map(([what, all, pattern, area, confidence]) => {
      const shown = pattern ? all : all.slice(0, 1);
      const colors = shown.map((hex) => ({ hex, daylightHex: hex, share: 1 / shown.length }));
      return seenPiece(what, null, { colors, pattern, share: area, confidence });
    });
}

const inSlot = (slot: Exclude<Slot, "extra">): fc.Arbitrary<SeenPiece> =>
  pieceOf(mostly(fc.constantFrom(...KINDS_BY_SLOT[slot]), fc.constant(slot)));

const outline: fc.Arbitrary<Outline> = fc.record({
  lowerToUpperWidth: share(30, 130),
  topHem: mostly(share(15, 65), none),
  outerHem: mostly(share(25, 90), none),
  lowerHem: mostly(share(60, 100), none),
});

const mark = mostly(between(30, 90), between(0, 100));

/** Any Observation, with marks that owe nothing to the pieces, so that advice is tested against every mix. */
export const anyObservation: fc.Arbitrary<Observation> = fc
  .record({
    framing: mostly(fc.constant("full" as const), fc.constantFrom("knee" as const, "upper" as const)),
    marks: fc.record({ fit: mark, color: mark, accessories: mark, suits: recordOf(OCCASIONS, between(0, 100)) }),
    dressCode: fc.constantFrom(...DRESS_CODES).map(dressedAs),
    cut: fc.oneof(none, fc.constantFrom(...CUTS)),
    flaw: mostly(none, fc.constantFrom(...FLAWS)),
    outer: fc.oneof(none, inSlot("outer")),
    top: mostly(inSlot("top"), none),
    bottom: mostly(inSlot("bottom"), none),
    shoes: mostly(inSlot("shoes"), none),
    extras: fc
      .subarray([...EXTRA_KINDS], { maxLength: 5 })
      .chain((kinds) => fc.tuple(...kinds.map((kind) => pieceOf(fc.constant(kind))))),
    barefoot: fc.boolean(),
    mayWear: recordOf([...EXTRA_KINDS, "outer"], mostly(share(0, 20), share())),
    outline: mostly(outline, none),
  })
  .map(({ outer, top, bottom, shoes, extras, ...rest }) => {
    const { onePiece } = buildObservation({ pieces: top ? [top] : [] });
    const isFull = rest.framing === "full";
    const pieces = [outer, top, !onePiece && rest.framing !== "upper" && bottom, isFull && shoes, ...extras];
    return buildObservation({
      ...rest,
      pieces: pieces.flatMap((piece) => piece || []),
      barefoot: rest.barefoot && isFull && !shoes,
      outline: isFull ? rest.outline : null,
    });
  });
