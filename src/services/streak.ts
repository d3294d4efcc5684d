import type { Stats } from "@outfit-rating/contract";

/** Stored stats grow old offline: the streak is over once a whole local day has passed without a check. */
export function withLapsedStreak(stats: Stats, now: Date): Stats {
  const startOfYesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  const lapsed = stats.lastCheckDay !== null && new Date(`${stats.lastCheckDay}T12:00:00`) < startOfYesterday;
  return lapsed ? { ...stats, currentStreak: 0 } : stats;
}
