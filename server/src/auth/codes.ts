import { randomUUID } from "node:crypto";
import { and, eq, gt, isNull, or, sql } from "drizzle-orm";
import { later } from "../calendar";
import { theRow } from "../db/database";
import { signInCodes } from "../db/schema";
import { ApiError } from "../http/errors";
import { countUse, forgetUses, takeBackUse, tryUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { CODE_LIFE_MINUTES } from "./mailer";

// An address has one code at a time, and nothing that a stranger does replaces or voids it. Each client has its own
// small share of the mails and guesses that the address allows, and what it is refused counts against nobody else.

type Asker = { email: string; client: string };

const invalidCode = (message = "That code is wrong or has expired. Try again, or have it sent again."): ApiError =>
  new ApiError(400, "invalid_code", message);

const pairOf = ({ email, client }: Asker): string => `${client} ${email}`;

/** The code follows from the seed and the server's secret, so it can be sent again without being stored. */
const codeOf = ({ keys }: Services, seed: string): string =>
  String(Buffer.from(keys.fingerprint("code", seed), "base64url").readUIntBE(0, 6) % 1_000_000).padStart(6, "0");

/** Gives the address's unused code a fresh life, or makes one. */
async function openCode(services: Services, email: string): Promise<string> {
  const { db, keys, now } = services;
  const { seed, usedBy } = signInCodes;
  const isOpen = and(isNull(usedBy), gt(signInCodes.expiresAt, now()));
  const expiresAt = later(now(), { minutes: CODE_LIFE_MINUTES });
  const rows = await db
    .insert(signInCodes)
    .values({ addressHash: keys.fingerprint("email", email), expiresAt })
    .onConflictDoUpdate({
      target: signInCodes.addressHash,
      set: { seed: sql`case when ${isOpen} then ${seed} else excluded.seed end`, usedBy: null, expiresAt },
    })
    .returning();
  return codeOf(services, theRow(rows).seed);
}

export async function mailCode(services: Services, asker: Asker): Promise<void> {
  const { email, client } = asker;
  const counts = [
    ["dailyCodesByPair", pairOf(asker)],
    ["dailyCodesToAddress", email],
  ] as const;
  await countUse(services, "codesFromClient", client);
  await countUse(services, "codesByPair", pairOf(asker));
  for (const [limit, subject] of counts) await countUse(services, limit, subject);
  await services.sendCode(email, await openCode(services, email)).catch(async (cause: unknown) => {
    // An outage of the mail server must not use up someone's day.
    for (const [limit, subject] of counts) await takeBackUse(services, limit, subject);
    throw new ApiError(502, "mail_failed", "We couldn't send the code. Check the address and try again.", { cause });
  });
  await forgetUses(services, "guessesByPair", pairOf(asker));
}

/**
 * Uses the code up, or throws. It works again only for the same attempt, whose reply may have been lost.
 * A guess is counted before it is compared, so parallel guesses gain nothing.
 */
export async function redeemCode(
  services: Services,
  asker: Asker,
  code: string,
  attemptId: string = randomUUID(),
): Promise<void> {
  const { db, keys, now } = services;
  const usedBy = keys.fingerprint("attempt", attemptId);
  const isUsable = and(
    eq(signInCodes.addressHash, keys.fingerprint("email", asker.email)),
    gt(signInCodes.expiresAt, now()),
    or(isNull(signInCodes.usedBy), eq(signInCodes.usedBy, usedBy)),
  );
  const [open] = await db.select().from(signInCodes).where(isUsable);
  if (!open) throw invalidCode();

  if ((await tryUse(services, "guessesByPair", pairOf(asker))) > 0) {
    throw invalidCode("That's too many wrong tries. Have the code sent again.");
  }
  const counts = [
    ["dailyGuessesByPair", pairOf(asker)],
    ["dailyGuessesAtAddress", asker.email],
  ] as const;
  for (const [limit, subject] of counts) await countUse(services, limit, subject);
  if (code !== codeOf(services, open.seed)) throw invalidCode();

  await forgetUses(services, "guessesByPair", pairOf(asker));
  for (const [limit, subject] of counts) await takeBackUse(services, limit, subject);
  const sameCode = and(isUsable, eq(signInCodes.seed, open.seed));
  const [used] = await db.update(signInCodes).set({ usedBy }).where(sameCode).returning();
  if (!used) throw invalidCode();
}
