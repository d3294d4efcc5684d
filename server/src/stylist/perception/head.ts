import type { Box, Point } from "@outfit-rating/contract";
import type { Figure, Views } from "./figure";
import { boxOf, cellsShowing, centerOf, islands, widen } from "./partMap";

const FEWEST_CELLS = 6;
/** A face that takes more of the figure's height than this makes a portrait, with too little clothing to judge. */
const PORTRAIT_SHARE = 0.36;

const contains = ([x, y, width, height]: Box, [across, down]: Point): boolean =>
  across >= x && across <= x + width && down >= y && down <= y + height;

/** Searches the whole view, because a neck that the parser misses cuts the head off from the figure. */
export function findFace({ map, cells }: Figure): number[] | undefined {
  const faces = islands(map, cellsShowing(map, ["face", "eyewear"]), 2).filter(({ length }) => length >= FEWEST_CELLS);
  const own = new Set(cells);
  return faces.find((face) => own.has(face[0]!)) ?? faces[0];
}

export function isPortrait({ map, box }: Figure, face: number[]): boolean {
  const [, top, , height] = boxOf(map, face);
  return height > PORTRAIT_SHARE * (box[1] + box[3] - Math.min(top, box[1]));
}

/** Everyone's head but the wearer's. Only faces are found, so each box is grown to where hair and a chin would be. */
export function otherHeads({ wide, close }: Views, own: Box | null): Box[] {
  const heads: Box[] = [];
  for (const [x, y, width, height] of [...close.faces, ...wide.faces]) {
    const isCovered = [own, ...heads].some((head) => head && contains(head, [x + width / 2, y + height / 2]));
    if (!isCovered) heads.push(widen([x, y - height * 0.3, width, height * 1.3], 0.3, 0.1));
  }
  return heads;
}

/** The face with the hair and hat around it. Long hair is left out below the chin, where it lies on the clothes. */
export function headAround({ map }: Figure, face: number[]): Box {
  const [x, y, width, height] = boxOf(map, face);
  const reach = widen([x, y - height * 0.45, width, height * 1.45], 0.5, 0.1);
  const around = cellsShowing(map, ["hair", "hat"]).filter((cell) => contains(reach, centerOf(map, cell)));
  return widen(boxOf(map, [...face, ...around]), 0.06, 0.06);
}
