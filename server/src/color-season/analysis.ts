import { COLOR_SEASON_INTERVAL_DAYS, seasonEstimateSchema, type ColorAnalysis } from "@outfit-rating/contract";
import { withUserLock } from "../account/users";
import { later } from "../calendar";
import type { UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import { findPhoto, readPhoto } from "../media/photos";
import { idAlreadyUsed, type Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { withOneRetry } from "../reviews/review";
import type { Services } from "../services";

/** When a free user's weekly limit ends, or null if an analysis can run now. */
export function nextAnalysisAt({ isPremium, lastSeasonAt }: UserRow, now: Date): Date | null {
  const at = isPremium || !lastSeasonAt ? now : later(lastSeasonAt, { days: COLOR_SEASON_INTERVAL_DAYS });
  return at > now ? at : null;
}

function buyAnalysis(services: Services, order: Order, selfieId: string): Promise<void> {
  const { db, now, enqueue, stylist } = services;
  return spendCheck(services, order, {
    allow(user) {
      if (!nextAnalysisAt(user, now())) return;
      throw new ApiError(
        402,
        "color_season_weekly",
        "Color season is once a week for free. Go premium to redo it now.",
      );
    },
    async make() {
      const selfie = await readPhoto(services, (await findPhoto(db, order.userId, selfieId)).id);
      return withOneRetry(async () =>
        seasonEstimateSchema.parse(await enqueue(() => stylist.estimateSeason(selfie), order.signal)),
      );
    },
    keep: async (_tx, _user, estimate) => ({
      colorAnalysis: { ...estimate, id: order.requestId, createdAt: now().toISOString() },
      lastSeasonAt: now(),
    }),
  });
}

/** The selfie is erased whatever the outcome. */
export async function analyzeSelfie(services: Services, order: Order, selfieId: string): Promise<ColorAnalysis> {
  const { db, now } = services;
  try {
    await buyAnalysis(services, order, selfieId);
  } finally {
    await withUserLock(db, order.userId, (tx) => discardIfUnused(tx, order.userId, selfieId, now()));
    await eraseSoon(services);
  }
  const { colorAnalysis } = await withUserLock(db, order.userId, async (_tx, user) => user);
  if (colorAnalysis?.id !== order.requestId) throw idAlreadyUsed();
  return colorAnalysis;
}
