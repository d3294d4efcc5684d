// What to offer in place of a piece: what well-marked outfits of this style wear, in a color that goes with the rest.
import { PART_FIELDS, type Color, type Details, type MainPart, type PieceType } from "@outfit-rating/contract";
import { areKin, isAccent, isBright, isDark, isLight, isMetallic, sameColor } from "../wardrobe/colors";
import { colorsFor, railFor } from "../wardrobe/model";
import { has, isA, isGarment, isHeeled } from "../wardrobe/traits";
import { keepsCovered, wearsDressOrHeels, type Worn } from "./clothes";
import { FAIR, isFor, type Look } from "./look";

type Form = Omit<Details, "part" | "type">;

const LAYER: Form = { sleeves: "fullsleeve", cut: "regular", length: "hip", worn: "open" };
const SLEEVED: Form = { sleeves: "fullsleeve", cut: "regular" };
const LEGS: Form = { shape: "straight", length: "toshoe" };

/** The types that may be suggested, each in its plainest form. Garments cover the arms or the legs. */
const FORMS: Partial<Record<PieceType, Form>> = {
  blazer: LAYER,
  overcoat: { ...LAYER, length: "knee" },
  trench: { ...LAYER, length: "knee" },
  biker: { ...LAYER, fabric: "leather" },
  bomber: LAYER,
  trucker: { ...LAYER, fabric: "denim" },
  overshirt: LAYER,
  cardigan: { ...LAYER, fabric: "knit" },
  shirt: { ...SLEEVED, neck: "collaropen", hem: "tucked" },
  blouse: { ...SLEEVED, hem: "tucked" },
  sweater: { ...SLEEVED, fabric: "knit", neck: "crew" },
  turtleneck: { ...SLEEVED, fabric: "knit", neck: "highneck", cut: "fitted" },
  tee: { sleeves: "shortsleeve", cut: "regular", neck: "crew" },
  polo: { sleeves: "shortsleeve", cut: "regular", neck: "collaropen" },
  dress: { sleeves: "fullsleeve", neck: "crew", length: "midi" },
  gown: { length: "maxi" },
  jumpsuit: { sleeves: "fullsleeve", length: "maxi" },
  jeans: { ...LEGS, fabric: "denim" },
  trousers: LEGS,
  chinos: LEGS,
  joggers: {},
  skirt: { length: "midi" },
  sneakers: {},
  loafers: {},
  laceups: {},
  flats: {},
  sandals: {},
  ankleboots: {},
  pumps: {},
  heelsandals: {},
  tote: {},
  shoulder: {},
  crossbody: {},
  clutch: {},
  backpack: {},
  briefcase: {},
};

/** Gendered and warm pieces are offered only beside their like, and nothing covers less than what it replaces. */
function mayOffer(type: PieceType, old: Worn | undefined, look: Look): boolean {
  if (keepsCovered(look) && isA(old, "skirt", "dress") && !["skirt", "dress", "gown"].includes(type)) return false;
  switch (type) {
    case "skirt":
      return isA(old, "skirt");
    case "dress":
    case "gown":
      return isA(old, "dress");
    case "jumpsuit":
      return old?.type === "jumpsuit" || isA(old, "dress");
    case "pumps":
      return !!old && isHeeled(old);
    case "heelsandals":
      return isA(old, "heels") && !isFor(look, "work");
    case "flats":
      return !isFor(look, "travel") && (wearsDressOrHeels(look) || old?.type === "flats");
    case "blouse":
    case "clutch":
    case "shoulder":
      return wearsDressOrHeels(look) || has(old, "type", "handbag", "shoulder", "clutch");
    case "ankleboots":
      return (
        old?.type !== "heelsandals" &&
        !isA(old, "sandals") &&
        !isFor(look, "formal") &&
        (!isA(old, "boots") || (!has(old, "type", "ankleboots", "workboots") && !isFor(look, "party")))
      );
    case "sneakers":
      return !look.extras.tights && !(isA(old, "boots") && (!isFor(look, "travel") || !isA(look.lower, "pants")));
    case "sandals":
      return old?.type === "heelsandals" && isFor(look, "everyday");
    case "loafers":
      return !(wearsDressOrHeels(look) && isFor(look, "party", "formal"));
    case "laceups":
    case "briefcase":
      return (
        has(look.bottom, "type", "trousers", "chinos", "jeans") &&
        !has(look.bottom, "shape", "wide", "flare", "skinny") &&
        !wearsDressOrHeels(look)
      );
    case "tee":
    case "polo":
      return has(old, "sleeves", "nosleeve", "shortsleeve") && (!!look.outer || !isFor(look, "travel"));
    case "sweater":
    case "turtleneck":
      return !!look.outer || isA(old, "sweater") || old?.sleeves === "fullsleeve" || isFor(look, "travel");
    case "overcoat":
    case "trench":
      return isA(old, "coat") || old?.type === "puffer";
    default:
      return true;
  }
}

// What a color is worth beside the log of its share: if another piece has it, if the old piece had it, if it darkens
// an evening look, and if it is brown leather among blues and khakis.
const ECHO = 0.8;
const KEPT = 0.7;
const AFTER_DARK = 2;
const WARM_LEATHER = 2;
/** White sneakers, where black ones would look like gym shoes. */
const GOES_WITH_ALL = 1.5;
/** The cost of a dark dress shoe or clutch with light or bright clothes. */
const TOO_HEAVY = 5;
/** The cost of a garment that would merge with its neighbor. */
const MERGES = 1;
const ON_ANY_RAIL: Partial<Record<Color, number>> = { black: 0.3, navy: 0.1, gray: 0.05, brown: 0.05, beige: 0.04 };
const RAREST_COLOR = 0.04;
/** The colors that most people own shoes and bags in. */
const LEATHERS: Color[] = ["black", "brown", "camel", "beige", "burgundy", "red"];
const SNEAKERS: Color[] = ["white", "black"];

/** Best first. A strong color comes only as an echo, or into an outfit that has none. */
export function colorsToGoWith(look: Look, item: Details, old?: Worn): Color[] {
  const rest = look.pieces.filter((piece) => piece.id !== old?.id);
  const isQuiet = rest.every((piece) => piece.part === "extra" || (piece.color && !isAccent(piece) && !piece.pattern));
  const shares = { ...ON_ANY_RAIL, ...(item.type && colorsFor(look.occasion, item.type)) };
  // Shoes and bags answer each other, and the clothes.
  const partners = rest.filter((piece) => !isGarment(item) && (piece.part !== "bottom" || isDark(piece)));
  const wantsBrown =
    !isFor(look, "party", "formal") &&
    rest.some(({ color }) => color) &&
    !rest.some((piece) => has(piece, "color", "black", "charcoal"));
  const isAllDark = look.garments.every((piece) => isDark(piece) && !piece.pattern);
  const isAiry = look.garments.every((piece) => isLight(piece) || isBright(piece)) && !rest.some(isDark);
  const isDelicate = isAiry && has(item, "type", "flats", "pumps", "heelsandals", "sandals", "clutch");
  const worthOf = (piece: Details): number =>
    Math.log(shares[piece.color!]!) +
    (partners.some((other) => sameColor(piece, other)) ? ECHO : 0) +
    (partners.some((other) => !isGarment(other) && areKin(piece, other)) ? ECHO : 0) +
    (!isGarment(item) && wantsBrown && has(piece, "color", "brown", "camel") ? WARM_LEATHER : 0) +
    (piece.type === "sneakers" && piece.color === "white" && !isAllDark ? GOES_WITH_ALL : 0) -
    (isDelicate && isDark(piece) ? TOO_HEAVY : 0) +
    (old && isGarment(old) && look.scores.color >= FAIR && sameColor(piece, old) ? KEPT : 0) +
    (isFor(look, "party", "formal") && isDark(piece) && !(item.part === "top" && isFor(look, "formal"))
      ? AFTER_DARK
      : 0) -
    (isGarment(item) && piece.color !== "black" && rest.some((other) => isGarment(other) && sameColor(piece, other))
      ? MERGES
      : 0);
  const isBridal = (piece: Details): boolean =>
    piece.part === "onePiece" && isFor(look, "formal") && has(piece, "color", "white", "cream");
  return (Object.keys(shares) as Color[])
    .map((color): Details => ({ ...item, color }))
    .filter((piece) => shares[piece.color!]! >= RAREST_COLOR && !isMetallic(piece) && !isBridal(piece))
    .filter((piece) => isGarment(piece) || (piece.type === "sneakers" ? SNEAKERS : LEATHERS).includes(piece.color!))
    .filter(
      (piece) => !isAccent(piece) || (isQuiet && isGarment(piece)) || rest.some((other) => sameColor(piece, other)),
    )
    .map((piece) => ({ color: piece.color!, worth: worthOf(piece) }))
    .sort((x, y) => y.worth - x.worth)
    .map(({ color }) => color);
}

function formOf(part: MainPart, type: PieceType, old: Worn | undefined, look: Look): Details {
  const isDraped = ["dress", "skirt", "blouse"].includes(type);
  const staysLong =
    isDraped && part !== "top" && ((old?.length === "maxi" && old.type !== "gown") || keepsCovered(look));
  return {
    part,
    type,
    ...FORMS[type],
    ...(part === "onePiece" && keepsCovered(look) && { sleeves: "fullsleeve" }),
    ...(isDraped && isFor(look, "party", "formal") && { fabric: "satin" }),
    ...(type === "shirt" && isFor(look, "party") && !look.outer && { fabric: "satin" }),
    ...((staysLong || (isDraped && part !== "top" && look.plan === "black-tie")) && { length: "maxi" }),
  };
}

/** `share` is how much of that part's rail the type takes. */
export type Offer = { item: Details; share: number };

const MOST_OFFERS = 4;
/** Most dresses in the training photos are worn with heels, which leaves nothing to offer someone who is not in them. */
const STAPLES: Partial<Record<PieceType, number>> = { flats: 0.01, ankleboots: 0.01, sandals: 0.01 };

/** The commonest first, without a color yet. */
export function offersFor(look: Look, part: MainPart, old?: Worn): Offer[] {
  const rail = railFor(look.occasion, look.outfit.style);
  const shareOf = (type: PieceType): number => rail[type] ?? STAPLES[type] ?? 0;
  const types: readonly PieceType[] = PART_FIELDS[part].type;
  // One dress or skirt differs from the next far more than two pairs of loafers do.
  const isAChange = (type: PieceType): boolean =>
    type !== old?.type || !!old.pattern || ["dress", "skirt", "jumpsuit"].includes(type);
  return types
    .filter((type) => FORMS[type] && shareOf(type) > 0 && isAChange(type) && mayOffer(type, old, look))
    .map((type) => ({ item: formOf(part, type, old, look), share: shareOf(type) }))
    .sort((x, y) => y.share - x.share)
    .slice(0, MOST_OFFERS);
}
