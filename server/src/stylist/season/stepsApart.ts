import { SEASONS, type Season } from "@outfit-rating/contract";

/** For tests: 0 for one season, 1 for neighbors on the wheel, up to 6. */
export function stepsApart(first: Season, second: Season): number {
  const steps = Math.abs(SEASONS.indexOf(first) - SEASONS.indexOf(second));
  return Math.min(steps, SEASONS.length - steps);
}
