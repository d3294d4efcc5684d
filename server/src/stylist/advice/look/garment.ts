import type { Slot } from "@outfit-rating/contract";
import { isBlend, safeWord } from "../../colors/hedge";
import { nameColor, type NamedColor } from "../../colors/names";
import type { Pattern, PieceKind } from "../../labels";
import type { SeenPiece } from "../../observation";
import { KINDS, PATTERN_WORDS, UNSURE_KINDS, type KindFacts } from "./kinds";

/** A piece as advice speaks of it. A suit is one garment made of two pieces. */
export type Garment = {
  pieceIds: string[];
  slot: Slot;
  /** Only as exact as it is sure. */
  kind: PieceKind | null;
  /** The models' best guess, for uses that a near miss would not make false. */
  likelyKind: PieceKind | null;
  noun: string;
  short: string;
  plural: boolean;
  level: number | undefined;
  /** Largest first. */
  colors: NamedColor[];
  /** Set only when the whole garment is this one color. */
  color: NamedColor | undefined;
  pattern: Pattern | null;
  share: number;
};

export type PlainGarment = Garment & { color: NamedColor };

const ONE_COLOR_SHARE = 0.5;

export const factsOf = ({ kind, slot }: SeenPiece, onePiece: boolean): KindFacts =>
  kind ? KINDS[kind] : UNSURE_KINDS[onePiece && slot === "top" ? "onePiece" : slot];

export function toGarment(piece: SeenPiece, onePiece: boolean): Garment {
  const { id, slot, kind, pattern, share } = piece;
  const facts = factsOf(piece, onePiece);
  const colors = piece.colors.map(({ daylightHex }) => nameColor(daylightHex, facts.material));
  const isOneColor =
    (pattern === null || pattern === "shine") &&
    colors[0] &&
    !isBlend(colors[0], piece.colors[0]!.share, ONE_COLOR_SHARE);
  return {
    pieceIds: [id],
    slot,
    kind,
    likelyKind: kind,
    noun: facts.noun,
    short: facts.short ?? facts.noun,
    plural: facts.plural ?? false,
    level: facts.level,
    colors,
    color: isOneColor ? colors[0] : undefined,
    pattern,
    share,
  };
}

/** Stands in when no main garment could be made out. */
export const WHOLE_OUTFIT: Garment = {
  ...toGarment({ id: "", slot: "top", kind: null, colors: [], pattern: null, share: 0, box: null, anchor: null }, true),
  pieceIds: [],
};

/** "navy", or "striped", since a pattern identifies a piece better than one of its colors. */
export const adjectivesOf = ({ pattern, color }: Garment): string =>
  [pattern && PATTERN_WORDS[pattern], color && safeWord(color)].filter(Boolean).join(" ");

/** For a piece's label, which sits beside its swatch and so needs no hedge. */
export const labelOf = ({ pattern, color, noun }: Garment): string =>
  [pattern && PATTERN_WORDS[pattern], color?.name, noun].filter(Boolean).join(" ");

export const nameOf = (garment: Garment): string => `${adjectivesOf(garment)} ${garment.noun}`.trim();

/** Unsure bottoms keep their color, since "your bottoms" alone could be misread. */
export const shortNameOf = (garment: Garment): string =>
  garment.slot === "bottom" && !garment.kind ? nameOf(garment) : garment.short;

export const isKind = (
  garment: Garment | undefined,
  ...kinds: readonly PieceKind[]
): garment is Garment & {
  kind: PieceKind;
} => garment?.kind != null && kinds.includes(garment.kind);

export const isPlain = (garment: Garment | undefined): garment is PlainGarment => garment?.color !== undefined;

export const isPatterned = ({ pattern }: Garment): boolean => pattern !== null && pattern !== "shine";

/** A hat or scarf may be a head covering and glasses may be needed, so no line faults or replaces them. */
export const isOffLimits = (garment: Garment): boolean => isKind(garment, "hat", "scarf", "glasses");

export const overlaps = (a: Garment, b: Garment): boolean => a.pieceIds.some((id) => b.pieceIds.includes(id));
