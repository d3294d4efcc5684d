import { CATEGORIES } from "@outfit-rating/contract";
import { betterOccasion, welcomePieces } from "../look/dressCodes";
import { isOffLimits, overlaps, type Garment } from "../look/garment";
import { mainPieces, type Look } from "../look/look";
import type { Line } from "../words/line";
import { EVENTS } from "../words/terms";

/** Strengths that praise no category, for an outfit whose marks allow too few. The last two hold for any outfit. */
export function consolations(look: Look, faulted: Garment[]): Line[] {
  const isClear = (garment: Garment): boolean => !faulted.some((other) => overlaps(garment, other));
  const elsewhere = betterOccasion(look);
  const welcome = welcomePieces(look).find((garment) => isClear(garment) && !garment.pattern);
  const staple = look.all.find(
    (piece) => piece !== welcome && isClear(piece) && !isOffLimits(piece) && piece.color?.neutral,
  );
  const best = CATEGORIES.reduce((a, b) => (look.scores[b] > look.scores[a] ? b : a));
  const lines: (Line | undefined)[] = [
    welcome && { id: "keep.rightIdea", cast: { a: welcome } },
    elsewhere && { id: "keep.elsewhere", cast: { a: mainPieces(look), other: EVENTS[elsewhere] } },
    staple && { id: "keep.staple", cast: { a: staple } },
    { id: "keep.start", cast: { a: look.clothes.find(isClear) ?? look.lead } },
    { id: "keep.bestPart", cast: { a: look.lead, part: best } },
  ];
  return lines.filter((line) => line !== undefined);
}
