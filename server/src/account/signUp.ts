import { REFERRAL_WINDOW_DAYS, type IdentityProvider } from "@outfit-rating/contract";
import { and, eq, inArray, sql } from "drizzle-orm";
import { later } from "../calendar";
import { theRow, type Db } from "../db/database";
import { formerAccounts, identities, users, type UserRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { UNSTARTED_DAY } from "../quota/day";
import type { Services } from "../services";
import { mailboxOf } from "./address";
import { newReferralCode } from "./referralCode";

export type Identity = { provider: IdentityProvider; subject: string };

/** What someone has proved: an address, a provider's identity, or both. */
export type Credentials = {
  email?: string;
  identity?: Identity;
  /** An address that the provider names but cannot vouch for. It opens no account. */
  claimedEmail?: string;
};

type Allowance = Omit<typeof formerAccounts.$inferSelect, "fingerprint" | "expiresAt">;

export function allowanceOf(holder: Allowance): Allowance {
  const { dayEndsAt, dayZone, checksUsed, lastCheckAt, shortDayAt, lastSeasonAt, redeemBy } = holder;
  return { dayEndsAt, dayZone, checksUsed, lastCheckAt, shortDayAt, lastSeasonAt, redeemBy };
}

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

async function createUser(
  tx: Db,
  { email, claimedEmail }: Credentials,
  fingerprints: string[],
  now: Date,
): Promise<UserRow> {
  // A second account would look as if the first one's history were lost.
  if (claimedEmail && (await findUser(tx, { email: claimedEmail }))) {
    throw new ApiError(409, "use_email_code", "That address already has an account. Sign in with an e-mail code.");
  }
  const [former] = await tx.delete(formerAccounts).where(inArray(formerAccounts.fingerprint, fingerprints)).returning();
  const allowance = former
    ? allowanceOf(former)
    : { ...UNSTARTED_DAY, redeemBy: later(now, { days: REFERRAL_WINDOW_DAYS }) };
  const address = email ?? claimedEmail;
  const mailbox = address && mailboxOf(address);
  const user = { email, mailbox, referralCode: await newReferralCode(tx), ...allowance, createdAt: now };
  return theRow(await tx.insert(users).values(user).returning());
}

/** An identity joins the account that has the address that its provider vouches for. */
export function findOrCreateUser({ db, keys, now }: Services, credentials: Credentials): Promise<UserRow> {
  const { email, identity } = credentials;
  const fingerprints = fingerprintsOf(keys, email, identity ? [identity] : []);
  return db.transaction(async (tx) => {
    // Two first sign-ins at once make one account.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${fingerprints[0]}))`);
    const user = (await findUser(tx, credentials)) ?? (await createUser(tx, credentials, fingerprints, now()));
    if (identity) {
      await tx
        .insert(identities)
        .values({ ...identity, userId: user.id })
        .onConflictDoNothing();
    }
    return user;
  });
}
