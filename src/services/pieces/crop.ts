import type { Box, Check } from "@outfit-rating/contract";
import type { Rect } from "../photos/framing";

const MARGIN = 1.15;
/** Of the photo's shorter edge. A closer crop of a small piece would be a blur. */
const CLOSEST = 0.14;
/** A long piece is cut at its ends sooner than lost among its surroundings. */
const MOST_ELONGATION = 1.6;

/** Where to draw the whole photo so that a square of `side` shows the piece in `box`, and nothing past the photo's edge. */
export function cropTo(
  box: Box,
  { imageWidth, imageHeight }: Pick<Check, "imageWidth" | "imageHeight">,
  side: number,
): Rect {
  const [x, y, width, height] = box;
  const edges = [width * imageWidth, height * imageHeight];
  const shorterEdge = Math.min(imageWidth, imageHeight);
  const wanted = MARGIN * Math.min(Math.max(...edges), MOST_ELONGATION * Math.min(...edges));
  const scale = side / Math.min(Math.max(wanted, CLOSEST * shorterEdge), shorterEdge);
  const offset = (center: number, length: number): number =>
    Math.max(Math.min(side / 2 - center * length, 0), side - length);
  const drawn = { width: imageWidth * scale, height: imageHeight * scale };
  return { ...drawn, left: offset(x + width / 2, drawn.width), top: offset(y + height / 2, drawn.height) };
}
