import { CATEGORIES, type Category } from "../vocabulary";

/** Percent of the total. Integers, so that no float error moves a half. */
export const CATEGORY_WEIGHTS: Record<Category, number> = { fit: 30, color: 25, occasion: 30, accessories: 15 };

export type CategoryScores = Record<Category, number>;

export const scoresByCategory = (categories: readonly { category: Category; score: number }[]): CategoryScores =>
  Object.fromEntries(categories.map(({ category, score }) => [category, score])) as CategoryScores;

/** The total before rounding, such as 77.5. */
export const weightedSum = (scores: CategoryScores): number =>
  CATEGORIES.reduce((sum, category) => sum + CATEGORY_WEIGHTS[category] * scores[category], 0) / 100;

export const totalScore = (scores: CategoryScores): number => Math.round(weightedSum(scores));
