import { FREE_CHECKS_PER_DAY, PREMIUM_CHECKS_PER_DAY } from "@outfit-rating/contract";
import { nextMidnight } from "../calendar";
import type { UserRow } from "../db/schema";

/** The day that a user's checks are counted in. It begins with its first charge. */
export type QuotaDay = Pick<UserRow, "dayEndsAt" | "dayZone" | "checksUsed">;

export const UNSTARTED_DAY: QuotaDay = { dayEndsAt: new Date(0), dayZone: "utc", checksUsed: 0 };

export function dailyChecksLeft(user: QuotaDay & Pick<UserRow, "isPremium">, now: Date): number {
  const limit = user.isPremium ? PREMIUM_CHECKS_PER_DAY : FREE_CHECKS_PER_DAY;
  return now < user.dayEndsAt ? Math.max(0, limit - user.checksUsed) : limit;
}

/**
 * The day after one more check. A new day ends at the next local midnight, but never sooner than it would have
 * in the last day's zone, so changing zones cannot bring the next free checks closer.
 */
export function countCheck({ dayEndsAt, dayZone, checksUsed }: QuotaDay, now: Date, zone: string): QuotaDay {
  if (now < dayEndsAt) return { dayEndsAt, dayZone, checksUsed: checksUsed + 1 };
  const here = { dayEndsAt: nextMidnight(now, zone), dayZone: zone, checksUsed: 1 };
  const hadStayed = { dayEndsAt: nextMidnight(dayEndsAt, dayZone), dayZone, checksUsed: 1 };
  return here.dayEndsAt >= hadStayed.dayEndsAt ? here : hadStayed;
}
