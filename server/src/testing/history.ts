import { randomUUID } from "node:crypto";
import { OCCASIONS, tallyCheck } from "@outfit-rating/contract";
import PQueue from "p-queue";
import { later, localDay } from "../calendar";
import { checks, photos } from "../db/schema";
import { fileNameOf, findPhoto, PHOTO_SIZES, photoIdOf, readPhoto } from "../media/photos";
import { reviewOf } from "../reviews/review";
import type { Services } from "../services";
import { updateUser, withUserLock } from "../users/users";
import { scoring } from "./scriptedStylist";

/** Gives a user `count` past checks, three a day up to now, each with its own copy of an upload of theirs. */
export async function seedHistory(services: Services, userId: string, imageUrl: string, count: number): Promise<void> {
  const { db, photoStore, now } = services;
  const { id: sourceId, width, height } = await findPhoto(db, userId, photoIdOf(imageUrl));
  const photoIds = Array.from({ length: count }, () => randomUUID());
  // Both sizes get the thumbnail, which keeps thousands of checks small on disk.
  const jpeg = await readPhoto(services, sourceId, "thumbnail");
  // Each write waits for the disk, so they go side by side.
  const writes = photoIds.flatMap((id) =>
    PHOTO_SIZES.map((size) => () => photoStore.write(fileNameOf(id, size), jpeg)),
  );
  await new PQueue({ concurrency: 32 }).addAll(writes);
  await withUserLock(db, userId, async (tx, { tally }) => {
    for (const [index, photoId] of photoIds.entries()) {
      const observation = scoring(30 + ((index * 37) % 66));
      const occasion = OCCASIONS[index % OCCASIONS.length] ?? "everyday";
      const review = reviewOf({ observation }, { occasion, voice: "balanced" });
      const createdAt = later(now(), { hours: 8 * (index - count) });
      const check = { userId, id: randomUUID(), photoId, occasion, totalScore: review.totalScore, review, createdAt };
      await tx.insert(photos).values({ id: photoId, userId, digest: photoId, width, height, observation });
      await tx.insert(checks).values({ ...check, observation, favorite: index % 13 === 0 });
      const counted = { ...review, challengeId: null, createdAt: createdAt.toISOString() };
      tally = tallyCheck(tally, counted, localDay(createdAt, "utc"));
    }
    await updateUser(tx, userId, { tally });
  });
}
