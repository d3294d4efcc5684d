import type { User } from "@outfit-rating/contract";

/** What the next check will spend, in the order that the server spends it. Nothing to say to a premium user. */
export function describeCost({ checksLeft, bonusChecks }: Pick<User, "checksLeft" | "bonusChecks">): string {
  if (checksLeft === null) return "";
  if (checksLeft > 0)
    return checksLeft === 1 ? "Uses today's last free check" : `Uses 1 of today's ${checksLeft} free checks`;
  if (bonusChecks > 0)
    return bonusChecks === 1 ? "Uses your last bonus check" : `Uses 1 of your ${bonusChecks} bonus checks`;
  return "You've used today's free checks";
}
