import { randomInt } from "node:crypto";
import { eq } from "drizzle-orm";
import type { Db } from "../db/database";
import { users } from "../db/schema";

/** No look-alikes (0 and O, 1 and I and L), and no vowels to spell words with. */
const ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ";

export async function newReferralCode(db: Db): Promise<string> {
  const code = Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
  return (await db.$count(users, eq(users.referralCode, code))) > 0 ? newReferralCode(db) : code;
}
