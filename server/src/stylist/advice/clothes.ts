import { type Details, type Extra, type Family, type MainPart } from "@outfit-rating/contract";
import type { Outfit, OutfitPiece } from "../outfit/outfit";
import { isAccent, isDark, isLight, sameColor } from "../wardrobe/colors";
import { has, isA, isGarment, isHeeled } from "../wardrobe/traits";

/** A piece as the rules read it: only what may be said. */
export type Worn = Details & { id: string; family: Family; plain: boolean; shade?: string };

/** An outfit, laid out by part. */
export type Clothes = Partial<Record<MainPart, Worn>> & {
  outfit: Outfit;
  pieces: Worn[];
  /** No shoes, bag or extras. */
  garments: Worn[];
  extras: Partial<Record<Extra, Worn>>;
  /** The top, or the one-piece that stands in for it. */
  upper?: Worn;
  lower?: Worn;
  hero?: Worn;
};

const wornOf = ({ id, details, family, plain, shade }: OutfitPiece): Worn => ({
  ...details,
  ...(shade && { color: shade.between[0], shade: shade.word }),
  id,
  family,
  plain,
});

export function layOut(outfit: Outfit): Clothes {
  const pieces = outfit.pieces.map(wornOf);
  const clothes: Clothes = { outfit, pieces, garments: pieces.filter(isGarment), extras: {} };
  for (const piece of pieces) {
    if (piece.part === "extra") clothes.extras[piece.type as Extra] = piece;
    else clothes[piece.part] = piece;
  }
  clothes.upper = clothes.top ?? clothes.onePiece;
  clothes.lower = clothes.bottom ?? clothes.onePiece;
  clothes.hero = pieces.find(({ id }) => id === outfit.heroId);
  return clothes;
}

/** Surely not worn, so that it may be suggested or called missing. */
export const lacks = ({ outfit, pieces }: Clothes, what: MainPart | Extra): boolean =>
  !outfit.maybeWorn.includes(what) && !pieces.some(({ part, type }) => part === what || type === what);

export const othersThan = (pieces: Worn[], piece: Worn): Worn[] => pieces.filter(({ id }) => id !== piece.id);

export const isTraditional = ({ onePiece, outfit }: Clothes): boolean =>
  onePiece?.type === "traditional" || outfit.dressCode === "cultural-formal" || outfit.style === "traditional";

/** It may be religious or cultural dress, or a medical need, so it is never faulted. */
export const isOffLimits = (piece: Worn, clothes: Clothes): boolean =>
  ["headwrap", "scarf", "glasses"].includes(piece.type!) ||
  (isTraditional(clothes) && (isGarment(piece) || piece.part === "extra" || isA(piece, "sandals", "shoes")));

/** Nothing is taken off or rolled up for someone who may be covering up on purpose. */
export const keepsCovered = (clothes: Clothes): boolean => isTraditional(clothes) || !lacks(clothes, "headwrap");

/** The shoes, bag and extras that are worn for the look of them. */
export const finishesOf = (clothes: Clothes): Worn[] =>
  clothes.pieces.filter(
    (piece) =>
      !isGarment(piece) && !has(piece, "type", "headwrap", "glasses", "suit", "barefoot", "socks", "tights", "wrist"),
  );

export const wearsDressOrHeels = ({ pieces }: Clothes): boolean =>
  pieces.some((piece) => isA(piece, "dress", "skirt") || isHeeled(piece) || has(piece, "type", "blouse", "cami"));

/** Dark boots under a summery dress or skirt, with no jacket to answer them. */
export const weighsDown = (shoes: Worn, { lower, outer }: Clothes): boolean =>
  isA(shoes, "boots") &&
  isDark(shoes) &&
  !outer &&
  isA(lower, "dress", "skirt", "shorts") &&
  (isLight(lower!) || has(lower, "pattern", "floral", "dots"));

export const showsWaist = ({ outer }: Clothes): boolean =>
  !outer || has(outer, "worn", "open", "draped") || outer.length === "cropped";

/** Half of a suit or of a colorful matching set, which changing it would break up. */
export function isHalfOfSet({ part }: Worn, { extras, top, bottom }: Clothes): boolean {
  if (extras.suit) return part === "outer" || part === "bottom";
  return (
    (part === "top" || part === "bottom") &&
    !!top &&
    !!bottom &&
    isAccent(top) &&
    isAccent(bottom) &&
    sameColor(top, bottom)
  );
}

/** The one or two garments that an onlooker would name first. */
export function mainPieces({ hero, outer, top, onePiece, bottom, pieces }: Clothes): Worn[] {
  const main = [hero && isGarment(hero) ? hero : undefined, onePiece, outer ?? top, bottom, top];
  const named = [...new Set(main)].filter((piece) => piece !== undefined);
  return (named.length > 0 ? named : pieces).slice(0, 2);
}
