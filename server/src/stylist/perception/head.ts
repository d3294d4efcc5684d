import type { Box } from "@outfit-rating/contract";
import { boxOf, centerOf, islands, widen, type PartMap } from "./partMap";
import type { Regions } from "./regions";

const FEWEST_CELLS = 6;

const contains = ([x, y, width, height]: Box, [across, down]: [number, number]): boolean =>
  across >= x && across <= x + width && down >= y && down <= y + height;

export const faceCells = (map: PartMap, { face, eyewear }: Regions): number[] =>
  islands(map, [...face, ...eyewear], 2)[0] ?? [];

/** The face with the hair and hat around it. Long hair is left out below the chin, where it lies on the clothes. */
export function locateHead(map: PartMap, regions: Regions): Box | null {
  const face = faceCells(map, regions);
  if (face.length < FEWEST_CELLS) return null;
  const [x, y, width, height] = boxOf(map, face);
  const reach = widen([x, y - height * 0.45, width, height * 1.45], 0.5, 0.1);
  const around = [...regions.hair, ...regions.hat].filter((cell) => contains(reach, centerOf(map, cell)));
  return widen(boxOf(map, [...face, ...around]), 0.04, 0.04);
}
