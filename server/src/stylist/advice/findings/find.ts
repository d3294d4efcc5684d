import { CATEGORIES, CATEGORY_WEIGHTS, type Category } from "@outfit-rating/contract";
import type { Look } from "../look/look";
import { ACCESSORY_STRENGTHS } from "./accessoryStrengths";
import { ACCESSORY_WEAKNESSES } from "./accessoryWeaknesses";
import { COLOR_STRENGTHS } from "./colorStrengths";
import { COLOR_WEAKNESSES } from "./colorWeaknesses";
import { FIT_STRENGTHS } from "./fitStrengths";
import { FIT_WEAKNESSES } from "./fitWeaknesses";
import { OCCASION_STRENGTHS } from "./occasionStrengths";
import { OCCASION_WEAKNESSES } from "./occasionWeaknesses";
import { PATTERN_STRENGTHS } from "./patternStrengths";
import { SOUND_MARK, type Finding, type StrengthRule, type Weakness, type WeaknessRule } from "./rule";

const STRENGTH_RULES: Record<Category, StrengthRule[]> = {
  color: [...COLOR_STRENGTHS, ...PATTERN_STRENGTHS],
  fit: FIT_STRENGTHS,
  occasion: OCCASION_STRENGTHS,
  accessories: ACCESSORY_STRENGTHS,
};

const WEAKNESS_RULES: Record<Category, WeaknessRule[]> = {
  color: COLOR_WEAKNESSES,
  fit: FIT_WEAKNESSES,
  occasion: OCCASION_WEAKNESSES,
  accessories: ACCESSORY_WEAKNESSES,
};

/** A finding matters by how telling it is and by what its category adds to the total, or takes from it. */
function byImportance(points: (category: Category) => number): (a: Finding, b: Finding) => number {
  const importance = ({ category, weight }: Finding): number =>
    (0.5 + weight) * Math.sqrt(CATEGORY_WEIGHTS[category]) * points(category);
  return (a, b) => importance(b) - importance(a);
}

/** Everything good that the pieces show and the marks allow, most important first. */
export const findStrengths = (look: Look): Finding[] =>
  CATEGORIES.flatMap((category) =>
    STRENGTH_RULES[category].flatMap(({ id, topic, weight, from = SOUND_MARK, find }) => {
      const cast = look.scores[category] >= from && find(look);
      return cast ? { id, topic, weight, category, cast } : [];
    }),
  ).sort(byImportance((category) => look.scores[category] - 35));

/** Everything wrong that the pieces show, the marks allow and a fix answers, most important first. */
export const findWeaknesses = (look: Look): Weakness[] =>
  CATEGORIES.flatMap((category) =>
    WEAKNESS_RULES[category].flatMap(({ id, topic, weight, below, mildFrom = Infinity, find }) => {
      const mild = look.scores[category] >= mildFrom;
      const found = look.scores[category] < below && find(look);
      const fixes = found ? found.fixes.flatMap((fix) => fix || []) : [];
      return found && fixes.length > 0 ? { id, topic, weight, category, mild, cast: found.cast, fixes } : [];
    }),
  ).sort(byImportance((category) => 90 - look.scores[category]));
