// Optional touches that suit a ready outfit better to where it is going, the most useful first.
import type { Correction, MainPart } from "@outfit-rating/contract";
import { isAccent, isDark, isNeutral } from "../../wardrobe/colors";
import { dressiness, has, isA, isHeeled, isShiny, SPORTY } from "../../wardrobe/traits";
import { isTraditional, keepsCovered, lacks, mainPieces, wearsDressOrHeels, type Worn } from "../clothes";
import { FAIR, GOOD, isEvening, isFor, type Look } from "../look";
import { standIn } from "../remedies";
import type { Touch } from "./touches";

/** A touch that brings in the rail's `{item}` for a part. */
const bringing = (part: MainPart, when: (a: Worn, look: Look) => boolean, words: string): Touch => ({
  effort: "swap",
  find(a, look) {
    const item = when(a, look) && !isTraditional(look) && standIn(look, part, look[part])?.item;
    return item && { item };
  },
  change: (_, look): Correction => standIn(look, part, look[part])!.change,
  words: [words],
});

const couldBeSharper = ({ scores }: Look): boolean => scores.occasion < GOOD;

export const OCCASION_TOUCHES = {
  press: {
    effort: "now",
    find: (a, look) => look.outfit.flaw === "rumpled" && a === (look.outer ?? look.upper),
    words: ["run a steamer over {a}, since the outfit looks creased."],
  },
  bridal: {
    effort: "swap",
    find: (a, look) => a.type === "gown" && a.plain && has(a, "color", "white", "cream") && isFor(look, "formal"),
    words: ["keep {a.colored} for a gala, and wear another color as a wedding guest, where it would look bridal."],
  },
  relaxTheSuit: {
    effort: "swap",
    find: (a, look) =>
      a === look.outer &&
      !!look.extras.suit &&
      !look.extras.tie &&
      !isAccent(a) &&
      !!look.shoes &&
      !isA(look.shoes, "sneakers") &&
      isFor(look, "everyday", "travel"),
    words: ["clean white sneakers would take {a.colored} out of the office and into {event}."],
  },
  layerForTheCabin: {
    effort: "swap",
    find: (a, look) =>
      isFor(look, "travel") &&
      a === look.upper &&
      !isA(a, "sweater") &&
      !look.outer && {
        layer: look.garments.some((piece) => dressiness(piece) === SPORTY) ? "zip hoodie" : "cardigan or light jacket",
      },
    words: ["pack a {layer} to put over {a.colored}, since cabins run cold."],
  },
  flatsForWalking: bringing(
    "shoes",
    (a, look) =>
      (isHeeled(a) && isFor(look, "everyday")) ||
      ((isHeeled(a) || isA(a, "sandals") || has(a, "type", "tallboots", "workboots")) &&
        isFor(look, "travel") &&
        couldBeSharper(look)),
    "for a day on foot, {item.any} would be easier than {a}.",
  ),
  loseTheTie: {
    effort: "now",
    find: (a, look) => a.type === "tie" && isFor(look, "date", "party", "travel", "everyday"),
    change: (a) => ({ pieceId: a.id, details: null }),
    words: ["leave {a} off and open the collar, so that it looks less like business."],
  },
  sleekerShoes: bringing(
    "shoes",
    (a, look) =>
      (isA(a, "sneakers") ||
        has(a, "type", "slides") ||
        (isFor(look, "work") && a.type === "heelsandals" && isNeutral(a))) &&
      (isFor(look, "work") || (isEvening(look) && couldBeSharper(look))),
    "{item.any} in place of {a} would be a step sharper for {event}.",
  ),
  eveningBag: {
    effort: "swap",
    find: (a, look) => has(a, "type", "tote", "handbag", "backpack", "briefcase") && a !== look.hero && isEvening(look),
    words: ["trade {a.colored} for the smallest bag you own, so that the outfit reads as evening."],
  },
  darkerDenim: {
    effort: "swap",
    find: (a, look) =>
      a.type === "jeans" &&
      has(a, "color", "blue", "lightblue") &&
      isFor(look, "work", "party") &&
      couldBeSharper(look),
    change: (a) => ({ pieceId: a.id, details: { color: "black" } }),
    words: ["black jeans in place of the {a.color} ones would look more dressed for {event}."],
  },
  travelBag: {
    effort: "swap",
    find: (a, look) => has(a, "type", "clutch", "handbag") && isFor(look, "travel"),
    words: ["trade {a.colored} for a crossbody bag or a backpack, which leaves your hands free for luggage."],
  },
  softerPants: {
    effort: "swap",
    find: (a, look) =>
      isFor(look, "travel") &&
      a.part === "bottom" &&
      (isA(a, "shorts") ||
        a.fabric === "leather" ||
        a.length === "mini" ||
        (a.type === "jeans" && a.shape === "skinny")),
    words: ["on a long flight, soft full-length pants would be easier to sit in than {a.full}."],
  },
  blazerOn: bringing(
    "outer",
    (a, look) =>
      a === look.upper &&
      lacks(look, "outer") &&
      !isA(a, "sweater") &&
      (isFor(look, "work") || (a.part === "top" && isEvening(look) && look.scores.occasion < FAIR)),
    "{item.any} over {a.colored} would add some structure for {event}.",
  ),
  carryOn: {
    effort: "swap",
    find: (a, look) => a === (look.outer ?? look.upper) && isFor(look, "travel") && lacks(look, "bag"),
    words: ["wear a small crossbody bag over {a.colored}, to keep your passport and phone at hand."],
  },
  hatOff: {
    effort: "now",
    find: (a, look) => isA(a, "hat") && isFor(look, "date") && look.extras.sunglasses && { b: look.extras.sunglasses },
    words: ["take off {a} and {b} when you meet, since together they look like a disguise."],
  },
  someShine: {
    effort: "swap",
    find: (a, look) =>
      a === look.upper &&
      isFor(look, "party", "formal") &&
      wearsDressOrHeels(look) &&
      lacks(look, "bag") &&
      !look.garments.some(isShiny) &&
      look.garments.every((piece) => isDark(piece) && !isAccent(piece)) && { b: mainPieces(look) },
    words: ["a small metallic clutch would give {b.colored} some shine under evening light."],
  },
  neaterTop: bringing(
    "top",
    (a, look) =>
      has(a, "type", "tee", "tank", "sweatshirt") &&
      a !== look.hero &&
      !isFor(look, "everyday", "travel") &&
      couldBeSharper(look),
    "{item.any} in place of {a} would show more effort for {event}.",
  ),
  tailoredLegs: bringing(
    "bottom",
    (a, look) => a.type === "jeans" && isFor(look, "work"),
    "on a day with meetings, {item.any} would be a step sharper than {a}.",
  ),
  openTheCoat: {
    effort: "now",
    find: (a, look) =>
      a.worn === "closed" && isA(a, "coat") && isFor(look, "date", "party", "work") && !keepsCovered(look),
    words: ["open {a.colored} when you arrive, since done up it looks as though you aren't staying."],
  },
  wrapForTheCabin: {
    effort: "swap",
    find: (a, look) =>
      a === (look.outer ?? look.upper) && !isA(a, "coat") && isFor(look, "travel") && lacks(look, "scarf"),
    words: ["pack a large, soft scarf to go over {a.colored}. It doubles as a blanket on the plane."],
  },
} satisfies Record<string, Touch>;
