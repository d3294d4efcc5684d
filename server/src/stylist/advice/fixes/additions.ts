import { isAccent } from "../../colors/harmony";
import type { SwatchName } from "../../colors/swatches";
import { isKind, type Garment } from "../look/garment";
import { DRESSES } from "../look/kinds";
import { extra, shownTop, surelyLacks, upperPiece, type Look } from "../look/look";
import { isRoomy, topLength } from "../look/shape";
import { seedOf } from "../words/speaker";
import { fromCloset, type Fix } from "./fix";
import { describeItem, partnerOf, rankColors, safeColor } from "./shopping";
import { BELT, SCARF, WARDROBE } from "./wardrobe";

const ACCENTS: SwatchName[] = ["burgundy", "dark green", "rust"];

function accentFor(look: Look): SwatchName {
  const isNew = (name: SwatchName): boolean => name !== look.lead.color?.name;
  return rankColors(ACCENTS.filter(isNew), partnerOf(look, []))[0]!;
}

export function addAccent(look: Look): Fix {
  const color = accentFor(look);
  const carrier = extra(look, "bag", "tie");
  return carrier?.color?.neutral
    ? fromCloset("swap.recolor", { a: carrier, color }, [carrier])
    : fromCloset("swap.accent", { a: look.lead, color });
}

export const repeatColor = (garment: Garment): Fix | undefined =>
  garment.colors[0] && isAccent(garment.colors[0]) ? fromCloset("swap.repeat", { a: garment }) : undefined;

export function addBelt(look: Look): Fix | undefined {
  const { top, bottom, shoes, seen } = look;
  const a = bottom ?? top;
  const takesBelt =
    isKind(a, "jeans", "pants") || (isRoomy(look) && isKind(a, "dress", "mididress", "maxidress", "jumpsuit"));
  if (!takesBelt || look.traditional || seen.framing === "upper" || !surelyLacks(look, "belt")) return undefined;
  // A belt under a long top or a coat would not show.
  const isCovered = topLength(look) === "middle" || topLength(look) === "low";
  if (look.outer || isCovered || isKind(top, "hoodie", "sweater")) return undefined;
  const color = BELT.colors.find((name) => name === shoes?.color?.name) ?? safeColor(look, BELT, []);
  return fromCloset("swap.belt", { a, item: describeItem(BELT, color) });
}

export function addLayer(look: Look): Fix | undefined {
  if (!surelyLacks(look, "outer") || look.traditional || !look.top) return undefined;
  const item = WARDROBE[look.occasion].outer.find(
    ({ kind }) => kind !== "cardigan" || !isKind(look.top, "hoodie", "sweater"),
  )!;
  return fromCloset("swap.layer", { a: look.top, item: describeItem(item, safeColor(look, item, [])) });
}

/** Gold beside warm colors, silver beside the rest. */
const metalFor = ({ colors: [color] }: Garment): string =>
  color && color.chroma > 8 && color.hue < 130 ? "gold" : "silver";

/** Not under a coat, whose sleeves would hide it. */
export const addWatch = (look: Look): Fix | undefined =>
  look.seen.framing !== "upper" && !isKind(look.outer, "coat", "trench", "puffer", "fur") && surelyLacks(look, "wrist")
    ? fromCloset("swap.watch", { a: upperPiece(look), metal: metalFor(upperPiece(look)) })
    : undefined;

export function addChain(look: Look): Fix | undefined {
  const top = shownTop(look);
  const hasPlainNeckline = top?.color && isKind(top, "tee", "sweater", "tank", ...DRESSES);
  const isVacant = (["necklace", "scarf", "tie"] as const).every((kind) => surelyLacks(look, kind));
  const suitsJewelry = !look.traditional && look.dressCode !== "athletic" && look.occasion !== "travel";
  return hasPlainNeckline && isVacant && suitsJewelry
    ? fromCloset("swap.chain", { a: top, metal: metalFor(top) })
    : undefined;
}

export function addScarf(look: Look): Fix | undefined {
  const { outer, occasion } = look;
  if (!isKind(outer, "coat", "trench", "puffer") || !outer.color || !surelyLacks(look, "scarf")) return undefined;
  const item = describeItem(SCARF, rankColors(SCARF.colors, outer)[0]!);
  return occasion === "party" || occasion === "formal" ? undefined : fromCloset("swap.scarf", { a: outer, item });
}

/** One accessory that is surely not worn yet. */
export function addAccessory(look: Look): Fix | undefined {
  const options = [addBelt, addChain, addScarf, addWatch].flatMap((add) => add(look) ?? []);
  return options[seedOf(look, "accessory") % options.length];
}

/** Suits any outfit, since it does not say what kind of accessory. */
export const addFocus = ({ lead }: Look): Fix => fromCloset("swap.oneFocus", { a: lead, metal: metalFor(lead) });
