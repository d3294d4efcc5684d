import { userSchema, type User } from "@outfit-rating/contract";
import type { UserRow } from "../db/schema";
import { referralStanding } from "../quota/bonus";
import { dailyChecksLeft } from "../quota/day";
import type { Services } from "../services";

/** Parsing leaves out the columns that are the server's own business. */
export async function presentUser({ db, now }: Services, user: UserRow): Promise<User> {
  return userSchema.parse({
    ...user,
    ...(await referralStanding(db, user)),
    checksLeft: user.isPremium ? null : dailyChecksLeft(user, now()),
    createdAt: user.createdAt.toISOString(),
  });
}
