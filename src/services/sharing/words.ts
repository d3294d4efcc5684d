import {
  APP_NAME,
  CATEGORY_LABELS,
  REFERRAL_BONUS_CHECKS,
  type Comparison,
  type FeedbackItem,
  type Outing,
  type Review,
} from "@outfit-rating/contract";
import { counted, outingLabel } from "../wording";

/** A link to the invite page, and the code that it carries. */
export type InviteLink = { url: string; code: string | undefined };

/** What a card of two photos says. */
export type Caption = { title: string; detail: string };

const points = (difference: number): string => counted(Math.abs(difference), "point");

/** The lines that a card can quote, under the Result's headings. Premium insights are never among them. */
export function quotesOf({ verdict, feedback, categories }: Review): { heading: string; lines: string[] }[] {
  const linesOf = (kind: FeedbackItem["kind"]): string[] =>
    feedback.filter((item) => item.kind === kind).map(({ text }) => text);
  return [
    { heading: "Verdict", lines: [verdict] },
    { heading: "What helps", lines: linesOf("strength") },
    { heading: "What hurts", lines: linesOf("weakness") },
    { heading: "What to change", lines: linesOf("suggestion") },
    { heading: "The four scores", lines: categories.map(({ comment }) => comment) },
  ].filter(({ lines }) => lines.length > 0);
}

export const resultAsText = (review: Review, quote: string): string =>
  [
    `My outfit scored ${review.totalScore}/100 for ${outingLabel(review)} on ${APP_NAME}.`,
    `“${quote}”`,
    review.categories.map(({ category, score }) => `${CATEGORY_LABELS[category]} ${score}`).join(" · "),
  ].join("\n");

export function gainCaption(gain: number, outing: Outing): Caption {
  const change = gain === 0 ? "No real change" : `${gain > 0 ? "Up" : "Down"} ${points(gain)}`;
  return { title: "Before and after", detail: `${change} for ${outingLabel(outing)}` };
}

export function choiceCaption(comparison: Comparison, showScores: boolean): Caption {
  const { a, b, winner } = comparison;
  const outcome = winner === "tie" ? "It's a tie" : `${winner} wins by ${points(a.totalScore - b.totalScore)}`;
  return { title: "A or B?", detail: `${showScores ? outcome : "Help me pick"} for ${outingLabel(comparison)}` };
}

export const captionAsText = ({ title, detail }: Caption): string => `${title}\n${detail} on ${APP_NAME}.`;

/** The link comes last, with no period for a chat app to take as part of it. */
export const withLink = (text: string, { url, code }: InviteLink): string =>
  code
    ? `${text}\nUse my invite code ${code} and we both get ${REFERRAL_BONUS_CHECKS} bonus checks: ${url}`
    : `${text}\nRate yours: ${url}`;
