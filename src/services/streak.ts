import { currentStreak, type Stats } from "@outfit-rating/contract";

const localDay = (moment: Date): string =>
  new Date(moment.getTime() - moment.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);

/** Stored stats grow old offline, so the streak is judged again by the device's own calendar. */
export const withLapsedStreak = (stats: Stats, now: Date): Stats => ({
  ...stats,
  currentStreak: currentStreak({ length: stats.currentStreak, lastDay: stats.lastCheckDay }, localDay(now)),
});
