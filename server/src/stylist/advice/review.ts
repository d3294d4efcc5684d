import {
  CATEGORIES,
  OCCASIONS,
  type Correction,
  type FeedbackItem,
  type Occasion,
  type Plan,
  type Review,
  type Voice,
} from "@outfit-rating/contract";
import type { Observation } from "../observation";
import { settle } from "../outfit/settle";
import { changesFor, type Changes } from "./changes";
import { isTraditional } from "./clothes";
import { commentOn } from "./comments";
import { insightsFor } from "./insights";
import { FAIR, POOR, readLook, takenTo, withChanges, type Look } from "./look";
import { framingNoteOf, paletteOf, piecesOf } from "./pieces";
import { sharePraise, type Praise } from "./praise";
import { gistOf, lineOf } from "./rules/rule";
import { introducing } from "./words/line";
import { phrase, say } from "./words/say";
import { VERDICTS, type Standing } from "./words/verdicts";

export type Brief = {
  occasion: Occasion;
  voice: Voice;
  /** Ignored unless it belongs to the occasion. */
  plan?: Plan | null;
  corrections?: Correction[];
  /** Suggested changes that the wearer cannot make. The next best are given instead. */
  declined?: Correction[];
};

function standingOf(look: Look, { firstChange, faults }: Changes): Standing {
  const { scores, total } = look;
  if (firstChange === "all") return isTraditional(look) ? "apart" : "startOver";
  if (firstChange) return scores.occasion < POOR || firstChange === look.onePiece?.id ? "far" : "near";
  const isModest = Math.min(total, scores.occasion) < FAIR && !isTraditional(look);
  return isModest || faults.length > 0 ? "passable" : "ready";
}

function verdictOn(look: Look, changes: Changes, best: Praise | undefined, voice: Voice): string {
  const gist = changes.gist ?? (best ? gistOf(best) : { words: ["nothing is out of place"], cast: {} });
  const point = phrase(look, gist).text;
  return say(look, { words: VERDICTS[standingOf(look, changes)][voice], cast: { point } }).text;
}

const ranked = (kind: FeedbackItem["kind"], items: Omit<FeedbackItem, "kind" | "order">[]): FeedbackItem[] =>
  items.map((item, order) => ({ kind, order, ...item }));

/** The whole review, premium insights included. The same arguments always give the same review. Throws a `BadCorrection`. */
export function reviewOutfit(observation: Observation, brief: Brief): Review {
  const { occasion, voice, plan, corrections = [], declined = [] } = brief;
  const look = withChanges(readLook(settle(observation), occasion, plan), corrections);
  const { outfit } = look;
  const changes = changesFor(look, voice, declined);
  const { best, strengths, comments } = sharePraise(look, changes);
  return {
    occasion,
    plan: look.plan,
    voice,
    totalScore: look.total,
    verdict: verdictOn(look, changes, best, voice),
    categories: CATEGORIES.map((category, index) => ({
      category,
      score: look.scores[category],
      comment: say(look, commentOn(look, category, comments[index], changes, strengths)).text,
    })),
    style: outfit.style,
    firstChange: changes.firstChange,
    feedback: [
      ...ranked(
        "strength",
        strengths.map((praise, index) =>
          say(look, index === 0 && praise.rule.category !== "color" ? introducing(lineOf(praise)) : lineOf(praise)),
        ),
      ),
      ...ranked("weakness", changes.weaknesses),
      ...ranked("suggestion", changes.suggestions),
      ...ranked("insight", insightsFor(look, changes)),
    ],
    pieces: piecesOf(outfit),
    palette: paletteOf(outfit),
    occasionTotals: Object.fromEntries(
      OCCASIONS.map((other) => [other, takenTo(look, other).total]),
    ) as Review["occasionTotals"],
    headBox: outfit.headBox,
    otherHeads: outfit.otherHeads,
    framingNote: framingNoteOf(outfit),
  };
}
