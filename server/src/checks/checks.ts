import {
  tallyCheck,
  tallyDeletion,
  type Check,
  type CheckChanges,
  type CheckRequest,
  type Review,
  type Voice,
} from "@outfit-rating/contract";
import { localDay } from "../calendar";
import type { Db } from "../db/database";
import { checks, type CheckRow } from "../db/schema";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import { findPhoto, keepPhoto, photoIdOf } from "../media/photos";
import type { Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { rewardReferral } from "../referrals/rewards";
import { checkedReview, reviewPhoto } from "../reviews/review";
import type { Services } from "../services";
import type { SignedInUser } from "../users/premium";
import { updateUser, withUserLock } from "../users/users";
import { findCheck, isCheck, presentCheck } from "./lookup";

export async function createCheck(
  services: Services,
  order: Order,
  { imageUrl, occasion, voice, challengeId: wanted }: CheckRequest & { voice: Voice },
): Promise<void> {
  const { userId, requestId: id, zone } = order;
  // A challenge that has ended does not cost the user the check, which goes ahead untagged.
  const challengeId = wanted === localDay(services.now(), zone) ? wanted : null;
  await spendCheck(services, order, {
    make: () => reviewPhoto(services, order, photoIdOf(imageUrl), { occasion, voice }),
    async keep(tx, user, { photoId, review }) {
      const createdAt = services.now();
      const { totalScore } = review;
      await keepPhoto(tx, userId, photoId);
      await tx.insert(checks).values({ userId, id, photoId, occasion, totalScore, review, challengeId, createdAt });
      if (user.tally.checksMade === 0) await rewardReferral(tx, userId, createdAt);
      const counted = { ...review, challengeId, createdAt: createdAt.toISOString() };
      return { tally: tallyCheck(user.tally, counted, localDay(createdAt, zone)) };
    },
  });
}

/** New words for the same scores, even where a later release would score the photo differently. */
async function reword(db: Db, { userId, photoId, review }: CheckRow, voice: Voice): Promise<Review> {
  const { observation } = await findPhoto(db, userId, photoId);
  if (!observation) throw new Error("A check's photo has no observation");
  const { verdict, feedback, pieces, categories } = checkedReview(observation, { occasion: review.occasion, voice });
  return {
    ...review,
    voice,
    verdict,
    feedback,
    pieces,
    categories: review.categories.map((kept, index) => ({ ...kept, ...categories[index], score: kept.score })),
  };
}

export function changeCheck(db: Db, user: SignedInUser, id: string, { favorite, voice }: CheckChanges): Promise<Check> {
  return withUserLock(db, user.id, async (tx) => {
    const found = await findCheck(tx, user.id, id);
    const changes = {
      favorite: favorite ?? found.check.favorite,
      review: voice ? await reword(tx, found.check, voice) : found.check.review,
    };
    await tx.update(checks).set(changes).where(isCheck(user.id, id));
    return presentCheck({ ...found, check: { ...found.check, ...changes } }, user);
  });
}

export async function deleteCheck(services: Services, userId: string, id: string): Promise<void> {
  await withUserLock(services.db, userId, async (tx, user) => {
    const { check } = await findCheck(tx, userId, id);
    await tx.delete(checks).where(isCheck(userId, id));
    await updateUser(tx, userId, { tally: tallyDeletion(user.tally, check.review) });
    await discardIfUnused(tx, userId, check.photoId, services.now());
  });
  await eraseSoon(services);
}
