import { later, nextMidnight } from "../calendar";
import type { UserRow } from "../db/schema";

/** The day that a user's checks are counted in, as of their last check. */
export type QuotaDay = Pick<UserRow, "dayEndsAt" | "dayZone" | "checksUsed" | "lastCheckAt" | "shortDayAt">;

export const UNSTARTED_DAY: QuotaDay = {
  dayEndsAt: new Date(0),
  dayZone: "utc",
  checksUsed: 0,
  lastCheckAt: new Date(0),
  shortDayAt: null,
};

const BETWEEN_SHORT_DAYS = { weeks: 1 };

/**
 * The day that holds `now`. It ends at midnight in the user's zone. A change of zone that brings a reset closer is
 * followed once a week, and otherwise the day stays in its last zone, so hopping zones wins one reset a week at most.
 */
export function dayAt(last: QuotaDay, now: Date, zone: string): QuotaDay {
  const { dayEndsAt, dayZone, lastCheckAt, shortDayAt } = last;
  const dayIn = (zone: string, isNew: boolean): QuotaDay => ({
    dayEndsAt: nextMidnight(now, zone),
    dayZone: zone,
    checksUsed: isNew ? 0 : last.checksUsed,
    lastCheckAt,
    shortDayAt,
  });

  const isNewHere = nextMidnight(lastCheckAt, zone) <= now;
  const here = dayIn(zone, isNewHere);
  const endHadTheyStayed = isNewHere ? nextMidnight(dayEndsAt, dayZone) : dayEndsAt;
  if (here.dayEndsAt >= endHadTheyStayed) return here;
  if (!shortDayAt || later(shortDayAt, BETWEEN_SHORT_DAYS) <= now) return { ...here, shortDayAt: now };
  return dayIn(dayZone, dayEndsAt <= now);
}

export const countCheck = (today: QuotaDay, now: Date): QuotaDay => ({
  ...today,
  checksUsed: today.checksUsed + 1,
  lastCheckAt: now,
});

export const checksLeftOf = (limit: number, { checksUsed }: QuotaDay): number => Math.max(0, limit - checksUsed);
