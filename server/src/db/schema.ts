import {
  EMPTY_TALLY,
  type ColorAnalysis,
  type Comparison,
  type Correction,
  type EarlierCheck,
  type IdentityProvider,
  type Occasion,
  type Review,
  type Tally,
  type Voice,
} from "@outfit-rating/contract";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";

// Documents are `json`, not `jsonb`, so they come back exactly as written, key order included.

const instant = () => timestamp({ withTimezone: true, precision: 3 });
const userKey = (): AnyPgColumn => users.id;
const owner = () => uuid().notNull().references(userKey, { onDelete: "cascade" });
const formerOwner = () => uuid().references(userKey, { onDelete: "set null" });
const corrections = () => json().$type<Correction[]>().notNull().default([]);
const photo = () =>
  uuid()
    .notNull()
    .references(() => photos.id);

/** What a person has used up. It outlives a deleted account for a while, so signing up again resets nothing. */
const allowanceColumns = () => ({
  dayEndsAt: instant().notNull(),
  dayZone: text().notNull(),
  checksUsed: integer().notNull(),
  lastCheckAt: instant()
    .notNull()
    .default(sql`'epoch'`),
  /** When a change of zone last brought a reset closer. */
  shortDayAt: instant(),
  lastSeasonAt: instant(),
  /** Null once a code is redeemed. */
  redeemBy: instant(),
});

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().unique(),
    /** The same for all addresses that reach one inbox. */
    mailbox: text(),
    displayName: text(),
    defaultVoice: text().$type<Voice>().notNull().default("balanced"),
    reminderTime: text(),
    onboarded: boolean().notNull().default(false),
    /** Ask `hasPremium` whether it counts. */
    demoPurchase: boolean("is_premium").notNull().default(false),
    referralCode: text().notNull().unique("users_referral_code_unique"),
    referredBy: text(),
    bonusSpent: integer().notNull().default(0),
    ...allowanceColumns(),
    tally: json()
      .$type<Tally>()
      .notNull()
      .$default(() => EMPTY_TALLY),
    colorAnalysis: json().$type<ColorAnalysis>(),
    createdAt: instant().notNull(),
  },
  (table) => [index("users_by_mailbox").on(table.mailbox)],
);
export type UserRow = typeof users.$inferSelect;

export const formerAccounts = pgTable("former_accounts", {
  fingerprint: text().primaryKey(),
  ...allowanceColumns(),
  expiresAt: instant().notNull(),
});

export const identities = pgTable(
  "identities",
  { provider: text().$type<IdentityProvider>().notNull(), subject: text().notNull(), userId: owner() },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index("identities_by_user").on(table.userId)],
);

export const appleGrants = pgTable(
  "apple_grants",
  {
    key: text().primaryKey(),
    /** Null once the token is to be revoked. */
    userId: formerOwner(),
    clientId: text().notNull(),
    token: text().notNull(),
    expiresAt: instant(),
  },
  (table) => [index("apple_grants_by_user").on(table.userId)],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    /** How many times the refresh token has rotated. */
    generation: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (table) => [index("sessions_by_user").on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  addressHash: text().primaryKey(),
  seed: uuid().notNull().defaultRandom(),
  /** A keyed hash of the attempt that used the code. */
  usedBy: text(),
  expiresAt: instant().notNull(),
});

export const rateCounters = pgTable("rate_counters", {
  key: text().primaryKey(),
  hits: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const demoSecrets = pgTable("demo_secrets", { name: text().primaryKey(), value: text().notNull() });

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null while the files are being written, and once they are to be erased. */
    userId: formerOwner(),
    digest: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** A cache of the latest look at it, which other models may have made. */
    observation: json(),
    /** Null while a check or a comparison uses the photo. */
    expiresAt: instant(),
  },
  (table) => [
    index("photos_by_digest").on(table.userId, table.digest),
    index("photos_by_expiry")
      .on(table.expiresAt)
      .where(sql`${table.expiresAt} is not null`),
  ],
);
export type PhotoRow = typeof photos.$inferSelect;

export const checks = pgTable(
  "checks",
  {
    userId: owner(),
    id: uuid().notNull(),
    photoId: photo(),
    occasion: text().$type<Occasion>().notNull(),
    totalScore: integer().notNull(),
    /** What the models saw. Null for a check of release 0.1.0, until its photo is looked at again. */
    observation: json(),
    corrections: corrections(),
    declined: corrections(),
    /** Holds the chosen occasion, plan and voice. The rest is made from those and the three columns above. */
    review: json().$type<Review>().notNull(),
    /** The check that this one follows. Both are cleared when that is deleted. */
    beforeId: uuid(),
    before: json().$type<EarlierCheck>(),
    challengeId: text(),
    challengePassed: boolean().notNull().default(false),
    favorite: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index("checks_by_date").on(table.userId, table.createdAt, table.id),
    index("checks_by_score").on(table.userId, table.totalScore, table.createdAt, table.id),
    index("checks_by_occasion").on(table.userId, table.occasion, table.createdAt, table.id),
    index("checks_by_occasion_score").on(table.userId, table.occasion, table.totalScore, table.createdAt, table.id),
    index("checks_by_favorite_score")
      .on(table.userId, table.totalScore, table.createdAt, table.id)
      .where(sql`${table.favorite}`),
    index("checks_by_favorite")
      .on(table.userId, table.createdAt, table.id)
      .where(sql`${table.favorite}`),
    index("checks_by_photo").on(table.photoId),
    index("checks_by_before")
      .on(table.userId, table.beforeId)
      .where(sql`${table.beforeId} is not null`),
  ],
);
export type CheckRow = typeof checks.$inferSelect;

export const comparisons = pgTable(
  "comparisons",
  {
    userId: owner(),
    id: uuid().notNull(),
    photoIdA: photo(),
    photoIdB: photo(),
    /** Null for a side that was a new photo, or that release 0.1.0 stored. */
    checkIdA: uuid(),
    checkIdB: uuid(),
    result: json().$type<Comparison>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index("comparisons_by_date").on(table.userId, table.createdAt, table.id),
    index("comparisons_by_photo_a").on(table.photoIdA),
    index("comparisons_by_photo_b").on(table.photoIdB),
  ],
);

/** A check held for work in progress. It is not a charge: if its server dies, it simply lapses. */
export const reservations = pgTable(
  "reservations",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    requestId: uuid().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("reservations_by_user").on(table.userId)],
);

/** The requests already paid for, so that none is charged twice. */
export const charges = pgTable("charges", { userId: owner(), requestId: uuid().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.requestId] }),
]);

/** Either side keeps its reward when the other leaves. */
export const referrals = pgTable(
  "referrals",
  {
    id: uuid().primaryKey().defaultRandom(),
    inviterId: formerOwner(),
    inviteeId: formerOwner().unique("referrals_invitee_unique"),
    rewardedAt: instant(),
    /** The inviter had reached the monthly ceiling, so only the invitee was paid. */
    overCeiling: boolean().notNull().default(false),
  },
  (table) => [index("referrals_by_inviter").on(table.inviterId)],
);
