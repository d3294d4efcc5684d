import { GARMENT_PARTS, PARTS, type Part } from "../labels";
import type { Figure } from "./figure";
import type { GarmentPart } from "./judgement";
import { chanceOf } from "./partMap";

/** The figure's cells, by part. */
export type Regions = Record<Part, number[]>;

function strongest<Name extends string>(options: [Name, number][]): Name {
  return options.reduce((best, option) => (option[1] > best[1] ? option : best))[0];
}

/**
 * Gives each cell its likeliest part. The parser is better at "is this a garment?" than at "which?", so `belief`
 * weighs the second question with what the judge made of the whole outfit.
 */
export function splitFigure({ map, cells }: Figure, belief: Record<GarmentPart, number>): Regions {
  const garments = GARMENT_PARTS.map((part) => [part, chanceOf(map, [part]), belief[part]] as const);
  const others = PARTS.filter((part) => !GARMENT_PARTS.some((garment) => garment === part)).map(
    (part) => [part, chanceOf(map, [part])] as const,
  );
  const anyGarment = chanceOf(map, GARMENT_PARTS);
  const regions = Object.fromEntries(PARTS.map((part) => [part, [] as number[]])) as Regions;
  for (const cell of cells) {
    const garment = strongest(garments.map(([part, chances, weight]) => [part, chances[cell]! * weight]));
    const rivals = others.map(([part, chances]): [Part, number] => [part, chances[cell]!]);
    regions[strongest([[garment, anyGarment[cell]!], ...rivals])].push(cell);
  }
  return regions;
}
