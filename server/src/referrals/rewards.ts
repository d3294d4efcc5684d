import { and, eq, isNull } from "drizzle-orm";
import type { Db } from "../db/database";
import { referrals } from "../db/schema";

export async function rewardReferral(tx: Db, inviteeId: string, now: Date): Promise<void> {
  await tx
    .update(referrals)
    .set({ rewardedAt: now })
    .where(and(eq(referrals.inviteeId, inviteeId), isNull(referrals.rewardedAt)));
}
