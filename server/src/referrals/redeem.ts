import { REFERRAL_WINDOW_DAYS } from "@outfit-rating/contract";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { formerAccounts, referrals, users, type UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { updateUser, withUserLock } from "../users/users";
import { lockReferrals, rewardReferral } from "./rewards";

/** Whether any account at this mailbox, even a deleted one, has redeemed a code. */
async function mailboxHasRedeemed(tx: Db, keys: Services["keys"], mailbox: string): Promise<boolean> {
  const trace = eq(formerAccounts.fingerprint, keys.fingerprint("mailbox", mailbox));
  return (
    (await tx.$count(users, and(eq(users.mailbox, mailbox), isNull(users.redeemBy)))) > 0 ||
    (await tx.$count(formerAccounts, trace)) > 0
  );
}

/** Whether `person` invited the user, or whoever invited them, and so on. */
async function descendsFrom(tx: Db, userId: string, person: UserRow): Promise<boolean> {
  const inviters = sql`
    with recursive line (id) as (
      select inviter_id from referrals where invitee_id = ${userId}
      union select inviter_id from referrals join line on invitee_id = line.id
    ) select id from line`;
  const isPerson = person.mailbox ? eq(users.mailbox, person.mailbox) : eq(users.id, person.id);
  return (await tx.$count(users, and(isPerson, sql`${users.id} in (${inviters})`))) > 0;
}

export const redeemInvite = ({ db, keys, now }: Services, inviteeId: string, code: string): Promise<UserRow> =>
  withUserLock(db, inviteeId, async (tx, invitee) => {
    const { mailbox, redeemBy } = invitee;
    await lockReferrals(tx);
    const [inviter] = await tx.select().from(users).where(eq(users.referralCode, code)).for("key share");
    if (inviter?.id === inviteeId || (mailbox && inviter?.mailbox === mailbox)) {
      throw new ApiError(409, "own_code", "That's your own code. Send it to a friend.");
    }
    if (!redeemBy || (mailbox && (await mailboxHasRedeemed(tx, keys, mailbox)))) {
      throw new ApiError(409, "already_redeemed", "You've already used an invite code.");
    }
    if (now() > redeemBy) {
      throw new ApiError(409, "redeem_too_late", `Codes work only in your first ${REFERRAL_WINDOW_DAYS} days.`);
    }
    if (!inviter) throw new ApiError(404, "unknown_code", "We don't know that code. Check it and try again.");
    if (await descendsFrom(tx, inviter.id, invitee)) {
      throw new ApiError(
        409,
        "circular_invite",
        "That friend joined through your invite, so you can't use their code.",
      );
    }

    await tx.insert(referrals).values({ inviterId: inviter.id, inviteeId });
    if (invitee.tally.checksMade > 0) await rewardReferral(tx, inviteeId, now());
    return updateUser(tx, inviteeId, { referredBy: code, redeemBy: null });
  });
