import type { Box, Slot } from "@outfit-rating/contract";
import {
  BOTTOM_KINDS,
  DRESS_CODES,
  EXTRA_KINDS,
  ONE_PIECE_KINDS,
  OUTER_KINDS,
  SHOE_KINDS,
  TOP_KINDS,
  type DressCode,
  type PieceKind,
} from "../labels";
import type { Observation, SeenPiece } from "../observation";

export const KINDS_BY_SLOT: Record<Slot, readonly PieceKind[]> = {
  outer: OUTER_KINDS,
  top: [...TOP_KINDS, ...ONE_PIECE_KINDS, "dress"],
  bottom: [...BOTTOM_KINDS, "skirt"],
  shoes: SHOE_KINDS,
  extra: EXTRA_KINDS,
};

const PLACES: Record<Slot, { share: number; box: Box }> = {
  outer: { share: 0.35, box: [0.3, 0.19, 0.4, 0.33] },
  top: { share: 0.2, box: [0.42, 0.2, 0.16, 0.28] },
  bottom: { share: 0.35, box: [0.36, 0.48, 0.28, 0.4] },
  shoes: { share: 0.05, box: [0.36, 0.88, 0.28, 0.08] },
  extra: { share: 0.04, box: [0.66, 0.46, 0.14, 0.14] },
};

/** A plain piece in its usual place. Give a slot in place of a kind for a piece whose kind is unclear. */
export function seenPiece(
  kindOrSlot: PieceKind | Exclude<Slot, "extra">,
  hex: string | null,
  overrides: Partial<SeenPiece> = {},
): SeenPiece {
  const kind = kindOrSlot in PLACES ? null : (kindOrSlot as PieceKind);
  const slots = Object.keys(PLACES) as Slot[];
  const slot = kind ? slots.find((candidate) => KINDS_BY_SLOT[candidate].includes(kind))! : (kindOrSlot as Slot);
  const { share, box } = PLACES[slot];
  return {
    id: slot === "extra" ? kindOrSlot : slot,
    slot,
    kind,
    colors: hex ? [{ hex, daylightHex: hex, share: 1 }] : [],
    pattern: null,
    share,
    box,
    anchor: [box[0] + box[2] / 2, box[1] + box[3] / 2],
    ...overrides,
  };
}

export const dressedAs = (code: DressCode): Observation["dressCode"] =>
  Object.fromEntries(DRESS_CODES.map((other) => [other, other === code ? 0.86 : 0.02])) as Observation["dressCode"];

export type ObservationOverrides = Partial<Omit<Observation, "marks" | "mayWear">> & {
  marks?: Partial<Omit<Observation["marks"], "suits">> & { suits?: Partial<Observation["marks"]["suits"]> };
  mayWear?: Partial<Observation["mayWear"]>;
};

/** An ordinary casual outfit, seen in full. `mayWear` and `onePiece` follow the pieces unless given. */
export function buildObservation({ marks, mayWear, ...overrides }: ObservationOverrides = {}): Observation {
  const pieces = overrides.pieces ?? [
    seenPiece("tee", "#ecebe6"),
    seenPiece("jeans", "#46607f"),
    seenPiece("sneakers", "#e6e5e1"),
  ];
  const worn = [...EXTRA_KINDS, "outer"].map((id) => [id, pieces.some((piece) => piece.id === id) ? 0.95 : 0.03]);
  return {
    version: 1,
    framing: "full",
    dressCode: dressedAs("casual"),
    cut: null,
    flaw: null,
    onePiece: pieces.some(({ kind }) => [...ONE_PIECE_KINDS, "dress"].includes(kind ?? "")),
    barefoot: false,
    outline: null,
    headBox: [0.42, 0.04, 0.16, 0.14],
    ...overrides,
    pieces,
    mayWear: { ...Object.fromEntries(worn), ...mayWear },
    marks: {
      fit: 62,
      color: 64,
      accessories: 55,
      ...marks,
      suits: { everyday: 84, date: 52, work: 38, travel: 82, party: 40, formal: 8, ...marks?.suits },
    },
  };
}
