import type { FeedbackItem } from "@outfit-rating/contract";

type List = "helps" | "hurts" | "changes" | "silhouette" | "alternatives";

/** A review's lines in the lists that Result shows, each with the most important first. */
export function groupFeedback(feedback: FeedbackItem[]): Record<List, FeedbackItem[]> {
  const ranked = [...feedback].sort((a, b) => a.order - b.order);
  return {
    helps: ranked.filter(({ kind }) => kind === "strength"),
    hurts: ranked.filter(({ kind }) => kind === "weakness"),
    changes: ranked.filter(({ kind }) => kind === "suggestion"),
    silhouette: ranked.filter(({ kind, topic }) => kind === "insight" && topic !== "alternative"),
    alternatives: ranked.filter(({ kind, topic }) => kind === "insight" && topic === "alternative"),
  };
}
