import { normalizeIP } from "@fastify/rate-limit";
import { sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import { later } from "../calendar";
import { theRow } from "../db/database";
import { rateCounters } from "../db/schema";
import { ApiError } from "../http/errors";
import type { Services } from "../services";

export const RATE_LIMITS = {
  codesToAddress: { most: 5, minutes: 15 },
  dailyCodesToAddress: { most: 20, minutes: 24 * 60 },
  codesFromClient: { most: 60, minutes: 60 },
  signInsFromClient: { most: 200, minutes: 60 },
  uploadsByUser: { most: 240, minutes: 60 },
  stylingByUser: { most: 240, minutes: 60 },
  redeemsByUser: { most: 20, minutes: 60 },
};

/** One IPv4 address, or one IPv6 /64, since a household holds a whole one. */
export const clientOf = (request: FastifyRequest): string => normalizeIP(request.ip);

/** Counts one use, and throws 429 past the limit. The count is in the database, so all servers share it. */
export async function countUse(
  { db, keys, now, settings }: Services,
  limit: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { most, minutes } = RATE_LIMITS[limit];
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
  if (hits <= most * settings.RATE_LIMIT_SCALE) return;

  const retryAfterSeconds = Math.ceil((expiresAt.getTime() - at.getTime()) / 1000);
  const message = `That's too many tries. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
  throw new ApiError(429, "rate_limited", message, { retryAfterSeconds });
}
