import { randomInt } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { later } from "../calendar";
import { signInCodes } from "../db/schema";
import { ApiError } from "../http/errors";
import type { Services } from "../services";
import { CODE_LIFE_MINUTES } from "./mailer";

export const GUESSES_PER_CODE = 5;

/** Sends a new code, which replaces any earlier one. */
export async function issueCode({ db, keys, now, sendCode }: Services, email: string): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const fresh = {
    codeHash: keys.fingerprint("code", email, code),
    guesses: 0,
    expiresAt: later(now(), { minutes: CODE_LIFE_MINUTES }),
  };
  await db
    .insert(signInCodes)
    .values({ addressHash: keys.fingerprint("email", email), ...fresh })
    .onConflictDoUpdate({ target: signInCodes.addressHash, set: fresh });
  await sendCode(email, code).catch((cause: unknown) => {
    throw new ApiError(502, "mail_failed", "We couldn't send the code. Check the address and try again.", { cause });
  });
}

/** Uses the code up, or throws. A guess is counted before it is compared, so parallel guesses gain nothing. */
export async function redeemCode({ db, keys, now }: Services, email: string, code: string): Promise<void> {
  const ofAddress = eq(signInCodes.addressHash, keys.fingerprint("email", email));
  const matches = and(ofAddress, eq(signInCodes.codeHash, keys.fingerprint("code", email, code)));
  const [open] = await db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(and(ofAddress, lt(signInCodes.guesses, GUESSES_PER_CODE), gt(signInCodes.expiresAt, now())))
    .returning();
  const [used] = open ? await db.delete(signInCodes).where(matches).returning() : [];
  if (!used) throw new ApiError(400, "invalid_code", "That code is wrong or has expired. Try again, or get a new one.");
}
