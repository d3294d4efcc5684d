// Shoes, bags and extras that work, in the order that a stylist would notice them.
import { areKin, isBright, isDark, isDenim, isLight, isMetallic, isNeutral, sameColor } from "../../wardrobe/colors";
import { dressiness, has, isA, isGarment, isHeeled, isLoud, isSlim, SMART } from "../../wardrobe/traits";
import { isTraditional, weighsDown } from "../clothes";
import { isEvening, isFor, type Look } from "../look";
import type { PraiseRule } from "./rule";

export const ACCESSORY_PRAISE = {
  accent: {
    category: "accessories",
    find: (a, { garments }) =>
      !isGarment(a) &&
      a.type !== "belt" &&
      !!a.pattern &&
      a.pattern !== "colorblock" &&
      garments.length > 0 &&
      garments.every((piece) => isNeutral(piece) && !piece.pattern) && { b: garments.slice(0, 2) },
    gist: "{a} [wakes] up the neutrals",
    words: ["{a.colored} [is] the accent that wakes up {b.colored}."],
  },
  bootsToughen: {
    category: "accessories",
    find: (a, { lower }) =>
      has(a, "type", "workboots", "ankleboots", "tallboots") && isA(lower, "dress", "skirt") && { b: lower },
    gist: "{a} ground {b}",
    words: ["{a} add weight under {b} and keep it from looking too sweet."],
  },
  sneakersRelax: {
    category: "accessories",
    find(a, { garments }) {
      const b = garments.find(
        (piece) =>
          has(piece, "type", "blazer", "trousers", "overcoat", "trench", "shirt") || isA(piece, "dress", "skirt"),
      );
      return isA(a, "sneakers") && b && { b };
    },
    gist: "{a} relax {b}",
    words: ["{a} take the formality out of {b}, which keeps the outfit current."],
  },
  shoesLiftDenim: {
    category: "accessories",
    find: (a, { bottom }) =>
      a.part === "shoes" && (isHeeled(a) || dressiness(a) >= SMART) && bottom && isDenim(bottom) && { b: bottom },
    gist: "{a} dress up the denim",
    words: ["{a} dress up {b} and make denim look like a choice."],
  },
  statementNecklace: {
    category: "accessories",
    find: (a, { upper }) => a.type === "bignecklace" && upper && { b: upper },
    gist: "the necklace lifts {b}",
    words: ["{a} gives {b} a focal point at the neckline."],
  },
  tie: {
    category: "accessories",
    find: (a, { top }) => has(a, "type", "tie", "bowtie") && top && { b: top },
    gist: "{a} finishes the collar",
    words: ["{a} finishes the collar of {b} and gives it a sharp center line."],
  },
  bothEcho: {
    category: "accessories",
    find(a, { shoes, garments }) {
      const c = garments.find((piece) => sameColor(a, piece));
      return a.part === "bag" && shoes && sameColor(a, shoes) && c && { b: shoes, c };
    },
    gist: "{a} and {b} repeat the {c.color} of {c}",
    words: ["{a} and {b} both repeat the {c.color} of {c}, which ties the outfit together."],
  },
  beltMatchesShoes: {
    category: "accessories",
    find: (a, { shoes }) => a.type === "belt" && shoes && areKin(a, shoes) && { b: shoes },
    gist: "the belt matches {b}",
    words: ["{a.colored} goes with {b.colored}, a small match that makes the outfit look planned."],
  },
  bagMatchesShoes: {
    category: "accessories",
    find: (a, { shoes }) => a.part === "bag" && shoes && sameColor(a, shoes) && { b: shoes },
    gist: "{a} and {b} match",
    words: ["{a.colored} matches {b.colored}, which ties the accessories together."],
  },
  headwrap: {
    category: "accessories",
    find(a, { garments }) {
      const b = garments.find((piece) => areKin(a, piece));
      return has(a, "type", "headwrap", "scarf") && b && { b };
    },
    gist: "{a} picks up {b}",
    words: ["{a} picks up the color of {b}, so the outfit reads as one piece of work."],
  },
  hat: {
    category: "accessories",
    find: (a, { outer, upper }) => isA(a, "hat") && (outer ?? upper) && { b: outer ?? upper },
    gist: "{a} gives it character",
    words: ["{a.colored} tops off {b.colored}, and makes the look more personal."],
  },
  scarf: {
    category: "accessories",
    find(a, look) {
      const b = look.outer ?? look.upper;
      return a.type === "scarf" && !isTraditional(look) && b && !areKin(a, b) && { b };
    },
    gist: "the scarf adds a soft layer",
    words: ["{a.colored} breaks up {b.colored} with a softer layer."],
  },
  necklaceInNeckline: {
    category: "accessories",
    find: (a, { upper }) =>
      a.type === "necklace" && has(upper, "neck", "vneck", "scoop", "collaropen", "bareshoulder") && { b: upper },
    gist: "the necklace fills the neckline",
    words: ["{a} fills the open neckline of {b} without crowding it."],
  },
  tightsIntoShoes: {
    category: "accessories",
    faint: true,
    find: (a, { shoes, lower }) =>
      a.type === "tights" && shoes && isDark(shoes) && isA(lower, "dress", "skirt", "shorts") && { b: shoes, c: lower },
    gist: "the tights carry the line into {b}",
    words: ["{a} carry the line from {c} down into {b}."],
  },
  tonesWith: {
    category: "accessories",
    find(a, { garments }) {
      const b = garments.find((piece) => areKin(a, piece) && !sameColor(a, piece));
      return (a.part === "shoes" || a.part === "bag") && !isDark(a) && b && { b };
    },
    gist: "{a} [tones] with {b}",
    words: ["{a.colored} [tones] with {b.colored}, close enough to look planned."],
  },
  warmLeather: {
    category: "accessories",
    find(a, { garments }) {
      const b = garments.find((piece) => has(piece, "color", "navy", "blue", "lightblue", "gray", "olive", "green"));
      return (a.part === "shoes" || a.part === "bag") && has(a, "color", "brown", "camel") && b && { b };
    },
    gist: "{a} [warms] up {b}",
    words: ["{a.colored} [adds] warmth to {b.colored}, a classic pairing."],
  },
  metallic: {
    category: "accessories",
    find: (a, { lower }) => (a.part === "shoes" || a.part === "bag") && isMetallic(a) && lower && { b: lower },
    gist: "{a} [adds] a flash of metal",
    words: ["{a.colored} [adds] a flash of metal to {b.colored}, and [does] the work of jewelry."],
  },
  eveningClutch: {
    category: "accessories",
    find: (a, look) => a.type === "clutch" && isEvening(look) && look.upper && { b: look.outer ?? look.upper },
    gist: "{a} is the right size for the evening",
    words: ["{a.colored} is evening-sized, with no strap to cut across {b}."],
  },
  workBag: {
    category: "accessories",
    find: (a, look) => has(a, "type", "tote", "handbag", "briefcase") && !a.pattern && isFor(look, "work"),
    gist: "{a} is a proper work bag",
    words: ["{a.colored} is plain and roomy, a proper work bag."],
  },
  echo: {
    category: "accessories",
    faint: true,
    find(a, { garments }) {
      const b = garments.find((piece) => sameColor(a, piece));
      return (a.part === "shoes" || a.part === "bag") && b && { b };
    },
    gist: "{a} [picks] up {b}",
    words: [
      "{a} [picks] up the {b.color} of {b}, so [it] [looks] chosen for this outfit.",
      "{a} [repeats] the {b.color} of {b} and [ties] the outfit together.",
    ],
  },
  beltFinishes: {
    category: "accessories",
    faint: true,
    find: (a, { top, bottom }) => a.type === "belt" && top && bottom && { b: top, c: bottom },
    gist: "the belt finishes the waist",
    words: ["{a} draws a clean line between {b} and {c}."],
  },
  jewelry: {
    category: "accessories",
    faint: true,
    find(a, { pieces, upper }) {
      const c = pieces.filter((piece) => has(piece, "type", "necklace", "bignecklace", "earrings"));
      return c.includes(a) && upper && { b: upper, c };
    },
    gist: "the jewelry finishes {b}",
    words: ["{c} [c:adds] some shine above {b}, which finishes the look."],
  },
  darkShoesGround: {
    category: "accessories",
    faint: true,
    find(a, look) {
      const b = look.garments.find((piece) => isLoud(piece) || isBright(piece));
      return a.part === "shoes" && isDark(a) && !weighsDown(a, look) && !a.pattern && b && { b };
    },
    gist: "{a} ground {b}",
    words: ["{a.colored} give a dark, steady base to the bolder {b.noun}."],
  },
  shoesContrast: {
    category: "accessories",
    faint: true,
    find: (a, { lower }) =>
      a.part === "shoes" &&
      lower &&
      ((isDark(a) && isLight(lower) && !isA(a, "boots")) || (isLight(a) && isDark(lower))) && {
        b: lower,
        how: isDark(a) ? "anchor" : "lighten",
      },
    gist: "{a} {how} {b}",
    words: ["{a.colored} {how} {b.colored} and give the outfit a definite finish."],
  },
  quietShoes: {
    category: "accessories",
    faint: true,
    find: (a, { lower }) =>
      a.part === "shoes" &&
      a.type !== "barefoot" &&
      !a.pattern &&
      (isLight(a) || a.color === "camel") &&
      lower &&
      (isLoud(lower) || isBright(lower)) && { b: lower },
    gist: "{a} let {b} lead",
    words: ["{a.colored} stay in the background, which lets {b.colored} lead."],
  },
  whiteSneakers: {
    category: "accessories",
    faint: true,
    find: (a, { lower }) => isA(a, "sneakers") && a.color === "white" && lower && { b: lower },
    gist: "{a} keep it fresh",
    words: ["{a.colored} are a fresh, sporty finish under {b.colored}."],
  },
  bootsUnderSlim: {
    category: "accessories",
    faint: true,
    find: (a, { bottom }) => isA(a, "boots") && isA(bottom, "pants") && isSlim(bottom) && { b: bottom },
    gist: "{a} give {b} a solid base",
    words: ["The slim {b.noun} run straight into {a.colored}, which give the outfit a solid base."],
  },
  properShoes: {
    category: "accessories",
    faint: true,
    find: (a, { bottom }) =>
      has(a, "type", "loafers", "laceups") && has(bottom, "type", "trousers", "chinos", "pants") && { b: bottom },
    gist: "{a} are as smart as {b}",
    words: ["{a.colored} give {b} a polished finish, and are still flat enough to walk in."],
  },
  summerSandals: {
    category: "accessories",
    faint: true,
    find: (a, { lower }) => isA(a, "sandals") && isA(lower, "dress", "skirt", "shorts") && { b: lower },
    gist: "{a} keep it summery",
    words: ["{a.colored} are as light and summery as {b}."],
  },
  heelsSharpen: {
    category: "accessories",
    faint: true,
    find: (a, { lower }) => isHeeled(a) && lower && { b: lower },
    gist: "{a} dress up {b}",
    words: ["{a} give {b} a sharper, dressier finish."],
  },
  sunglasses: {
    category: "accessories",
    faint: true,
    find: (a, look) =>
      a.type === "sunglasses" && isFor(look, "everyday", "travel") && look.upper && { b: look.outer ?? look.upper },
    gist: "{a} sharpen {b}",
    words: ["{a} are practical for {event}, and add a hard, graphic note above {b.colored}."],
  },
} satisfies Record<string, PraiseRule<Look>>;
