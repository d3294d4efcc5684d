// What is wrong with a piece wherever it is worn. Where taste could go either way, the photo's mark must agree.
import { areKin, compete, isBright } from "../../wardrobe/colors";
import { dressiness, has, isGarment, isLoud, isRoomy, isSlim, SMART, SPORTY } from "../../wardrobe/traits";
import { othersThan } from "../clothes";
import { FAIR, GOOD, isFor, POOR, type Look } from "../look";
import type { FaultRule } from "./rule";

export const STYLING_FAULTS = {
  tailOut: {
    category: "fit",
    evident: true,
    remedies: ["tuck"],
    find: (a, look) =>
      a.type === "shirt" &&
      a.hem === "untucked" &&
      !!look.bottom &&
      (isFor(look, "work", "formal") || (look.outer?.type === "blazer" && look.scores.fit < GOOD)) && {
        b: look.bottom,
      },
    gist: "the shirt tail is out",
    joke: "It looks like you got dressed in the elevator.",
    words: ["{a} hangs out over {b}, which looks unfinished and hides the waistband."],
  },
  poolingHems: {
    category: "fit",
    evident: true,
    remedies: ["hem"],
    find: (a, look) =>
      a.length === "pooling" &&
      (look.scores.fit < GOOD || look.outfit.flaw === "long" || isFor(look, "travel")) && { b: look.shoes },
    gist: "{a} pool at the hem",
    joke: "The floor has not asked to be swept.",
    words: ["{a} bunch up on {b}, so they look a size too long.", "{a} pool at the hem instead of falling clean."],
  },
  baggy: {
    category: "fit",
    evident: true,
    remedies: ["tuck", "sizeDown", "swap"],
    find(a, { outfit, scores, bottom }) {
      const looksChosen = a.part === "outer" || isSlim(bottom);
      const looksTooBig = outfit.flaw === "baggy" || scores.fit < (looksChosen ? POOR : FAIR);
      return (
        (a.cut === "loose" || a.shape === "slouchy") && !has(a, "type", "furcoat", "cape", "puffer") && looksTooBig
      );
    },
    gist: "{a} [is] too baggy",
    joke: "Whoever lent you {a} will want [them] back.",
    words: ["{a} [hangs] loose with nothing to give [them] shape, so [it] [looks] too big rather than relaxed."],
  },
  patternsCompete: {
    category: "color",
    evident: true,
    remedies: ["plain"],
    find(a, { garments, hero, scores }) {
      const b = othersThan(garments, a).find(({ pattern }) => pattern && pattern !== a.pattern);
      return !!a.pattern && a !== hero && b && scores.color < (isLoud(a) && isLoud(b) ? GOOD : FAIR) && { b };
    },
    gist: "two patterns are competing",
    joke: "{a} and {b} need a referee.",
    words: ["{a.colored} and {b.colored} are two different patterns, and they fight for attention."],
  },
  colorsCompete: {
    category: "color",
    evident: true,
    remedies: ["recolor"],
    find(a, { garments, hero, scores }) {
      const b = othersThan(garments, a).find((other) => compete(a, other));
      return a !== hero && a.part !== "extra" && scores.color < GOOD && b && { b };
    },
    gist: "{a.color} and {b.color} are competing",
    joke: "That much {a.color} and {b.color} belongs on a flag.",
    words: ["{a.colored} and {b.colored} are both strong colors, and each shouts over the other."],
  },
  gymShoesWithTailoring: {
    category: "accessories",
    evident: true,
    remedies: ["swap"],
    find(a, { garments, scores }) {
      const b = garments.find((piece) => dressiness(piece) >= SMART);
      return a.part === "shoes" && dressiness(a) === SPORTY && scores.accessories < FAIR && b && { b };
    },
    gist: "{a} let {b} down",
    joke: "{b} came to be seen, and {a} came for a jog.",
    words: ["{a} are far more casual than {b}, and look like they came from another outfit."],
  },
  roomyOverRoomy: {
    category: "fit",
    remedies: ["tuck", "sizeDown"],
    find: (a, { bottom, scores }) =>
      a.cut === "loose" && !has(a, "hem", "tucked", "cropped") && isRoomy(bottom) && scores.fit < GOOD && { b: bottom },
    gist: "it is loose on loose",
    joke: "There is a whole tent between {a} and {b}.",
    words: ["{a} and {b} are both loose, so the outfit has no waist and reads as one block."],
  },
  strayColor: {
    category: "color",
    remedies: ["recolor", "remove"],
    find: (a, { pieces, hero, scores }) =>
      !isGarment(a) &&
      a !== hero &&
      isBright(a) &&
      scores.color < GOOD &&
      othersThan(pieces, a).every((other) => other.color && !other.pattern && !areKin(a, other)),
    gist: "nothing picks up the {a.color} of {a}",
    joke: "{a} came alone and [knows] nobody here.",
    words: ["Nothing else picks up the {a.color} of {a}, so [it] [pulls] the eye away from the clothes."],
  },
} satisfies Record<string, FaultRule<Look>>;
