import type { Comparison } from "@outfit-rating/contract";
import { v4 as uuid } from "uuid";
import { cannedCheck } from "./canned";

export function cannedComparison(changes: Partial<Comparison> = {}): Comparison {
  const a = cannedCheck();
  return {
    id: uuid(),
    occasion: "work",
    voice: "balanced",
    a,
    b: cannedCheck({ totalScore: 84, categories: a.categories.map((entry) => ({ ...entry, score: 80 })) }),
    winner: "B",
    reason: "The loafers in B suit the office.",
    differences: { color: -10, fit: 0, occasion: 10, accessories: -20 },
    createdAt: a.createdAt,
    ...changes,
  };
}
