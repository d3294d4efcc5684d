// Optional touches in how a ready outfit is styled, the most telling first.
import type { Correction } from "@outfit-rating/contract";
import { areKin, isAccent, isDenim, isEarthy, isLight, isNeutral } from "../../wardrobe/colors";
import { dressiness, has, isA, isGarment, SPORTY } from "../../wardrobe/traits";
import {
  finishesOf,
  isOffLimits,
  isTraditional,
  keepsCovered,
  lacks,
  mainPieces,
  showsWaist,
  wearsDressOrHeels,
  weighsDown,
  type Worn,
} from "../clothes";
import { GOOD, isEvening, isFor, type Look } from "../look";
import type { Cast } from "../words/line";

export type Touch = {
  find(a: Worn, look: Look): Cast | boolean | undefined;
  effort: "now" | "swap";
  /** Where it alters the description. */
  change?(a: Worn, look: Look): Correction;
  words: string[];
};

const MANY_ACCESSORIES = 4;

const addBelt = (_: Worn, { shoes }: Look): Correction => ({
  details: { part: "extra", type: "belt", ...(shoes?.color && { color: shoes.color }) },
});
const hasLeatherTone = (shoes: Worn | undefined): boolean => has(shoes, "color", "black", "brown", "camel");

function layerColorFor({ pieces, garments }: Look): string {
  if (pieces.some(({ color }) => color === "black")) return "black";
  return garments.some(isLight) ? "tan" : "cream";
}

/** A layer that suits the occasion. */
function layerFor(look: Look): string {
  if (isFor(look, "formal")) return `a fine ${layerColorFor(look)} wrap`;
  if (isFor(look, "date", "party")) return `a cropped ${layerColorFor(look)} jacket`;
  return look.garments.some(isDenim) ? "an open overshirt" : "a denim jacket";
}

/** Gold suits warm colors and black, and silver the cool ones. */
const metalFor = (piece: Worn): string =>
  isEarthy(piece) || has(piece, "color", "black", "red", "burgundy", "orange", "yellow", "green", "gold", "white")
    ? "gold"
    : "silver";

const hasBareNeck = (look: Look): boolean =>
  (["necklace", "bignecklace", "scarf", "tie", "bowtie", "headwrap"] as const).every((extra) => lacks(look, extra));

export const TOUCHES = {
  tuck: {
    effort: "now",
    find: (a, look) =>
      a.hem === "untucked" &&
      a.cut !== "fitted" &&
      a.neck !== "bareshoulder" &&
      has(a, "type", "tee", "shirt", "blouse", "polo") &&
      !keepsCovered(look) &&
      showsWaist(look) &&
      (a.cut === "loose" || look.scores.fit < GOOD) &&
      look.bottom &&
      dressiness(look.bottom) > SPORTY && { b: look.bottom },
    change: (a) => ({ pieceId: a.id, details: { hem: "tucked" } }),
    words: ["tuck the front of {a} into {b} to mark the waist."],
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
      a.length !== "maxi" &&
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
      lacks(look, "outer") &&
      lacks(look, "belt") &&
      hasLeatherTone(look.shoes) && { b: look.shoes, c: look.top },
    change: addBelt,
    words: ["with {c} tucked in, a belt in the same leather as {b} would finish the waist of {a}."],
  },
  matchTheLeathers: {
    effort: "swap",
    find: (a, { shoes, outer }) =>
      a.type === "belt" &&
      !isA(outer, "coat") &&
      hasLeatherTone(a) &&
      hasLeatherTone(shoes) &&
      !isA(shoes, "sneakers") &&
      !areKin(a, shoes!) && { b: shoes },
    words: ["a belt in the {b.color} of {b} would look more planned than the {a.color} one."],
  },
  oneFewer: {
    effort: "now",
    find(a, look) {
      const b = finishesOf(look).filter((piece) => piece.part !== "shoes" && !isOffLimits(piece, look));
      return (
        (isA(a, "hat") || a.type === "bignecklace") &&
        a !== look.hero &&
        b.length >= MANY_ACCESSORIES &&
        b.includes(a) && { b }
      );
    },
    words: ["{b} are a lot at once, and leaving off {a} would let the clothes lead."],
  },
  lighterShoes: {
    effort: "swap",
    find: (a, look) => weighsDown(a, look) && isEvening(look) && { b: look.lower },
    words: ["a finer, lighter shoe than {a.colored} would suit {b.colored} better."],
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
      a === look.upper &&
      a.plain &&
      a.trim !== "embellished" &&
      wearsDressOrHeels(look) &&
      isEvening(look) &&
      lacks(look, "earrings") &&
      !look.extras.bignecklace &&
      !keepsCovered(look) && { metal: metalFor(a) },
    change: () => ({ details: { part: "extra", type: "earrings" } }),
    words: ["bold {metal} earrings would lift {a.colored} for {event}."],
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
    find: (a, look) => a.type === "blazer" && !!look.extras.suit && !wearsDressOrHeels(look) && isEvening(look),
    words: ["a white pocket square in {a} would take the suit a step further."],
  },
  pickUpThePrint: {
    effort: "swap",
    find: (a, look) =>
      a === look.lower && has(a, "pattern", "floral", "print") && lacks(look, "bag") && !isTraditional(look),
    words: ["a small bag in one of the colors of {a.colored} would pick out the print."],
  },
  fineNecklace: {
    effort: "swap",
    find: (a, look) =>
      has(a, "neck", "vneck", "scoop", "bareshoulder") &&
      hasBareNeck(look) &&
      isEvening(look) && { metal: metalFor(a) },
    change: () => ({ details: { part: "extra", type: "necklace" } }),
    words: ["the open neckline of {a} has room for one fine {metal} necklace."],
  },
  collarUnderKnit: {
    effort: "swap",
    find: (a, look) => has(a, "type", "sweater", "sweatshirt") && a.neck === "crew" && isFor(look, "work"),
    words: ["a shirt under {a}, with just the collar showing, would sharpen its round neck."],
  },
  eveningClutch: {
    effort: "swap",
    find: (a, look) =>
      a === look.lower &&
      wearsDressOrHeels(look) &&
      lacks(look, "bag") &&
      isEvening(look) && { kind: a.pattern ? "plain" : metalFor(a) },
    words: ["carry a small {kind} clutch, which would finish {a.colored} without competing with [them]."],
  },
  echoTheAccent: {
    effort: "swap",
    find: (a, look) =>
      !isGarment(a) &&
      isAccent(a) &&
      a.part !== "extra" &&
      look.pieces.filter(isAccent).length === 1 &&
      hasBareNeck(look),
    words: ["repeat the {a.color} of {a} once more, in a scarf or another small piece, so that it looks planned."],
  },
  dayBag: {
    effort: "swap",
    find: (a, look) =>
      a.part === "shoes" &&
      hasLeatherTone(a) &&
      !isA(a, "sneakers") &&
      lacks(look, "bag") &&
      !isTraditional(look) &&
      isFor(look, "everyday", "work") && { kind: isFor(look, "work") ? "structured" : "crossbody" },
    words: ["a {kind} bag in {a.color} leather would pick up {a} and make the outfit look finished."],
  },
  onePointOfColor: {
    effort: "swap",
    find: (a, look) =>
      a === (look.top ?? look.outer) &&
      isFor(look, "everyday", "date", "work") &&
      !isTraditional(look) &&
      !look.extras.suit &&
      !look.extras.scarf &&
      !look.pieces.some((piece) => isAccent(piece) || piece.pattern) &&
      look.garments.every(isNeutral) && {
        b: mainPieces(look),
        color: look.garments.some(isEarthy) ? "forest green" : "burgundy",
        thing: look.outer || isA(a, "sweater") ? "scarf" : look.bag ? "belt" : "belt or bag",
      },
    words: ["a {color} {thing} would give {b.colored} one point of color."],
  },
  pushSleeves: {
    effort: "now",
    find: (a, look) =>
      a === (look.outer ?? look.top) &&
      a.sleeves === "fullsleeve" &&
      a.type === "shirt" &&
      isFor(look, "everyday", "date") &&
      !keepsCovered(look) &&
      !look.extras.tie,
    change: (a) => ({ pieceId: a.id, details: { sleeves: "pushed" } }),
    words: ["push the sleeves of {a} up to the forearm, so that it looks more relaxed."],
  },
  scarfForTheCoat: {
    effort: "swap",
    find: (a, look) => isA(a, "coat") && isAccent(a) && hasBareNeck(look) && !isFor(look, "formal", "party"),
    words: ["a cream or gray scarf would break up the {a.color} of {a} without competing with it."],
  },
  jacketOverIt: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      has(a, "sleeves", "nosleeve", "shortsleeve") &&
      lacks(look, "outer") &&
      !isTraditional(look) &&
      look.garments.every((piece) => dressiness(piece) > SPORTY) &&
      look.outfit.dressCode !== "athletic" &&
      (isA(a, "dress") || isFor(look, "everyday", "date")) && { layer: layerFor(look) },
    words: ["take {layer} to wear over {a.colored} when it cools down."],
  },
} satisfies Record<string, Touch>;
