import { and, isNull, lte } from "drizzle-orm";
import {
  appleGrants,
  formerAccounts,
  rateCounters,
  referrals,
  reservations,
  sessions,
  signInCodes,
} from "../db/schema";
import { sweepPhotos } from "../media/erasure";
import type { Services } from "../services";

/** Removes whatever has expired. Any number of servers may do so at once. */
export async function sweep(services: Services): Promise<void> {
  const { db, now } = services;
  for (const table of [signInCodes, rateCounters, reservations, sessions, formerAccounts, appleGrants]) {
    await db.delete(table).where(lte(table.expiresAt, now()));
  }
  await db.delete(referrals).where(and(isNull(referrals.inviterId), isNull(referrals.inviteeId)));
  await sweepPhotos(services);
}
