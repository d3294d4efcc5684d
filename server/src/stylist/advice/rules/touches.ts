// Optional touches for an outfit that is ready, the most telling first.
import type { Correction } from "@outfit-rating/contract";
import { isAccent, isNeutral } from "../../wardrobe/colors";
import { dressiness, has, isA, isGarment, NEAT } from "../../wardrobe/traits";
import { isTraditional, keepsCovered, lacks, type Worn } from "../clothes";
import { isFor, type Look } from "../look";
import type { Cast } from "../words/line";

export type Touch = {
  find(a: Worn, look: Look): Cast | boolean | undefined;
  effort: "now" | "swap";
  /** Where it alters the description. */
  change?(a: Worn, look: Look): Correction;
  words: string[];
};

const addBelt = (_: Worn, { shoes }: Look): Correction => ({
  details: { part: "extra", type: "belt", ...(shoes?.color && { color: shoes.color }) },
});
const hasLeatherTone = (shoes: Worn | undefined): boolean => has(shoes, "color", "black", "brown", "camel");
const isUncovered = (look: Look): boolean => lacks(look, "outer") && lacks(look, "scarf");
const hasBareNeck = (look: Look): boolean =>
  (["necklace", "bignecklace", "scarf", "tie", "bowtie", "headwrap"] as const).every((extra) => lacks(look, extra));

export const TOUCHES = {
  press: {
    effort: "now",
    find: (a, look) => look.outfit.flaw === "rumpled" && a === (look.outer ?? look.upper),
    words: ["run a steamer over {a}, since the outfit looks creased."],
  },
  tuck: {
    effort: "now",
    find: (a, look) =>
      a.hem === "untucked" &&
      a.cut !== "fitted" &&
      has(a, "type", "tee", "shirt", "blouse", "polo", "sweater") &&
      !keepsCovered(look) &&
      look.outer?.worn !== "closed" &&
      look.bottom &&
      look.bottom.type !== "leggings" && { b: look.bottom },
    change: (a) => ({ pieceId: a.id, details: { hem: "tucked" } }),
    words: ["tuck the front of {a} into {b.short} to mark the waist."],
  },
  layerForTheCabin: {
    effort: "swap",
    find: (a, look) => isFor(look, "travel") && has(a, "sleeves", "nosleeve", "shortsleeve") && lacks(look, "outer"),
    words: ["pack a cardigan or light jacket to put over {a}, since cabins run cold."],
  },
  beltTheDress: {
    effort: "swap",
    find: (a, look) =>
      a.type === "dress" &&
      a.shape === "straight" &&
      lacks(look, "belt") &&
      lacks(look, "outer") &&
      !keepsCovered(look),
    change: addBelt,
    words: ["belt {a} to give its straight cut a waist."],
  },
  beltTheTuck: {
    effort: "swap",
    find: (a, look) =>
      has(a, "type", "jeans", "trousers", "chinos") &&
      look.top?.hem === "tucked" &&
      look.outer?.worn !== "closed" &&
      lacks(look, "belt") &&
      hasLeatherTone(look.shoes) && { b: look.shoes, c: look.top },
    change: addBelt,
    words: ["add a {b.color} belt where {c.short} meets {a.short}, to answer {b.short}."],
  },
  blazerOn: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      isFor(look, "work", "formal") &&
      lacks(look, "outer") &&
      !isTraditional(look) &&
      a.type !== "gown" &&
      !isA(a, "sweater"),
    change: () => ({ details: { part: "outer", type: "blazer" } }),
    words: ["put a blazer over {a} for a sharper shoulder."],
  },
  pushSleeves: {
    effort: "now",
    find: (a, look) =>
      a === (look.outer ?? look.top) &&
      a.sleeves === "fullsleeve" &&
      has(a, "type", "shirt", "overshirt", "trucker", "blazer") &&
      isFor(look, "everyday", "date", "party") &&
      !keepsCovered(look) &&
      !look.extras.tie,
    change: (a) => ({ pieceId: a.id, details: { sleeves: "pushed" } }),
    words: ["push the sleeves of {a} up to the forearm, so that it looks more relaxed."],
  },
  fillTheNeckline: {
    effort: "swap",
    find: (a, look) =>
      has(a, "neck", "vneck", "scoop", "bareshoulder") &&
      hasBareNeck(look) &&
      isFor(look, "date", "party", "formal", "everyday"),
    change: () => ({ details: { part: "extra", type: "necklace" } }),
    words: ["the open neckline of {a} has room for one fine necklace."],
  },
  oneColor: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      !isFor(look, "formal") &&
      look.pieces.every((piece) => piece.part === "extra" || (isNeutral(piece) && !piece.pattern)) &&
      look.garments.every((piece) => has(piece, "color", "black", "charcoal", "gray", "white")) && {
        b: look.garments.slice(0, 2),
      },
    words: ["one accessory in red or burgundy would break up the {b.color} of {b.short}."],
  },
  openTheLayer: {
    effort: "now",
    find: (a, look) =>
      a.worn === "closed" && look.top && !isFor(look, "formal") && !keepsCovered(look) && { b: look.top },
    change: (a) => ({ pieceId: a.id, details: { worn: "open" } }),
    words: ["undo {a} once you are indoors, so that {b} shows."],
  },
  echoTheAccent: {
    effort: "swap",
    find: (a, look) =>
      isGarment(a) &&
      isAccent(a) &&
      !isTraditional(look) &&
      look.garments.length > 1 &&
      look.pieces.every((piece) => piece === a || piece.color !== a.color),
    words: ["repeat the {a.color} of {a.short} in one small accessory, so that it looks planned."],
  },
  layerForLater: {
    effort: "swap",
    find: (a, look) =>
      has(a, "sleeves", "nosleeve", "shortsleeve") &&
      isUncovered(look) && {
        layer:
          isFor(look, "formal") || isTraditional(look)
            ? "a fine wrap"
            : dressiness(a) >= NEAT
              ? "a short jacket"
              : "an open overshirt",
      },
    words: ["{layer} over {a} would add a second layer, and some depth with it."],
  },
  cuff: {
    effort: "now",
    find: (a, look) =>
      has(a, "type", "jeans", "chinos") &&
      a.length === "toshoe" &&
      has(a, "shape", "straight", "skinny") &&
      !isFor(look, "formal", "work") &&
      !keepsCovered(look) &&
      look.shoes?.type && { b: look.shoes },
    change: (a) => ({ pieceId: a.id, details: { length: "cuffed" } }),
    words: ["cuff {a} once to show off {b}."],
  },
  earrings: {
    effort: "swap",
    find: (a, look) =>
      a.part === "onePiece" &&
      a.plain &&
      isA(a, "dress") &&
      isFor(look, "date", "party", "formal") &&
      lacks(look, "earrings") &&
      hasBareNeck(look),
    change: () => ({ details: { part: "extra", type: "earrings" } }),
    words: ["{a} is plain enough to take a pair of bold earrings."],
  },
  smallBag: {
    effort: "swap",
    find: (a, look) =>
      isA(a, "dress", "skirt") &&
      lacks(look, "bag") &&
      !!look.shoes?.color &&
      look.shoes.color !== "multi" &&
      !isFor(look, "travel") && {
        b: look.shoes,
        bag: isFor(look, "party", "formal") ? "clutch" : isFor(look, "work") ? "tote" : "shoulder bag",
      },
    words: ["carry a {bag} in {b.color} with {a}, to answer {b.short}."],
  },
  scarfOfColor: {
    effort: "swap",
    find: (a, look) =>
      isA(a, "coat") &&
      a.type !== "furcoat" &&
      isNeutral(a) &&
      !a.pattern &&
      hasBareNeck(look) &&
      !look.pieces.some(isAccent) &&
      !isFor(look, "formal", "party"),
    words: ["a scarf in burgundy or forest green would add a point of color against {a}."],
  },
  bagForTheTrip: {
    effort: "swap",
    find: (a, look) => a === look.upper && isFor(look, "travel") && lacks(look, "bag"),
    words: ["wear a crossbody bag over {a}, to keep your passport and phone at hand."],
  },
  pocketSquare: {
    effort: "swap",
    find: (a, look) => a.type === "blazer" && !!look.extras.suit && isFor(look, "formal", "party", "date"),
    words: ["a white pocket square in {a} would take the suit a step further."],
  },
  jewelryOnPlain: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      a.plain &&
      hasBareNeck(look) &&
      !isTraditional(look) &&
      !isFor(look, "travel") &&
      !look.extras.suit,
    words: ["the plain front of {a} has room for one piece of jewelry at the neck."],
  },
} satisfies Record<string, Touch>;
