import {
  earlierCheckSchema,
  passesChallenge,
  tallyCheck,
  type CheckRequest,
  type EarlierCheck,
  type Occasion,
  type Voice,
} from "@outfit-rating/contract";
import { localDay } from "../calendar";
import { themeOf } from "../challenge/themes";
import { checks } from "../db/schema";
import { keepPhoto, photoIdOf } from "../media/photos";
import { PhotoRefusal } from "../photos/refusal";
import type { Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { rewardReferral } from "../referrals/rewards";
import { observePhoto } from "../reviews/observe";
import { reviewOf, type Reading } from "../reviews/review";
import type { Services } from "../services";
import { findCheck, isCheck, photoOf, type FoundCheck } from "./lookup";
import { comparableOutfitOf } from "./outfit";

/** A challenge that has ended, or is for another occasion, does not cost the user the check, which goes ahead untagged. */
function challengeFor(wanted: string | null | undefined, today: string, occasion: Occasion): string | null {
  return wanted === today && (themeOf(today).occasion ?? occasion) === occasion ? today : null;
}

/** Null if the current models refuse the earlier photo, which is no fault of the new one. */
async function reviewEarlier(
  services: Services,
  order: Order,
  earlier: FoundCheck,
  reading: Reading,
): Promise<EarlierCheck | null> {
  try {
    const review = reviewOf(await comparableOutfitOf(services, order, earlier.check), reading);
    const feedback = review.feedback.filter(({ kind }) => kind === "suggestion");
    return earlierCheckSchema.parse({ ...review, ...photoOf(earlier), id: earlier.check.id, feedback });
  } catch (error) {
    if (error instanceof PhotoRefusal) return null;
    throw error;
  }
}

export async function createCheck(
  services: Services,
  order: Order,
  request: CheckRequest,
  defaultVoice: Voice,
): Promise<void> {
  const { userId, requestId: id, zone } = order;
  const { occasion, after } = request;
  const today = localDay(services.now(), zone);

  await spendCheck(services, order, {
    async make() {
      const photoId = photoIdOf(request.imageUrl);
      const earlier = after ? await findCheck(services.db, userId, after) : undefined;
      const lent = earlier && { ...earlier.check.review, challengeId: earlier.check.challengeId };
      const { plan, voice = defaultVoice, challengeId } = { ...lent, ...request };
      const reading = { occasion, plan, voice };
      const outfit = { observation: await observePhoto(services, order, photoId), declined: earlier?.check.declined };
      return {
        ...outfit,
        photoId,
        review: reviewOf(outfit, reading),
        before: earlier ? await reviewEarlier(services, order, earlier, reading) : null,
        challengeId: challengeFor(challengeId, today, occasion),
      };
    },
    async keep(tx, user, made) {
      const createdAt = services.now();
      const counted = { ...made.review, challengeId: made.challengeId, createdAt: createdAt.toISOString() };
      // A check deleted meanwhile must not live on in this one.
      const before = made.before && (await tx.$count(checks, isCheck(userId, made.before.id))) > 0 ? made.before : null;
      await keepPhoto(tx, userId, made.photoId);
      await tx.insert(checks).values({
        ...made,
        userId,
        id,
        occasion,
        totalScore: counted.totalScore,
        before,
        beforeId: before?.id,
        challengePassed: passesChallenge(counted),
        createdAt,
      });
      if (user.tally.checksMade === 0) await rewardReferral(tx, userId, createdAt);
      return { tally: tallyCheck(user.tally, counted, localDay(createdAt, zone)) };
    },
  });
}
