import { isAccent } from "../../colors/harmony";
import { nameColor } from "../../colors/names";
import { PARTNERS, SWATCHES, type SwatchName } from "../../colors/swatches";
import type { PieceKind } from "../../labels";
import { isKind, type Garment } from "../look/garment";
import { DRESSES, SKIRTS } from "../look/kinds";
import { extra, mayUncover, type Look } from "../look/look";
import { accentPieces } from "../look/palette";
import { withArticle } from "../words/grammar";
import { WARDROBE, type Item, type Rail } from "./wardrobe";

const LESS_COVERING: readonly PieceKind[] = ["tee", "polo", "mididress", "midiskirt"];

export const isNeutralSwatch = (name: SwatchName): boolean => !isAccent(nameColor(SWATCHES[name]));

/** The garment that a new piece has to go with: the strongest color that stays, or else the largest piece. */
export function partnerOf(look: Look, leaving: Garment[]): Garment | undefined {
  if (look.traditional) return look.lead;
  const stays = (garment: Garment): boolean => !leaving.includes(garment) && garment.colors.length > 0;
  return (
    accentPieces(look).find((garment) => stays(garment) && look.clothes.includes(garment)) ?? look.clothes.find(stays)
  );
}

/** The colors on offer, best beside the partner first. */
export function rankColors(offered: readonly SwatchName[], partner: Garment | undefined): SwatchName[] {
  const partners = PARTNERS[partner?.colors[0]?.family ?? "white"];
  return [...new Set([...partners.filter((name) => offered.includes(name)), ...offered])];
}

/** A safe color for a piece that replaces others. Beside black, that is more black. */
export function safeColor(look: Look, item: Item, leaving: Garment[]): SwatchName {
  const partner = partnerOf(look, leaving);
  if (partner?.color?.family === "black" && item.colors.includes("black")) return "black";
  const ranked = rankColors(item.colors, partner);
  return ranked.find(isNeutralSwatch) ?? ranked[0]!;
}

export const describeItem = ({ noun, plural }: Item, color: SwatchName): string =>
  withArticle(`${color} ${noun}`, plural);

function railOf({ seen }: Look, garment: Garment): Rail | undefined {
  if (isKind(garment, "bag", "backpack")) return "bag";
  if (isKind(garment, ...DRESSES)) return "dress";
  if (isKind(garment, ...SKIRTS)) return "skirt";
  if (garment.slot === "extra" || garment.pieceIds.length !== 1) return undefined;
  if (garment.slot === "top" && seen.onePiece) return undefined;
  return garment.slot === "bottom" ? "pants" : garment.slot;
}

/** What could be worn in a garment's place, leaving out its own kind where there is a choice. */
export function standIns(look: Look, garment: Garment): readonly Item[] {
  const rail = railOf(look, garment);
  const covers = ({ kind }: Item): boolean => mayUncover(look) || !LESS_COVERING.includes(kind);
  const takesTie = ({ kind }: Item): boolean => rail !== "top" || kind === "shirt" || !extra(look, "tie");
  const items = rail ? WARDROBE[look.occasion][rail].filter(covers).filter(takesTie) : [];
  const others = items.filter(({ kind }) => kind !== garment.likelyKind || kind === "dress" || kind === "skirt");
  return others.length > 0 ? others : items;
}
