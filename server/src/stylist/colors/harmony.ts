import type { NamedColor } from "./names";
import type { ColorFamily } from "./regions";

/** Families that read as shades of one color. */
const TONES: Partial<Record<ColorFamily, string>> = {
  black: "gray",
  navy: "blue",
  beige: "brown",
  olive: "green",
};

export const toneOf = ({ family }: NamedColor): string => TONES[family] ?? family;

/** Degrees around the color wheel, from 0 to 180. */
export function hueGap(a: NamedColor, b: NamedColor): number {
  const gap = Math.abs(a.hue - b.hue);
  return Math.min(gap, 360 - gap);
}

export const lightnessGap = (a: NamedColor, b: NamedColor): number => Math.abs(a.lightness - b.lightness);

/** Colorful enough that anyone would call it a color, rather than a tinted neutral. */
export const isAccent = (color: NamedColor): boolean => !color.neutral && color.chroma >= 18;

export const isDark = (color: NamedColor): boolean => color.lightness < 30;

/** Close enough to pass for a deliberate match. */
export const matches = (a: NamedColor, b: NamedColor): boolean => a.family === b.family && lightnessGap(a, b) < 20;
