import { mean } from "simple-statistics";
import { rgbAt, type Picture, type Rgb } from "./picture";

const BRIGHTEST_SHARE = 0.02;
/** Highlights under this mean a dim room. */
const LIT = 215;
const MOST_GAIN = 2;
/** Blue over red. Daylight stays above the first; a bare bulb reaches the second. */
const MILD_CAST = 0.82;
const STRONGEST_CAST = 0.66;
/** A bulb takes this much green for each unit of blue that it takes. */
const GREEN_LOSS = 0.39;

const meanOf = (colors: Rgb[]): Rgb => [0, 1, 2].map((channel) => mean(colors.map((color) => color[channel]!))) as Rgb;

export type Light = { highlight: Rgb; average: Rgb };

export function measureLight(photo: Picture): Light {
  // A prime stride samples every column.
  const colors = Array.from({ length: Math.floor((photo.width * photo.height) / 13) }, (_, index) =>
    rgbAt(photo, index * 13),
  );
  colors.sort((a, b) => b[0] + b[1] + b[2] - (a[0] + a[1] + a[2]));
  return { highlight: meanOf(colors.slice(0, Math.ceil(colors.length * BRIGHTEST_SHARE))), average: meanOf(colors) };
}

/** Undoes dim or warm light. A cast counts only where highlights and the whole photo agree, so a tan wall is no cast. */
export function inDaylight([red, green, blue]: Rgb, { highlight, average }: Light): Rgb {
  const gain = Math.min(MOST_GAIN, Math.max(1, LIT / Math.max(...highlight, 1)));
  const cast = Math.max(STRONGEST_CAST, highlight[2] / (highlight[0] + 1), average[2] / (average[0] + 1));
  // Eases in, so that a photo near the threshold is not named two ways.
  const castLoss = Math.max(0, Math.min(1 - cast, 2 * (MILD_CAST - cast)));
  // The estimate is rough, so a color photographed warm stops at neutral: cream never turns lavender.
  const loss = blue < red ? Math.min(castLoss, 1 - blue / red) : castLoss;
  return [red * gain, (green * gain) / (1 - GREEN_LOSS * loss), (blue * gain) / (1 - loss)];
}
