import type { Color, Part } from "./fields";

/** What each color is shown as, whatever light the photo was taken in. */
export const SWATCHES: Record<Color, string> = {
  black: "#1b1b1d",
  charcoal: "#45464b",
  gray: "#8f9094",
  white: "#f7f7f4",
  cream: "#efe5cd",
  beige: "#d6c3a5",
  camel: "#b98a52",
  brown: "#5f3f29",
  olive: "#62663a",
  green: "#2f7a4b",
  teal: "#1f7f85",
  navy: "#1e2b4d",
  blue: "#3a68ae",
  lightblue: "#a9c6e4",
  purple: "#673a8e",
  lilac: "#bfa8dc",
  pink: "#ec9bb6",
  red: "#c5272f",
  burgundy: "#6b1f2e",
  orange: "#e4762a",
  yellow: "#efcb3b",
  gold: "#c6a044",
  silver: "#c0c3c8",
  multi: "#a9829b",
};

export function colorWord(color: Color, part?: Part): string {
  if (color === "camel" && (part === "shoes" || part === "bag" || part === "extra")) return "tan";
  return color === "lightblue" ? "light blue" : color === "multi" ? "multicolored" : color;
}
