import type { Slot } from "@outfit-rating/contract";
import {
  BOTTOM_KINDS,
  EXTRA_KINDS,
  ONE_PIECE_KINDS,
  OUTER_KINDS,
  SHOE_KINDS,
  TOP_KINDS,
  type PieceKind,
} from "../labels";
import { chanceOfAny, sureOf, type Chances, type Judgement } from "./judgement";

export type Worn = { slot: Slot; kind: PieceKind | null };

/** Chosen by cross-validation, so that at least 92% of names are right. */
const SURE_OF_KIND = 0.67;
const SURE_OF_WEARING = 0.92;

/** Near kinds, and the name that is still true when the judge cannot choose among them. */
const FAMILIES: [PieceKind, PieceKind[]][] = [
  ["blazer", ["blazer", "suit"]],
  ["coat", ["coat", "trench"]],
  ["shirt", ["shirt", "blouse"]],
  ["dress", ["minidress", "mididress", "maxidress", "gown"]],
  ["skirt", ["miniskirt", "midiskirt", "maxiskirt"]],
];

function nameSlot<Kind extends PieceKind>(slot: Slot, chances: Chances<NoInfer<Kind>>, kinds: readonly Kind[]): Worn[] {
  const family = FAMILIES.find(
    ([, members]) =>
      chanceOfAny(
        chances,
        kinds.filter((kind) => members.includes(kind)),
      ) >= SURE_OF_KIND,
  );
  const kind = sureOf(chances, kinds, SURE_OF_KIND) ?? family?.[0] ?? null;
  return kind || chanceOfAny(chances, kinds) >= SURE_OF_WEARING ? [{ slot, kind }] : [];
}

export const isOnePiece = ({ top }: Judgement): boolean => chanceOfAny(top, ONE_PIECE_KINDS) >= 0.5;

/** Lists only what is surely worn, and names only what is surely recognized. */
export function nameWorn(judgement: Judgement): Worn[] {
  return [
    ...nameSlot("outer", judgement.outer, OUTER_KINDS),
    ...nameSlot("top", judgement.top, [...TOP_KINDS, ...ONE_PIECE_KINDS]),
    ...nameSlot("bottom", judgement.bottom, BOTTOM_KINDS),
    ...nameSlot("shoes", judgement.shoes, SHOE_KINDS),
    ...EXTRA_KINDS.filter((kind) => judgement.extras[kind] >= SURE_OF_KIND).map((kind): Worn => ({
      slot: "extra",
      kind,
    })),
  ];
}
