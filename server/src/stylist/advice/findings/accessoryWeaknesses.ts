import { toneOf } from "../../colors/harmony";
import { addAccessory, addBelt, addChain, addFocus, addScarf, addWatch } from "../fixes/additions";
import { fromCloset, type Fix } from "../fixes/fix";
import { quieten, replace } from "../fixes/swaps";
import { takeOff } from "../fixes/tweaks";
import { isKind, isOffLimits } from "../look/garment";
import { extra, mainPieces, surelyLacks, type Look } from "../look/look";
import type { FindingId } from "../words/phrasebook";
import { EXCELLENT, SOUND_MARK, type WeaknessRule } from "./rule";

/** A place on the outfit where an accessory would tell, and surely none is worn. */
const vacancy = (id: FindingId, add: (look: Look) => Fix | undefined): WeaknessRule => ({
  id,
  topic: "count",
  weight: 0.55,
  below: EXCELLENT,
  mildFrom: SOUND_MARK,
  find(look) {
    const fix = look.extras.length < 3 && add(look);
    return fix && { cast: fix.cast, fixes: [fix] };
  },
});

export const ACCESSORY_WEAKNESSES: WeaknessRule[] = [
  {
    id: "accessories.noShoes",
    topic: "shoes",
    weight: 1,
    below: 58,
    find: ({ seen, shoes, traditional, lead }) =>
      seen.barefoot &&
      !shoes &&
      !traditional && { cast: { a: lead }, fixes: [fromCloset("swap.shoesOn", { a: lead })] },
  },
  {
    id: "accessories.shoesBelow",
    topic: "shoes",
    weight: 0.9,
    below: 62,
    find(look) {
      const { shoes, level, lead, occasion, traditional } = look;
      const isLetDown = isKind(shoes, "sneakers", "sandals") && level >= 3.1 && !traditional;
      const wantsComfort = occasion === "travel" || occasion === "everyday";
      return isLetDown && !wantsComfort && { cast: { a: shoes, b: lead }, fixes: [replace(look, [shoes])] };
    },
  },
  {
    id: "accessories.shoesAbove",
    topic: "shoes",
    weight: 0.85,
    below: 56,
    find(look) {
      const { shoes, clothes, occasion } = look;
      const b = clothes.find((garment) => isKind(garment, "joggers", "hoodie", "shorts", "puffer"));
      if (!b || !isKind(shoes, "heels", "dress-shoes")) return;
      const wantsComfort = occasion === "travel" || occasion === "everyday";
      return { cast: { a: shoes, b }, fixes: [replace(look, [wantsComfort ? shoes : b])] };
    },
  },
  {
    id: "accessories.backpack",
    topic: "bag",
    weight: 0.8,
    below: 62,
    find(look) {
      const a = extra(look, "backpack");
      return (
        a && look.level >= 3 && look.occasion !== "travel" && { cast: { a, b: look.lead }, fixes: [replace(look, [a])] }
      );
    },
  },
  {
    id: "accessories.tooMany",
    topic: "count",
    weight: 0.8,
    below: 56,
    find(look) {
      const a = look.extras.filter((piece) => !isOffLimits(piece));
      return (
        !look.traditional &&
        a.length >= 4 && { cast: { a: a.slice(0, 3) }, fixes: a.map((piece) => takeOff(look, piece)) }
      );
    },
  },
  {
    id: "accessories.tooFew",
    topic: "count",
    weight: 0.7,
    below: 58,
    find(look) {
      const isBare = look.seen.pieces.every(({ slot, kind }) => slot !== "extra" || kind === "glasses");
      const { bag, hat, scarf, necklace } = look.seen.mayWear;
      return (
        isBare &&
        Math.max(bag, hat, scarf, necklace) < 0.4 && {
          cast: { a: mainPieces(look) },
          fixes: [addAccessory(look), addFocus(look)],
        }
      );
    },
  },
  {
    id: "accessories.unmatched",
    topic: "echo",
    weight: 0.6,
    below: 56,
    find(look) {
      const { shoes } = look;
      const bag = extra(look, "bag");
      if (!shoes?.color || !bag?.color || toneOf(shoes.color) === toneOf(bag.color)) return;
      const match = fromCloset("swap.recolor", { a: bag, color: shoes.color.name }, [bag]);
      return { cast: { a: bag, b: shoes }, fixes: [shoes.color.neutral ? match : quieten(look, shoes)] };
    },
  },
  vacancy("accessories.plainNeckline", addChain),
  vacancy("accessories.noBelt", addBelt),
  vacancy("accessories.plainCollar", addScarf),
  vacancy("accessories.noMetal", (look) => (surelyLacks(look, "necklace") ? addWatch(look) : undefined)),
  {
    id: "accessories.lone",
    topic: "count",
    weight: 0.38,
    below: EXCELLENT,
    mildFrom: SOUND_MARK,
    find(look) {
      const [b] = look.extras;
      const isAlone = look.seen.pieces.filter(({ slot }) => slot === "extra").length === 1;
      return (
        b &&
        isAlone &&
        !isOffLimits(b) &&
        !isKind(b, "wrist") && { cast: { a: look.lead, b }, fixes: [addAccessory(look), addFocus(look)] }
      );
    },
  },
  {
    id: "accessories.idleShoes",
    topic: "shoes",
    weight: 0.4,
    below: 52,
    find(look) {
      const { shoes, lead, traditional } = look;
      return !traditional && shoes && { cast: { a: shoes, b: lead }, fixes: [replace(look, [shoes])] };
    },
  },
  {
    id: "accessories.unfinished",
    topic: "count",
    weight: 0.25,
    below: 58,
    find: (look) => ({ cast: { a: look.lead }, fixes: [addAccessory(look), addFocus(look)] }),
  },
  {
    id: "accessories.couldFinish",
    topic: "count",
    weight: 0.35,
    below: EXCELLENT,
    mildFrom: 0,
    find: (look) => ({ cast: { a: look.lead }, fixes: [look.extras.length < 3 && addAccessory(look), addFocus(look)] }),
  },
];
