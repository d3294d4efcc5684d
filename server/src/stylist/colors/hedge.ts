import type { NamedColor } from "./names";

/** Black is sure only when it is deep and untinted. Skylight excuses a little blue, but not green or brown. */
function isUnclearDark({ family, lightness, chroma, hue }: NamedColor): boolean {
  if (family === "black") return lightness >= 16.5 || chroma >= (hue > 230 ? 4.5 : 3);
  if (family === "navy") return chroma < 12.5;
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

/** The word to use in a sentence: the color's name or, near a border that a photo cannot settle, a wider word. */
export function safeWord(color: NamedColor): string {
  const { name, neutral, lightness, chroma, hue } = color;
  if (isUnclearDark(color)) return "dark";
  if (isUnclearPale(color)) return "pale";
  // Mustard in the shade measures as olive or tan.
  if (neutral && chroma >= 33 && hue >= 80 && hue < 95) return "golden";
  // A grayish violet or mauve is usually a blend, or colored light.
  return !neutral && lightness >= 30 && chroma < 18 && (hue > 295 || hue < 25) ? "muted" : name;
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
