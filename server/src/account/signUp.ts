import { REFERRAL_WINDOW_DAYS, type IdentityProvider } from "@outfit-rating/contract";
import { and, eq, inArray, sql } from "drizzle-orm";
import { later } from "../calendar";
import { theRow, type Db } from "../db/database";
import { formerAccounts, identities, users, type UserRow } from "../db/schema";
import { UNSTARTED_DAY } from "../quota/day";
import type { Services } from "../services";
import { newReferralCode } from "./referralCode";

export type Identity = { provider: IdentityProvider; subject: string };

/** What someone has proved: an address, a provider's identity, or both. */
export type Credentials = { email?: string; identity?: Identity };

type Allowance = Omit<typeof formerAccounts.$inferSelect, "fingerprint" | "expiresAt">;

export const allowanceOf = ({ dayEndsAt, dayZone, checksUsed, lastSeasonAt, redeemBy }: Allowance): Allowance => ({
  dayEndsAt,
  dayZone,
  checksUsed,
  lastSeasonAt,
  redeemBy,
});

export const fingerprintsOf = (
  keys: Services["keys"],
  email: string | null | undefined,
  known: Identity[],
): string[] => [
  ...(email ? [keys.fingerprint("email", email)] : []),
  ...known.map(({ provider, subject }) => keys.fingerprint(provider, subject)),
];

async function findUser(tx: Db, { email, identity }: Credentials): Promise<UserRow | undefined> {
  if (identity) {
    const [linked] = await tx
      .select({ user: users })
      .from(identities)
      .innerJoin(users, eq(users.id, identities.userId))
      .where(and(eq(identities.provider, identity.provider), eq(identities.subject, identity.subject)));
    if (linked) return linked.user;
  }
  return email ? (await tx.select().from(users).where(eq(users.email, email)))[0] : undefined;
}

async function createUser(tx: Db, email: string | undefined, fingerprints: string[], now: Date): Promise<UserRow> {
  const [former] = await tx.delete(formerAccounts).where(inArray(formerAccounts.fingerprint, fingerprints)).returning();
  const allowance = former
    ? allowanceOf(former)
    : { ...UNSTARTED_DAY, redeemBy: later(now, { days: REFERRAL_WINDOW_DAYS }) };
  const user = { email, referralCode: await newReferralCode(tx), ...allowance, createdAt: now };
  return theRow(await tx.insert(users).values(user).returning());
}

/** An identity joins the account that has its verified address. */
export function findOrCreateUser({ db, keys, now }: Services, credentials: Credentials): Promise<UserRow> {
  const { email, identity } = credentials;
  const fingerprints = fingerprintsOf(keys, email, identity ? [identity] : []);
  return db.transaction(async (tx) => {
    // Two first sign-ins at once make one account.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${fingerprints[0]}))`);
    const user = (await findUser(tx, credentials)) ?? (await createUser(tx, email, fingerprints, now()));
    if (identity) {
      await tx
        .insert(identities)
        .values({ ...identity, userId: user.id })
        .onConflictDoNothing();
    }
    return user;
  });
}
