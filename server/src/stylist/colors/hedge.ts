import { regionAt, type NamedColor } from "./names";
import type { ColorFamily } from "./regions";

/** Black is sure only when it is deep and untinted. Skylight excuses a little blue, but not green or brown. */
function isUnclearDark({ family, lightness, chroma, hue }: NamedColor): boolean {
  if (family === "black") return lightness >= 16.5 || chroma >= (hue > 230 ? 4.5 : 3);
  if (family === "navy") return chroma < 12.5;
  if (family === "blue") return lightness < 27 && chroma < 10;
  return family === "gray" ? lightness < 32 : lightness < 14 && chroma < 12;
}

/** White in the shade measures as gray or a violet blue, and a faint tint is as often the light's as the cloth's. */
function isUnclearPale({ name, family, neutral, lightness, chroma, hue }: NamedColor): boolean {
  if (name === "white") return lightness < 85 || chroma >= 5;
  if (family === "gray" || name === "stone") return lightness >= 55;
  // Denim is blue anyway.
  if (family === "blue") return !neutral && lightness >= 62 && chroma < (hue > 280 ? 28 : 18);
  return lightness >= 62 && chroma < (family === "pink" ? 18 : 10);
}

/** Families that people mix up freely, so that either name passes. */
const KIN: Partial<Record<ColorFamily, ColorFamily>> = { beige: "brown", navy: "blue", olive: "green" };
/** How far ordinary light moves a hue, in degrees. */
const HUE_DOUBT = 5;

function isBetweenHues({ family, lightness, chroma, hue }: NamedColor): boolean {
  const beside = [360 - HUE_DOUBT, HUE_DOUBT].map((turn) => regionAt(lightness, chroma, (hue + turn) % 360).family);
  return chroma >= 15 && new Set([family, ...beside].map((each) => KIN[each] ?? each)).size > 1;
}

/** A word that is true of both hues. */
function hueless({ lightness, chroma, hue }: NamedColor): string {
  if (lightness < 30) return "dark";
  if (chroma >= 48) return "bright";
  if (lightness >= 72) return "pale";
  return hue >= 25 && hue < 120 ? "earthy" : "muted";
}

/** The word to use in a sentence: the color's name or, near a border that a photo cannot settle, a wider word. */
export function safeWord(color: NamedColor): string {
  const { name, family, neutral, lightness, chroma, hue } = color;
  if (isUnclearDark(color)) return "dark";
  if (isUnclearPale(color)) return "pale";
  if (family === "blue" && !neutral && chroma < 16) return "blue-gray";
  if (family === "navy" && lightness >= 22 && chroma >= 22) return "deep blue";
  // Mustard in the shade measures as olive or tan.
  if (neutral && chroma >= 33 && hue >= 80 && hue < 95) return "golden";
  if (isBetweenHues(color)) return hueless(color);
  // A grayish violet or mauve is usually a blend, or colored light.
  return (!neutral || name === "taupe") && lightness >= 30 && chroma < 18 && (hue > 295 || hue < 25) ? "muted" : name;
}

/** Whether the name can stand alone in a sentence, as in "repeat the navy". */
export const isFirm = (color: NamedColor): boolean => safeWord(color) === color.name;

/**
 * Shoes and bags are small and often of several colors, so a muted measurement is usually a blend of those.
 * On open shoes, a brown is as likely to be the foot.
 */
export const isClearOnSmallPiece = ({ family, lightness, chroma }: NamedColor, isOpen: boolean): boolean =>
  family === "brown" || family === "beige"
    ? chroma >= 15 && !isOpen
    : chroma >= 30 || family === "black" || (family === "white" && lightness >= 80);

/** A color that under `least` of a piece has is a blend. A vivid one is not: it only varies more in the shade. */
export const isBlend = ({ chroma }: NamedColor, share: number, least: number): boolean => share < least && chroma < 40;
