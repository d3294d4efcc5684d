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
import { commentOn } from "./comments";
import { insightsFor } from "./insights";
import { FAIR, POOR, readLook, takenTo, withChanges, type Look } from "./look";
import { framingNoteOf, paletteOf, piecesOf } from "./pieces";
import { praiseFor, type Praise } from "./praise";
import { gistOf, lineOf } from "./rules/rule";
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

const MOST_STRENGTHS = 3;

function standingOf({ scores, total }: Look, { firstChange }: Changes): Standing {
  if (firstChange === "all") return "startOver";
  if (firstChange) return scores.occasion < POOR ? "far" : "near";
  return Math.min(total, scores.occasion) < FAIR ? "passable" : "ready";
}

function verdictOn(look: Look, changes: Changes, best: Praise | undefined, voice: Voice): string {
  const gist = changes.gist ?? (best ? gistOf(best) : { words: ["nothing is out of place"], cast: {} });
  const point = phrase(look, gist).text;
  return say(look, { words: VERDICTS[standingOf(look, changes)][voice], cast: { point } }).text;
}

/** The hero opens the strengths, each category's comment takes the best that is left, and the strengths get the rest. */
function sharePraise(look: Look, praise: Praise[]): { strengths: Praise[]; comments: (Praise | undefined)[] } {
  const opener = praise.find(({ cast }) => cast.a === look.hero) ?? praise[0];
  const comments = CATEGORIES.map((name) => praise.find((each) => each !== opener && each.rule.category === name));
  const rest = praise.filter((each) => each !== opener && !comments.includes(each));
  const varied = rest.filter(
    (each, index) => rest.findIndex(({ rule }) => rule.category === each.rule.category) === index,
  );
  return { strengths: [opener ?? [], varied].flat().slice(0, MOST_STRENGTHS), comments };
}

const ranked = (kind: FeedbackItem["kind"], items: Omit<FeedbackItem, "kind" | "order">[]): FeedbackItem[] =>
  items.map((item, order) => ({ kind, order, ...item }));

/** The whole review, premium insights included. The same arguments always give the same review. Throws a `BadCorrection`. */
export function reviewOutfit(observation: Observation, brief: Brief): Review {
  const { occasion, voice, plan, corrections = [], declined = [] } = brief;
  const look = withChanges(readLook(settle(observation), occasion, plan), corrections);
  const { outfit } = look;
  const changes = changesFor(look, voice, declined);
  const { strengths, comments } = sharePraise(look, praiseFor(look, changes.faults));
  return {
    occasion,
    plan: look.plan,
    voice,
    totalScore: look.total,
    verdict: verdictOn(look, changes, strengths[0], voice),
    categories: CATEGORIES.map((category, index) => {
      const fault = changes.faults.find(({ rule }) => rule.category === category);
      return {
        category,
        score: look.scores[category],
        comment: say(look, commentOn(look, category, comments[index], fault)).text,
      };
    }),
    style: outfit.style,
    firstChange: changes.firstChange,
    feedback: [
      ...ranked(
        "strength",
        strengths.map((praise) => say(look, lineOf(praise))),
      ),
      ...ranked("weakness", changes.weaknesses),
      ...ranked("suggestion", changes.suggestions),
      ...ranked(
        "insight",
        insightsFor(
          look,
          changes.suggestions.map(({ change }) => change),
        ),
      ),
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
