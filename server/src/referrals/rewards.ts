import { PAID_INVITES_PER_MONTH } from "@outfit-rating/contract";
import { and, eq, gt, isNull, sql } from "drizzle-orm";
import { later } from "../calendar";
import type { Db } from "../db/database";
import { referrals } from "../db/schema";
import { paidInvitesOf } from "../quota/bonus";

/** The rules of invites span several users, so changes take turns. Each user makes two at most. */
export const lockReferrals = (tx: Db): Promise<unknown> =>
  tx.execute(sql`select pg_advisory_xact_lock(hashtext('referrals'))`);

async function isAtCeiling(tx: Db, inviterId: string, now: Date): Promise<boolean> {
  await lockReferrals(tx);
  const lately = gt(referrals.rewardedAt, later(now, { days: -30 }));
  return (await tx.$count(referrals, and(paidInvitesOf(inviterId), lately))) >= PAID_INVITES_PER_MONTH;
}

/** The invitee is paid even when the inviter has reached the ceiling. */
export async function rewardReferral(tx: Db, inviteeId: string, now: Date): Promise<void> {
  const unpaid = and(eq(referrals.inviteeId, inviteeId), isNull(referrals.rewardedAt));
  const [referral] = await tx.select().from(referrals).where(unpaid);
  if (!referral) return;
  const overCeiling = referral.inviterId !== null && (await isAtCeiling(tx, referral.inviterId, now));
  await tx.update(referrals).set({ rewardedAt: now, overCeiling }).where(unpaid);
}
