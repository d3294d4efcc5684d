import { mean } from "simple-statistics";
import { rgbAt, type Picture, type Rgb } from "./picture";

const BRIGHTEST_SHARE = 0.02;
// Highlights, of 255. A dim photo is brightened until it is well lit, and one that is too dark holds little but noise.
const WELL_LIT = 230;
export const DIM = 160;
export const TOO_DARK = 40;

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

/** The brighter view counts, so that a lit wearer against the night is not taken for a dark photo. */
export const brightnessOf = (...views: Picture[]): number => Math.max(...views.flatMap(highlightOf));

export function brighten(photo: Picture, brightness: number): Picture {
  const lifted = Uint8ClampedArray.from({ length: 256 }, (_, value) => (value * WELL_LIT) / Math.max(brightness, 1));
  return { ...photo, data: photo.data.map((value) => lifted[value]!) };
}
