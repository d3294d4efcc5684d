// Color, pattern and texture that work, in the order that a stylist would notice them.
import type { Color } from "@outfit-rating/contract";
import {
  areKin,
  compete,
  isAccent,
  isBright,
  isDark,
  isDenim,
  isEarthy,
  isLight,
  isMetallic,
  isNeutral,
  sameColor,
} from "../../wardrobe/colors";
import { has, isA, isGarment, isShiny, pairsOf } from "../../wardrobe/traits";
import { othersThan, type Worn } from "../clothes";
import { FAIR, GOOD, type Look } from "../look";
import type { PraiseRule } from "./rule";

/** What each neutral does, where it is the only color that is known. */
const CHARACTERS: Partial<Record<Color, string>> = {
  black: "looks sleek and gives the outfit a strong outline",
  charcoal: "is as sober as black, and softer in daylight",
  gray: "is a calm middle tone, softer than black or white",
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

const isShowy = (piece: Worn): boolean =>
  isShiny(piece) || isMetallic(piece) || piece.type === "furcoat" || piece.trim === "embellished";
const isQuiet = (piece: Worn): boolean => isNeutral(piece) && piece.plain && !isShowy(piece);
const standsOut = (piece: Worn): boolean => isAccent(piece) && piece.shade !== "blush" && piece.shade !== "caramel";
const isCool = (piece: Worn): boolean => !piece.pattern && has(piece, "color", "gray", "charcoal", "navy", "lightblue");
const isPastel = (piece: Worn): boolean => !piece.pattern && (isLight(piece) || piece.color === "pink");
const contrasts = (light: Worn, dark: Worn): boolean =>
  isLight(light) &&
  ((isDark(dark) && !(isEarthy(light) && isEarthy(dark))) || (light.color === "white" && dark.color === "blue"));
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
          has(piece, "fabric", "sheer", "lace", "satin", "fur") ||
          isA(piece, "sweater", "dress") ||
          piece.pattern === "floral",
      );
      return isLeather(a) && b && b !== a && { b };
    },
    gist: "hard leather against {b} is a good contrast",
    words: ["{a.full} against {b.full} is hard against soft, and the contrast gives the outfit depth."],
  },
  printLeads: {
    category: "color",
    find: (a, look) =>
      !!a.pattern &&
      a.part !== "extra" &&
      against(a, look, (piece) => piece.plain && !isBright(piece) && !isShowy(piece)),
    gist: "{a.colored} [has] room to lead",
    words: [
      "{a.colored} [is] the statement, and keeping {b.colored} plain lets [them] lead.",
      "{a.colored} [gives] the outfit its focal point, while {b.colored} [b:stays] plain and [b:doesn't] compete.",
    ],
  },
  patternWithColor: {
    category: "color",
    find(a, { garments, scores }) {
      const b = garments.find((piece) => isAccent(piece) && !piece.pattern);
      return !!a.pattern && isGarment(a) && scores.color >= FAIR && b && { b };
    },
    gist: "solid {b.color} stands up to the pattern",
    words: ["The solid {b.color} of {b} is strong enough to stand up to {a.colored}, a confident mix."],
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
    gist: "the patterns work together",
    words: ["The pattern of {a.colored} {echo} that of {b.colored}, and the pairing looks deliberate."],
  },
  shine: {
    category: "color",
    find: (a, look) => isShiny(a) && isGarment(a) && against(a, look, (piece) => !isShiny(piece) && piece.plain),
    gist: "{a} [catches] the light",
    words: ["{a.full} [catches] the light, and {b.full} [b:is] simple enough to let [them]."],
  },
  colorRepeats: {
    category: "color",
    find(a, { pieces }) {
      const b = othersThan(pieces, a).find((other) => sameColor(a, other) && isGarment(a) !== isGarment(other));
      return isAccent(a) && b && { b };
    },
    gist: "repeating the {a.color} ties it together",
    words: ["The {a.color} of {a} comes back in {b}, so the color looks planned."],
  },
  onePop: {
    category: "color",
    find: (a, look) =>
      standsOut(a) && a.part !== "extra" && against(a, look, (piece) => isQuiet(piece) && !areKin(a, piece)),
    gist: "the {a.color} of {a} stands out",
    words: [
      "{a.colored} [brings] the color, and {b.colored} [b:stays] neutral so that it stands out.",
      "The {a.color} of {a} stands out against {b.colored}, which [b:stays] neutral.",
    ],
  },
  accessoryPop: {
    category: "color",
    find(a, { garments }) {
      const b = garments.find(
        (piece) =>
          piece.color && piece.color !== "multi" && !areKin(a, piece) && (isNeutral(piece) || compete(a, piece)),
      );
      return (
        !isGarment(a) &&
        standsOut(a) &&
        !has(a, "type", "socks", "tights", "belt") &&
        !garments.some((piece) => areKin(a, piece)) &&
        b && { b }
      );
    },
    gist: "the {a.color} of {a} stands out",
    words: ["{a.colored} [is] a shot of color against {b.colored}."],
  },
  colorOnEarth: {
    category: "color",
    find(a, { garments }) {
      const b = garments.find((piece) => isEarthy(piece) && !piece.pattern);
      return isGarment(a) && isAccent(a) && b && { b };
    },
    gist: "{b.color} softens the {a.color}",
    words: ["{b.colored} [b:warms] and [b:softens] the {a.color} of {a}."],
  },
  textureInOneColor: {
    category: "color",
    find: (a, look) =>
      isGarment(a) &&
      !!a.fabric &&
      a.plain &&
      against(a, look, (piece) => sameColor(a, piece) && piece.plain && piece.fabric !== a.fabric),
    gist: "texture keeps {a.color} on {a.color} from going flat",
    words: ["{a.color} on {a.color} looks sleek, and the texture of {a.full} against {b} keeps it from going flat."],
  },
  oneColor: {
    category: "color",
    find: (a, look) => isGarment(a) && a.plain && against(a, look, (piece) => sameColor(a, piece) && piece.plain),
    gist: "{a.color} on {a.color} makes one clean line",
    words: ["Matching {b} to {a.colored} makes one clean block of color that looks deliberate."],
  },
  doubleDenim: {
    category: "color",
    find: (a, { bottom }) =>
      a !== bottom && isGarment(a) && isDenim(a) && bottom && isDenim(bottom) && areKin(a, bottom) && { b: bottom },
    gist: "double denim works as one tonal look",
    words: ["{a.full} with {b} is double denim, and it works as one tonal look."],
  },
  tonal: {
    category: "color",
    find: (a, look) =>
      look.garments.length > 1 &&
      isGarment(a) &&
      pairsOf(look.garments).every(([x, y]) => areKin(x, y)) &&
      look.garments.some((piece) => !sameColor(a, piece)) && { b: look.garments.find((piece) => !sameColor(a, piece)) },
    gist: "{a.color} with {b.color} is a calm, tonal mix",
    words: ["{a.colored} and {b.colored} are close shades, a tonal mix that looks considered."],
  },
  earthTones: {
    category: "color",
    find(a, { pieces }) {
      const b = othersThan(pieces, a).filter(
        (piece) => piece.part !== "extra" && isEarthy(piece) && !sameColor(a, piece),
      );
      return isGarment(a) && isEarthy(a) && b.length > 0 && !pieces.some(isBright) && { b: b[0] };
    },
    gist: "{a.color} with {b.color} is warm and easy",
    words: ["{a.colored} and {b.colored} make a warm, earthy mix that sits naturally together."],
  },
  boldPair: {
    category: "color",
    find(a, { garments, scores }) {
      const b = othersThan(garments, a).find((piece) => isAccent(piece) && !areKin(a, piece));
      return isAccent(a) && isGarment(a) && scores.color >= GOOD && b && { b };
    },
    gist: "{a.color} with {b.color} is bold, and it works",
    words: ["{a.colored} with {b.colored} is a bold pairing, and big blocks of each color make it look intended."],
  },
  twoColors: {
    category: "color",
    find(a, { pieces }) {
      const main = pieces.filter(({ part }) => part !== "extra");
      const isKnown = main.length >= 4 && main.every(({ color, pattern }) => color && !pattern);
      return (
        a === main[0] && isKnown && new Set(main.map(({ color }) => color)).size === 2 && { b: main, c: main.at(-1) }
      );
    },
    gist: "{b.color} run all the way through",
    words: ["{b.color} repeat from {a} to {c}, and that two-color scheme makes it cohesive."],
  },
  lightAndDark: {
    category: "color",
    find(a, { garments, extras }) {
      const b = [...garments, extras.scarf ?? []]
        .flat()
        .find((piece) => !piece.pattern && (contrasts(a, piece) || contrasts(piece, a)));
      return isGarment(a) && !a.pattern && b && { b };
    },
    gist: "{a.color} against {b.color} is crisp",
    words: [
      "{a.colored} against {b.colored} [makes] a crisp contrast of light and dark.",
      "{a.colored} and {b.colored} set each other off with clean contrast.",
    ],
  },
  neutralPalette: {
    category: "color",
    find(a, { pieces, garments, scores }) {
      const main = pieces.filter(({ part, color }) => part !== "extra" && color);
      const b = main.filter((piece) => main.find((other) => sameColor(piece, other)) === piece).slice(0, 3);
      const isCalm =
        garments.length > 1 && garments.every(isQuiet) && main.every((piece) => isNeutral(piece) && !piece.pattern);
      return a === b[0] && isGarment(a) && b.length > 1 && isCalm && scores.color >= GOOD && { b };
    },
    gist: "{b.color} make a calm palette",
    words: ["{b.colored} keep to neutrals, a calm palette in which everything goes together."],
  },
  neutralAnchors: {
    category: "color",
    find(a, { pieces }) {
      const b = pieces.find((piece) => piece.part !== "extra" && isQuiet(piece));
      return isGarment(a) && (!!a.pattern || a.color === "multi") && b && { b };
    },
    gist: "plain {b.color} calms the pattern of {a}",
    words: ["The plain {b.color} of {b} gives the eye a rest from {a.colored}."],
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
    words: ["{b} [b:acts] as a neutral under the {a.color} of {a}, so the two sit easily together."],
  },
  coolTones: {
    category: "color",
    find: (a, look) =>
      isGarment(a) &&
      isCool(a) &&
      look.garments.length > 1 &&
      against(a, look, (piece) => isCool(piece) && !sameColor(a, piece)),
    gist: "{a.color} with {b.color} is cool and calm",
    words: ["{a.colored} and {b.colored} are cool, muted shades that look calm together."],
  },
  lightOnLight: {
    category: "color",
    faint: true,
    find: (a, look) => isGarment(a) && isPastel(a) && look.garments.length > 1 && against(a, look, isPastel),
    gist: "the light colors look fresh",
    words: ["{a.colored} and {b.colored} are light, soft shades that look fresh together."],
  },
  solidSweep: {
    category: "color",
    faint: true,
    find: (a, { pieces }) =>
      a.part === "onePiece" && a.plain && isAccent(a) && pieces.filter(isAccent).every((piece) => areKin(a, piece)),
    gist: "one sweep of {a.color} makes the look",
    words: ["One big sweep of {a.color} makes {a} the statement, with no need for a second color."],
  },
  neutralFrames: {
    category: "color",
    faint: true,
    find(a, { pieces }) {
      const b = pieces.find((piece) => piece.part !== "extra" && isQuiet(piece) && !areKin(a, piece));
      return isGarment(a) && standsOut(a) && b && { b };
    },
    gist: "{b.color} sets off the {a.color} of {a}",
    words: ["The {b.color} of {b} sets off the {a.color} of {a} without competing with it."],
  },
  strongColor: {
    category: "color",
    faint: true,
    find: (a, { garments }) => isGarment(a) && isAccent(a) && !othersThan(garments, a).some(isAccent),
    gist: "the {a.color} of {a} gives it life",
    words: ["The {a.color} of {a} is the color that people will remember, and it gives the outfit life."],
  },
  bookends: {
    category: "color",
    faint: true,
    find: (a, { outer, top, bottom }) => {
      const b = [outer, top].find((piece) => piece && sameColor(a, piece));
      return a.part === "shoes" && b && bottom?.color && !areKin(a, bottom) && { b, c: bottom };
    },
    gist: "the {a.color} above and below frames {c}",
    words: ["The {b.color} of {b} returns in {a}, framing {c.colored} from both ends."],
  },
  darkBase: {
    category: "color",
    faint: true,
    find(a, { garments }) {
      const b = othersThan(garments, a).find((piece) => piece.pattern ?? (piece.color && !isDark(piece)));
      return a.part === "bottom" && isDark(a) && !a.pattern && b && { b };
    },
    gist: "the {a.color} of {a} grounds it",
    words: ["The {a.color} of {a} is a quiet base that lets {b.colored} stand out."],
  },
  ownCharacter: {
    category: "color",
    faint: true,
    find: (a) =>
      isGarment(a) &&
      a.plain &&
      !a.shade &&
      a.type !== "furcoat" &&
      !!CHARACTERS[a.color!] && { character: CHARACTERS[a.color!] },
    gist: "the {a.color} of {a} is easy to build on",
    words: ["The {a.color} of {a} {character}."],
  },
  blackSharpens: {
    category: "color",
    faint: true,
    find(a, { pieces }) {
      const b = pieces.find((piece) => piece.part !== "extra" && piece.color === "black" && !piece.pattern);
      return isGarment(a) && (!!a.pattern || (!!a.color && !isDark(a))) && b && { b };
    },
    gist: "black gives {a} a firm edge",
    words: ["The {b.color} of {b} puts a firm, dark edge on {a.colored}."],
  },
  breaksUpBlack: {
    category: "color",
    faint: true,
    find(a, { pieces, garments }) {
      const b = pieces.find((piece) => !isGarment(piece) && isNeutral(piece) && !isDark(piece));
      return a === garments[0] && garments.every((piece) => piece.color === "black" && !piece.pattern) && b && { b };
    },
    gist: "a little {b.color} breaks up the black",
    words: ["{b.colored} [b:breaks] up the black of {a} without bringing in a loud color."],
  },
  onlyPattern: {
    category: "color",
    faint: true,
    find: (a, { garments }) =>
      !!a.pattern && a.pattern !== "colorblock" && isGarment(a) && othersThan(garments, a).every(({ plain }) => plain),
    gist: "the pattern of {a} is the focal point",
    words: ["The pattern of {a.colored} is the focal point, and no other garment competes with it."],
  },
} satisfies Record<string, PraiseRule<Look>>;
