import { totalScore } from "@outfit-rating/contract";
import { findWeaknesses } from "./findings/find";
import { EXCELLENT, HIGH_MARK, MISMATCH, POOR, SOUND_MARK } from "./findings/rule";
import { dressGap, welcomePieces } from "./look/dressCodes";
import { overlaps, type Garment } from "./look/garment";
import { mainPieces, type Look } from "./look/look";
import type { Plan } from "./plan";
import { garmentsIn, subjectOf, type Line } from "./words/line";
import type { PhraseId } from "./words/phrasebook";

/** From this occasion mark up, a verdict may celebrate the occasion. */
const AT_HOME = 64;

function mismatch(look: Look): Line {
  const fault = findWeaknesses(look).find(({ category, mild }) => category === "occasion" && !mild)!;
  const cast = { a: subjectOf(fault.cast) };
  const { occasion } = look;
  if (look.traditional) return { id: "verdict.mismatch.traditional", cast };
  if (occasion === "travel") return { id: "verdict.mismatch.travel", cast };
  if (fault.topic === "dressy") return { id: "verdict.mismatch.over", cast: { a: mainPieces(look) } };
  const isUnder = fault.topic === "casual" || (occasion === "formal" && dressGap(look) === "under");
  const id: PhraseId = isUnder && occasion !== "everyday" ? `verdict.mismatch.${occasion}` : "verdict.mismatch.other";
  return { id, cast };
}

export function verdictOn(look: Look, { weaknesses }: Plan): Line {
  const { scores, occasion, clothes } = look;
  if (scores.occasion < MISMATCH) return mismatch(look);

  const total = totalScore(scores);
  const lowest = Math.min(...Object.values(scores));
  const cast = { a: mainPieces(look) };
  if (total >= EXCELLENT && lowest >= SOUND_MARK) return { id: "verdict.excellent", cast };
  if (total >= HIGH_MARK && lowest >= POOR && scores.occasion >= AT_HOME)
    return { id: `verdict.good.${occasion}`, cast };

  const fault = weaknesses.find(({ mild }) => !mild);
  if (!fault) return { id: "verdict.sound", cast };
  if (total < POOR) return { id: `verdict.poor.${fault.category}`, cast };
  // A missing layer is no fault of the pieces that are worn.
  if (fault.topic === "layers") return { id: "verdict.sound", cast };
  if (fault.category !== "occasion") return { id: `verdict.but.${fault.category}`, cast };

  const culprits = subjectOf(fault.cast);
  const isClear = (garment: Garment): boolean =>
    !weaknesses.some(
      ({ category, cast }) => category === "occasion" && garmentsIn(cast).some((g) => overlaps(g, garment)),
    );
  const hero = welcomePieces(look).find((garment) => clothes.includes(garment) && isClear(garment));
  const blamesAPiece = fault.weight === 1;
  return hero && blamesAPiece
    ? { id: "verdict.split", cast: { a: hero, b: culprits[0]! } }
    : { id: "verdict.but.occasion", cast: { a: culprits } };
}
