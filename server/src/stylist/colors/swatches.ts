import type { ColorFamily } from "./regions";

/** The colors that advice may recommend. */
export const SWATCHES = {
  black: "#1b1b1d",
  charcoal: "#45464b",
  gray: "#8a8b8f",
  white: "#f5f5f2",
  cream: "#efe5cd",
  camel: "#bd9560",
  tan: "#a18262",
  "dark brown": "#46301f",
  navy: "#1e2b4d",
  "light blue": "#a9c6e4",
  olive: "#62663a",
  "dark green": "#1d4433",
  burgundy: "#6b1f2e",
  rust: "#a5502b",
} as const;

export type SwatchName = keyof typeof SWATCHES;

/** What goes with each family, best first. Every list has colors for tops, for bottoms and for leather. */
export const PARTNERS: Record<ColorFamily, readonly SwatchName[]> = {
  black: ["camel", "burgundy", "cream", "gray", "dark green", "white", "charcoal", "tan", "black"],
  gray: ["burgundy", "navy", "white", "dark green", "light blue", "black", "dark brown"],
  white: ["navy", "tan", "olive", "light blue", "camel", "burgundy", "dark brown", "black"],
  beige: ["navy", "dark brown", "white", "burgundy", "olive", "light blue", "black"],
  brown: ["cream", "light blue", "navy", "dark green", "camel", "tan", "dark brown"],
  navy: ["camel", "cream", "burgundy", "dark brown", "gray", "white", "tan", "light blue"],
  olive: ["cream", "dark brown", "navy", "rust", "white", "tan", "black"],
  red: ["navy", "cream", "black", "charcoal", "camel", "white", "tan"],
  pink: ["gray", "navy", "cream", "dark brown", "white", "tan", "charcoal"],
  orange: ["navy", "cream", "dark brown", "olive", "white", "tan"],
  yellow: ["navy", "white", "gray", "dark brown", "charcoal", "tan"],
  green: ["cream", "navy", "tan", "dark brown", "camel", "white", "black"],
  blue: ["white", "camel", "tan", "cream", "dark brown", "gray", "rust", "navy"],
  purple: ["gray", "cream", "black", "charcoal", "white", "navy", "tan"],
};
