import {
  reviewSchema,
  scoresByCategory,
  totalScore,
  type Occasion,
  type Review,
  type Voice,
} from "@outfit-rating/contract";
import { and, eq, isNotNull } from "drizzle-orm";
import type { Db } from "../db/database";
import { photos, type PhotoRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { findPhoto, readPhoto } from "../media/photos";
import { PhotoRefusal } from "../photos/refusal";
import type { Order } from "../quota/order";
import type { Services } from "../services";
import { reviewOutfit } from "../stylist/advice/review";
import type { Observation } from "../stylist/observation";

export type Brief = { occasion: Occasion; voice: Voice };
export type ReviewedPhoto = { photoId: string; observation: Observation; review: Review };

/** Throws unless the review has the contract's shape. The total is ours, whatever the stylist says. */
export function checkedReview(observation: Observation, { occasion, voice }: Brief): Review {
  const review = reviewSchema.parse(reviewOutfit(observation, { occasion, voice }));
  return { ...review, totalScore: totalScore(scoresByCategory(review.categories)) };
}

/** Gives the stylist a second try, unless it refused the photo or the request was turned away or cancelled. */
export async function withOneRetry<Result>(attempt: (isRetry: boolean) => Promise<Result>): Promise<Result> {
  let cause: unknown;
  for (const isRetry of [false, true]) {
    try {
      return await attempt(isRetry);
    } catch (error) {
      if (error instanceof PhotoRefusal || error instanceof ApiError) throw error;
      cause = error;
    }
  }
  throw new ApiError(502, "stylist_failed", "The stylist couldn't finish, and you weren't charged. Please try again.", {
    cause,
  });
}

/** Only the user's own uploads count, so a quick answer tells nobody what someone else has sent. */
async function seenBefore(db: Db, userId: string, photo: PhotoRow): Promise<Observation | null> {
  const [twin] = await db
    .select({ observation: photos.observation })
    .from(photos)
    .where(and(eq(photos.userId, userId), eq(photos.digest, photo.digest), isNotNull(photos.observation)))
    .limit(1);
  return twin?.observation ?? null;
}

/** The models look at a photo once. Every later occasion, voice or comparison starts from what they saw. */
export async function reviewPhoto(
  services: Services,
  { userId, signal }: Order,
  photoId: string,
  brief: Brief,
): Promise<ReviewedPhoto> {
  const { db, enqueue, stylist } = services;
  const photo = await findPhoto(db, userId, photoId);
  const known = photo.observation ?? (await seenBefore(db, userId, photo));
  const observe = async (): Promise<Observation> => {
    const jpeg = await readPhoto(services, photo.id);
    return enqueue(() => stylist.observe(jpeg), signal);
  };
  const reviewed = await withOneRetry(async (isRetry) => {
    const observation = known && !isRetry ? known : await observe();
    return { photoId: photo.id, observation, review: checkedReview(observation, brief) };
  });
  if (reviewed.observation !== photo.observation) {
    await db.update(photos).set({ observation: reviewed.observation }).where(eq(photos.id, photo.id));
  }
  return reviewed;
}
