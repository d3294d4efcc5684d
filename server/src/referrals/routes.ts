import { redeemRequestSchema, REFERRAL_WINDOW_DAYS, userSchema } from "@outfit-rating/contract";
import { eq } from "drizzle-orm";
import { presentUser } from "../account/present";
import type { Db } from "../db/database";
import { referrals, users, type UserRow } from "../db/schema";
import { replies, type Api } from "../http/api";
import { ApiError } from "../http/errors";
import { countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { updateUser, withUserLock } from "../users/users";
import { rewardReferral } from "./rewards";

async function redeem(tx: Db, invitee: UserRow, code: string, now: Date): Promise<UserRow> {
  if (code === invitee.referralCode) throw new ApiError(409, "own_code", "That's your own code. Send it to a friend.");
  if (!invitee.redeemBy) throw new ApiError(409, "already_redeemed", "You've already used an invite code.");
  if (now > invitee.redeemBy) {
    throw new ApiError(409, "redeem_too_late", `Codes work only in your first ${REFERRAL_WINDOW_DAYS} days.`);
  }
  const [inviter] = await tx.select({ id: users.id }).from(users).where(eq(users.referralCode, code));
  if (!inviter) throw new ApiError(404, "unknown_code", "We don't know that code. Check it and try again.");

  await tx.insert(referrals).values({ inviterId: inviter.id, inviteeId: invitee.id });
  if (invitee.tally.checksMade > 0) await rewardReferral(tx, invitee.id, now);
  return updateUser(tx, invitee.id, { referredBy: code, redeemBy: null });
}

export function referralRoutes(api: Api, services: Services): void {
  api.post(
    "/referrals/redeem",
    { schema: { summary: "Redeem an invite code", body: redeemRequestSchema, response: replies(userSchema) } },
    async ({ user, body }) => {
      await countUse(services, "redeemsByUser", user.id);
      const invitee = await withUserLock(services.db, user.id, (tx, row) => redeem(tx, row, body.code, services.now()));
      return presentUser(services, invitee);
    },
  );
}
