import { z } from "zod";
import { DISPLAY_NAME_MAX_LENGTH } from "../limits";
import { countSchema, instantSchema, typedChoice, voiceSchema } from "./primitives";

export const reminderTimeSchema = z
  .string()
  .trim()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Use a 24-hour time such as 08:30.");

// A field with a default may be missing from a user that a device has stored.
export const userSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string().nullable(),
  defaultVoice: voiceSchema,
  reminderTime: reminderTimeSchema.nullable(),
  onboarded: z.boolean(),
  isPremium: z.boolean(),
  checksLeft: countSchema.nullable().describe("Today's free checks left; null for premium"),
  checksResetAt: instantSchema.nullable().default(null).describe("When today's count of checks ends"),
  bonusChecks: countSchema,
  referralCode: z.string().length(8),
  referredBy: z.string().nullable().describe("The code that this user redeemed"),
  referralPaid: z.boolean().default(false).describe("Whether that code has given its bonus"),
  redeemBy: instantSchema.nullable().default(null).describe("The last moment to redeem a code; null once one is"),
  invitesCounted: countSchema,
  publicUrl: z
    .string()
    .nullish()
    .describe("Where links to this server point; null for the address that the client uses"),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z.object({
  displayName: z
    .string()
    .trim()
    .max(DISPLAY_NAME_MAX_LENGTH, `Keep the name to ${DISPLAY_NAME_MAX_LENGTH} characters.`)
    .regex(/^\P{Cc}*$/u, "Keep the name to one line of text.")
    .nullish(),
  defaultVoice: typedChoice(voiceSchema).optional(),
  reminderTime: reminderTimeSchema.nullish(),
  onboarded: z.literal(true).optional(),
});
export type UserChanges = z.infer<typeof userChangesSchema>;

export const redeemRequestSchema = z.object({
  code: z
    .string()
    .max(64)
    .overwrite((code) => code.replace(/\s/g, "").toUpperCase())
    .regex(/^[A-Z\d]{8}$/, "An invite code has 8 characters."),
});

export const receiptRequestSchema = z.object({ receipt: z.string().min(1).max(20_000) });

/** Starts every receipt of the app's local billing. Only a server in demo mode honors these. */
export const LOCAL_RECEIPT_PREFIX = "local:";
