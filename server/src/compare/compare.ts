import {
  CATEGORIES,
  comparisonSchema,
  pickWinner,
  scoresByCategory,
  tallyComparison,
  type Comparison,
  type ComparisonRequest,
  type Voice,
} from "@outfit-rating/contract";
import { and, eq } from "drizzle-orm";
import { findCheck } from "../checks/lookup";
import { comparisons } from "../db/schema";
import { keepPhoto, photoIdOf, urlOf } from "../media/photos";
import { PhotoRefusal } from "../photos/refusal";
import { idAlreadyUsed, type Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { reviewPhoto, type Brief, type ReviewedPhoto } from "../reviews/review";
import type { Services } from "../services";
import { explainComparison } from "../stylist/advice/comparison";

function judge(a: ReviewedPhoto, b: ReviewedPhoto, brief: Brief, id: string, now: Date): Comparison {
  const scoresA = scoresByCategory(a.review.categories);
  const scoresB = scoresByCategory(b.review.categories);
  // Parsing also drops the parts of each review that a comparison does not show.
  return comparisonSchema.parse({
    id,
    ...brief,
    a: { ...a.review, imageUrl: urlOf(a.photoId) },
    b: { ...b.review, imageUrl: urlOf(b.photoId) },
    winner: pickWinner(a.review.totalScore, b.review.totalScore),
    reason: explainComparison(a.observation, b.observation, brief.occasion, brief.voice),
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
  async function reviewSlot(slot: "a" | "b"): Promise<ReviewedPhoto> {
    const entry = request[slot];
    const photoId =
      "checkId" in entry ? (await findCheck(db, userId, entry.checkId)).check.photoId : photoIdOf(entry.imageUrl);
    return reviewPhoto(services, order, photoId, brief).catch((error: unknown) => {
      if (!(error instanceof PhotoRefusal)) throw error;
      throw new PhotoRefusal(error.code, `Outfit ${slot.toUpperCase()}: ${error.message}`);
    });
  }

  await spendCheck(services, order, {
    make: async () => ({ a: await reviewSlot("a"), b: await reviewSlot("b") }),
    async keep(tx, user, { a, b }) {
      const result = judge(a, b, brief, id, now());
      await keepPhoto(tx, userId, a.photoId);
      await keepPhoto(tx, userId, b.photoId);
      await tx.insert(comparisons).values({ userId, id, photoIdA: a.photoId, photoIdB: b.photoId, result });
      return { tally: tallyComparison(user.tally, result.createdAt) };
    },
  });

  const [saved] = await db
    .select()
    .from(comparisons)
    .where(and(eq(comparisons.userId, userId), eq(comparisons.id, id)));
  if (!saved) throw idAlreadyUsed();
  return saved.result;
}
