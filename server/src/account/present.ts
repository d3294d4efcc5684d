import type { User } from "@outfit-rating/contract";
import type { UserRow } from "../db/schema";
import { dailyChecksLeft } from "../quota/day";
import { referralStanding } from "../referrals/rewards";
import type { Services } from "../services";

export async function presentUser({ db, now }: Services, user: UserRow): Promise<User> {
  const { id, email, displayName, defaultVoice, reminderTime, onboarded, isPremium, referralCode, referredBy } = user;
  return {
    ...{ id, email, displayName, defaultVoice, reminderTime, onboarded, isPremium, referralCode, referredBy },
    ...(await referralStanding(db, user)),
    checksLeft: isPremium ? null : dailyChecksLeft(user, now()),
    createdAt: user.createdAt.toISOString(),
  };
}
