import type { UserRow } from "../db/schema";
import type { Settings } from "../settings";

/** Anyone can make a demo purchase, so it counts only on a server in demo mode. */
export const hasPremium = ({ demo }: Settings, { demoPurchase }: UserRow): boolean => demo && demoPurchase;

export type SignedInUser = UserRow & { isPremium: boolean };
