import { familyOf, type Details, type Family, type Field, type PieceType, type Value } from "@outfit-rating/contract";

export const has = <F extends Field>(piece: Details | undefined, field: F, ...values: Value<F>[]): boolean =>
  (values as unknown[]).includes(piece?.[field]);

/** The family stands in where the type is not known. */
export type Described = Details & { family?: Family };

export const isA = (piece: Described | undefined, ...families: Family[]): boolean =>
  !!piece && families.includes(piece.family ?? familyOf(piece));

/** How dressed up a piece is. */
export const SPORTY = 0;
export const CASUAL = 1;
export const NEAT = 2;
export const SMART = 3;
export const EVENING = 4;

const TYPES_BY_LEVEL: PieceType[][] = [
  ["track", "hoodie", "sportstop", "leggings", "joggers", "runners", "slides", "barefoot"],
  [
    ...(["parka", "puffer", "bomber", "trucker", "utility", "overshirt", "tee", "sweatshirt", "tank"] as const),
    ...(["overalls", "jeans", "cargo", "shorts", "sneakers", "sandals", "workboots", "backpack"] as const),
    ...(["cap", "beanie"] as const),
  ],
  [],
  ["blazer", "overcoat", "trench", "shirt", "blouse", "trousers", "loafers", "laceups", "pumps", "heelsandals"],
  ["gown", "traditional"],
];
const LEVELS = new Map(TYPES_BY_LEVEL.flatMap((types, level) => types.map((type) => [type, level] as const)));

export const isShiny = (piece: Details): boolean => has(piece, "fabric", "sequin", "satin", "velvet");

export function dressiness(piece: Described): number {
  const level = LEVELS.get(piece.type!) ?? (isA(piece, "sneakers", "sandals", "shorts") ? CASUAL : NEAT);
  if (isShiny(piece)) return Math.max(level, NEAT);
  const isWeekend = piece.fabric === "denim" || has(piece, "pattern", "graphic", "camo");
  return isWeekend ? Math.min(level, CASUAL) : level;
}

export const isGarment = ({ part }: Details): boolean => part !== "shoes" && part !== "bag" && part !== "extra";
export const isHeeled = (piece: Described): boolean => isA(piece, "heels") || piece.type === "heelboots";
export const isLoud = (piece: Details): boolean =>
  has(piece, "pattern", "floral", "animal", "graphic", "camo", "print") || piece.color === "multi";

export const isRoomy = (piece: Details | undefined): boolean =>
  has(piece, "cut", "loose") || has(piece, "shape", "wide", "slouchy", "full");
export const isSlim = (piece: Details | undefined): boolean =>
  has(piece, "cut", "fitted") || has(piece, "shape", "skinny", "pencil", "narrow") || has(piece, "type", "leggings");

export const baresShoulders = (piece: Details): boolean =>
  has(piece, "neck", "bareshoulder") || has(piece, "type", "tank", "cami", "corset", "sportstop");

export const pairsOf = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.flatMap((a, index) => items.slice(index + 1).map((b): [Item, Item] => [a, b]));
