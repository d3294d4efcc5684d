import { locate, outfitBox, placePhoto, snugFrame, type FramedCheck, type Size } from "../../services/photos/framing";
import type { Circle } from "../../services/pieces/markers";
import { size, space } from "../../styles/tokens";

/** From this window width, the photo stands beside the review. */
const TWO_COLUMN_WIDTH = 760;
const TWO_COLUMN_MAX_WIDTH = 1080;

/** The top bar and the buttons. */
const BARS_HEIGHT = 132;
/** What the first screen keeps under the photo, for the verdict, the first change and the pieces. */
const ANSWER_HEIGHT = 352;
const MIN_PHOTO_HEIGHT = 240;

/** `size` includes the halo, and `overlap` is how much of it lies on the photo. */
export const RING = { size: 126, halo: 5, overlap: 78 } as const;

/** Stays under the review on a wide window, and wraps where large text leaves no room. */
export const FOOTER_ROW = {
  width: "100%",
  maxWidth: size.column,
  alignSelf: "flex-end",
  flexDirection: "row",
  flexWrap: "wrap",
  gap: space.sm,
} as const;

export type RingSide = "left" | "right";

export type ResultLayout = {
  twoColumns: boolean;
  maxWidth: number;
  frame: Size;
  /** The corner of the photo that the ring overlaps, if it does. */
  ringSide?: RingSide;
};

/** `window` is without the system's bars. A `pair` of photos shares the frame, and the ring stands clear of it. */
export function layOutResult(check: FramedCheck, window: Size, pair: boolean): ResultLayout {
  const twoColumns = window.width >= TWO_COLUMN_WIDTH;
  const maxWidth = twoColumns ? TWO_COLUMN_MAX_WIDTH : size.column;
  const width = Math.min(window.width, maxWidth) * (twoColumns ? 0.46 : 1) - 2 * space.gutter;
  const below = twoColumns ? space.sm : ANSWER_HEIGHT + (pair ? RING.overlap : 0);
  const height = Math.max(window.height - BARS_HEIGHT - below, MIN_PHOTO_HEIGHT);
  const room = { width, height: Math.min(height, width * (pair ? 1 : 1.5)) };
  if (pair) return { twoColumns, maxWidth, frame: room };
  if (twoColumns) return { twoColumns, maxWidth, frame: snugFrame(check, room) };

  const frame = { width, height: snugFrame(check, room).height };
  const outfit = locate(outfitBox(check), placePhoto(check, frame));
  const leansRight = outfit.left + outfit.width / 2 > width * 0.6;
  return { twoColumns, maxWidth, frame, ringSide: leansRight ? "left" : "right" };
}

/** Where the ring lies, measured from the frame's corner. */
export function ringOver({ width, height }: Size, side: RingSide): Circle {
  const radius = RING.size / 2;
  const inset = radius - RING.halo;
  return { x: side === "left" ? inset : width - inset, y: height - RING.overlap + radius, radius };
}
