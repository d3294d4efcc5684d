import { CATEGORY_LABELS, OCCASION_LABELS, OCCASIONS, type FeedbackItem, type Review } from "@outfit-rating/contract";

const SECTIONS: [string, (item: FeedbackItem) => boolean][] = [
  ["What helps", ({ kind }) => kind === "strength"],
  ["What hurts", ({ kind }) => kind === "weakness"],
  ["Change right now", ({ effort }) => effort === "now"],
  ["Worth a swap", ({ effort }) => effort === "swap"],
  ["Deeper insights", ({ kind }) => kind === "insight"],
];

export function formatReview(file: string, review: Review): string {
  const { occasion, totalScore, verdict, categories, feedback, pieces, occasionTotals, framingNote } = review;
  const paragraphs = [
    [file, `${totalScore}/100 for ${OCCASION_LABELS[occasion]}: ${verdict}`],
    categories.map(
      ({ category, score, comment }) =>
        `  ${CATEGORY_LABELS[category].padEnd(12)}${String(score).padStart(3)}  ${comment}`,
    ),
    ...SECTIONS.map(([title, belongs]) => {
      const lines = feedback.filter(belongs).map(({ text }) => `  - ${text}`);
      return lines.length ? [title, ...lines] : [];
    }),
    [
      ...(pieces.length ? [`Seen: ${pieces.map(({ name }) => name).join(", ")}`] : []),
      ...(framingNote ? [framingNote] : []),
      `By occasion: ${OCCASIONS.map((each) => `${OCCASION_LABELS[each]} ${occasionTotals[each]}`).join(", ")}`,
    ],
  ];
  return paragraphs
    .filter((lines) => lines.length)
    .map((lines) => `${lines.join("\n")}\n`)
    .join("\n");
}
