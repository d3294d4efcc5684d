import type { Swatch } from "@outfit-rating/contract";
import { isAccent } from "../../colors/harmony";
import type { Observation } from "../../observation";
import { isPatterned, isPlain, toGarment, type Garment, type PlainGarment } from "./garment";
import { isSizable, sizableClothes, type Look } from "./look";

const MAX_SWATCHES = 6;

export const plainPieces = (look: Look): PlainGarment[] => look.all.filter(isSizable).filter(isPlain);

export const patternedClothes = (look: Look): Garment[] => sizableClothes(look).filter(isPatterned);

/** Every main garment, or none if one is patterned or unmeasured. A top hidden under a layer does not count. */
export function allPlainClothes(look: Look): PlainGarment[] {
  const clothes = sizableClothes(look);
  const isKnown = (garment: Garment): boolean =>
    isPlain(garment) || (garment === look.top && look.outer !== undefined && !garment.pattern);
  return look.clothes.every(isKnown) ? clothes.filter(isPlain) : [];
}

/** The first plain piece in each strong color. */
export const accentPieces = (look: Look): PlainGarment[] =>
  plainPieces(look)
    .filter(({ color }) => isAccent(color))
    .filter(({ color }, index, all) => all.findIndex((other) => other.color.family === color.family) === index);

export const isAllNeutral = (look: Look): boolean =>
  allPlainClothes(look).length > 0 && look.all.every(({ colors }) => colors.every(({ neutral }) => neutral));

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
