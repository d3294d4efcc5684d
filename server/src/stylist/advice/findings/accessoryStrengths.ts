import { isAccent } from "../../colors/harmony";
import { isKind } from "../look/garment";
import { extra, type Look } from "../look/look";
import type { Cast } from "../words/line";
import type { StrengthRule } from "./rule";
import type { ExtraKind } from "../../labels";

const wornWithLead =
  (...kinds: ExtraKind[]) =>
  (look: Look): Cast | undefined => {
    const a = extra(look, ...kinds);
    return a && { a, b: look.lead };
  };

export const ACCESSORY_STRENGTHS: StrengthRule[] = [
  {
    id: "accessories.pop",
    topic: "bag",
    weight: 0.95,
    find(look) {
      const a = extra(look, "bag");
      return a?.color && isAccent(a.color) && look.lead.color?.neutral && { a, b: look.lead };
    },
  },
  {
    id: "accessories.liftingShoes",
    topic: "shoes",
    weight: 0.85,
    from: 62,
    find({ shoes, clothes }) {
      const b = clothes.find((garment) => isKind(garment, "jeans", "tee", "denim", "shorts"));
      return isKind(shoes, "heels", "dress-shoes") && b && { a: shoes, b };
    },
  },
  {
    id: "accessories.groundingShoes",
    topic: "shoes",
    weight: 0.85,
    from: 64,
    find({ shoes, clothes }) {
      const b = clothes.find((garment) => isKind(garment, "blazer", "suit", "dress", "mididress", "minidress"));
      return isKind(shoes, "sneakers", "boots") && b && { a: shoes, b };
    },
  },
  {
    id: "accessories.rightShoes",
    topic: "shoes",
    weight: 0.65,
    find: ({ shoes, level, lead, bottom }) =>
      shoes && Math.abs((shoes.level ?? level) - level) <= 1.2 && { a: shoes, b: bottom ?? lead },
  },
  { id: "accessories.tie", topic: "neck", weight: 0.85, find: wornWithLead("tie") },
  { id: "accessories.scarf", topic: "neck", weight: 0.75, find: wornWithLead("scarf") },
  { id: "accessories.hat", topic: "hat", weight: 0.7, find: wornWithLead("hat") },
  { id: "accessories.jewelry", topic: "details", weight: 0.65, find: wornWithLead("necklace", "wrist") },
  { id: "accessories.bag", topic: "bag", weight: 0.6, find: wornWithLead("bag") },
  { id: "accessories.belt", topic: "waist", weight: 0.6, find: wornWithLead("belt") },
  {
    id: "accessories.shades",
    topic: "details",
    weight: 0.5,
    find: (look) => look.occasion !== "formal" && look.occasion !== "work" && wornWithLead("sunglasses")(look),
  },
  { id: "accessories.inSupport", topic: "details", weight: 0.2, find: ({ lead }) => ({ a: lead }) },
];
