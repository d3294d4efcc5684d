import { COLOR_SEASON_INTERVAL_DAYS, seasonEstimateSchema, type ColorAnalysis } from "@outfit-rating/contract";
import { eq } from "drizzle-orm";
import { later } from "../calendar";
import type { Db } from "../db/database";
import { users, type UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import { findPhoto, readPhoto } from "../media/photos";
import { idAlreadyUsed, type Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { withOneRetry } from "../reviews/review";
import type { Services } from "../services";
import { withUserLock } from "../users/users";

/** When a free user's weekly limit ends, or null if an analysis can run now. */
export function nextAnalysisAt({ isPremium, lastSeasonAt }: UserRow, now: Date): Date | null {
  const at = isPremium || !lastSeasonAt ? now : later(lastSeasonAt, { days: COLOR_SEASON_INTERVAL_DAYS });
  return at > now ? at : null;
}

function buyAnalysis(services: Services, order: Order, selfieId: string): Promise<ColorAnalysis | null> {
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
      const estimate = await withOneRetry(async () =>
        seasonEstimateSchema.parse(await enqueue(() => stylist.estimateSeason(selfie), order.signal)),
      );
      return { ...estimate, id: order.requestId, createdAt: now().toISOString() };
    },
    keep: async (_tx, _user, colorAnalysis) => ({ colorAnalysis, lastSeasonAt: now() }),
  });
}

async function paidAnalysis(db: Db, { userId, requestId }: Order): Promise<ColorAnalysis> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (user?.colorAnalysis?.id !== requestId) throw idAlreadyUsed();
  return user.colorAnalysis;
}

/** The selfie is erased whatever the outcome. */
export async function analyzeSelfie(services: Services, order: Order, selfieId: string): Promise<ColorAnalysis> {
  const { db, now } = services;
  try {
    return (await buyAnalysis(services, order, selfieId)) ?? (await paidAnalysis(db, order));
  } finally {
    await withUserLock(db, order.userId, (tx) => discardIfUnused(tx, order.userId, selfieId, now()));
    await eraseSoon(services);
  }
}
