import { tallyRescore, type CheckChanges, type Review } from "@outfit-rating/contract";
import { checks } from "../db/schema";
import type { Asker } from "../reviews/observe";
import { reviewOf } from "../reviews/review";
import type { Services } from "../services";
import { updateUser, withUserLock } from "../users/users";
import { findCheck, isCheck, type FoundCheck } from "./lookup";
import { outfitOf } from "./outfit";

/** New words for the same scores, even where a later release would score the outfit differently. */
const withScoresOf = ({ totalScore, categories, occasionTotals }: Review, reworded: Review): Review => ({
  ...reworded,
  totalScore,
  categories: reworded.categories.map((category, index) => ({ ...category, score: categories[index]!.score })),
  occasionTotals,
});

/** Saves all of the changes or none. The stored review is written again only if something that it is made from changes. */
export async function changeCheck(
  services: Services,
  asker: Asker,
  id: string,
  changes: CheckChanges,
): Promise<FoundCheck> {
  const { db } = services;
  const { userId } = asker;
  const rewrites = changes.voice ?? changes.corrections ?? changes.declined;
  // This may take a look at the photo, which is too slow to hold the lock for.
  const outfit = rewrites && (await outfitOf(services, asker, (await findCheck(db, userId, id)).check));

  return withUserLock(db, userId, async (tx, user) => {
    const found = await findCheck(tx, userId, id);
    const { check } = found;
    const { favorite, corrections, declined, voice } = { ...check, voice: check.review.voice, ...changes };
    const written = outfit ? reviewOf({ ...outfit, corrections, declined }, { ...check.review, voice }) : check.review;
    const review = changes.corrections ? written : withScoresOf(check.review, written);
    const saved = { favorite, corrections, declined, review, totalScore: review.totalScore };
    await tx.update(checks).set(saved).where(isCheck(userId, id));
    if (changes.corrections) await updateUser(tx, userId, { tally: tallyRescore(user.tally, check.review, review) });
    return { ...found, check: { ...check, ...saved } };
  });
}
