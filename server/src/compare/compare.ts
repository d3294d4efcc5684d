import {
  CATEGORIES,
  comparisonSchema,
  pickWinner,
  SAME_OUTFIT_MESSAGE,
  scoresByCategory,
  tallyComparison,
  type Comparison,
  type ComparisonRequest,
  type Contender,
  type Review,
  type Voice,
} from "@outfit-rating/contract";
import { findCheck } from "../checks/lookup";
import { comparableOutfitOf } from "../checks/outfit";
import type { Db } from "../db/database";
import { comparisons, type CheckRow, type PhotoRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import { findPhoto, keepPhoto, photoIdOf, urlOf } from "../media/photos";
import { PhotoRefusal } from "../photos/refusal";
import { idAlreadyUsed, type Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { observePhoto } from "../reviews/observe";
import { reviewOf, type OutfitRecord, type Reading } from "../reviews/review";
import type { Services } from "../services";
import { explainComparison } from "../stylist/advice/comparison";
import { withUserLock } from "../users/users";
import { comparisonNotFound, findComparison, isComparison } from "./lookup";

type Slot = { photo: PhotoRow; check?: CheckRow };
type Side = Slot & { outfit: OutfitRecord; review: Review };

async function findSlot(db: Db, userId: string, entry: ComparisonRequest["a"]): Promise<Slot> {
  if ("imageUrl" in entry) return { photo: await findPhoto(db, userId, photoIdOf(entry.imageUrl)) };
  const { check } = await findCheck(db, userId, entry.checkId);
  return { photo: await findPhoto(db, userId, check.photoId), check };
}

const present = ({ review, photo, check }: Side): Contender => ({
  ...review,
  checkId: check?.id,
  imageUrl: urlOf(photo.id),
  thumbnailUrl: urlOf(photo.id, "thumbnail"),
  imageWidth: photo.width,
  imageHeight: photo.height,
});

function judge(a: Side, b: Side, brief: Reading, id: string, now: Date): Comparison {
  const scoresA = scoresByCategory(a.review.categories);
  const scoresB = scoresByCategory(b.review.categories);
  // Parsing also drops the parts of each review that a comparison does not show.
  return comparisonSchema.parse({
    id,
    ...brief,
    a: present(a),
    b: present(b),
    winner: pickWinner(a.review.totalScore, b.review.totalScore),
    reason: explainComparison(a.outfit, b.outfit, brief),
    differences: Object.fromEntries(CATEGORIES.map((category) => [category, scoresA[category] - scoresB[category]])),
    createdAt: now.toISOString(),
  });
}

export async function compareOutfits(
  services: Services,
  order: Order,
  request: ComparisonRequest & { voice: Voice },
): Promise<Comparison> {
  const { db, now } = services;
  const { userId, requestId: id } = order;
  const brief = { occasion: request.occasion, voice: request.voice };

  /** A past check is scored afresh, with its corrections, since the two sides must share an occasion. */
  async function reviewSlot(letter: "A" | "B", slot: Slot): Promise<Side> {
    const looking: Promise<OutfitRecord> = slot.check
      ? comparableOutfitOf(services, order, slot.check)
      : observePhoto(services, order, slot.photo.id).then((observation) => ({ observation }));
    const outfit = await looking.catch((error: unknown) => {
      if (!(error instanceof PhotoRefusal)) throw error;
      throw new PhotoRefusal(error.code, `Outfit ${letter}: ${error.message}`);
    });
    return { ...slot, outfit, review: reviewOf(outfit, brief) };
  }

  await spendCheck(services, order, {
    async make() {
      const [a, b] = [await findSlot(db, userId, request.a), await findSlot(db, userId, request.b)];
      if (a.photo.id === b.photo.id) throw new ApiError(400, "same_outfit", SAME_OUTFIT_MESSAGE);
      return { a: await reviewSlot("A", a), b: await reviewSlot("B", b) };
    },
    async keep(tx, user, { a, b }) {
      const createdAt = now();
      const result = judge(a, b, brief, id, createdAt);
      for (const { photo, check } of [a, b]) {
        // A check deleted meanwhile must not live on in a comparison.
        if (check) await findCheck(tx, userId, check.id);
        await keepPhoto(tx, userId, photo.id);
      }
      const sides = { photoIdA: a.photo.id, photoIdB: b.photo.id, checkIdA: a.check?.id, checkIdB: b.check?.id };
      await tx.insert(comparisons).values({ userId, id, ...sides, result, createdAt });
      return { tally: tallyComparison(user.tally, result.createdAt) };
    },
  });

  const saved = await findComparison(db, userId, id);
  if (!saved) throw idAlreadyUsed();
  return saved;
}

/** Its photos go too, unless a check or another comparison uses them. */
export async function deleteComparison(services: Services, userId: string, id: string): Promise<void> {
  await withUserLock(services.db, userId, async (tx) => {
    const [deleted] = await tx.delete(comparisons).where(isComparison(userId, id)).returning();
    if (!deleted) throw comparisonNotFound();
    for (const photoId of [deleted.photoIdA, deleted.photoIdB]) {
      await discardIfUnused(tx, userId, photoId, services.now());
    }
  });
  await eraseSoon(services);
}
