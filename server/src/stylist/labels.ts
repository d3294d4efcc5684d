export const OUTER_KINDS = [
  "blazer",
  "suit",
  "coat",
  "trench",
  "puffer",
  "fur",
  "leather",
  "denim",
  "jacket",
  "cardigan",
  "vest",
  "cape",
] as const;
export const TOP_KINDS = ["tee", "shirt", "blouse", "sweater", "hoodie", "tank", "polo"] as const;
export const ONE_PIECE_KINDS = ["minidress", "mididress", "maxidress", "gown", "jumpsuit", "traditional"] as const;
export const BOTTOM_KINDS = [
  "jeans",
  "pants",
  "leggings",
  "joggers",
  "shorts",
  "miniskirt",
  "midiskirt",
  "maxiskirt",
] as const;
export const SHOE_KINDS = ["sneakers", "dress-shoes", "heels", "boots", "flats", "sandals"] as const;
export const EXTRA_KINDS = [
  "bag",
  "backpack",
  "hat",
  "sunglasses",
  "glasses",
  "scarf",
  "tie",
  "belt",
  "necklace",
  "wrist",
] as const;

export const DRESS_CODES = [
  "black-tie",
  "business",
  "smart-casual",
  "casual",
  "party",
  "athletic",
  "lounge",
  "cultural-formal",
] as const;
export const CUTS = ["slim", "regular", "relaxed", "oversized"] as const;
export const FLAWS = ["long", "baggy", "tight", "rumpled", "bulky", "choppy"] as const;
export const PATTERNS = ["stripe", "check", "floral", "animal", "dots", "graphic", "print", "shine"] as const;

export type ExtraKind = (typeof EXTRA_KINDS)[number];
export type DressCode = (typeof DRESS_CODES)[number];
export type Cut = (typeof CUTS)[number];
export type Flaw = (typeof FLAWS)[number];
export type Pattern = (typeof PATTERNS)[number];

/** "dress" and "skirt" stand in when the length is unclear. */
export type PieceKind =
  | (typeof OUTER_KINDS | typeof TOP_KINDS | typeof ONE_PIECE_KINDS | typeof BOTTOM_KINDS | typeof SHOE_KINDS)[number]
  | ExtraKind
  | "dress"
  | "skirt";

/** What the parser tells apart, pixel by pixel. */
export const PARTS = [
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
export type Part = (typeof PARTS)[number];

/** The judge's questions, each with its answers in the order of the model's outputs. */
export const QUESTIONS = {
  view: ["full", "knee", "upper", "none"],
  dressCode: DRESS_CODES,
  cut: CUTS,
  flaw: ["ok", ...FLAWS],
  pattern: ["solid", ...PATTERNS],
  outer: ["none", ...OUTER_KINDS],
  top: ["hidden", "bare", ...TOP_KINDS, ...ONE_PIECE_KINDS],
  bottom: ["none", "hidden", ...BOTTOM_KINDS],
  shoes: ["unseen", "barefoot", ...SHOE_KINDS],
} as const;

/** The parts that the judge also calls plain or patterned, one by one. */
export const GARMENT_PARTS = ["outer", "top", "bottom", "onePiece"] as const satisfies Part[];
