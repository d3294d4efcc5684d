import {
  CATEGORIES,
  OCCASIONS,
  totalScore,
  type FeedbackItem,
  type Occasion,
  type Piece,
  type Review,
  type Voice,
} from "@outfit-rating/contract";
import type { Observation } from "../observation";
import { alternatives } from "./alternatives";
import { commentOn } from "./comments";
import { labelOf, toGarment } from "./look/garment";
import { readLook, scoresFor } from "./look/look";
import { paletteOf } from "./look/palette";
import { planReview } from "./plan";
import { silhouetteNotes } from "./silhouette";
import { verdictOn } from "./verdict";
import { passage, say } from "./words/speaker";
import { FRAMING_NOTES } from "./words/terms";

const piecesOf = ({ pieces, onePiece }: Observation): Piece[] =>
  pieces.map((piece) => {
    const { id, slot, kind, colors, box, anchor } = piece;
    return { id, slot, kind, name: labelOf(toGarment(piece, onePiece)), hex: colors[0]?.hex ?? null, box, anchor };
  });

const ranked = (kind: FeedbackItem["kind"], items: Omit<FeedbackItem, "kind" | "order">[]): FeedbackItem[] =>
  items.map((item, order) => ({ kind, order, ...item }));

/** The whole review, premium insights included. The same arguments always give the same review. */
export function reviewOutfit(observation: Observation, occasion: Occasion, voice: Voice): Review {
  const look = readLook(observation, occasion);
  const plan = planReview(look);

  const word = passage(look, voice);
  return {
    occasion,
    voice,
    totalScore: totalScore(look.scores),
    verdict: say(verdictOn(look, plan), look, voice).text,
    categories: CATEGORIES.map((category) => ({
      category,
      score: look.scores[category],
      comment: say(commentOn(look, plan, category), look, voice).text,
    })),
    feedback: [
      ...ranked("strength", plan.strengths.map(word)),
      ...ranked("weakness", plan.weaknesses.map(word)),
      ...ranked(
        "suggestion",
        plan.suggestions.map((fix) => ({ ...word(fix), effort: fix.effort })),
      ),
      ...ranked("insight", [
        ...silhouetteNotes(look).map((note) => ({ ...say(note, look, voice), topic: "silhouette" as const })),
        ...alternatives(look, plan.suggestions).map((piece) => ({
          ...word(piece),
          topic: "alternative" as const,
          hex: piece.hex,
        })),
      ]),
    ],
    pieces: piecesOf(observation),
    palette: paletteOf(observation),
    occasionTotals: Object.fromEntries(
      OCCASIONS.map((other) => [other, totalScore(scoresFor(observation, other))]),
    ) as Review["occasionTotals"],
    headBox: observation.headBox,
    framingNote: FRAMING_NOTES[observation.framing],
  };
}
