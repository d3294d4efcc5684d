import type { Box, Occasion, Point, Slot } from "@outfit-rating/contract";
import type { Cut, DressCode, ExtraKind, Flaw, Pattern, PieceKind } from "./labels";

export type SeenColor = {
  /** As photographed. */
  hex: string;
  /** With dim or tinted light undone: the one to name. */
  daylightHex: string;
  /** Of the piece's area. It is low for a plain piece whose one color is only a blend of several. */
  share: number;
};

export type SeenPiece = {
  /** The slot's name, or an extra's kind. */
  id: string;
  slot: Slot;
  /** Null when something is surely worn in the slot but its kind is unclear. Never null for an extra. */
  kind: PieceKind | null;
  /** The probability that `kind` is right or, with no kind, that the slot is filled. Release 0.1.0 stored none. */
  confidence?: number;
  /** Largest first. One for a plain piece, up to three for a patterned one, none when not measured. */
  colors: SeenColor[];
  /** "print" when it is surely patterned but the pattern is unclear; null when plain or unknown. */
  pattern: Pattern | null;
  /** Of the outfit's visible area. */
  share: number;
  box: Box | null;
  anchor: Point | null;
};

/** The clothes' outline. Measured only on a full, upright view. */
export type Outline = {
  /** The clothes' width at the knee over their width at the chest: about 0.65 is straight, 0.5 narrow, 0.9 wide. */
  lowerToUpperWidth: number;
  /** Where the top meets the bottom, from 0 at the shoulders to 1 at the floor: about 0.33 is the waist. */
  topHem: number | null;
  /** Where the outer layer ends, on the same scale: about 0.45 is the hip, 0.7 the knee. */
  outerHem: number | null;
  /** Where the bottom or the one-piece ends, on the same scale. */
  lowerHem: number | null;
};

/**
 * Everything seen in one photo, as plain JSON, before any occasion or voice.
 * The server stores these, so any change but a new optional field needs a new `version` and a migration.
 */
export type Observation = {
  version: 1;
  /** How far down the photo shows the outfit. */
  framing: "full" | "knee" | "upper";
  /** Calibrated integers from 0 to 100, where about 60 is ordinary. */
  marks: { fit: number; color: number; accessories: number; suits: Record<Occasion, number> };
  /** Probabilities that sum to 1. */
  dressCode: Record<DressCode, number>;
  /** Null when unsure. */
  cut: Cut | null;
  /** Null when there is none or it is unsure. */
  flaw: Flaw | null;
  /** A slot with no piece is empty, hidden, out of frame or unclear. */
  pieces: SeenPiece[];
  /** The top is a dress, jumpsuit or traditional garment, even where its kind is unclear. */
  onePiece: boolean;
  barefoot: boolean;
  /** The probability that each is worn, so that advice never adds what may be there already. */
  mayWear: Record<ExtraKind | "outer", number>;
  outline: Outline | null;
  headBox: Box | null;
};
