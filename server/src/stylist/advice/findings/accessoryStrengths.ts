import { isAccent, isDark, matches } from "../../colors/harmony";
import type { NamedColor } from "../../colors/names";
import type { ExtraKind, PieceKind } from "../../labels";
import { isKind } from "../look/garment";
import { extra, lowerPiece, upperPiece, type Look } from "../look/look";
import type { Cast } from "../words/line";
import type { StrengthRule } from "./rule";

const SHOE_QUALITIES: Partial<Record<PieceKind, string>> = {
  boots: "weight",
  heels: "polish",
  "dress-shoes": "polish",
  sneakers: "ease",
  flats: "lightness",
  sandals: "lightness",
};

const worn =
  (...kinds: ExtraKind[]) =>
  (look: Look): Cast | undefined => {
    const a = extra(look, ...kinds);
    return a && { a, b: upperPiece(look) };
  };

function shoesAdding(look: Look): Cast | undefined {
  const a = look.shoes;
  const quality = a?.kind && SHOE_QUALITIES[a.kind];
  return quality ? { a, b: lowerPiece(look) ?? look.lead, quality } : undefined;
}

const shoesAgainst =
  (holds: (shoes: NamedColor, above: NamedColor) => boolean): StrengthRule["find"] =>
  (look) => {
    const [a, b] = [look.shoes, lowerPiece(look)];
    return a?.color && b?.color && holds(a.color, b.color) && { a, b };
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
    id: "accessories.brightShoes",
    topic: "shoes",
    weight: 0.9,
    from: 62,
    find: ({ shoes, lead }) =>
      shoes?.color && shoes.color.chroma > 40 && isAccent(shoes.color) && lead.color?.neutral && { a: shoes, b: lead },
  },
  {
    id: "accessories.shoesContinue",
    topic: "shoes",
    weight: 0.7,
    find: ({ shoes, bottom }) =>
      shoes?.color &&
      !isKind(shoes, "heels", "sandals", "flats") &&
      isKind(bottom, "pants", "jeans", "leggings") &&
      bottom.color &&
      matches(shoes.color, bottom.color) && { a: shoes, b: bottom },
  },
  {
    id: "accessories.shoesAnchor",
    topic: "shoes",
    weight: 0.68,
    find: shoesAgainst((shoes, above) => isDark(shoes) && above.lightness > 58),
  },
  {
    id: "accessories.shoesLighten",
    topic: "shoes",
    weight: 0.68,
    find: shoesAgainst((shoes, above) => shoes.lightness > 68 && isDark(above)),
  },
  {
    id: "accessories.rightShoes",
    topic: "shoes",
    weight: 0.6,
    find: (look) => Math.abs((look.shoes?.level ?? Infinity) - look.level) <= 1.5 && shoesAdding(look),
  },
  {
    id: "accessories.quietShoes",
    topic: "shoes",
    weight: 0.4,
    find: ({ shoes, lead }) => shoes?.color?.neutral && { a: shoes, b: lead },
  },
  { id: "accessories.tie", topic: "neck", weight: 0.85, find: worn("tie") },
  { id: "accessories.scarf", topic: "neck", weight: 0.75, find: worn("scarf") },
  { id: "accessories.hat", topic: "hat", weight: 0.7, find: worn("hat") },
  { id: "accessories.necklace", topic: "details", weight: 0.66, find: worn("necklace") },
  { id: "accessories.wrist", topic: "details", weight: 0.35, find: worn("wrist") },
  { id: "accessories.bag", topic: "bag", weight: 0.6, find: worn("bag") },
  { id: "accessories.belt", topic: "waist", weight: 0.6, find: worn("belt") },
  {
    id: "accessories.shades",
    topic: "details",
    weight: 0.5,
    find: (look) => look.occasion !== "formal" && look.occasion !== "work" && worn("sunglasses")(look),
  },
  {
    id: "accessories.rightShoes",
    topic: "shoes",
    weight: 0.3,
    find: shoesAdding,
  },
  { id: "accessories.inSupport", topic: "details", weight: 0.2, find: (look) => ({ a: upperPiece(look) }) },
];
