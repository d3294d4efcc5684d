// Optional touches for an outfit that is ready, the most telling first.
import type { Correction } from "@outfit-rating/contract";
import { isAccent, isDenim, isNeutral } from "../../wardrobe/colors";
import { has, isA, isGarment, isLoud } from "../../wardrobe/traits";
import { isTraditional, keepsCovered, lacks, mainPieces, type Worn } from "../clothes";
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

/** A layer that suits the occasion. */
function layerFor(look: Look): string {
  if (isFor(look, "formal")) return "a fine wrap";
  if (isFor(look, "date", "party")) return "a cropped jacket";
  if (isFor(look, "travel", "work")) return "a fine cardigan";
  return look.garments.some(isDenim) ? "an open overshirt" : "a denim jacket";
}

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
      has(a, "type", "tee", "shirt", "blouse", "polo") &&
      !keepsCovered(look) &&
      look.outer?.worn !== "closed" &&
      look.bottom &&
      look.bottom.type !== "leggings" && { b: look.bottom },
    change: (a) => ({ pieceId: a.id, details: { hem: "tucked" } }),
    words: ["tuck the front of {a} into {b} to mark the waist."],
  },
  loseTheTie: {
    effort: "now",
    find: (a, look) => a.type === "tie" && isFor(look, "date", "party", "travel", "everyday"),
    change: (a) => ({ pieceId: a.id, details: null }),
    words: ["leave {a} off and open the collar, so that it looks less like business."],
  },
  layerForTheCabin: {
    effort: "swap",
    find: (a, look) => isFor(look, "travel") && has(a, "sleeves", "nosleeve", "shortsleeve") && lacks(look, "outer"),
    words: ["pack a cardigan or light jacket to put over {a}, since cabins run cold."],
  },
  eveningBag: {
    effort: "swap",
    find: (a, look) =>
      a.part === "bag" &&
      has(a, "type", "tote", "handbag", "backpack", "briefcase") &&
      a !== look.hero &&
      isFor(look, "date", "party", "formal"),
    words: ["trade {a} for the smallest bag you own, so that the outfit reads as evening."],
  },
  travelBag: {
    effort: "swap",
    find: (a, look) => has(a, "type", "clutch", "handbag", "shoulder") && isFor(look, "travel"),
    words: ["trade {a} for a roomier bag that leaves your hands free."],
  },
  skimmingHem: {
    effort: "now",
    find: (a) => a.length === "pooling",
    words: ["turn the hems of {a} under a little, so that they clear the floor."],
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
    words: ["with {c} tucked in, a belt in the same leather as {b} would finish the waist of {a}."],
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

    words: ["put a blazer over {a} for a sharper shoulder."],
  },
  pushSleeves: {
    effort: "now",
    find: (a, look) =>
      a === (look.outer ?? look.top) &&
      a.sleeves === "fullsleeve" &&
      has(a, "type", "shirt", "overshirt", "trucker") &&
      isFor(look, "everyday", "date", "party") &&
      !keepsCovered(look) &&
      !look.extras.tie,
    change: (a) => ({ pieceId: a.id, details: { sleeves: "pushed" } }),
    words: ["push the sleeves of {a} up to the forearm, so that it looks more relaxed."],
  },
  openTheLayer: {
    effort: "now",
    find: (a, look) =>
      a.worn === "closed" &&
      a.type !== "blazer" &&
      look.top &&
      !isFor(look, "formal") &&
      !keepsCovered(look) && { b: look.top },
    change: (a) => ({ pieceId: a.id, details: { worn: "open" } }),
    words: ["undo {a} once you are indoors, so that {b} shows."],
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
  scarfOfColor: {
    effort: "swap",
    find: (a, look) =>
      isA(a, "coat") &&
      !has(a, "type", "furcoat", "robe") &&
      isNeutral(a) &&
      !a.pattern &&
      hasBareNeck(look) &&
      !look.pieces.some(isAccent) &&
      !isFor(look, "formal", "party"),
    words: ["a scarf in burgundy or forest green would add a point of color against {a}."],
  },
  pocketSquare: {
    effort: "swap",
    find: (a, look) => a.type === "blazer" && !!look.extras.suit && isFor(look, "formal", "party", "date"),
    words: ["a white pocket square in {a} would take the suit a step further."],
  },
  colorFromThePrint: {
    effort: "swap",
    find: (a, look) =>
      isGarment(a) &&
      isLoud(a) &&
      !isTraditional(look) &&
      !!look.shoes &&
      isNeutral(look.shoes) &&
      !look.pieces.some((piece) => !isGarment(piece) && isAccent(piece)),
    words: ["pick one color out of {a.colored} and repeat it in a bag or the shoes."],
  },
  jacketOverIt: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      has(a, "sleeves", "nosleeve", "shortsleeve") &&
      lacks(look, "outer") &&
      !isTraditional(look) &&
      (isA(a, "dress") || isFor(look, "everyday")) && { layer: layerFor(look) },
    words: ["take {layer} to wear over {a.colored}."],
  },
  fineNecklace: {
    effort: "swap",
    find: (a, look) =>
      has(a, "neck", "vneck", "scoop", "bareshoulder") && hasBareNeck(look) && isFor(look, "date", "party", "formal"),
    change: () => ({ details: { part: "extra", type: "necklace" } }),
    words: ["the open neckline of {a} has room for one fine necklace."],
  },
  collarUnderKnit: {
    effort: "swap",
    find: (a) => has(a, "type", "sweater", "sweatshirt") && a.neck === "crew",
    words: ["a shirt under {a}, with just the collar showing, would sharpen its round neck."],
  },
  onePointOfInterest: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      !isTraditional(look) &&
      !look.extras.suit &&
      hasBareNeck(look) &&
      look.garments.every((piece) => piece.plain && isNeutral(piece)) && { b: mainPieces(look) },
    words: ["{b.colored} [b:is] quiet enough to take one bold piece of jewelry or a bright accessory."],
  },
} satisfies Record<string, Touch>;
