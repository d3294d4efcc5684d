import { areKin, isAccent, isDark, isLight, sameColor } from "../wardrobe/colors";
import { dressiness, has, isGarment, SMART } from "../wardrobe/traits";
import { othersThan, type Worn } from "./clothes";
import type { Look } from "./look";
import type { Line } from "./words/line";

type Pairing = { holds(item: Worn, other: Worn): boolean; words: string };

const isLeatherGoods = ({ part }: Worn): boolean => part === "shoes" || part === "bag";

/** How a new piece, `a`, goes with one that is worn, `b`. The most telling first. */
const PAIRINGS: Pairing[] = [
  {
    holds: (a, b) => sameColor(a, b) && a.color !== "black" && (isLeatherGoods(a) || isLeatherGoods(b)),
    words: "[it] would repeat the {b.color} of {b}.",
  },
  {
    holds: (a, b) => isGarment(a) && isGarment(b) && !!b.pattern,
    words: "Plain {a.color} leaves {b.colored} as the statement.",
  },
  {
    holds: (a, b) =>
      isLeatherGoods(a) &&
      isGarment(b) &&
      has(a, "color", "brown", "camel") &&
      has(b, "color", "navy", "blue", "lightblue", "olive"),
    words: "{a.color} leather warms up {b.colored}.",
  },
  {
    holds: (a, b) => isGarment(b) && areKin(a, b) && !sameColor(a, b),
    words: "{a.color} tones with {b.colored}.",
  },
  {
    holds: (a, b) => isGarment(a) && isGarment(b) && ((isDark(a) && isLight(b)) || (isLight(a) && isDark(b))),
    words: "{a.color} is crisp against {b.colored}.",
  },
  {
    holds: (a, b) => isGarment(a) && isGarment(b) && isAccent(b) && !isAccent(a),
    words: "{a.color} lets the {b.color} of {b} stand out.",
  },
  {
    holds: (a, b) => dressiness(a) >= SMART && b.type === "blazer",
    words: "[it] would be as sharp as {b}.",
  },
];

/** Why a new piece suits this outfit, checked against the pieces that stay. */
export function pairingOf(a: Worn, { pieces }: Look, leaving: string[] = []): Line | undefined {
  const staying = othersThan(pieces, a).filter(({ id, part }) => part !== "extra" && !leaving.includes(id));
  for (const { holds, words } of PAIRINGS) {
    const b = staying.find((other) => holds(a, other));
    if (b) return { words: [words], cast: { a, b } };
  }
  return undefined;
}
