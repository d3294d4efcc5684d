// Why a score is no higher, where nothing is wrong enough to change. They are said only in a category's comment.
import { areKin, isAccent, isDark, isNeutral } from "../../wardrobe/colors";
import { has, isGarment, isRoomy } from "../../wardrobe/traits";
import { lacks, mainPieces, othersThan, weighsDown, type Worn } from "../clothes";
import { FAIR, type Look } from "../look";
import type { Rule } from "./rule";

const MANY_COLORS = 4;

/** One piece for each color, counting close shades as one. */
const onePerColor = (pieces: Worn[]): Worn[] =>
  pieces.filter((piece, index) => piece.color && pieces.findIndex((other) => areKin(piece, other)) === index);

const isFirstOf = (a: Worn, pieces: Worn[]): { b: Worn[] } | false => a === pieces[0] && { b: pieces };
const isSpare = (look: Look): boolean =>
  (["bag", "belt", "necklace", "bignecklace", "earrings", "scarf", "tie"] as const).every((what) => lacks(look, what));

export const RESERVATIONS = {
  manyColors: {
    category: "color",
    find: (a, { pieces }) => onePerColor(pieces).length >= MANY_COLORS && isFirstOf(a, onePerColor(pieces)),
    gist: "there are a lot of separate colors",
    words: ["{b.color} are a lot of separate colors, so the eye has nowhere to rest."],
  },
  allDark: {
    category: "color",
    find: (a, { garments }) =>
      garments.length > 1 && garments.every((piece) => isDark(piece) && !piece.pattern) && isFirstOf(a, garments),
    gist: "the darks blur together",
    words: ["{b.colored} are all dark, so they blur together with nothing light to break them up."],
  },
  unansweredAccent: {
    category: "color",
    find: (a, { pieces }) =>
      isAccent(a) &&
      othersThan(pieces, a).every((other) =>
        other.part === "extra" ? !areKin(a, other) : other.color && other.plain && !areKin(a, other),
      ),
    gist: "nothing repeats the {a.color}",
    words: ["The {a.color} of {a} stands alone, and no other piece picks it up."],
  },
  busyPattern: {
    category: "color",
    find: (a, { scores }) => isGarment(a) && !!a.pattern && scores.color < FAIR,
    gist: "the pattern on {a} is busy",
    words: ["The pattern on {a} is busy, and it takes the attention from everything else."],
  },
  allNeutral: {
    category: "color",
    find: (a, { garments, pieces }) =>
      garments.every((piece) => piece.plain && isNeutral(piece)) && !pieces.some(isAccent) && isFirstOf(a, garments),
    gist: "there is no accent to lift it",
    words: ["The {b.color} of {b} is safe but flat, with no accent to lift it."],
  },

  rumpled: {
    category: "fit",
    find: (a, look) => look.outfit.flaw === "rumpled" && isFirstOf(a, mainPieces(look)),
    gist: "it looks creased",
    words: ["{b} [b:looks] creased, which blurs the line."],
  },
  bulky: {
    category: "fit",
    find: (a, { outfit, outer, upper }) => outfit.flaw === "bulky" && a === (outer ?? upper),
    gist: "{a} adds a lot of bulk",
    words: ["{a} adds a lot of bulk, and the outline gets lost under [them]."],
  },
  choppy: {
    category: "fit",
    find: (a, { outfit, garments }) => outfit.flaw === "choppy" && isFirstOf(a, garments),
    gist: "the lengths break the line",
    words: ["The lengths of {b} cut the outfit into blocks instead of one line."],
  },
  tight: {
    category: "fit",
    find: (a, { outfit }) =>
      outfit.flaw === "tight" && (a.cut === "fitted" || has(a, "shape", "skinny", "narrow", "pencil")),
    gist: "{a} could use more room",
    words: ["{a} would hang better with a little more room in the cut."],
  },
  noWaist: {
    category: "fit",
    find: (a, { bottom, scores }) => a.hem === "untucked" && scores.fit < FAIR && bottom && { b: bottom },
    gist: "{a} hides the waistband",
    words: ["{a} hangs over the waistband of {b}, so the outfit has no clear waist."],
  },
  shapeless: {
    category: "fit",
    find: (a, look) => (isRoomy(a) || (a.part === "onePiece" && a.shape === "straight")) && lacks(look, "belt"),
    gist: "{a} [has] little shape",
    words: ["{a} [hangs] loose, with nothing to draw [them] in."],
  },

  loudHosiery: {
    category: "accessories",
    find: (a) => has(a, "type", "tights", "socks") && isAccent(a),
    gist: "{a} pull the eye down",
    words: ["{a.colored} pull the eye down, away from the clothes."],
  },
  heavyBoots: {
    category: "accessories",
    find: (a, look) => weighsDown(a, look) && { b: look.lower },
    gist: "{a} weigh {b} down",
    words: ["{a.colored} look heavy under {b.colored}. A lighter shoe would suit [b:them] better."],
  },
  onlyShoes: {
    category: "accessories",
    find: (a, look) =>
      a.part === "shoes" &&
      a.type !== "barefoot" &&
      isNeutral(a) &&
      isSpare(look) &&
      look.garments.every((piece) => piece.plain && isNeutral(piece)) && { b: mainPieces(look) },
    gist: "no bag, belt or necklace adds to it",
    words: ["{b} [b:is] plain, and with only {a} to finish [b:them], nothing adds a point of interest."],
  },
} satisfies Record<string, Rule<Look>>;
