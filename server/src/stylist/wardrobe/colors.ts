import type { Color, Details } from "@outfit-rating/contract";

/** Degrees on the color wheel. Every other color is a neutral. */
const HUES: Partial<Record<Color, number>> = {
  red: 0,
  orange: 30,
  yellow: 55,
  green: 130,
  teal: 180,
  blue: 220,
  purple: 280,
  lilac: 280,
  pink: 320,
  burgundy: 350,
};
const DARK: Color[] = ["black", "charcoal", "navy", "brown", "burgundy", "olive"];
const LIGHT: Color[] = ["white", "cream", "beige", "lightblue", "lilac", "silver"];
const EARTH: Color[] = ["cream", "beige", "camel", "brown", "olive"];
const BRIGHT: Color[] = ["red", "orange", "yellow", "green", "teal", "blue", "purple", "pink"];
/** Shades of one color. */
const KIN: Color[][] = [
  ["black", "charcoal"],
  ["charcoal", "gray", "silver"],
  ["white", "cream"],
  ["cream", "beige", "camel"],
  ["camel", "brown"],
  ["navy", "blue", "lightblue"],
  ["olive", "green"],
  ["red", "burgundy"],
  ["purple", "lilac"],
];
const NEIGHBORING_HUES = 40;

export const isDark = ({ color }: Details): boolean => DARK.includes(color!);
export const isLight = ({ color }: Details): boolean => LIGHT.includes(color!);
export const isEarthy = ({ color }: Details): boolean => EARTH.includes(color!);
export const isMetallic = ({ color }: Details): boolean => color === "gold" || color === "silver";

export const isDenim = ({ type, fabric }: Details): boolean =>
  type === "jeans" || type === "trucker" || fabric === "denim";

/** Blue denim is worn as a neutral. */
const hueOf = (piece: Details): number | undefined =>
  piece.color === "blue" && isDenim(piece) ? undefined : HUES[piece.color!];

export const isAccent = (piece: Details): boolean => hueOf(piece) !== undefined;
export const isBright = (piece: Details): boolean => isAccent(piece) && BRIGHT.includes(piece.color!);
export const isNeutral = (piece: Details): boolean => !!piece.color && piece.color !== "multi" && !isAccent(piece);

export const sameColor = (a: Details, b: Details): boolean => !!a.color && a.color !== "multi" && a.color === b.color;

export const areKin = (a: Details, b: Details): boolean =>
  sameColor(a, b) || KIN.some((shades) => shades.includes(a.color!) && shades.includes(b.color!));

/** Two strong colors that are not neighbors on the wheel. */
export function compete(a: Details, b: Details): boolean {
  if (!isBright(a) || !isBright(b)) return false;
  const apart = Math.abs(hueOf(a)! - hueOf(b)!);
  return Math.min(apart, 360 - apart) > NEIGHBORING_HUES;
}

export const toneOf = (piece: Details): "bright" | "dark" | "light" | "mid" =>
  isBright(piece) ? "bright" : isDark(piece) ? "dark" : isLight(piece) ? "light" : "mid";
