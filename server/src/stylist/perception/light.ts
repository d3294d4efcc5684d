import { mean } from "simple-statistics";
import { rgbAt, type Picture, type Rgb } from "./picture";

const BRIGHTEST_SHARE = 0.02;
/** Of 255. Below this, colors and marks no longer follow those of the same photo in good light. */
const DARKEST_HIGHLIGHT = 40;

/** The mean color of the photo's brightest pixels. */
export function highlightOf(photo: Picture): Rgb {
  // A prime stride samples every column.
  const colors = Array.from({ length: Math.floor((photo.width * photo.height) / 13) }, (_, index) =>
    rgbAt(photo, index * 13),
  );
  colors.sort((a, b) => b[0] + b[1] + b[2] - (a[0] + a[1] + a[2]));
  const brightest = colors.slice(0, Math.ceil(colors.length * BRIGHTEST_SHARE));
  return [0, 1, 2].map((channel) => mean(brightest.map((color) => color[channel]!))) as Rgb;
}

/** Both views must be dark, so that a lit wearer against the night is still judged. */
export const isTooDark = (...views: Picture[]): boolean =>
  views.every((view) => Math.max(...highlightOf(view)) < DARKEST_HIGHLIGHT);
