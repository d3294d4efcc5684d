import type { NamedColor } from "./names";

/**
 * The word to use in a sentence. A photo cannot settle black against navy or charcoal near their borders, nor white
 * against a faint tint, and "dark" or "pale" is true either way.
 */
export function safeWord({ name, family, neutral, lightness, chroma }: NamedColor): string {
  if (family === "black") return lightness < 22 && chroma < 4.5 ? name : "dark";
  if (family === "navy") return chroma >= 12.5 ? name : "dark";
  if (family === "gray" && lightness < 32) return "dark";
  if (name === "white") return lightness >= 85 && chroma < 5 ? name : "pale";
  // A faint tint on light cloth is as often the light's as the cloth's. Denim is blue anyway.
  const isDenim = family === "blue" && neutral;
  return lightness >= 62 && chroma < (family === "blue" || family === "pink" ? 18 : 10) && !isDenim ? "pale" : name;
}

/** Shoes and bags are small and often of several colors, so a muted measurement is usually a blend of those. */
export const isClearOnSmallPiece = ({ family, lightness, chroma }: NamedColor): boolean =>
  chroma >= 30 ||
  family === "black" ||
  (family === "white" && lightness >= 80) ||
  (["brown", "beige"].includes(family) && chroma >= 15);
