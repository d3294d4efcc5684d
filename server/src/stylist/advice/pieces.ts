import { colorWord, nameOf, SLOT_OF, SWATCHES, type Piece, type Swatch } from "@outfit-rating/contract";
import { average, formatHex } from "culori";
import type { Framing } from "../observation";
import type { Outfit, OutfitPiece } from "../outfit/outfit";

const MOST_SWATCHES = 6;

export const piecesOf = ({ pieces }: Outfit): Piece[] =>
  pieces.map(({ id, details, family, kind, shade, guesses, place }) => ({
    id,
    slot: SLOT_OF[details.part],
    kind,
    name: nameOf(details, family, shade?.word),
    details,
    guesses,
    hex: place?.hex ?? null,
    box: place?.box ?? null,
    anchor: place?.anchor ?? null,
  }));

function swatchOf({ details: { color, part }, shade }: OutfitPiece): Swatch[] {
  if (shade)
    return [{ name: shade.word, hex: formatHex(average([SWATCHES[shade.between[0]], SWATCHES[shade.between[1]]])) }];
  return color && color !== "multi" ? [{ name: colorWord(color, part), hex: SWATCHES[color] }] : [];
}

const isSame = (a: Swatch, b: Swatch): boolean => a.name === b.name || a.hex === b.hex;

/** Each named color once, the largest area first. */
export function paletteOf({ pieces }: Outfit): Swatch[] {
  const areaOf = (swatch: Swatch): number =>
    pieces
      .filter((piece) => swatchOf(piece).some((own) => isSame(own, swatch)))
      .reduce((sum, { place }) => sum + (place?.share ?? 0), 0);
  return pieces
    .flatMap(swatchOf)
    .filter((swatch, index, all) => all.findIndex((other) => isSame(swatch, other)) === index)
    .sort((a, b) => areaOf(b) - areaOf(a))
    .slice(0, MOST_SWATCHES);
}

const OUT_OF_FRAME: Record<Framing, string[]> = {
  full: [],
  knee: ["The photo stops short of the floor, so whatever is out of frame was not judged."],
  upper: ["The photo shows only the top of the outfit, so the rest was not judged."],
};

/** A head under this share of the height of the wearer's is a passer-by. */
const PASSER_BY = 0.5;

export function framingNoteOf({ framing, headBox, otherHeads }: Outfit): string | null {
  const company = otherHeads.some(([, , , height]) => height >= PASSER_BY * (headBox?.[3] ?? 0))
    ? ["There are several people in the photo, and only the most prominent was rated."]
    : [];
  return [...company, ...OUT_OF_FRAME[framing]].join(" ") || null;
}
