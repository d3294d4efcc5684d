import { GARMENT_PARTS, ONE_PIECE_KINDS, PARTS, type Part } from "../labels";
import type { Figure } from "./figure";
import { chanceOfAny, LIKELY, likeliest, type GarmentPart, type Judgement } from "./judgement";
import { chanceOf } from "./partMap";

/** The figure's cells, by part. */
export type Regions = Record<Part, number[]>;

type Belief = Record<GarmentPart, number>;

const OTHER_PARTS = PARTS.filter((part) => !GARMENT_PARTS.some((garment) => garment === part));
const SURE_OF_LAYER = 0.7;
/** An outer layer that is worn covers at least this share of the garments. */
const LEAST_OUTER_SHARE = 0.2;
const OUTER_BOOSTS = [1, 3, 10, 30, 100];

/** How far to trust the parser on each garment, given what the judge thinks is worn. */
function garmentBelief({ outer, top, bottom }: Judgement): Belief {
  const onePiece = chanceOfAny(top, ONE_PIECE_KINDS);
  const firmly = (chance: number): number => Math.max(0, chance) ** 3;
  return {
    // An unlikely layer is never listed, so its cells would be lost to the review.
    outer: outer.none > LIKELY ? 0 : firmly(1 - outer.none),
    top: firmly(1 - onePiece - top.hidden),
    bottom: firmly(1 - bottom.none - bottom.hidden),
    onePiece: firmly(onePiece),
  };
}

/**
 * Gives each cell its likeliest part. The parser is better at "is this a garment?" than at "which?", so the second
 * question is weighed with what the judge made of the whole outfit.
 */
export function splitFigure({ map, cells }: Figure, judgement: Judgement): Regions {
  const chances = Object.fromEntries(PARTS.map((part) => [part, chanceOf(map, [part])])) as Record<Part, Float32Array>;
  const anyGarment = chanceOf(map, GARMENT_PARTS);
  const regions = Object.fromEntries(PARTS.map((part) => [part, [] as number[]])) as Regions;
  const clothed: number[] = [];
  for (const cell of cells) {
    const other = likeliest(OTHER_PARTS, (part) => chances[part][cell]!);
    (anyGarment[cell]! >= chances[other][cell]! ? clothed : regions[other]).push(cell);
  }

  const belief = garmentBelief(judgement);
  const garmentAt = (cell: number, outerBoost: number): GarmentPart =>
    likeliest(GARMENT_PARTS, (part) => chances[part][cell]! * belief[part] * (part === "outer" ? outerBoost : 1));
  // The parser often takes a closed jacket for the top, or a coat for a dress.
  const fitsJudgement = (boost: number): boolean =>
    1 - judgement.outer.none < SURE_OF_LAYER ||
    clothed.filter((cell) => garmentAt(cell, boost) === "outer").length >= LEAST_OUTER_SHARE * clothed.length;
  const boost = OUTER_BOOSTS.find(fitsJudgement) ?? OUTER_BOOSTS.at(-1)!;
  for (const cell of clothed) regions[garmentAt(cell, boost)].push(cell);
  return regions;
}
