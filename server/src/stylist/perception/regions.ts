import type { Outlined } from "./figure";
import { chanceOf } from "./partMap";
import { SEGMENTS, type Segment } from "./segments";

/** The figure's cells, by segment. */
export type Regions = Record<Segment, number[]>;

const GARMENTS = ["outer", "top", "bottom", "onePiece"] as const satisfies Segment[];
type Garment = (typeof GARMENTS)[number];

const OTHER_SEGMENTS = SEGMENTS.filter((segment) => !GARMENTS.some((garment) => garment === segment));
const UNLIKELY = 0.5;
const SURE_OF_LAYER = 0.7;
/** An outer layer that is worn covers at least this share of the garments. */
const LEAST_OUTER_SHARE = 0.2;
const OUTER_BOOSTS = [1, 3, 10, 30, 100];

const likeliest = <Answer>(answers: readonly Answer[], chanceOfAnswer: (answer: Answer) => number): Answer =>
  answers.reduce((best, answer) => (chanceOfAnswer(answer) > chanceOfAnswer(best) ? answer : best));

/**
 * Gives each cell its likeliest segment. The parser is better at "is this a garment?" than at "which?", so the second
 * question is weighed with the judge's chance that each is worn.
 */
export function splitFigure({ map, cells }: Outlined, worn: (garment: Garment) => number): Regions {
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

  // An unlikely garment is never listed, so its cells would be lost to the review.
  const belief = Object.fromEntries(
    GARMENTS.map((garment) => [garment, worn(garment) < UNLIKELY ? 0 : worn(garment) ** 3]),
  ) as Record<Garment, number>;
  const garmentAt = (cell: number, outerBoost: number): Garment =>
    likeliest(
      GARMENTS,
      (garment) => chances[garment][cell]! * belief[garment] * (garment === "outer" ? outerBoost : 1),
    );
  // The parser often takes a closed jacket for the top, or a coat for a dress.
  const fitsJudgement = (boost: number): boolean =>
    worn("outer") < SURE_OF_LAYER ||
    clothed.filter((cell) => garmentAt(cell, boost) === "outer").length >= LEAST_OUTER_SHARE * clothed.length;
  const boost = OUTER_BOOSTS.find(fitsJudgement) ?? OUTER_BOOSTS.at(-1)!;
  for (const cell of clothed) regions[garmentAt(cell, boost)].push(cell);
  return regions;
}
