import type { Extra } from "@outfit-rating/contract";

/** What the parser tells apart, pixel by pixel, in the order of its outputs. */
export const SEGMENTS = [
  "background",
  "skin",
  "face",
  "hair",
  "outer",
  "top",
  "bottom",
  "onePiece",
  "legwear",
  "shoes",
  "bag",
  "hat",
  "eyewear",
  "scarf",
  "belt",
  "trinket",
] as const;
export type Segment = (typeof SEGMENTS)[number];

/** Where the parser shows an extra. Jewelry and ties are too small for it to outline. */
export const EXTRA_SEGMENTS: Partial<Record<Extra, Segment>> = {
  cap: "hat",
  beanie: "hat",
  brimhat: "hat",
  scarf: "scarf",
  belt: "belt",
  sunglasses: "eyewear",
  glasses: "eyewear",
  tights: "legwear",
  socks: "legwear",
};
