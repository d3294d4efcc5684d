import {
  CATEGORY_LABELS,
  OCCASION_LABELS,
  OCCASIONS,
  PLAN_LABELS,
  type FeedbackItem,
  type Review,
} from "@outfit-rating/contract";

const SECTIONS: Record<FeedbackItem["kind"], string> = {
  strength: "What helps",
  weakness: "What hurts",
  suggestion: "What to change",
  insight: "Deeper insights",
};

const withGain = ({ text, gain }: FeedbackItem): string =>
  gain === undefined ? text : `${text} (about ${gain < 0 ? "" : "+"}${gain})`;

function firstChangeOf({ firstChange, feedback }: Review): string {
  const first = feedback.find(({ kind }) => kind === "suggestion");
  return firstChange && first ? `Do this first: ${withGain(first)}` : "You're ready.";
}

export function formatReview(file: string, review: Review): string {
  const { occasion, plan, style, totalScore, verdict, categories, feedback, pieces, occasionTotals, framingNote } =
    review;
  const outing = OCCASION_LABELS[occasion] + (plan ? ` (${PLAN_LABELS[plan]})` : "");
  const paragraphs = [
    [file, `${totalScore}/100 for ${outing}: ${verdict}`, firstChangeOf(review)],
    categories.map(
      ({ category, score, comment }) =>
        `  ${CATEGORY_LABELS[category].padEnd(12)}${String(score).padStart(3)}  ${comment}`,
    ),
    ...Object.entries(SECTIONS).map(([kind, title]) => {
      const lines = feedback.filter((item) => item.kind === kind).map((item) => `  - ${withGain(item)}`);
      return lines.length ? [title, ...lines] : [];
    }),
    [
      ...(pieces.length ? [`Seen: ${pieces.map(({ name }) => name).join(", ")}`] : []),
      ...(style ? [`Style: ${style}`] : []),
      ...(framingNote ? [framingNote] : []),
      `By occasion: ${OCCASIONS.map((each) => `${OCCASION_LABELS[each]} ${occasionTotals[each]}`).join(", ")}`,
    ],
  ];
  return paragraphs
    .filter((lines) => lines.length)
    .map((lines) => `${lines.join("\n")}\n`)
    .join("\n");
}
