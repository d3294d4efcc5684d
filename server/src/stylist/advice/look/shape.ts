import type { Outline } from "../../observation";
import { isKind } from "./garment";
import { DRESSES, SHORT_HEMS, SKIRTS } from "./kinds";
import type { Look } from "./look";

// The outline is rough, so each reading leaves a gap in which it says nothing.

/** On someone standing, the clothes and shoes span at least this many heights of the head's box. */
const STANDING = 3.5;

/** The outline, unless the wearer is seated or crouching, which moves every hem. */
function outlineOf({ seen: { outline, pieces, headBox } }: Look): Outline | null {
  const boxes = pieces.flatMap(({ slot, box }) => (box && slot !== "extra" ? [box] : []));
  const span = Math.max(...boxes.map(([, y, , height]) => y + height)) - Math.min(...boxes.map(([, y]) => y));
  return headBox && span < headBox[3] * STANDING ? null : outline;
}

/** How far down the bottom or the one-piece reaches, from 0 at the shoulders to 1 at the floor. */
export const lowerHem = (look: Look): number | undefined => outlineOf(look)?.lowerHem ?? undefined;

/** Socks and tights can be measured as the end of a short hem. */
const reachesCalf = (look: Look): boolean =>
  (lowerHem(look) ?? 0) >= 0.78 && !isKind(look.bottom ?? look.top, ...SHORT_HEMS);

/** How the lower half compares with the upper. Unknown unless the clothes reach past the knee. */
export function taper(look: Look): "narrow" | "straight" | "wide" | undefined {
  const [hem = 0, lower] = [lowerHem(look), look.bottom ?? look.top];
  if (!reachesCalf(look)) return undefined;
  const ratio = outlineOf(look)!.lowerToUpperWidth;
  // So little is left at the knee only when a bag hides it.
  if (ratio < 0.25) return undefined;
  // Pants that reach over the shoes are seldom narrow, and a roomy outfit may only be gathered at the knee.
  const mayBeNarrow = hem <= 0.88 && (!isRoomy(look) || isKind(lower, "jeans", "leggings"));
  if (ratio <= 0.48) return mayBeNarrow ? "narrow" : undefined;
  if (isKind(lower, ...SKIRTS, ...DRESSES)) return ratio >= 1.1 ? "wide" : undefined;
  // Over pants, a layer's own width and whatever is carried in front of it spoil the ratio.
  if (look.outer) return undefined;
  // Pants are never much wider than the top half, so something else was measured.
  if (ratio >= 0.92) return ratio <= 1.25 ? "wide" : undefined;
  const mayBeStraight = look.seen.cut !== "slim" && isKind(lower, "pants", "jeans");
  return mayBeStraight && ratio >= 0.62 && ratio <= 0.78 ? "straight" : undefined;
}

/** Where a separate top ends. */
export function topLength(look: Look): "high" | "middle" | "low" | undefined {
  const hem = outlineOf(look)?.topHem;
  if (hem == null || look.seen.onePiece || !look.top || !look.bottom) return undefined;
  if (hem >= 0.45) return "low";
  if (hem >= 0.39) return look.bottom.kind ? "middle" : undefined;
  return hem >= 0.2 && hem <= 0.31 ? "high" : undefined;
}

export function outerLength(look: Look): "short" | "middle" | "long" | undefined {
  const hem = outlineOf(look)?.outerHem;
  if (hem == null || !look.outer || isKind(look.outer, "suit")) return undefined;
  if (hem >= 0.62) return "long";
  if (hem >= 0.42 && hem <= 0.57) return reachesCalf(look) ? "middle" : undefined;
  // A cardigan or coat that seems short has had its lower part taken for something else.
  return hem <= 0.31 && look.outer.share >= 0.15 && !isKind(look.outer, "cardigan", "coat", "trench")
    ? "short"
    : undefined;
}

export const isRoomy = ({ seen: { cut } }: Look): boolean => cut === "relaxed" || cut === "oversized";
