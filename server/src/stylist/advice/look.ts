import {
  CATEGORIES,
  PLAN_OCCASIONS,
  totalScore,
  type Category,
  type CategoryScores,
  type Correction,
  type Occasion,
  type Plan,
} from "@outfit-rating/contract";
import { correct, idFor } from "../outfit/correct";
import type { Outfit } from "../outfit/outfit";
import { shiftMark } from "../wardrobe/model";
import { termsOf, type Terms } from "../wardrobe/terms";
import { layOut, type Clothes } from "./clothes";
import { markForPlan } from "./rules/plans";

type Setting = { seen: Outfit; seenTerms: Terms; occasion: Occasion; plan: Plan | null };

/** An outfit as it now stands, scored for one occasion. `seen` is the outfit as photographed. */
export type Look = Clothes & Setting & { terms: Terms; scores: CategoryScores; total: number };

/** Scores that the words agree with. About 60 is ordinary. */
export const GOOD = 70;
export const FAIR = 58;
export const POOR = 45;

const termsFor = ({ pieces, flaw }: Outfit): Terms => termsOf({ pieces: pieces.map(({ likely }) => likely), flaw });

/** Every score comes from here, so a correction and a suggestion's gain cannot disagree. */
function lookAt(outfit: Outfit, terms: Terms, { seen, seenTerms, occasion, plan }: Setting): Look {
  const clothes = layOut(outfit);
  const { marks } = seen;
  const suits = (where: Occasion): number => shiftMark(marks.suits[where], "occasion", where, seenTerms, terms);
  const markOf = (category: Category): number => {
    if (category !== "occasion") return shiftMark(marks[category], category, occasion, seenTerms, terms);
    return plan ? markForPlan(plan, clothes, suits) : suits(occasion);
  };
  const scores = Object.fromEntries(CATEGORIES.map((name) => [name, Math.round(markOf(name))])) as CategoryScores;
  return Object.assign(clothes, { seen, seenTerms, occasion, plan, terms, scores, total: totalScore(scores) });
}

const planUnder = (occasion: Occasion, plan?: Plan | null): Plan | null =>
  plan && PLAN_OCCASIONS[plan] === occasion ? plan : null;

export function readLook(seen: Outfit, occasion: Occasion, plan?: Plan | null): Look {
  const seenTerms = termsFor(seen);
  return lookAt(seen, seenTerms, { seen, seenTerms, occasion, plan: planUnder(occasion, plan) });
}

/** Throws a `BadCorrection`. */
export function withChanges(look: Look, changes: readonly Correction[]): Look {
  if (changes.length === 0) return look;
  const outfit = correct(look.outfit, changes);
  return lookAt(outfit, termsFor(outfit), look);
}

/** The look without whatever could have been misread. */
export function beyondDoubt(look: Look): Look {
  const { outfit, seen, seenTerms, occasion, plan, terms, scores, total } = look;
  const pieces = outfit.pieces.flatMap((piece) => (piece.certain ? { ...piece, details: piece.certain } : []));
  const doubted = outfit.pieces.filter(({ certain }) => !certain).map(({ details }) => idFor(details));
  const clothes = layOut({ ...outfit, pieces, maybeWorn: [...outfit.maybeWorn, ...doubted] });
  return Object.assign(clothes, { seen, seenTerms, occasion, plan, terms, scores, total });
}

export const takenTo = (look: Look, occasion: Occasion): Look =>
  lookAt(look.outfit, look.terms, { ...look, occasion, plan: planUnder(occasion, look.plan) });

export const isFor = ({ occasion }: Look, ...occasions: Occasion[]): boolean => occasions.includes(occasion);
export const isEvening = (look: Look): boolean => isFor(look, "date", "party", "formal");
