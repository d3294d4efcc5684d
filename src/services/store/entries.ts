import {
  challengeSchema,
  checkSchema,
  colorSeasonStatusSchema,
  inviteSchema,
  receiptRequestSchema,
  sessionSchema,
  statsSchema,
  userSchema,
} from "@outfit-rating/contract";
import type { Check } from "@outfit-rating/contract";
import { z } from "zod";
import { shareChoicesSchema } from "../sharing/card";
import { stickerSchema } from "../sharing/stickers";
import type { Entry } from "./localStore";

const tokensSchema = sessionSchema.omit({ user: true });
export type Tokens = z.infer<typeof tokensSchema>;

const openOrderSchema = z.object({
  id: z.uuid(),
  kind: z.enum(["check", "comparison", "colorSeason"]),
  contents: z.string(),
  sentAt: z.number(),
});
export type OpenOrder = z.infer<typeof openOrderSchema>;

/** What the device keeps besides checks. A released key keeps its meaning: see "The device's store" in docs/app.md. */
export const entries = {
  tokens: { key: "tokens", schema: tokensSchema },
  signIn: { key: "sign-in", schema: z.object({ email: z.string(), attemptId: z.uuid() }) },
  me: { key: "me", schema: userSchema },
  stats: { key: "stats", schema: statsSchema },
  challenge: { key: "challenge", schema: challengeSchema },
  shareChoices: { key: "shareChoices", schema: shareChoicesSchema },
  stickers: { key: "stickers", schema: z.array(z.object({ imageUrl: z.string(), stickers: z.array(stickerSchema) })) },
  invite: { key: "invite", schema: inviteSchema },
  colorSeason: { key: "color-season", schema: colorSeasonStatusSchema },
  localPurchase: { key: "local-purchase", schema: receiptRequestSchema },
  openOrders: { key: "open-orders", schema: z.array(openOrderSchema) },
  resultsSinceAd: { key: "results-since-ad", schema: z.array(z.string()) },
} satisfies Record<string, Entry<unknown>>;

export const CHECK_KEY_PREFIX = "check/";
export const checkEntry = (id: string): Entry<Check> => ({ key: CHECK_KEY_PREFIX + id, schema: checkSchema });
