import {
  choicesFor,
  COLORS,
  EXTRAS,
  FIELDS,
  OCCASIONS,
  PART_FIELDS,
  PARTS,
  STYLES,
  type Details,
  type MainPart,
} from "@outfit-rating/contract";
import fc from "fast-check";
import { CHANGE_TARGETS, DRESS_CODES, FLAWS, FRAMINGS, type Chances, type Observation } from "../observation";
import { buildObservation } from "./build";

// fast-check favors the ends of a range, and the rules' thresholds lie in the middle.
const between = (min: number, max: number): fc.Arbitrary<number> => fc.noBias(fc.integer({ min, max }));
const oneOf = <T>(values: readonly T[]): fc.Arbitrary<T> => fc.noBias(fc.constantFrom(...values));
/** Absent one time in `freq`. */
const often = <T>(value: fc.Arbitrary<T>, freq: number): fc.Arbitrary<T | undefined> =>
  fc.option(value, { freq, nil: undefined });

const eachOf = <Key extends string, T>(
  keys: readonly Key[],
  valueOf: (key: Key) => fc.Arbitrary<T>,
): fc.Arbitrary<Record<Key, T>> =>
  fc
    .tuple(...keys.map(valueOf))
    .map((values) => Object.fromEntries(keys.map((key, i) => [key, values[i]])) as Record<Key, T>);

const pieceOf = (part: MainPart): fc.Arbitrary<Details> =>
  often(oneOf(PART_FIELDS[part].type), 8).chain((type) =>
    eachOf(FIELDS, (field): fc.Arbitrary<string | undefined> => {
      const choices = choicesFor({ part, type })[field];
      if (!choices) return fc.constant(undefined);
      const isRare = field === "pattern" || field === "fabric";
      return isRare
        ? oneOf([...choices, ...choices.flatMap(() => [undefined, undefined, undefined])])
        : often(oneOf<string>(choices), 5);
    }).map((fields) => ({ ...fields, part, type }) as Details),
  );

const anyPieces: fc.Arbitrary<Details[]> = fc
  .tuple(
    often(pieceOf("outer"), 2),
    fc.oneof(fc.tuple(pieceOf("onePiece")), fc.tuple(often(pieceOf("top"), 10), often(pieceOf("bottom"), 10))),
    often(pieceOf("shoes"), 5),
    often(pieceOf("bag"), 2),
    fc.subarray([...EXTRAS], { maxLength: 4 }),
    often(oneOf(COLORS), 2),
  )
  .map(([outer, clothes, shoes, bag, extras, color]) => [
    ...[outer, ...clothes, shoes, bag].filter((piece) => piece !== undefined),
    ...extras.map((type): Details => ({ part: "extra", type, color })),
  ]);

const leaning = <Answer extends string>(answers: readonly Answer[]): fc.Arbitrary<Chances<Answer>> =>
  fc
    .tuple(oneOf(answers), between(0, 100))
    .map(([answer, percent]) => ({ [answer]: percent / 100 }) as Chances<Answer>);

/** Any Observation, with marks that owe nothing to the pieces, so that advice is tested against every mix. */
export const anyObservation: fc.Arbitrary<Observation> = fc
  .record({
    pieces: anyPieces,
    framing: oneOf(FRAMINGS),
    marks: fc.record({
      fit: between(3, 99),
      color: between(3, 99),
      accessories: between(3, 99),
      suits: eachOf(OCCASIONS, () => between(0, 100)),
    }),
    style: leaning(STYLES),
    hero: leaning(PARTS),
    dressCode: leaning(DRESS_CODES),
    flaw: leaning(FLAWS),
    change: eachOf(OCCASIONS, () => leaning(CHANGE_TARGETS)),
  })
  .map(buildObservation);
