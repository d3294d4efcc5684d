/** Days are local calendar days, written yyyy-mm-dd. */
export type Streak = { length: number; longest: number; lastDay: string | null };

export const NO_STREAK: Streak = { length: 0, longest: 0, lastDay: null };

const DAY_MS = 86_400_000;

// A bare date parses as UTC midnight, so daylight saving cannot bend the difference.
const daysSince = (lastDay: string | null, day: string): number =>
  lastDay === null ? Infinity : (Date.parse(day) - Date.parse(lastDay)) / DAY_MS;

/** The streak after a check on `day`. An earlier day, as after a flight west, changes nothing. */
export function extendStreak(streak: Streak, day: string): Streak {
  const gap = daysSince(streak.lastDay, day);
  if (gap <= 0) return streak;
  const length = gap === 1 ? streak.length + 1 : 1;
  return { length, longest: Math.max(streak.longest, length), lastDay: day };
}

/** A streak is alive if today or yesterday had a check, and 0 once a whole day is missed. */
export const currentStreak = ({ length, lastDay }: Pick<Streak, "length" | "lastDay">, today: string): number =>
  daysSince(lastDay, today) <= 1 ? length : 0;
