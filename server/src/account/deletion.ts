import { FORMER_ACCOUNT_DAYS } from "@outfit-rating/contract";
import { eq, inArray } from "drizzle-orm";
import { later } from "../calendar";
import { formerAccounts, identities, photos, signInCodes, users } from "../db/schema";
import { eraseSoon } from "../media/erasure";
import type { Services } from "../services";
import { withUserLock } from "../users/users";
import { allowanceOf, fingerprintsOf } from "./signUp";

/** One transaction removes the account and marks its photos, so after a crash the sweep finishes the job. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, keys, now } = services;
  await withUserLock(db, userId, async (tx, user) => {
    const known = await tx.select().from(identities).where(eq(identities.userId, userId));
    const trace = { ...allowanceOf(user), expiresAt: later(now(), { days: FORMER_ACCOUNT_DAYS }) };
    const fingerprints = fingerprintsOf(keys, user.email, known);
    // A mailbox redeems one code, whichever of its addresses signs up next.
    if (user.mailbox && !user.redeemBy) fingerprints.push(keys.fingerprint("mailbox", user.mailbox));
    await tx
      .insert(formerAccounts)
      .values(fingerprints.map((fingerprint) => ({ fingerprint, ...trace })))
      .onConflictDoUpdate({ target: formerAccounts.fingerprint, set: trace });
    await tx.update(photos).set({ userId: null, observation: null, expiresAt: now() }).where(eq(photos.userId, userId));
    await tx.delete(signInCodes).where(inArray(signInCodes.addressHash, fingerprints));
    await tx.delete(users).where(eq(users.id, userId));
  });
  await eraseSoon(services);
}
