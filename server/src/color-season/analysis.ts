import { COLOR_SEASON_INTERVAL_DAYS, seasonEstimateSchema, type ColorAnalysis } from "@outfit-rating/contract";
import { and, eq, gt } from "drizzle-orm";
import { later } from "../calendar";
import type { Db } from "../db/database";
import { photos, users, type UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { discardIfUnused, eraseSoon } from "../media/erasure";
import { findPhoto, readPhoto } from "../media/photos";
import { PhotoRefusal } from "../photos/refusal";
import { idAlreadyUsed, type Order } from "../quota/order";
import { spendCheck } from "../quota/spend";
import { withOneRetry } from "../reviews/retry";
import type { Services } from "../services";
import { hasPremium } from "../users/premium";
import { withUserLock } from "../users/users";

const RETRY_WINDOW = { minutes: 5 };

/** When a free user's weekly limit ends, or null if an analysis can run now. */
export function nextAnalysisAt({ now, settings }: Services, user: UserRow): Date | null {
  if (hasPremium(settings, user) || !user.lastSeasonAt) return null;
  const at = later(user.lastSeasonAt, { days: COLOR_SEASON_INTERVAL_DAYS });
  return at > now() ? at : null;
}

function buyAnalysis(services: Services, order: Order, selfieId: string): Promise<ColorAnalysis | null> {
  const { db, now, enqueue, stylist } = services;
  return spendCheck(services, order, {
    allow(user) {
      if (!nextAnalysisAt(services, user)) return;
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

async function eraseSelfie(services: Services, userId: string, selfieId: string): Promise<void> {
  await withUserLock(services.db, userId, (tx) => discardIfUnused(tx, userId, selfieId, services.now()));
  await eraseSoon(services);
}

async function holdForRetry({ db, now }: Services, userId: string, selfieId: string): Promise<void> {
  const expiresAt = later(now(), RETRY_WINDOW);
  await db
    .update(photos)
    .set({ expiresAt })
    .where(and(eq(photos.id, selfieId), eq(photos.userId, userId), gt(photos.expiresAt, expiresAt)));
}

const isFinal = (error: unknown): boolean =>
  error instanceof PhotoRefusal || (error instanceof ApiError && error.status < 429);

/** The selfie is erased with the answer. After a failure that is worth a retry, it waits a few minutes for one. */
export async function analyzeSelfie(services: Services, order: Order, selfieId: string): Promise<ColorAnalysis> {
  let dispose = eraseSelfie;
  try {
    return (await buyAnalysis(services, order, selfieId)) ?? (await paidAnalysis(services.db, order));
  } catch (error) {
    if (!isFinal(error)) dispose = holdForRetry;
    throw error;
  } finally {
    await dispose(services, order.userId, selfieId);
  }
}
