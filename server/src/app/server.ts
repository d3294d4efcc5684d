import { CHECK_TIMEOUT_MS } from "@outfit-rating/contract";
import { loadKeys } from "../auth/keys";
import { createMailer } from "../auth/mailer";
import { APPLE_URL, publishedProviderKeys } from "../auth/providers";
import type { Database } from "../db/database";
import { createPhotoStore } from "../media/photoStore";
import { createStylistQueue } from "../reviews/queue";
import type { Services } from "../services";
import type { Settings } from "../settings";
import { addRoutes, createApi } from "./api";
import { startChores } from "./chores";
import { serveWeb } from "./web";

/** Ends before the app stops waiting, so that a check it has given up on is never charged. */
const DEADLINE_MS = CHECK_TIMEOUT_MS - 5000;

export type ServerOptions = Pick<Services, "settings" | "stylist"> &
  Partial<Pick<Services, "now" | "sendCode" | "providerKeys" | "appleUrl" | "deadlineMs">> & { webDir?: string };

export type RunningServer = {
  url: string;
  services: Services;
  /** Stops taking requests, finishes those under way, and closes the database. */
  close(): Promise<void>;
};

const openDatabase = async ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> =>
  DATABASE_URL
    ? (await import("../db/postgres")).openPostgres(DATABASE_URL)
    : (await import("../db/embedded")).openEmbedded(DATA_DIR);

export async function startServer({ webDir, ...given }: ServerOptions): Promise<RunningServer> {
  const { settings, stylist } = given;
  const api = createApi(settings);
  const database = await openDatabase(settings);
  try {
    const services: Services = {
      settings,
      stylist,
      db: database.db,
      photoStore: createPhotoStore(settings),
      enqueue: createStylistQueue(settings.STYLIST_CONCURRENCY, settings.STYLIST_QUEUE),
      keys: await loadKeys(database.db, settings.AUTH_SECRET),
      log: api.log,
      now: given.now ?? (() => new Date()),
      sendCode: given.sendCode ?? createMailer(settings),
      providerKeys: given.providerKeys ?? publishedProviderKeys(),
      appleUrl: given.appleUrl ?? APPLE_URL,
      deadlineMs: given.deadlineMs ?? DEADLINE_MS,
    };
    addRoutes(api, services);
    serveWeb(api, webDir);
    const url = await api.listen({ host: settings.HOST, port: settings.PORT });

    const stopChores = startChores(services, database.upkeep);
    const close = async (): Promise<void> => {
      await Promise.all([api.close(), stopChores()]);
      await database.close();
    };
    return { url, services, close };
  } catch (error) {
    await database.close();
    throw error;
  }
}
