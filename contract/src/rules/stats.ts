import { CHALLENGE_PASS_SCORE } from "../limits";
import type { Check } from "../schemas/check";
import { BADGE_CODES, type BadgeCode, type Stats } from "../schemas/progress";
import { CATEGORIES, type Category } from "../vocabulary";
import { BADGES, type Achievements } from "./badges";
import { currentStreak, extendStreak, NO_STREAK } from "./streak";
import { scoresByCategory, type CategoryScores } from "./total";

/** Running totals of one user, so that stats cost the same for any length of history. Stored as JSON. */
export type Tally = Achievements & {
  version: 1;
  /** Over the checks that have not been deleted. */
  kept: { count: number; totalSum: number; categorySums: CategoryScores };
  earnedAt: Partial<Record<BadgeCode, string>>;
  lastChallengePassed: string | null;
};

type ScoredCheck = Pick<Check, "totalScore" | "categories">;

const eachCategory = (valueOf: (category: Category) => number): CategoryScores =>
  scoresByCategory(CATEGORIES.map((category) => ({ category, score: valueOf(category) })));

export const EMPTY_TALLY: Tally = {
  version: 1,
  checksMade: 0,
  comparisonsMade: 0,
  bestScore: 0,
  occasions: [],
  streak: NO_STREAK,
  kept: { count: 0, totalSum: 0, categorySums: eachCategory(() => 0) },
  earnedAt: {},
  lastChallengePassed: null,
};

function adjustKept({ count, totalSum, categorySums }: Tally["kept"], check: ScoredCheck, sign: 1 | -1): Tally["kept"] {
  const scores = scoresByCategory(check.categories);
  return {
    count: count + sign,
    totalSum: totalSum + sign * check.totalScore,
    categorySums: eachCategory((category) => categorySums[category] + sign * scores[category]),
  };
}

function awardBadges(tally: Tally, at: string): Tally {
  const earned = BADGE_CODES.filter((code) => BADGES[code].isEarned(tally));
  return { ...tally, earnedAt: { ...Object.fromEntries(earned.map((code) => [code, at])), ...tally.earnedAt } };
}

export const passesChallenge = ({ totalScore, challengeId }: Pick<Check, "totalScore" | "challengeId">): boolean =>
  challengeId !== null && totalScore >= CHALLENGE_PASS_SCORE;

export function tallyCheck(
  tally: Tally,
  check: ScoredCheck & Pick<Check, "occasion" | "challengeId" | "createdAt">,
  localDay: string,
): Tally {
  const counted: Tally = {
    ...tally,
    checksMade: tally.checksMade + 1,
    bestScore: Math.max(tally.bestScore, check.totalScore),
    occasions: [...new Set([...tally.occasions, check.occasion])],
    streak: extendStreak(tally.streak, localDay),
    kept: adjustKept(tally.kept, check, 1),
    lastChallengePassed: passesChallenge(check) ? check.challengeId : tally.lastChallengePassed,
  };
  return awardBadges(counted, check.createdAt);
}

export const tallyDeletion = (tally: Tally, check: ScoredCheck): Tally => ({
  ...tally,
  kept: adjustKept(tally.kept, check, -1),
});

/** A correction moves the averages. Badges and the challenge stay with the score as photographed. */
export const tallyRescore = (tally: Tally, before: ScoredCheck, after: ScoredCheck): Tally => ({
  ...tally,
  kept: adjustKept(adjustKept(tally.kept, before, -1), after, 1),
});

export const tallyComparison = (tally: Tally, createdAt: string): Tally =>
  awardBadges({ ...tally, comparisonsMade: tally.comparisonsMade + 1 }, createdAt);

export function summarizeTally({ kept, streak, earnedAt }: Tally, today: string): Omit<Stats, "trend"> {
  const mean = (sum: number): number => Math.round((10 * sum) / kept.count) / 10;
  return {
    checkCount: kept.count,
    averageScore: kept.count > 0 ? mean(kept.totalSum) : null,
    categoryAverages: kept.count > 0 ? eachCategory((category) => mean(kept.categorySums[category])) : null,
    currentStreak: currentStreak(streak, today),
    longestStreak: streak.longest,
    lastCheckDay: streak.lastDay,
    badges: BADGE_CODES.map((code) => ({ code, earnedAt: earnedAt[code] ?? null })),
  };
}
