import { REFERRAL_BONUS_CHECKS, type User } from "@outfit-rating/contract";
import { and, count, eq, isNotNull, or, sql } from "drizzle-orm";
import { theRow, type Db } from "../db/database";
import { referrals, type UserRow } from "../db/schema";

type Standing = Pick<User, "bonusChecks" | "invitesCounted" | "referralPaid">;

export const paidInvitesOf = (inviterId: string): ReturnType<typeof and> =>
  and(eq(referrals.inviterId, inviterId), isNotNull(referrals.rewardedAt), eq(referrals.overCeiling, false));

/** Bonuses are counted from the referrals themselves, so no race can credit one twice. */
export async function referralStanding(db: Db, user: UserRow): Promise<Standing> {
  const invited = paidInvitesOf(user.id);
  const rows = await db
    .select({ rewards: count(), invitesCounted: count(sql`case when ${invited} then 1 end`) })
    .from(referrals)
    .where(or(invited, and(eq(referrals.inviteeId, user.id), isNotNull(referrals.rewardedAt))));
  const { rewards, invitesCounted } = theRow(rows);
  return {
    bonusChecks: rewards * REFERRAL_BONUS_CHECKS - user.bonusSpent,
    invitesCounted,
    referralPaid: rewards > invitesCounted,
  };
}
