import { eq } from "drizzle-orm";
import { later } from "../calendar";
import { formerAccounts, identities, photos, users } from "../db/schema";
import { eraseSoon } from "../media/erasure";
import type { Services } from "../services";
import { withUserLock } from "../users/users";
import { allowanceOf, fingerprintsOf } from "./signUp";

/** Leaves a day's margin on the promise that everything is gone within 30. */
const FORMER_ACCOUNT_DAYS = 29;

/** One transaction removes the account and marks its photos, so after a crash the sweep finishes the job. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  const { db, keys, now } = services;
  await withUserLock(db, userId, async (tx, user) => {
    const known = await tx.select().from(identities).where(eq(identities.userId, userId));
    const trace = { ...allowanceOf(user), expiresAt: later(now(), { days: FORMER_ACCOUNT_DAYS }) };
    await tx
      .insert(formerAccounts)
      .values(fingerprintsOf(keys, user.email, known).map((fingerprint) => ({ fingerprint, ...trace })))
      .onConflictDoUpdate({ target: formerAccounts.fingerprint, set: trace });
    await tx.update(photos).set({ userId: null, observation: null, expiresAt: now() }).where(eq(photos.userId, userId));
    await tx.delete(users).where(eq(users.id, userId));
  });
  await eraseSoon(services);
}
