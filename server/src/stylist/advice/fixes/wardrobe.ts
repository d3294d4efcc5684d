import type { Occasion } from "@outfit-rating/contract";
import type { SwatchName } from "../../colors/swatches";
import type { PieceKind } from "../../labels";

export type Item = { noun: string; kind: PieceKind; plural?: true; colors: readonly SwatchName[] };

/** Skirts and dresses have rails of their own, so that they are offered only to someone who is wearing one. */
export type Rail = "outer" | "top" | "pants" | "skirt" | "dress" | "shoes" | "bag";

const TAILORING: SwatchName[] = ["navy", "charcoal", "black", "gray", "camel"];
const KNITS: SwatchName[] = ["cream", "gray", "navy", "camel", "burgundy", "dark green", "rust", "black"];
const SHIRTING: SwatchName[] = ["white", "light blue", "cream"];
const COTTONS: SwatchName[] = ["navy", "olive", "cream", "charcoal", "black", "gray"];
const EVENING: SwatchName[] = ["black", "navy", "burgundy", "dark green"];
const LEATHERS: SwatchName[] = ["black", "dark brown", "tan", "burgundy"];
const DARK_LEATHERS: SwatchName[] = ["black", "dark brown"];

const one = (noun: string, kind: PieceKind, colors: SwatchName[]): Item => ({ noun, kind, colors });
const pair = (noun: string, kind: PieceKind, colors: SwatchName[]): Item => ({ noun, kind, colors, plural: true });

const blazer = one("blazer", "blazer", TAILORING);
const trench = one("trench coat", "trench", ["camel", "navy", "olive", "black"]);
const woolCoat = one("wool coat", "coat", TAILORING);
const fineKnit = one("fine knit", "sweater", KNITS);
const knitPolo = one("knit polo", "polo", KNITS);
const turtleneck = one("turtleneck", "sweater", KNITS);
const shirt = one("collared shirt", "shirt", SHIRTING);
const satinShirt = one("satin shirt", "shirt", [...EVENING, "cream"]);
const tee = one("heavyweight tee", "tee", ["white", ...COTTONS]);
const tailoredPants = pair("tailored pants", "pants", ["navy", "charcoal", "black", "gray"]);
const chinos = pair("chinos", "pants", COTTONS);
const loafers = pair("loafers", "dress-shoes", LEATHERS);
const boots = pair("ankle boots", "boots", LEATHERS);
const sneakers = pair("leather sneakers", "sneakers", ["white", "black", "navy", "gray"]);
const smallBag = one("leather bag", "bag", LEATHERS);

/** What a stylist would reach for. A swap takes the first that is not worn, and an alternative one of the rest. */
export const WARDROBE: Record<Occasion, Record<Rail, readonly Item[]>> = {
  everyday: {
    outer: [
      one("cotton jacket", "jacket", COTTONS),
      trench,
      one("chore coat", "jacket", COTTONS),
      one("cardigan", "cardigan", KNITS),
    ],
    top: [tee, one("crewneck sweater", "sweater", KNITS), one("oxford shirt", "shirt", SHIRTING), knitPolo],
    pants: [chinos, pair("corduroy pants", "pants", ["camel", "dark brown", ...COTTONS])],
    skirt: [one("cotton midi skirt", "midiskirt", COTTONS), one("knit skirt", "skirt", KNITS)],
    dress: [one("shirt dress", "dress", COTTONS), one("knit dress", "dress", KNITS)],
    shoes: [sneakers, boots, loafers],
    bag: [one("crossbody bag", "bag", LEATHERS)],
  },
  date: {
    outer: [blazer, one("suede jacket", "jacket", ["tan", "dark brown", "navy", "black"]), woolCoat],
    top: [fineKnit, satinShirt, knitPolo, turtleneck],
    pants: [tailoredPants, pair("pleated pants", "pants", TAILORING)],
    skirt: [one("satin midi skirt", "midiskirt", EVENING), one("pleated skirt", "skirt", KNITS)],
    dress: [one("midi dress", "mididress", EVENING), one("wrap dress", "dress", EVENING)],
    shoes: [boots, loafers],
    bag: [smallBag],
  },
  work: {
    outer: [blazer, trench, woolCoat],
    top: [shirt, fineKnit, turtleneck, knitPolo],
    pants: [tailoredPants, pair("wool pants", "pants", TAILORING)],
    skirt: [one("midi skirt", "midiskirt", TAILORING), one("pleated skirt", "skirt", TAILORING)],
    dress: [one("tailored midi dress", "mididress", TAILORING), one("shirt dress", "dress", COTTONS)],
    shoes: [loafers, boots, pair("leather lace-ups", "dress-shoes", LEATHERS)],
    bag: [one("leather work bag", "bag", LEATHERS)],
  },
  travel: {
    outer: [one("cardigan", "cardigan", KNITS), one("zip jacket", "jacket", COTTONS)],
    top: [tee, one("merino sweater", "sweater", KNITS), one("cotton sweatshirt", "sweater", COTTONS)],
    pants: [pair("stretch pants", "pants", COTTONS), pair("drawstring pants", "pants", COTTONS)],
    skirt: [one("jersey midi skirt", "midiskirt", COTTONS), one("knit skirt", "skirt", KNITS)],
    dress: [one("jersey midi dress", "mididress", COTTONS), one("knit dress", "dress", KNITS)],
    shoes: [sneakers, pair("cushioned slip-ons", "flats", ["black", "navy", "gray", "tan"])],
    bag: [one("crossbody bag", "bag", LEATHERS)],
  },
  party: {
    outer: [one("leather jacket", "leather", DARK_LEATHERS), one("velvet blazer", "blazer", EVENING)],
    top: [satinShirt, one("velvet top", "blouse", EVENING)],
    pants: [tailoredPants, pair("velvet pants", "pants", EVENING)],
    skirt: [one("satin skirt", "skirt", EVENING), one("velvet skirt", "skirt", EVENING)],
    dress: [one("satin dress", "dress", EVENING), one("velvet dress", "dress", EVENING)],
    shoes: [boots, pair("patent loafers", "dress-shoes", ["black", "burgundy"])],
    bag: [smallBag],
  },
  formal: {
    outer: [one("evening jacket", "suit", EVENING), one("wool overcoat", "coat", TAILORING)],
    top: [one("dress shirt", "shirt", ["white", "cream"]), one("silk shirt", "shirt", ["white", "cream", "black"])],
    pants: [tailoredPants, pair("evening pants", "pants", ["black", "navy", "charcoal"])],
    skirt: [one("satin maxi skirt", "maxiskirt", EVENING), one("velvet maxi skirt", "skirt", EVENING)],
    dress: [one("floor-length dress", "gown", EVENING), one("velvet gown", "dress", EVENING)],
    shoes: [pair("dress shoes", "dress-shoes", DARK_LEATHERS), pair("patent evening shoes", "flats", ["black"])],
    bag: [one("slim leather pouch", "bag", DARK_LEATHERS)],
  },
};

/** Additions that leave traditional dress as it is. */
export const TRADITIONAL_ADDITIONS: readonly Item[] = [
  one("woven shawl", "scarf", KNITS),
  one("embroidered bag", "bag", KNITS),
];

export const BELT = one("belt", "belt", LEATHERS);
export const SCARF = one("scarf", "scarf", KNITS);
export const WATCH = one("leather-strap watch", "wrist", LEATHERS);
