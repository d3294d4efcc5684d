import type { Slot } from "../vocabulary";
import type { Details, Part, PieceType } from "./fields";

/** Everyday wider words, which are still true when the exact type is doubtful. */
export const FAMILIES = [
  "jacket",
  "coat",
  "layer",
  "top",
  "shirt",
  "sweater",
  "dress",
  "outfit",
  "pants",
  "shorts",
  "skirt",
  "shoes",
  "sneakers",
  "heels",
  "boots",
  "sandals",
  "bag",
  "hat",
  "jewelry",
  "accessory",
] as const;
export type Family = (typeof FAMILIES)[number];

/** `kind` is the API's coarser word for the type. */
type TypeWords = { noun: string; family: Family; kind: string | null };

const words = (noun: string, family: Family, kind: string | null): TypeWords => ({ noun, family, kind });

export const TYPE_WORDS: Record<PieceType, TypeWords> = {
  blazer: words("blazer", "jacket", "blazer"),
  overcoat: words("coat", "coat", "coat"),
  trench: words("trench coat", "coat", "trench"),
  parka: words("parka", "coat", "coat"),
  puffer: words("puffer", "jacket", "puffer"),
  furcoat: words("fur coat", "coat", "fur"),
  biker: words("biker jacket", "jacket", "leather"),
  bomber: words("bomber jacket", "jacket", "jacket"),
  trucker: words("denim jacket", "jacket", "denim"),
  utility: words("utility jacket", "jacket", "jacket"),
  track: words("track jacket", "jacket", "jacket"),
  jacket: words("jacket", "jacket", "jacket"),
  cardigan: words("cardigan", "layer", "cardigan"),
  vest: words("vest", "layer", "vest"),
  cape: words("cape", "coat", "cape"),
  overshirt: words("overshirt", "jacket", "jacket"),
  robe: words("duster", "coat", "coat"),

  tee: words("tee", "top", "tee"),
  shirt: words("shirt", "shirt", "shirt"),
  blouse: words("blouse", "shirt", "blouse"),
  sweater: words("sweater", "sweater", "sweater"),
  turtleneck: words("turtleneck", "sweater", "sweater"),
  sweatshirt: words("sweatshirt", "sweater", "hoodie"),
  hoodie: words("hoodie", "sweater", "hoodie"),
  tank: words("tank top", "top", "tank"),
  cami: words("camisole", "top", "tank"),
  polo: words("polo shirt", "shirt", "polo"),
  sportstop: words("sports top", "top", "tank"),
  corset: words("corset top", "top", "tank"),
  tunic: words("tunic", "shirt", "blouse"),

  dress: words("dress", "dress", "dress"),
  gown: words("gown", "dress", "gown"),
  jumpsuit: words("jumpsuit", "outfit", "jumpsuit"),
  overalls: words("overalls", "outfit", "jumpsuit"),
  traditional: words("traditional outfit", "outfit", "traditional"),

  jeans: words("jeans", "pants", "jeans"),
  trousers: words("trousers", "pants", "pants"),
  chinos: words("chinos", "pants", "pants"),
  cargo: words("cargo pants", "pants", "pants"),
  leggings: words("leggings", "pants", "leggings"),
  joggers: words("joggers", "pants", "joggers"),
  pants: words("pants", "pants", "pants"),
  shorts: words("shorts", "shorts", "shorts"),
  skirt: words("skirt", "skirt", "skirt"),

  sneakers: words("sneakers", "sneakers", "sneakers"),
  runners: words("running shoes", "sneakers", "sneakers"),
  loafers: words("loafers", "shoes", "dress-shoes"),
  laceups: words("lace-up shoes", "shoes", "dress-shoes"),
  pumps: words("pumps", "heels", "heels"),
  heelsandals: words("heeled sandals", "heels", "heels"),
  sandals: words("sandals", "sandals", "sandals"),
  slides: words("slides", "sandals", "sandals"),
  flats: words("flats", "shoes", "flats"),
  ankleboots: words("ankle boots", "boots", "boots"),
  heelboots: words("heeled boots", "boots", "boots"),
  workboots: words("lace-up boots", "boots", "boots"),
  tallboots: words("tall boots", "boots", "boots"),
  wedges: words("wedges", "heels", "heels"),
  barefoot: words("bare feet", "shoes", "barefoot"),

  tote: words("tote", "bag", "bag"),
  handbag: words("handbag", "bag", "bag"),
  shoulder: words("shoulder bag", "bag", "bag"),
  crossbody: words("crossbody bag", "bag", "bag"),
  clutch: words("clutch", "bag", "bag"),
  backpack: words("backpack", "bag", "backpack"),
  briefcase: words("briefcase", "bag", "bag"),

  cap: words("cap", "hat", "hat"),
  beanie: words("beanie", "hat", "hat"),
  brimhat: words("brimmed hat", "hat", "hat"),
  headwrap: words("head wrap", "accessory", null),
  scarf: words("scarf", "accessory", "scarf"),
  tie: words("tie", "accessory", "tie"),
  bowtie: words("bow tie", "accessory", "tie"),
  belt: words("belt", "accessory", "belt"),
  sunglasses: words("sunglasses", "accessory", "sunglasses"),
  glasses: words("glasses", "accessory", "glasses"),
  necklace: words("necklace", "jewelry", "necklace"),
  bignecklace: words("statement necklace", "jewelry", "necklace"),
  earrings: words("earrings", "jewelry", null),
  wrist: words("watch or bracelet", "jewelry", "wrist"),
  gloves: words("gloves", "accessory", null),
  tights: words("tights", "accessory", null),
  socks: words("socks", "accessory", null),
  suit: words("matching suit", "accessory", null),
};

/** The word for a piece when even its family is doubtful. */
export const WIDEST_FAMILY: Record<Part, Family> = {
  outer: "jacket",
  top: "top",
  onePiece: "outfit",
  bottom: "pants",
  shoes: "shoes",
  bag: "bag",
  extra: "accessory",
};

export const SLOT_OF: Record<Part, Slot> = {
  outer: "outer",
  top: "top",
  onePiece: "top",
  bottom: "bottom",
  shoes: "shoes",
  bag: "extra",
  extra: "extra",
};

export const familyOf = ({ part, type }: Details): Family => (type ? TYPE_WORDS[type].family : WIDEST_FAMILY[part]);

export function kindOf({ type, fabric }: Details): string | null {
  if (!type) return null;
  const { family, kind } = TYPE_WORDS[type];
  return family === "jacket" && fabric === "leather" && type !== "blazer" ? "leather" : kind;
}
