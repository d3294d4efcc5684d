import { colorWord, nameOf, SLOT_OF, SWATCHES, type Piece, type Swatch } from "@outfit-rating/contract";
import type { Framing } from "../observation";
import type { Outfit } from "../outfit/outfit";

const MOST_SWATCHES = 6;

export const piecesOf = ({ pieces }: Outfit): Piece[] =>
  pieces.map(({ id, details, family, kind, guesses, place }) => ({
    id,
    slot: SLOT_OF[details.part],
    kind,
    name: nameOf(details, family),
    details,
    guesses,
    hex: place?.hex ?? null,
    box: place?.box ?? null,
    anchor: place?.anchor ?? null,
  }));

/** Each named color once, the largest area first. */
export function paletteOf({ pieces }: Outfit): Swatch[] {
  const colors = [...new Set(pieces.flatMap(({ details: { color } }) => (color && color !== "multi" ? color : [])))];
  const wearing = (color: string): Outfit["pieces"] => pieces.filter(({ details }) => details.color === color);
  const areaOf = (color: string): number => wearing(color).reduce((sum, { place }) => sum + (place?.share ?? 0), 0);
  return colors
    .sort((a, b) => areaOf(b) - areaOf(a))
    .slice(0, MOST_SWATCHES)
    .map((color) => ({ name: colorWord(color, wearing(color)[0]!.details.part), hex: SWATCHES[color] }));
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
