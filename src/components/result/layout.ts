import { locate, outfitBox, placePhoto, snugFrame, type FramedCheck, type Size } from "../../services/photos/framing";
import { size, space } from "../../styles/tokens";

/** From this window width, the photo stands beside the review. */
const TWO_COLUMN_WIDTH = 760;
const TWO_COLUMN_MAX_WIDTH = 1080;

/** The top bar and the buttons. */
const BARS_HEIGHT = 132;
/** What the first screen keeps under the photo, for the verdict and the first chips. */
const HEADLINE_HEIGHT = 196;
const MIN_PHOTO_HEIGHT = 260;

export type ResultLayout = { twoColumns: boolean; maxWidth: number; frame: Size; ringSide: "left" | "right" };

/** `window` is without the system's bars. */
export function layOutResult(check: FramedCheck, window: Size): ResultLayout {
  const twoColumns = window.width >= TWO_COLUMN_WIDTH;
  const maxWidth = twoColumns ? TWO_COLUMN_MAX_WIDTH : size.column;
  const width = Math.min(window.width, maxWidth) * (twoColumns ? 0.46 : 1) - 2 * space.gutter;
  const height = window.height - BARS_HEIGHT - (twoColumns ? space.sm : HEADLINE_HEIGHT);
  const room = { width, height: Math.min(Math.max(height, MIN_PHOTO_HEIGHT), width * 1.5) };
  const frame = snugFrame(check, room);

  const outfit = locate(outfitBox(check), placePhoto(check, frame));
  const leansRight = outfit.left + outfit.width / 2 > frame.width / 2 + width * 0.1;
  return { twoColumns, maxWidth, frame, ringSide: leansRight ? "left" : "right" };
}
