import type { BadgeCode } from "../schemas/progress";
import { OCCASIONS, type Occasion } from "../vocabulary";
import type { Streak } from "./streak";

/** What a user has ever done. Deleting a check takes none of it back. */
export type Achievements = {
  checksMade: number;
  comparisonsMade: number;
  bestScore: number;
  occasions: Occasion[];
  streak: Streak;
};

type Badge = { label: string; description: string; isEarned(achievements: Achievements): boolean };

export const BADGES: Record<BadgeCode, Badge> = {
  "first-check": {
    label: "First Check",
    description: "Finish your first check",
    isEarned: ({ checksMade }) => checksMade >= 1,
  },
  "streak-7": {
    label: "7-Day Streak",
    description: "Check an outfit 7 days in a row",
    isEarned: ({ streak }) => streak.longest >= 7,
  },
  "score-90": {
    label: "Score 90+",
    description: "Score 90 or more",
    isEarned: ({ bestScore }) => bestScore >= 90,
  },
  "checks-10": {
    label: "10 Checks",
    description: "Finish 10 checks",
    isEarned: ({ checksMade }) => checksMade >= 10,
  },
  "compare-pro": {
    label: "Compare Pro",
    description: "Make 5 comparisons",
    isEarned: ({ comparisonsMade }) => comparisonsMade >= 5,
  },
  "occasion-explorer": {
    label: "Occasion Explorer",
    description: "Check an outfit for all 6 occasions",
    isEarned: ({ occasions }) => occasions.length === OCCASIONS.length,
  },
};
