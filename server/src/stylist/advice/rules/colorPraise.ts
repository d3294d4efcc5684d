// Color, pattern and texture that work, in the order that a stylist would notice them.
import type { Color } from "@outfit-rating/contract";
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
import { has, isA, isGarment, isShiny, pairsOf } from "../../wardrobe/traits";
import { othersThan, type Worn } from "../clothes";
import { GOOD, type Look } from "../look";
import type { PraiseRule } from "./rule";

/** What each neutral does, where it is the only color that is known. */
const CHARACTERS: Partial<Record<Color, string>> = {
  black: "looks sleek and gives the outfit a strong outline",
  charcoal: "is as sober as black, and softer in daylight",
  gray: "is a calm middle tone that lets texture show",
  white: "looks clean and brightens the whole outfit",
  cream: "is as fresh as white, and warmer",
  beige: "is soft and understated",
  camel: "is warm, and makes simple clothes look rich",
  brown: "adds warmth and depth without being loud",
  olive: "is earthy, and works as a neutral with more character than gray",
  navy: "is as smart as black, and less severe",
  lightblue: "looks fresh and easygoing",
  gold: "shines enough to need no other color",
  silver: "shines enough to need no other color",
};

const isQuiet = (piece: Worn): boolean => isNeutral(piece) && !piece.pattern;
const isLeather = (piece: Worn): boolean => isGarment(piece) && (piece.fabric === "leather" || piece.type === "biker");

/** The other garments, or with a one-piece its shoes and bag. */
function backdropOf(a: Worn, { garments, shoes, bag }: Look): Worn[] {
  const others = othersThan(garments, a);
  return others.length > 0 || a.part !== "onePiece"
    ? others
    : [shoes, bag].flatMap((piece) => (piece?.color && piece !== a ? piece : []));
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
        (piece) =>
          has(piece, "fabric", "sheer", "lace", "satin", "fur") || isA(piece, "sweater") || piece.pattern === "floral",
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
    find: (a, look) =>
      isAccent(a) && a.part !== "extra" && against(a, look, (piece) => isQuiet(piece) && !areKin(a, piece)),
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
    find: (a, look) => isGarment(a) && !a.pattern && against(a, look, (piece) => sameColor(a, piece) && !piece.pattern),
    gist: "all {a.color} makes one clean line",
    words: ["Matching {b.short} to {a} makes one clean block of color that looks deliberate."],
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
    words: ["{a} and {b.bare} make a warm, earthy mix that sits naturally together."],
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
    find(a, { garments, extras }) {
      const b = [...garments, extras.scarf ?? []]
        .flat()
        .find((piece) => (isLight(a) && isDark(piece)) || (isDark(a) && isLight(piece)));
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
    faint: true,
    find(a, { garments }) {
      const b = othersThan(garments, a).find(
        (piece) => isDenim(piece) && has(piece, "color", "blue", "lightblue", "navy"),
      );
      return isGarment(a) && !!a.color && !isDenim(a) && b?.part === "bottom" && { b };
    },
    gist: "{a.color} with denim is an easy match",
    words: ["{b} [b:acts] as a neutral under the {a.color} of {a.short}, so the two sit easily together."],
  },
  neutrals: {
    category: "color",
    faint: true,
    find: (a, look) =>
      isGarment(a) && isQuiet(a) && against(a, look, (piece) => isQuiet(piece) && !sameColor(a, piece)),
    gist: "{a.color} with {b.color} is quietly pulled together",
    words: ["{a} with {b} keeps to neutrals, so the palette is calm and nothing competes."],
  },
  lightOnLight: {
    category: "color",
    faint: true,
    find: (a, look) => isGarment(a) && isLight(a) && look.garments.length > 1 && against(a, look, isLight),
    gist: "the light colors look fresh",
    words: ["{a} with {b} keeps everything light, which looks fresh and soft."],
  },
  patternCarries: {
    category: "color",
    faint: true,
    find: (a, { garments }) => !!a.pattern && isGarment(a) && othersThan(garments, a).every(({ pattern }) => !pattern),
    gist: "the pattern of {a.short} carries it",
    words: ["The pattern of {a} is the focal point, and gives the outfit its character."],
  },
  solidSweep: {
    category: "color",
    faint: true,
    find: (a) => a.part === "onePiece" && a.plain && !!a.color && a.color !== "multi",
    gist: "one sweep of {a.color} makes the look",
    words: ["{a.short} [is] one unbroken sweep of {a.color}, which is simple and strong."],
  },
  strongColor: {
    category: "color",
    faint: true,
    find: (a, { garments }) => isGarment(a) && isAccent(a) && !othersThan(garments, a).some(isAccent),
    gist: "the {a.color} of {a.short} gives it life",
    words: ["The {a.color} of {a.short} is the color that people will remember, and it gives the outfit life."],
  },
  bookends: {
    category: "color",
    faint: true,
    find: (a, { outer, top, bottom }) => {
      const b = [outer, top].find((piece) => piece && sameColor(a, piece));
      return a.part === "shoes" && b && bottom?.color && !areKin(a, bottom) && { b, c: bottom };
    },
    gist: "the {a.color} above and below frames {c.short}",
    words: ["The {b.color} of {b.short} returns in {a.short}, framing {c} from both ends."],
  },
  darkBase: {
    category: "color",
    faint: true,
    find(a, { garments }) {
      const b = othersThan(garments, a).find((piece) => piece.pattern ?? (piece.color && !isDark(piece)));
      return a.part === "bottom" && isDark(a) && !a.pattern && b && { b };
    },
    gist: "the {a.color} of {a.short} grounds it",
    words: ["The {a.color} of {a.short} is a solid base that holds {b} steady."],
  },
  ownCharacter: {
    category: "color",
    faint: true,
    find: (a) => isGarment(a) && !!CHARACTERS[a.color!] && { character: CHARACTERS[a.color!] },
    gist: "the {a.color} of {a.short} is easy to build on",
    words: ["The {a.color} of {a.short} {character}."],
  },
} satisfies Record<string, PraiseRule<Look>>;
