import { isBlend, isClearOnSmallPiece } from "../../colors/hedge";
import type { NamedColor } from "../../colors/names";
import type { PieceKind } from "../../labels";
import type { Observation, SeenPiece } from "../../observation";
import { factsOf, toGarment, type Garment } from "./garment";
import { DRESSES, type KindFacts } from "./kinds";

/** A label needs less, since a wrong label is one mistake and a wrong noun is repeated all through a review. */
const SURE = 0.85;
const SURE_OF_LAYER = 0.8;
const ONE_COLOR_SHARE = 0.7;
/** Shares of the outfit's area under which a garment beneath a layer, and any other, are barely seen. */
const GLIMPSE = 0.1;
export const SLIVER = 0.06;

/** Wider kinds, each still true of what its members are mistaken for. Any other unsure kind leaves only its slot. */
const WIDER_KINDS: [PieceKind, members: readonly PieceKind[]][] = [
  ["jacket", ["jacket", "blazer", "suit", "leather", "denim", "puffer"]],
  ["coat", ["coat", "trench"]],
  ["dress", DRESSES],
  ["pants", ["pants", "jeans", "leggings", "joggers"]],
  ["skirt", ["miniskirt"]],
];

/** The training labels stretch these over sports bras and casual lace-ups. */
const LOOSE_KINDS: Partial<Record<PieceKind, KindFacts>> = {
  tank: { noun: "sleeveless top", short: "top" },
  "dress-shoes": { noun: "shoes" },
};

/** Reads better in a sentence than the label's "outerwear". */
const OUTER_LAYER: KindFacts = { noun: "outer layer" };

/** Release 0.1.0 stored no confidence, and its pieces are taken at their word. */
const isSure = ({ confidence = 1 }: SeenPiece): boolean => confidence >= SURE;

function trustedKind(piece: SeenPiece, { outline }: Observation): PieceKind | null {
  if (isSure(piece)) return piece.kind;
  // A long skirt may be wide pants, but one that ends well above the floor is not.
  if (piece.kind === "midiskirt" && (outline?.lowerHem ?? 1) < 0.72) return "skirt";
  return WIDER_KINDS.find(([, members]) => members.some((member) => member === piece.kind))?.[0] ?? null;
}

function trustedColor({ slot, kind, color }: Garment, { colors }: SeenPiece): NamedColor | undefined {
  if (!color || isBlend(color, colors[0]!.share, ONE_COLOR_SHARE)) return undefined;
  const isSmall = slot === "shoes" || slot === "extra";
  const isOpen = slot === "shoes" && kind !== "boots" && kind !== "dress-shoes" && kind !== "sneakers";
  return isSmall && !isClearOnSmallPiece(color, isOpen) ? undefined : color;
}

function spokenOf(piece: SeenPiece, seen: Observation): Garment {
  const garment = toGarment(piece, seen.onePiece);
  const kind = trustedKind(piece, seen);
  const facts = piece.slot === "outer" && !kind ? OUTER_LAYER : factsOf({ ...piece, kind }, seen.onePiece);
  const { noun, short = noun, plural = false, level } = { ...facts, ...(kind && LOOSE_KINDS[kind]) };
  return { ...garment, color: trustedColor(garment, piece), kind, noun, short, plural, level };
}

/** An unsure extra or layer may not be there, and what seems to be under a dress is usually tights or its own hem. */
function isDoubtful(piece: SeenPiece, { onePiece, pieces }: Observation): boolean {
  if (piece.slot === "bottom" && onePiece) return !isSure(piece) || piece.kind === "leggings";
  if (piece.slot === "outer")
    return (
      !piece.kind &&
      (piece.confidence ?? 1) < SURE_OF_LAYER &&
      pieces.some(({ slot, share }) => slot === "top" && share >= GLIMPSE)
    );
  return piece.slot === "extra" && !isSure(piece);
}

/** The pieces as far as a sentence may rely on them. */
export function trustedGarments(seen: Observation): Garment[] {
  const under = seen.pieces.some(({ slot }) => slot === "outer") ? GLIMPSE : SLIVER;
  const least = { outer: SLIVER, top: under, bottom: under, shoes: 0, extra: 0 };
  return seen.pieces
    .filter((piece) => !isDoubtful(piece, seen))
    .flatMap((piece) => {
      if (piece.share >= least[piece.slot]) return spokenOf(piece, seen);
      // A glimpse is measured together with its neighbors, so only a sure kind is kept.
      // A glimpse of an outer layer means that most of it was taken for the top.
      const keepsKind = piece.kind && isSure(piece) && piece.slot !== "outer";
      return keepsKind ? spokenOf({ ...piece, colors: [], pattern: null }, seen) : [];
    });
}
