import { isKind } from "./garment";
import { DRESSES, SHORT_HEMS, SKIRTS } from "./kinds";
import type { Look } from "./look";

// The outline is rough, so each reading leaves a gap in which it says nothing.

/** How the lower half compares with the upper. Unknown unless the clothes reach past the knee. */
export function taper({ seen: { outline }, top, bottom }: Look): "narrow" | "straight" | "wide" | undefined {
  if (!outline || (outline.lowerHem ?? 0) < 0.78 || isKind(bottom ?? top, ...SHORT_HEMS)) return undefined;
  const ratio = outline.lowerToUpperWidth;
  if (ratio <= 0.52) return "narrow";
  // Only a skirt is much wider than the top half. Otherwise something else was measured.
  if (ratio >= 0.92) return ratio <= 1.25 || isKind(bottom ?? top, ...SKIRTS, ...DRESSES) ? "wide" : undefined;
  return ratio >= 0.6 && ratio <= 0.78 ? "straight" : undefined;
}

/** Where a separate top ends. */
export function topLength({ seen: { outline, onePiece }, top, bottom }: Look): "high" | "low" | undefined {
  if (outline?.topHem == null || onePiece || !top || !bottom) return undefined;
  if (outline.topHem >= 0.45) return "low";
  return outline.topHem >= 0.2 && outline.topHem <= 0.33 ? "high" : undefined;
}

export function outerLength({ seen: { outline }, outer }: Look): "short" | "long" | undefined {
  if (outline?.outerHem == null || !outer || isKind(outer, "suit")) return undefined;
  if (outline.outerHem >= 0.62) return "long";
  return outline.outerHem <= 0.36 ? "short" : undefined;
}

export const isRoomy = ({ seen: { cut } }: Look): boolean => cut === "relaxed" || cut === "oversized";
