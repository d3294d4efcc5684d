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
import { describeFailure } from "../http/errors";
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

/** Runs the chore now, and again after each pause. Returns a stop, which waits for a run in progress. */
export function repeat({ log }: Services, pauseMs: number, chore: () => Promise<unknown>): () => Promise<void> {
  let timer: NodeJS.Timeout;
  let running: Promise<void>;
  const run = (): void => {
    running = chore()
      .catch((error: unknown) => log.error({ failure: describeFailure(error) }, "upkeep failed"))
      .then(() => void (timer = setTimeout(run, pauseMs)));
  };
  run();
  return () => running.then(() => clearTimeout(timer));
}
