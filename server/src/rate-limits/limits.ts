import { normalizeIP } from "@fastify/rate-limit";
import { and, eq, gt, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { later } from "../calendar";
import { theRow } from "../db/database";
import { rateCounters } from "../db/schema";
import { ApiError } from "../http/errors";
import type { Services } from "../services";

/** RATE_LIMIT_SCALE leaves a `fixed` limit alone. */
type Limit = { most: number; minutes: number; fixed?: true };

const DAY = 24 * 60;

/** A pair is one client at one address. Its share is a fifth of the address's, so it cannot lock anyone else out. */
export const RATE_LIMITS = {
  codesByPair: { most: 5, minutes: 15 },
  dailyCodesByPair: { most: 20, minutes: DAY },
  dailyCodesToAddress: { most: 100, minutes: DAY },
  guessesByPair: { most: 5, minutes: 10, fixed: true },
  dailyGuessesByPair: { most: 20, minutes: DAY, fixed: true },
  dailyGuessesAtAddress: { most: 100, minutes: DAY, fixed: true },
  codesFromClient: { most: 60, minutes: 60 },
  signInsFromClient: { most: 200, minutes: 60 },
  uploadsByUser: { most: 240, minutes: 60 },
  stylingByUser: { most: 240, minutes: 60 },
  redeemsByUser: { most: 20, minutes: 60 },
} satisfies Record<string, Limit>;

type LimitName = keyof typeof RATE_LIMITS;

/** One IPv4 address, or one IPv6 /64, since a household holds a whole one. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** Counts one use in the database, which all servers share. Gives the seconds to wait: 0 within the limit. */
export async function tryUse(
  { db, keys, now, settings }: Services,
  limit: LimitName,
  subject: string,
): Promise<number> {
  const { most, minutes, fixed }: Limit = RATE_LIMITS[limit];
  const at = now();
  const lapsed = sql`${rateCounters.expiresAt} <= ${at.toISOString()}`;
  const rows = await db
    .insert(rateCounters)
    .values({ key: keys.fingerprint(limit, subject), hits: 1, expiresAt: later(at, { minutes }) })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        hits: sql`case when ${lapsed} then 1 else ${rateCounters.hits} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${rateCounters.expiresAt} end`,
      },
    })
    .returning();
  const { hits, expiresAt } = theRow(rows);
  const isAllowed = hits <= most * (fixed ? 1 : settings.RATE_LIMIT_SCALE);
  return isAllowed ? 0 : Math.ceil((expiresAt.getTime() - at.getTime()) / 1000);
}

/** Counts one use, and throws 429 past the limit. */
export async function countUse(services: Services, limit: LimitName, subject: string): Promise<void> {
  const retryAfterSeconds = await tryUse(services, limit, subject);
  if (retryAfterSeconds === 0) return;
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  throw new ApiError(429, "rate_limited", `That's too many tries. Try again in ${wait}.`, { retryAfterSeconds });
}

export async function takeBackUse({ db, keys }: Services, limit: LimitName, subject: string): Promise<void> {
  await db
    .update(rateCounters)
    .set({ hits: sql`${rateCounters.hits} - 1` })
    .where(and(eq(rateCounters.key, keys.fingerprint(limit, subject)), gt(rateCounters.hits, 0)));
}

export async function forgetUses({ db, keys }: Services, limit: LimitName, subject: string): Promise<void> {
  await db.delete(rateCounters).where(eq(rateCounters.key, keys.fingerprint(limit, subject)));
}
