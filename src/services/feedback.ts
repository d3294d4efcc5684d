import type { FeedbackItem } from "@outfit-rating/contract";

type List = "helps" | "hurts" | "rightNow" | "swaps" | "silhouette" | "alternatives";

/** A review's lines in the lists that Result shows, each with the most important first. */
export function groupFeedback(feedback: FeedbackItem[]): Record<List, FeedbackItem[]> {
  const ranked = [...feedback].sort((a, b) => a.order - b.order);
  return {
    helps: ranked.filter(({ kind }) => kind === "strength"),
    hurts: ranked.filter(({ kind }) => kind === "weakness"),
    rightNow: ranked.filter(({ kind, effort }) => kind === "suggestion" && effort === "now"),
    swaps: ranked.filter(({ kind, effort }) => kind === "suggestion" && effort !== "now"),
    silhouette: ranked.filter(({ kind, topic }) => kind === "insight" && topic !== "alternative"),
    alternatives: ranked.filter(({ kind, topic }) => kind === "insight" && topic === "alternative"),
  };
}
