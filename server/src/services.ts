import type { FastifyBaseLogger } from "fastify";
import type { Keys } from "./auth/keys";
import type { SendCode } from "./auth/mailer";
import type { ProviderKeys } from "./auth/providers";
import type { Db } from "./db/database";
import type { PhotoStore } from "./media/photoStore";
import type { StylistQueue } from "./reviews/queue";
import type { Settings } from "./settings";
import type { Stylist } from "./stylist/stylist";

/** What the features share. None of it holds a user's state, so any number of servers can run side by side. */
export type Services = {
  settings: Settings;
  db: Db;
  photoStore: PhotoStore;
  stylist: Stylist;
  enqueue: StylistQueue;
  /** How long a request may spend on the stylist's work. */
  deadlineMs: number;
  keys: Keys;
  providerKeys: ProviderKeys;
  /** Where Apple trades and revokes tokens. */
  appleUrl: string;
  sendCode: SendCode;
  now(): Date;
  log: FastifyBaseLogger;
};
