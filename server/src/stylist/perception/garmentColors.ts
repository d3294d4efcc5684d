import { kmeans } from "ml-kmeans";
import type { SeenColor } from "../observation";
import type { Lab } from "../season/complexion";
import { inDaylight, type Light } from "./light";
import type { Rgb } from "./picture";
import { medianLab, toHex, toLab, toRgb } from "./pixels";

const MOST_COLORS = 3;
const MOST_SAMPLES = 400;
const SMALLEST_SHARE = 0.15;
/** Folds and shade change lightness, so it counts for less than hue does. */
const LIGHTNESS_WEIGHT = 0.55;
const DISTINCT = 17;
const ALIKE = 12;

const discountShade = ([l, a, b]: Lab): Lab => [l * LIGHTNESS_WEIGHT, a, b];

function gap(one: Lab, other: Lab): number {
  const [a, b] = [discountShade(one), discountShade(other)];
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

/** Groups a pattern's pixels into its main colors, largest first. */
function clusterPattern(colors: Lab[]): Lab[][] {
  const stride = Math.ceil(colors.length / MOST_SAMPLES);
  const samples = colors.filter((_, index) => index % stride === 0);
  const count = Math.min(MOST_COLORS, new Set(samples.map(String)).size);
  const { clusters } = kmeans(samples.map(discountShade), count, { seed: 1, maxIterations: 15 });
  const groups: Lab[][] = [];
  for (const cluster of new Set(clusters)) {
    const members = samples.filter((_, index) => clusters[index] === cluster);
    const twin = groups.find((group) => gap(medianLab(group), medianLab(members)) < DISTINCT);
    if (twin) twin.push(...members);
    else groups.push(members);
  }
  return groups.filter((group) => group.length >= samples.length * SMALLEST_SHARE).sort((a, b) => b.length - a.length);
}

export function measureColors(pixels: Rgb[], patterned: boolean, light: Light): SeenColor[] {
  if (pixels.length === 0) return [];
  const seen = (color: Lab, share: number): SeenColor => ({
    hex: toHex(toRgb(color)),
    daylightHex: toHex(inDaylight(toRgb(color), light)),
    share,
  });
  const colors = pixels.map(toLab);
  if (patterned) {
    const groups = clusterPattern(colors);
    return groups.map((group) => seen(medianLab(group), group.length / groups.flat().length));
  }
  const middle = medianLab(colors);
  return [seen(middle, colors.filter((color) => gap(color, middle) < ALIKE).length / colors.length)];
}
