import { and, eq, inArray, isNotNull, isNull, lte, notExists, or } from "drizzle-orm";
import type { Db } from "../db/database";
import { checks, comparisons, photos } from "../db/schema";
import { describeFailure } from "../http/errors";
import type { Services } from "../services";
import { fileNameOf, PHOTO_SIZES } from "./photos";

// A photo goes in three steps: its row loses its owner, its files are removed, and then the row is.
// Each can be repeated, by any server, so a crash at any point leaves nothing that the sweep cannot finish.

const BATCH_SIZE = 50;

/** Marks the photo for erasure unless a check or a comparison uses it. Call it under the user's lock. */
export async function discardIfUnused(tx: Db, userId: string, id: string, now: Date): Promise<void> {
  const inChecks = tx.select().from(checks).where(eq(checks.photoId, id));
  const inComparisons = tx
    .select()
    .from(comparisons)
    .where(or(eq(comparisons.photoIdA, id), eq(comparisons.photoIdB, id)));
  await tx
    .update(photos)
    .set({ userId: null, observation: null, expiresAt: now })
    .where(and(eq(photos.id, id), eq(photos.userId, userId), notExists(inChecks), notExists(inComparisons)));
}

/** Returns whether more may be waiting. */
async function eraseBatch({ db, photoStore, now }: Services): Promise<boolean> {
  const due = await db
    .select({ id: photos.id })
    .from(photos)
    .where(and(isNull(photos.userId), lte(photos.expiresAt, now())))
    .limit(BATCH_SIZE);
  const ids = due.map(({ id }) => id);
  if (ids.length === 0) return false;
  await Promise.all(ids.flatMap((id) => PHOTO_SIZES.map((size) => photoStore.remove(fileNameOf(id, size)))));
  await db.delete(photos).where(inArray(photos.id, ids));
  return ids.length === BATCH_SIZE;
}

/** Erases one batch of marked photos. The rest, and any that fail, are left to the sweep. */
export async function eraseSoon(services: Services): Promise<void> {
  await eraseBatch(services).catch((error: unknown) =>
    services.log.error({ failure: describeFailure(error) }, "erasure postponed"),
  );
}

/** Erases the marked photos, and the uploads that never became a check. */
export async function sweepPhotos(services: Services): Promise<void> {
  const abandoned = and(isNotNull(photos.userId), lte(photos.expiresAt, services.now()));
  await services.db.update(photos).set({ userId: null }).where(abandoned);
  while (await eraseBatch(services));
}
