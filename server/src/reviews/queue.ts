import PQueue from "p-queue";
import { ApiError } from "../http/errors";

const RETRY_AFTER_SECONDS = 5;

export type StylistQueue = <Result>(job: () => Promise<Result>, signal: AbortSignal) => Promise<Result>;

/** Runs `concurrency` jobs at once, lets `capacity` more wait, and refuses the rest. An aborted job stops waiting. */
export function createStylistQueue(concurrency: number, capacity: number): StylistQueue {
  const queue = new PQueue({ concurrency });
  return (job, signal) =>
    new Promise((resolve, reject) => {
      signal.throwIfAborted();
      if (queue.size >= capacity) {
        const message = "The stylist is busy, and you weren't charged. Try again in a few seconds.";
        throw new ApiError(503, "busy", message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
      }
      // A model cannot be stopped mid-run, so a job that has started keeps its place until it really ends.
      const waiting = new AbortController();
      let started = false;
      signal.addEventListener("abort", () => (started ? reject(signal.reason) : waiting.abort(signal.reason)));
      const start = (): ReturnType<typeof job> => {
        started = true;
        return job();
      };
      queue.add(start, { signal: waiting.signal }).then(resolve, reject);
    });
}
