import type { Color } from "@outfit-rating/contract";
import type { Chances } from "../observation";
import { ranked } from "./chances";

/** A color that falls between two of the vocabulary's. The nearer comes first. */
export type Shade = { word: string; between: [Color, Color] };

const SHADES: [Color, Color, string][] = [
  ["black", "navy", "near-black"],
  ["black", "brown", "near-black"],
  ["charcoal", "navy", "slate"],
  ["gray", "white", "light gray"],
  ["gray", "lightblue", "gray-blue"],
  ["gray", "blue", "gray-blue"],
  ["gray", "olive", "gray-green"],
  ["gray", "beige", "stone"],
  ["gray", "brown", "taupe"],
  ["beige", "brown", "taupe"],
  ["beige", "olive", "khaki"],
  ["camel", "olive", "khaki"],
  ["brown", "olive", "olive-brown"],
  ["brown", "burgundy", "oxblood"],
  ["brown", "orange", "rust"],
  ["brown", "red", "rust"],
  ["camel", "orange", "caramel"],
  ["camel", "yellow", "mustard"],
  ["orange", "yellow", "amber"],
  ["orange", "red", "orange-red"],
  ["orange", "pink", "coral"],
  ["pink", "red", "pinkish red"],
  ["pink", "beige", "blush"],
  ["pink", "cream", "blush"],
  ["pink", "lilac", "mauve"],
  ["pink", "purple", "magenta"],
  ["purple", "burgundy", "plum"],
  ["purple", "blue", "violet"],
  ["teal", "blue", "turquoise"],
  ["teal", "lightblue", "aqua"],
  ["green", "yellow", "lime"],
];

/** When the two likeliest colors have a word between them, and together reach `bar`. */
export function shadeOf(chances: Chances, bar: number): Shade | null {
  const between = ranked(chances).slice(0, 2) as Shade["between"];
  const shade = SHADES.find(([one, other]) => between.includes(one) && between.includes(other));
  return shade && chances[shade[0]]! + chances[shade[1]]! >= bar ? { word: shade[2], between } : null;
}
