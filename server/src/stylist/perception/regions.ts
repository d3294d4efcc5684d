import type { MainPart } from "@outfit-rating/contract";
import { wornParts } from "../outfit/wornParts";
import type { Outlined } from "./figure";
import { chanceOf } from "./partMap";
import { SEGMENTS, type Segment } from "./segments";

/** The figure's cells, by segment. */
export type Regions = Record<Segment, number[]>;

const GARMENTS = ["outer", "top", "bottom", "onePiece"] as const satisfies Segment[];
type Garment = (typeof GARMENTS)[number];

const OTHER_SEGMENTS = SEGMENTS.filter((segment) => !GARMENTS.some((garment) => garment === segment));
const UNLIKELY = 0.5;
const SURE = 0.6;
/** A garment that is worn covers at least this share of them all. Little of a top may show under a coat. */
const LEAST_SHARES: Record<Garment, number> = { outer: 0.2, top: 0.025, bottom: 0.04, onePiece: 0.05 };
const BOOST = 3;
const MOST_BOOSTS = 6;

const likeliest = <Answer>(answers: readonly Answer[], chanceOfAnswer: (answer: Answer) => number): Answer =>
  answers.reduce((best, answer) => (chanceOfAnswer(answer) > chanceOfAnswer(best) ? answer : best));

/**
 * Gives each cell its likeliest segment. The parser is better at "is this a garment?" than at "which?", so the second
 * question is weighed with the judge's chance that each is worn.
 */
export function splitFigure({ map, cells }: Outlined, worn: (part: MainPart) => number): Regions {
  const chances = Object.fromEntries(SEGMENTS.map((segment) => [segment, chanceOf(map, [segment])])) as Record<
    Segment,
    Float32Array
  >;
  const anyGarment = chanceOf(map, GARMENTS);
  const regions = Object.fromEntries(SEGMENTS.map((segment) => [segment, [] as number[]])) as Regions;
  const clothed: number[] = [];
  for (const cell of cells) {
    const other = likeliest(OTHER_SEGMENTS, (segment) => chances[segment][cell]!);
    (anyGarment[cell]! >= chances[other][cell]! ? clothed : regions[other]).push(cell);
  }

  // The cells of an unlikely garment that is not listed would be lost to the review.
  const listed = wornParts(worn);
  const belief = Object.fromEntries(
    GARMENTS.map((garment) => [
      garment,
      worn(garment) < UNLIKELY && !listed.includes(garment) ? 0 : worn(garment) ** 3,
    ]),
  ) as Record<Garment, number>;
  const garmentAt = (cell: number): Garment =>
    likeliest(GARMENTS, (garment) => chances[garment][cell]! * belief[garment]);
  // The parser often takes a closed jacket for the top, a coat for a dress, or a sliver of shirt for the jacket.
  const isShort = (garment: Garment): boolean =>
    worn(garment) >= SURE &&
    clothed.filter((cell) => garmentAt(cell) === garment).length < LEAST_SHARES[garment] * clothed.length;
  for (const garment of GARMENTS)
    for (let boosts = 0; boosts < MOST_BOOSTS && isShort(garment); boosts++) belief[garment] *= BOOST;
  for (const cell of clothed) regions[garmentAt(cell)].push(cell);
  return regions;
}
