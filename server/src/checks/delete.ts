import { tallyDeletion } from "@outfit-rating/contract";
import { and, eq, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { checks, comparisons, type CheckRow } from "../db/schema";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import type { Services } from "../services";
import { updateUser, withUserLock } from "../users/users";
import { findCheck, isCheck } from "./lookup";

/** Those that name the check, and once no check has its photo, all that show that. Gives the photos that they showed. */
async function deleteComparisonsOf(tx: Db, { id, photoId }: CheckRow): Promise<string[]> {
  const showsPhoto = or(eq(comparisons.photoIdA, photoId), eq(comparisons.photoIdB, photoId));
  const namesCheck = or(eq(comparisons.checkIdA, id), eq(comparisons.checkIdB, id));
  const photoStays = (await tx.$count(checks, eq(checks.photoId, photoId))) > 0;
  const deleted = await tx
    .delete(comparisons)
    .where(photoStays ? and(showsPhoto, namesCheck) : showsPhoto)
    .returning({ a: comparisons.photoIdA, b: comparisons.photoIdB });
  return deleted.flatMap(({ a, b }) => [a, b]);
}

/** Removes the check from everything that shows it, and each photo that nothing uses any more. */
export async function deleteCheck(services: Services, userId: string, id: string): Promise<void> {
  await withUserLock(services.db, userId, async (tx, user) => {
    const { check } = await findCheck(tx, userId, id);
    await tx.delete(checks).where(isCheck(userId, id));
    await tx
      .update(checks)
      .set({ before: null, beforeId: null })
      .where(and(eq(checks.userId, userId), eq(checks.beforeId, id)));
    await updateUser(tx, userId, { tally: tallyDeletion(user.tally, check.review) });
    for (const photoId of new Set([check.photoId, ...(await deleteComparisonsOf(tx, check))])) {
      await discardIfUnused(tx, userId, photoId, services.now());
    }
  });
  await eraseSoon(services);
}
