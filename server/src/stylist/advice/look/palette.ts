import type { Swatch } from "@outfit-rating/contract";
import { isAccent, matches } from "../../colors/harmony";
import type { Observation } from "../../observation";
import { isPatterned, isPlain, toGarment, type Garment, type PlainGarment } from "./garment";
import { isSizable, lowerPiece, sizableClothes, type Look } from "./look";
import { outerLength } from "./shape";

const MAX_SWATCHES = 6;

export const plainPieces = (look: Look): PlainGarment[] => look.all.filter(isSizable).filter(isPlain);

const mayBeOneCloth = (a: Garment, b: Garment): boolean =>
  a.pattern !== "graphic" &&
  b.pattern !== "graphic" &&
  !!a.colors[0] &&
  b.colors.some((color) => matches(color, a.colors[0]!));

/** One garment for each pattern. Two patterns in the same colors are often a matching set, so they count as one. */
export const patternedClothes = (look: Look): Garment[] =>
  sizableClothes(look)
    .filter(isPatterned)
    .filter((garment, index, all) => !all.slice(0, index).some((other) => mayBeOneCloth(garment, other)));

/** Every main garment, or none if one is patterned or unmeasured. One that is barely seen does not count. */
export function allPlainClothes(look: Look): PlainGarment[] {
  const clothes = sizableClothes(look).filter(
    (garment) => !look.outer || garment === look.outer || garment.colors.length > 0,
  );
  return clothes.every(isPlain) ? clothes : [];
}

/** The first plain piece in each strong color. */
export const accentPieces = (look: Look): PlainGarment[] =>
  plainPieces(look)
    .filter(({ color }) => isAccent(color))
    .filter(({ color }, index, all) => all.findIndex((other) => other.color.family === color.family) === index);

/** Whether the garments found cover all that the photo shows, as a claim about the whole palette needs. */
export function isWhollySeen(look: Look): boolean {
  const hasLower = look.seen.framing === "upper" || lowerPiece(look) !== undefined || outerLength(look) === "long";
  return hasLower && (look.outer ?? look.top) !== undefined;
}

export const isAllNeutral = (look: Look): boolean =>
  isWhollySeen(look) &&
  allPlainClothes(look).length > 0 &&
  look.all.every(({ colors }) => colors.every(({ neutral }) => neutral));

/** One swatch for each color name, largest area first. */
export function paletteOf({ pieces, onePiece }: Observation): Swatch[] {
  const patches = pieces.flatMap((piece) => {
    const { colors } = toGarment(piece, onePiece);
    return piece.colors.map(({ hex, share }, i) => ({ name: colors[i]!.name, hex, area: piece.share * share }));
  });
  const swatches = new Map<string, { hex: string; area: number }>();
  for (const { name, hex, area } of patches.sort((a, b) => b.area - a.area)) {
    const largest = swatches.get(name);
    swatches.set(name, { hex: largest?.hex ?? hex, area: area + (largest?.area ?? 0) });
  }
  return [...swatches]
    .sort(([, a], [, b]) => b.area - a.area)
    .slice(0, MAX_SWATCHES)
    .map(([name, { hex }]) => ({ name, hex }));
}
