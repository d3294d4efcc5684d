// Color, pattern and texture that work, in the order that a stylist would notice them.
import {
  areKin,
  isAccent,
  isBright,
  isDark,
  isDenim,
  isEarthy,
  isLight,
  isNeutral,
  sameColor,
} from "../../wardrobe/colors";
import { has, isGarment, isShiny, pairsOf } from "../../wardrobe/traits";
import { othersThan, type Worn } from "../clothes";
import { GOOD, type Look } from "../look";
import type { Rule } from "./rule";

const isQuiet = (piece: Worn): boolean => isNeutral(piece) && !piece.pattern;
const isLeather = (piece: Worn): boolean => isGarment(piece) && (piece.fabric === "leather" || piece.type === "biker");

/** The other garments, or with a one-piece its shoes and bag. */
function backdropOf(a: Worn, { garments, shoes, bag }: Look): Worn[] {
  const others = othersThan(garments, a);
  return others.length > 0 ? others : [shoes, bag].flatMap((piece) => (piece?.color && piece !== a ? piece : []));
}

const allOf = (pieces: Worn[], test: (piece: Worn) => boolean): Worn[] | undefined =>
  pieces.length > 0 && pieces.every(test) ? pieces : undefined;

function against(a: Worn, look: Look, test: (piece: Worn) => boolean): { b: Worn[] } | undefined {
  const b = allOf(backdropOf(a, look), test);
  return b && { b: b.slice(0, 2) };
}

export const COLOR_PRAISE = {
  hardAndSoft: {
    category: "color",
    find(a, { garments }) {
      const b = garments.find(
        (piece) => has(piece, "fabric", "sheer", "lace", "satin", "knit", "fur") || piece.pattern === "floral",
      );
      return isLeather(a) && b && b !== a && { b };
    },
    gist: "hard leather against {b.short} is a good contrast",
    words: ["{a} against {b} is hard against soft, and the contrast gives the outfit depth."],
  },
  printLeads: {
    category: "color",
    find: (a, look) =>
      !!a.pattern && a.part !== "extra" && against(a, look, (piece) => piece.plain && !isBright(piece)),
    gist: "the pattern on {a.short} has room to lead",
    words: [
      "{a} [is] the statement, and keeping {b} plain lets [them] lead.",
      "{a} [gives] the outfit its focal point, while {b} [b:stays] plain and [b:doesn't] compete.",
    ],
  },
  patternsMix: {
    category: "color",
    find(a, { garments, scores }) {
      const b = othersThan(garments, a).find(({ pattern }) => pattern);
      return (
        !!a.pattern &&
        isGarment(a) &&
        scores.color >= GOOD &&
        b && { b, echo: a.pattern === b.pattern ? "repeats" : "plays off" }
      );
    },
    gist: "the patterns look mixed on purpose",
    words: ["The pattern of {a} {echo} that of {b}, and the pairing looks deliberate."],
  },
  shine: {
    category: "color",
    find: (a, look) => isShiny(a) && isGarment(a) && against(a, look, (piece) => !isShiny(piece) && piece.plain),
    gist: "{a.short} [catches] the light",
    words: ["{a} [catches] the light, and {b} [b:is] simple enough to let [them]."],
  },
  colorRepeats: {
    category: "color",
    find(a, { pieces }) {
      const b = othersThan(pieces, a).find((other) => sameColor(a, other) && isGarment(a) !== isGarment(other));
      return isAccent(a) && b && { b };
    },
    gist: "repeating the {a.color} ties it together",
    words: ["The {a.color} of {a.short} comes back in {b.short}, so the color looks planned."],
  },
  onePop: {
    category: "color",
    find: (a, look) => isAccent(a) && a.part !== "extra" && against(a, look, isQuiet),
    gist: "the {a.color} of {a.short} stands out",
    words: [
      "{a} [brings] the color, and {b} [b:stays] neutral so that it stands out.",
      "The {a.color} of {a.short} stands out against {b}, and gives the eye one place to land.",
    ],
  },
  textureInOneColor: {
    category: "color",
    find: (a, look) =>
      isGarment(a) && !!a.fabric && against(a, look, (piece) => sameColor(a, piece) && piece.fabric !== a.fabric),
    gist: "texture keeps all {a.color} from going flat",
    words: ["All {a.color} looks sleek, and the texture of {a} against {b.short} keeps it from going flat."],
  },
  oneColor: {
    category: "color",
    find: (a, look) => isGarment(a) && against(a, look, (piece) => sameColor(a, piece)),
    gist: "all {a.color} makes one clean line",
    words: ["{a} and {b.short} are all one color, which makes a single clean line and looks deliberate."],
  },
  tonal: {
    category: "color",
    find: (a, look) =>
      look.garments.length > 1 &&
      isGarment(a) &&
      pairsOf(look.garments).every(([x, y]) => areKin(x, y)) &&
      look.garments.some((piece) => !sameColor(a, piece)) &&
      against(a, look, () => true),
    gist: "{a.color} with {b.color} is a calm, tonal mix",
    words: ["{a} with {b} keeps to close shades, a tonal mix that looks calm and considered."],
  },
  earthTones: {
    category: "color",
    find(a, { pieces }) {
      const b = othersThan(pieces, a).filter((piece) => isEarthy(piece) && !sameColor(a, piece));
      return isGarment(a) && isEarthy(a) && b.length > 0 && !pieces.some(isBright) && { b: b.slice(0, 2) };
    },
    gist: "{a.color} with {b.color} is warm and easy",
    words: ["{a} and {b} are warm earth tones that sit naturally together."],
  },
  boldPair: {
    category: "color",
    find(a, { garments, scores }) {
      const b = othersThan(garments, a).find((piece) => isAccent(piece) && !areKin(a, piece));
      return isAccent(a) && isGarment(a) && scores.color >= GOOD && b && { b };
    },
    gist: "{a.color} with {b.color} is bold, and it works",
    words: ["{a} with {b} is a bold pairing, and big blocks of each color make it look intended."],
  },
  lightAndDark: {
    category: "color",
    find(a, { garments }) {
      const b = garments.find((piece) => (isLight(a) && isDark(piece)) || (isDark(a) && isLight(piece)));
      return isGarment(a) && b && { b };
    },
    gist: "{a.color} against {b.color} is crisp",
    words: [
      "{a} against {b} is a crisp contrast of light and dark.",
      "{a} and {b} set each other off, with enough contrast to need no other color.",
    ],
  },
  withDenim: {
    category: "color",
    find(a, { garments }) {
      const b = othersThan(garments, a).find(
        (piece) => isDenim(piece) && has(piece, "color", "blue", "lightblue", "navy"),
      );
      return isGarment(a) && !!a.color && !isDenim(a) && b && { b };
    },
    gist: "{a.color} with denim is an easy match",
    words: ["{b} [b:acts] as a neutral under the {a.color} of {a.short}, so the two sit easily together."],
  },
  neutrals: {
    category: "color",
    find: (a, look) =>
      isGarment(a) && isQuiet(a) && against(a, look, (piece) => isQuiet(piece) && !sameColor(a, piece)),
    gist: "{a.color} with {b.color} is quietly pulled together",
    words: ["{a} and {b} keep to neutrals, so the palette is calm and the shapes do the talking."],
  },
  wholeDress: {
    category: "color",
    find: (a) => a.part === "onePiece" && !!a.pattern,
    gist: "the pattern of {a.short} carries it",
    words: ["The pattern of {a} is the whole statement, and needs little else."],
  },
  solidSweep: {
    category: "color",
    find: (a) => a.part === "onePiece" && a.plain && !!a.color && a.color !== "multi",
    gist: "one sweep of {a.color} makes the look",
    words: ["{a} is one unbroken sweep of {a.color}, which is simple and strong."],
  },
} satisfies Record<string, Rule<Look>>;
