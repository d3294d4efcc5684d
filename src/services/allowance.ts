import type { User } from "@outfit-rating/contract";
import { clockTimeOf, formatClock } from "./dates";

/** What the next check will spend, in the order that the server spends it. Nothing to say to a premium user. */
export function describeCost({ checksLeft, bonusChecks }: Pick<User, "checksLeft" | "bonusChecks">): string {
  if (checksLeft === null) return "";
  if (checksLeft > 0)
    return checksLeft === 1 ? "Uses today's last free check" : `Uses 1 of today's ${checksLeft} free checks`;
  if (bonusChecks > 0)
    return bonusChecks === 1 ? "Uses your last bonus check" : `Uses 1 of your ${bonusChecks} bonus checks`;
  return "You've used today's free checks";
}

/** Midnight, except for a few days after a second change of zone in one week. */
export function describeReset(checksResetAt: User["checksResetAt"]): string {
  const moment = checksResetAt && new Date(checksResetAt);
  return moment && clockTimeOf(moment) !== "00:00" ? formatClock(moment) : "midnight";
}
