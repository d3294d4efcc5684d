import { revokeAppleGrants } from "../auth/appleGrants";
import type { Chore } from "../db/database";
import { describeFailure } from "../http/errors";
import { markStrays } from "../media/strays";
import type { Services } from "../services";
import { sweep } from "./sweep";

const MINUTE_MS = 60_000;
const RETRY_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * 60 * MINUTE_MS;

function repeat({ log }: Services, { pauseMs, run }: Chore): () => Promise<void> {
  const stopping = new AbortController();
  let timer: NodeJS.Timeout;
  let running: Promise<void>;
  function runAndWait(): void {
    const pause = (ms: number): void => void (timer = setTimeout(runAndWait, ms));
    running = run(stopping.signal).then(
      () => pause(pauseMs),
      (error: unknown) => {
        log.error({ failure: describeFailure(error) }, "upkeep failed");
        pause(Math.min(pauseMs, RETRY_MS));
      },
    );
  }
  runAndWait();
  return () => {
    stopping.abort();
    return running.then(() => clearTimeout(timer));
  };
}

/** Starts the server's chores and the database's. Returns a stop, which waits for any in progress. */
export function startChores(services: Services, databaseUpkeep: Chore[]): () => Promise<unknown> {
  const chores: Chore[] = [
    { pauseMs: MINUTE_MS, run: () => sweep(services) },
    { pauseMs: DAY_MS, run: (stopping) => markStrays(services, stopping) },
    ...databaseUpkeep,
  ];
  const { APPLE_PRIVATE_KEY, APPLE_CLIENT_IDS } = services.settings;
  if (APPLE_PRIVATE_KEY) chores.push({ pauseMs: MINUTE_MS, run: () => revokeAppleGrants(services) });
  else if (APPLE_CLIENT_IDS)
    services.log.warn("Set APPLE_PRIVATE_KEY: Apple requires that deletion revokes its sign-in");
  const stops = chores.map((chore) => repeat(services, chore));
  return () => Promise.all(stops.map((stop) => stop()));
}
