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
import { chanceOfAny, LIKELY, type Chances, type Judgement } from "./judgement";
import type { Regions } from "./regions";

export type Worn = { slot: Slot; kind: PieceKind | null; confidence: number };

/** Chosen by cross-validation, so that at least 92% of names are right. */
const SURE_OF_KIND = 0.69;
const SURE_OF_WEARING = 0.92;
/** Where the parser gives a garment this share of the figure, the judge need only think it likely. */
const PROMINENT_SHARE = 0.15;

type Family = [name: PieceKind, members: PieceKind[]];

/** Near kinds, and the name that is still true when the judge cannot choose among them. */
const FAMILIES: Family[] = [
  ["blazer", ["blazer", "suit"]],
  ["coat", ["coat", "trench"]],
  ["shirt", ["shirt", "blouse"]],
  ["dress", ["minidress", "mididress", "maxidress", "gown"]],
  ["skirt", ["miniskirt", "midiskirt", "maxiskirt"]],
];

function nameSlot<Kind extends PieceKind>(
  slot: Slot,
  chances: Chances<NoInfer<Kind>>,
  kinds: readonly Kind[],
  sureEnough: number,
): Worn[] {
  const chanceOf = (members: readonly PieceKind[]): number =>
    chanceOfAny(
      chances,
      kinds.filter((kind) => members.includes(kind)),
    );
  const names = [...kinds.map((kind): Family => [kind, [kind]]), ...FAMILIES];
  const [kind, members] = names.find(([, each]) => chanceOf(each) >= SURE_OF_KIND) ?? [null, kinds];
  const confidence = chanceOf(members);
  return kind || confidence >= sureEnough ? [{ slot, kind, confidence }] : [];
}

/** When the judge is torn, the parser decides. */
export function isOnePiece({ top }: Judgement, regions: Regions): boolean {
  return chanceOfAny(top, ONE_PIECE_KINDS) > (regions.onePiece.length > regions.top.length ? 1 - SURE_OF_KIND : LIKELY);
}

/** Lists only what is surely worn, and names only what is surely recognized. */
export function nameWorn(judgement: Judgement, regions: Regions): Worn[] {
  const sizeOf = (areas: number[][]): number => areas.reduce((sum, { length }) => sum + length, 0);
  const ifProminent = (least: number, ...areas: number[][]): number =>
    sizeOf(areas) > PROMINENT_SHARE * sizeOf(Object.values(regions)) ? least : SURE_OF_WEARING;
  const outer = nameSlot("outer", judgement.outer, OUTER_KINDS, ifProminent(LIKELY, regions.outer));
  // With no layer over it, cloth on the upper half is a top, whatever the judge makes of it.
  const sureOfTop = ifProminent(outer.length > 0 ? LIKELY : 0, regions.top, regions.onePiece);
  return [
    ...outer,
    ...nameSlot("top", judgement.top, [...TOP_KINDS, ...ONE_PIECE_KINDS], sureOfTop),
    ...nameSlot("bottom", judgement.bottom, BOTTOM_KINDS, ifProminent(LIKELY, regions.bottom)),
    ...nameSlot("shoes", judgement.shoes, SHOE_KINDS, SURE_OF_WEARING),
    ...EXTRA_KINDS.filter((kind) => judgement.extras[kind] >= SURE_OF_KIND).map((kind): Worn => ({
      slot: "extra",
      kind,
      confidence: judgement.extras[kind],
    })),
  ];
}
