import { FREE_CHECKS_PER_DAY, userSchema, type User } from "@outfit-rating/contract";
import type { FastifyRequest } from "fastify";
import type { UserRow } from "../db/schema";
import { zoneOf } from "../http/api";
import { referralStanding } from "../quota/bonus";
import { checksLeftOf, dayAt } from "../quota/day";
import type { Services } from "../services";
import { hasPremium } from "../users/premium";
import { readableAddress } from "./address";

/** Parsing leaves out the columns that are the server's own business. */
export async function presentUser(
  { db, now, settings }: Services,
  request: FastifyRequest,
  user: UserRow,
): Promise<User> {
  const today = dayAt(user, now(), zoneOf(request));
  const isPremium = hasPremium(settings, user);
  return userSchema.parse({
    ...user,
    ...(await referralStanding(db, user)),
    email: user.email && readableAddress(user.email),
    isPremium,
    checksLeft: isPremium ? null : checksLeftOf(FREE_CHECKS_PER_DAY, today),
    checksResetAt: today.dayEndsAt.toISOString(),
    redeemBy: user.redeemBy?.toISOString() ?? null,
    publicUrl: settings.PUBLIC_URL ?? null,
    createdAt: user.createdAt.toISOString(),
  });
}
