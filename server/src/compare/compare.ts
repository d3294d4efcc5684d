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
  type Voice,
} from "@outfit-rating/contract";
import { findCheck } from "../checks/lookup";
import type { Db } from "../db/database";
import { comparisons, type PhotoRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import { findPhoto, keepPhoto, photoIdOf, urlOf } from "../media/photos";
import { PhotoRefusal } from "../photos/refusal";
import { idAlreadyUsed, type Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { reviewPhoto, type Brief, type ReviewedPhoto } from "../reviews/review";
import type { Services } from "../services";
import { explainComparison } from "../stylist/advice/comparison";
import { withUserLock } from "../users/users";
import { comparisonNotFound, findComparison, isComparison } from "./lookup";

type Slot = { photo: PhotoRow; checkId?: string };
type Side = Slot & ReviewedPhoto;

async function findSlot(db: Db, userId: string, entry: ComparisonRequest["a"]): Promise<Slot> {
  if ("imageUrl" in entry) return { photo: await findPhoto(db, userId, photoIdOf(entry.imageUrl)) };
  const { check } = await findCheck(db, userId, entry.checkId);
  return { photo: await findPhoto(db, userId, check.photoId), checkId: check.id };
}

const present = ({ review, photo, checkId }: Side): Contender => ({
  ...review,
  checkId,
  imageUrl: urlOf(photo.id),
  thumbnailUrl: urlOf(photo.id, "thumbnail"),
  imageWidth: photo.width,
  imageHeight: photo.height,
});

function judge(a: Side, b: Side, brief: Brief, id: string, now: Date): Comparison {
  const scoresA = scoresByCategory(a.review.categories);
  const scoresB = scoresByCategory(b.review.categories);
  // Parsing also drops the parts of each review that a comparison does not show.
  return comparisonSchema.parse({
    id,
    ...brief,
    a: present(a),
    b: present(b),
    winner: pickWinner(a.review.totalScore, b.review.totalScore),
    reason: explainComparison(a, b, brief),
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

  /** A past check is scored afresh, since the two sides must share an occasion. */
  async function reviewSlot(letter: "A" | "B", slot: Slot): Promise<Side> {
    const reviewed = await reviewPhoto(services, order, slot.photo.id, brief).catch((error: unknown) => {
      if (!(error instanceof PhotoRefusal)) throw error;
      throw new PhotoRefusal(error.code, `Outfit ${letter}: ${error.message}`);
    });
    return { ...slot, ...reviewed };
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
      for (const { photo, checkId } of [a, b]) {
        // A check deleted meanwhile must not live on in a comparison.
        if (checkId) await findCheck(tx, userId, checkId);
        await keepPhoto(tx, userId, photo.id);
      }
      const sides = { photoIdA: a.photo.id, photoIdB: b.photo.id, checkIdA: a.checkId, checkIdB: b.checkId };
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
