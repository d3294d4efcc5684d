import { isDark, matches } from "../../colors/harmony";
import { nameColor } from "../../colors/names";
import { SWATCHES, type SwatchName } from "../../colors/swatches";
import { isOffLimits, type Garment } from "../look/garment";
import type { Look } from "../look/look";
import { listOf } from "../words/grammar";
import { fromCloset, type Fix } from "./fix";
import { describeItem, partnerOf, rankColors, safeColor, standIns } from "./shopping";

/** Trades garments for ones that suit the occasion. */
export function replace(look: Look, garments: Garment[]): Fix | undefined {
  const leaving = garments.filter((garment) => standIns(look, garment).length > 0);
  if (leaving.length === 0) return undefined;
  const items = leaving.map((garment) => {
    const item = standIns(look, garment)[0]!;
    return describeItem(item, safeColor(look, item, leaving));
  });
  return fromCloset("swap.replace", { a: leaving, items: listOf(items) }, leaving);
}

const QUIET_CLOTH: SwatchName[] = ["navy", "cream", "gray", "charcoal", "white", "black"];
const QUIET_LEATHER: SwatchName[] = ["black", "dark brown", "tan"];

function inColor(look: Look, garment: Garment, offered: SwatchName[]): Fix | undefined {
  const isNew = (name: SwatchName): boolean => !garment.color || !matches(nameColor(SWATCHES[name]), garment.color);
  const color = rankColors(offered.filter(isNew), partnerOf(look, [garment]))[0];
  if (!color || isOffLimits(garment)) return undefined;
  return fromCloset(garment.pattern ? "swap.plain" : "swap.recolor", { a: garment, color }, [garment]);
}

export const quieten = (look: Look, garment: Garment): Fix | undefined =>
  inColor(look, garment, look.clothes.includes(garment) ? QUIET_CLOTH : QUIET_LEATHER);

/** Gives an outfit of one depth a lighter or a darker piece. */
export function addContrast(look: Look): Fix | undefined {
  const { top, bottom, lead, seen } = look;
  if (lead.color && isDark(lead.color)) {
    return top && !seen.onePiece ? inColor(look, top, ["cream", "white"]) : undefined;
  }
  return bottom && inColor(look, bottom, ["navy", "charcoal", "dark brown"]);
}
