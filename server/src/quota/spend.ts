import { setTimeout as sleep } from "node:timers/promises";
import { FAIR_USE_CHECKS_PER_DAY, FREE_CHECKS_PER_DAY } from "@outfit-rating/contract";
import { and, eq, gt } from "drizzle-orm";
import { later } from "../calendar";
import { theRow, type Db } from "../db/database";
import { charges, reservations, type UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { hasPremium } from "../users/premium";
import { updateUser, withUserLock } from "../users/users";
import { referralStanding } from "./bonus";
import { checksLeftOf, countCheck, dayAt, type QuotaDay } from "./day";
import type { Order } from "./order";

/** How long a dead server's reservation can hold a user up. One that lapses early costs only wasted work. */
const RESERVATION_SECONDS = 10;
const WAIT_MS = 200;

type Purchase<Product> = {
  /** Throws if this user may not have it now, quota aside. */
  allow?(user: UserRow): void;
  /** The slow part. It runs outside any transaction. */
  make(): Promise<Product>;
  /** Runs in the transaction that charges, so both happen or neither does. Returns its changes to the user. */
  keep(tx: Db, user: UserRow, product: Product): Promise<Partial<UserRow>>;
};

const isPaid = async (tx: Db, { userId, requestId }: Order): Promise<boolean> =>
  (await tx.$count(charges, and(eq(charges.userId, userId), eq(charges.requestId, requestId)))) > 0;

/** How many checks the user could still spend today, and whether the next is a bonus one. Throws when there is none. */
async function requireChecks(
  { now, settings }: Services,
  tx: Db,
  user: UserRow,
  today: QuotaDay,
): Promise<{ available: number; fromBonus: boolean }> {
  const underCap = checksLeftOf(FAIR_USE_CHECKS_PER_DAY, today);
  if (underCap === 0) {
    throw new ApiError(
      429,
      "fair_use_cap",
      `That's ${FAIR_USE_CHECKS_PER_DAY} checks today. There are more tomorrow.`,
      {
        retryAfterSeconds: Math.ceil((today.dayEndsAt.getTime() - now().getTime()) / 1000),
      },
    );
  }
  if (hasPremium(settings, user)) return { available: underCap, fromBonus: false };
  const free = checksLeftOf(FREE_CHECKS_PER_DAY, today);
  const owned = free + (await referralStanding(tx, user)).bonusChecks;
  if (owned > 0) return { available: Math.min(owned, underCap), fromBonus: free === 0 };
  throw new ApiError(402, "quota_exhausted", "You've used today's checks. Go premium, or invite a friend for more.");
}

/**
 * Returns the reservation's id, or null if the request is already paid for. While the same request or the user's
 * last checks are in other hands it waits, since those may yet fail and leave the check unspent.
 */
async function reserve(services: Services, order: Order, { allow }: Purchase<unknown>): Promise<string | null> {
  const { db, now } = services;
  const { userId, requestId, zone, signal } = order;
  for (;;) {
    signal.throwIfAborted();
    const outcome = await withUserLock(db, userId, async (tx, user) => {
      if (await isPaid(tx, order)) return { id: null };
      allow?.(user);
      const { available } = await requireChecks(services, tx, user, dayAt(user, now(), zone));
      const held = await tx
        .select()
        .from(reservations)
        .where(and(eq(reservations.userId, userId), gt(reservations.expiresAt, now())));
      if (held.length >= available || held.some((other) => other.requestId === requestId)) return "wait";
      const expiresAt = later(now(), { seconds: RESERVATION_SECONDS });
      return theRow(await tx.insert(reservations).values({ userId, requestId, expiresAt }).returning());
    });
    if (outcome !== "wait") return outcome.id;
    await sleep(WAIT_MS);
  }
}

/** Checks everything again under the lock, so the quota is exact even if the reservation has lapsed. */
async function charge(
  services: Services,
  tx: Db,
  user: UserRow,
  { requestId, zone }: Order,
): Promise<Partial<UserRow>> {
  const now = services.now();
  const today = dayAt(user, now, zone);
  const { fromBonus } = await requireChecks(services, tx, user, today);
  await tx.insert(charges).values({ userId: user.id, requestId });
  return { ...countCheck(today, now), bonusSpent: user.bonusSpent + Number(fromBonus) };
}

/** Reserves a check, makes the product, then charges for it and keeps it. Gives null for a request already paid for. */
export async function spendCheck<Product>(
  services: Services,
  order: Order,
  purchase: Purchase<Product>,
): Promise<Product | null> {
  const { db } = services;
  await countUse(services, "stylingByUser", order.userId);
  const reservationId = await reserve(services, order, purchase);
  if (reservationId === null) return null;
  const release = (from: Db): Promise<unknown> => from.delete(reservations).where(eq(reservations.id, reservationId));
  try {
    const product = await purchase.make();
    return await withUserLock(db, order.userId, async (tx, user) => {
      await release(tx);
      if (await isPaid(tx, order)) return null;
      purchase.allow?.(user);
      const charged = await charge(services, tx, user, order);
      await updateUser(tx, user.id, { ...charged, ...(await purchase.keep(tx, user, product)) });
      order.signal.throwIfAborted();
      return product;
    });
  } catch (error) {
    // If the database is what failed, the reservation lapses by itself.
    await release(db).catch(() => {});
    throw error;
  }
}
