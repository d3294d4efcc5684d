import type { Slot } from "@outfit-rating/contract";
import type { Material } from "../../colors/names";
import type { Pattern, PieceKind } from "../../labels";

export type KindFacts = {
  noun: string;
  /** What to call it once it has been named in full. */
  short?: string;
  plural?: true;
  /** 1 gym, 2 casual, 3 smart, 4 dressy, 5 evening. Absent when it can be any of those. */
  level?: number;
  material?: Material;
};

export const KINDS: Record<PieceKind, KindFacts> = {
  blazer: { noun: "blazer", level: 3.5 },
  suit: { noun: "suit jacket", short: "jacket", level: 4 },
  coat: { noun: "coat", level: 3 },
  trench: { noun: "trench coat", short: "trench", level: 3 },
  puffer: { noun: "puffer jacket", short: "puffer", level: 1.5 },
  fur: { noun: "furry layer", level: 3.5 },
  leather: { noun: "leather jacket", short: "jacket", level: 2.5, material: "leather" },
  denim: { noun: "denim jacket", short: "jacket", level: 2, material: "denim" },
  jacket: { noun: "jacket", level: 2.5 },
  cardigan: { noun: "cardigan", level: 2.5 },
  vest: { noun: "vest" },
  cape: { noun: "cape" },
  tee: { noun: "tee", level: 2 },
  shirt: { noun: "shirt", level: 3 },
  blouse: { noun: "blouse", level: 3 },
  sweater: { noun: "sweater", level: 2.5 },
  // The training labels call any sweatshirt a hoodie, hood or not.
  hoodie: { noun: "sweatshirt", level: 1 },
  tank: { noun: "tank top", short: "tank", level: 2 },
  polo: { noun: "polo", level: 2.5 },
  dress: { noun: "dress" },
  minidress: { noun: "mini dress", short: "dress" },
  mididress: { noun: "midi dress", short: "dress" },
  maxidress: { noun: "maxi dress", short: "dress" },
  gown: { noun: "gown", level: 5 },
  jumpsuit: { noun: "jumpsuit" },
  traditional: { noun: "traditional outfit", short: "outfit" },
  jeans: { noun: "jeans", plural: true, level: 2, material: "denim" },
  pants: { noun: "pants", plural: true, level: 3 },
  leggings: { noun: "leggings", plural: true, level: 1.5 },
  joggers: { noun: "joggers", plural: true, level: 1 },
  shorts: { noun: "shorts", plural: true, level: 1.5 },
  skirt: { noun: "skirt" },
  miniskirt: { noun: "mini skirt", short: "skirt" },
  midiskirt: { noun: "midi skirt", short: "skirt", level: 3 },
  maxiskirt: { noun: "maxi skirt", short: "skirt" },
  sneakers: { noun: "sneakers", plural: true, level: 1.5 },
  "dress-shoes": { noun: "dress shoes", short: "shoes", plural: true, level: 3.5, material: "leather" },
  heels: { noun: "heels", plural: true, level: 4, material: "leather" },
  boots: { noun: "boots", plural: true, level: 2.5, material: "leather" },
  flats: { noun: "flats", plural: true, level: 2.5, material: "leather" },
  sandals: { noun: "sandals", plural: true, level: 2 },
  bag: { noun: "bag", material: "leather" },
  backpack: { noun: "backpack", level: 1.5 },
  hat: { noun: "hat" },
  sunglasses: { noun: "sunglasses", plural: true },
  glasses: { noun: "glasses", plural: true },
  scarf: { noun: "scarf" },
  tie: { noun: "tie", level: 4 },
  belt: { noun: "belt", material: "leather" },
  necklace: { noun: "necklace" },
  wrist: { noun: "watch or bracelet" },
};

/** For a piece whose kind is unclear. */
export const UNSURE_KINDS: Record<Slot | "onePiece", KindFacts> = {
  outer: { noun: "outerwear" },
  top: { noun: "top" },
  onePiece: { noun: "outfit" },
  bottom: { noun: "bottoms", plural: true },
  shoes: { noun: "shoes", plural: true, material: "leather" },
  extra: { noun: "accessory" },
};

export const PATTERN_WORDS: Record<Pattern, string> = {
  stripe: "striped",
  check: "checked",
  floral: "floral",
  animal: "animal-print",
  dots: "dotted",
  graphic: "graphic",
  print: "patterned",
  shine: "shiny",
};

export const DRESSES: readonly PieceKind[] = ["dress", "minidress", "mididress", "maxidress", "gown"];
export const SKIRTS: readonly PieceKind[] = ["skirt", "miniskirt", "midiskirt", "maxiskirt"];
export const SHORT_HEMS: readonly PieceKind[] = ["minidress", "miniskirt", "shorts"];
export const LONG_HEMS: readonly PieceKind[] = ["gown", "maxidress", "maxiskirt"];
