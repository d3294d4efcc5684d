// The one list of what can be said of clothes. The models' outputs, the rules, corrections and training all read it.

export const COLORS = [
  "black",
  "charcoal",
  "gray",
  "white",
  "cream",
  "beige",
  "camel",
  "brown",
  "olive",
  "green",
  "teal",
  "navy",
  "blue",
  "lightblue",
  "purple",
  "lilac",
  "pink",
  "red",
  "burgundy",
  "orange",
  "yellow",
  "gold",
  "silver",
  "multi",
] as const;
export const PATTERNS = [
  "stripe",
  "check",
  "floral",
  "animal",
  "dots",
  "graphic",
  "camo",
  "print",
  "colorblock",
] as const;
export const FABRICS = [
  "denim",
  "leather",
  "suede",
  "knit",
  "fur",
  "lace",
  "sheer",
  "satin",
  "sequin",
  "velvet",
  "tweed",
  "quilted",
] as const;
export const EXTRAS = [
  "cap",
  "beanie",
  "brimhat",
  "headwrap",
  "scarf",
  "tie",
  "bowtie",
  "belt",
  "sunglasses",
  "glasses",
  "necklace",
  "bignecklace",
  "earrings",
  "wrist",
  "gloves",
  "tights",
  "socks",
  "suit",
] as const;
export const STYLES = [
  "classic",
  "minimal",
  "basic",
  "preppy",
  "romantic",
  "boho",
  "edgy",
  "street",
  "sporty",
  "rugged",
  "glam",
  "eclectic",
  "traditional",
] as const;

const SURFACE = { color: COLORS, pattern: PATTERNS, fabric: FABRICS } as const;
const CLOTH = { ...SURFACE, trim: ["ripped", "ruffle", "embellished"] } as const;
const SLEEVES = ["nosleeve", "shortsleeve", "pushed", "fullsleeve"] as const;
const CUTS = ["fitted", "regular", "loose"] as const;
const NECKS = ["crew", "vneck", "scoop", "collaropen", "collarclosed", "highneck", "bareshoulder"] as const;
const HEMLINES = ["mini", "knee", "midi", "maxi"] as const;
const LEGS = {
  shape: ["skinny", "straight", "wide", "flare", "slouchy"],
  length: ["ankle", "cuffed", "toshoe", "pooling"],
} as const;
const SKIRT = { shape: ["pencil", "aline", "pleated", "full"], length: HEMLINES } as const;

/** Each part's fields, and the values that they take. No pattern means plain, and no fabric ordinary cloth. */
export const PART_FIELDS = {
  outer: {
    type: [
      "blazer",
      "overcoat",
      "trench",
      "parka",
      "puffer",
      "furcoat",
      "biker",
      "bomber",
      "trucker",
      "utility",
      "track",
      "jacket",
      "cardigan",
      "vest",
      "cape",
      "overshirt",
      "robe",
    ],
    ...CLOTH,
    sleeves: SLEEVES,
    cut: CUTS,
    length: ["cropped", "hip", "thigh", "knee", "long"],
    worn: ["open", "closed", "draped"],
  },
  top: {
    type: [
      "tee",
      "shirt",
      "blouse",
      "sweater",
      "turtleneck",
      "sweatshirt",
      "hoodie",
      "tank",
      "cami",
      "polo",
      "sportstop",
      "corset",
      "tunic",
    ],
    ...CLOTH,
    sleeves: SLEEVES,
    cut: CUTS,
    neck: NECKS,
    hem: ["tucked", "untucked", "cropped"],
  },
  onePiece: {
    type: ["dress", "gown", "jumpsuit", "overalls", "traditional"],
    ...CLOTH,
    sleeves: SLEEVES,
    neck: NECKS,
    length: HEMLINES,
    shape: ["narrow", "straight", "flared", "full"],
  },
  bottom: {
    type: ["jeans", "trousers", "chinos", "cargo", "leggings", "joggers", "pants", "shorts", "skirt"],
    ...CLOTH,
    shape: [...LEGS.shape, ...SKIRT.shape],
    length: [...LEGS.length, ...SKIRT.length],
  },
  shoes: {
    type: [
      "sneakers",
      "runners",
      "loafers",
      "laceups",
      "pumps",
      "heelsandals",
      "sandals",
      "slides",
      "flats",
      "ankleboots",
      "heelboots",
      "workboots",
      "tallboots",
      "wedges",
      "barefoot",
    ],
    ...SURFACE,
  },
  bag: { type: ["tote", "handbag", "shoulder", "crossbody", "clutch", "backpack", "briefcase"], ...SURFACE },
  extra: { type: EXTRAS, color: COLORS },
} as const;

/** An outfit has at most one of each of these, and any number of extras. */
export const MAIN_PARTS = ["outer", "top", "onePiece", "bottom", "shoes", "bag"] as const;
export const PARTS = [...MAIN_PARTS, "extra"] as const;
export const FIELDS = [
  "type",
  "color",
  "pattern",
  "fabric",
  "trim",
  "sleeves",
  "neck",
  "hem",
  "worn",
  "length",
  "shape",
  "cut",
] as const;

export type Part = (typeof PARTS)[number];
export type MainPart = (typeof MAIN_PARTS)[number];
export type Field = (typeof FIELDS)[number];
export type Value<F extends Field> = {
  [P in Part]: (typeof PART_FIELDS)[P] extends Record<F, readonly (infer V)[]> ? V : never;
}[Part];
export type PieceType = Value<"type">;
export type Color = (typeof COLORS)[number];
export type Extra = (typeof EXTRAS)[number];
export type Style = (typeof STYLES)[number];

/** What is known of a piece. A doubtful field is absent. */
export type Details = { part: Part } & { [F in Field]?: Value<F> };

type Choices = { [F in Field]?: readonly Value<F>[] };

/** The fields that a piece has and their values. A known type narrows them: a skirt cannot be cuffed. */
export function choicesFor({ part, type }: Pick<Details, "part" | "type">): Choices {
  const all: Choices = PART_FIELDS[part];
  if (type === "barefoot") return { type: all.type };
  if (part !== "bottom" || !type) return all;
  if (type === "shorts") return { type: all.type, ...CLOTH, length: HEMLINES };
  return { ...all, ...(type === "skirt" ? SKIRT : LEGS) };
}

export const takes = (piece: Pick<Details, "part" | "type">, field: Field, value: string): boolean =>
  choicesFor(piece)[field]?.some((choice) => choice === value) ?? false;
