import type { User } from "../schemas/user";

export const hasCheckToSpend = ({ checksLeft, bonusChecks }: Pick<User, "checksLeft" | "bonusChecks">): boolean =>
  checksLeft === null || checksLeft + bonusChecks > 0;
