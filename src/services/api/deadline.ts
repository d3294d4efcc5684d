import { AppError } from "../errors";

/**
 * Aborts `work` after `ms` or when one of `cancels` fires, and rejects at once with `timeout` or `cancelled`.
 * It does not wait for `work` to notice, since a native call may never settle.
 */
export async function withDeadline<Result>(
  ms: number,
  cancels: (AbortSignal | undefined)[],
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ms);
  const signal = AbortSignal.any([deadline.signal, ...cancels.filter((cancel) => cancel !== undefined)]);
  let onAbort = (): void => undefined;
  const aborted = new Promise<never>((_, reject) => signal.addEventListener("abort", (onAbort = reject)));
  try {
    if (!signal.aborted) return await Promise.race([aborted, work(signal)]);
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", onAbort);
  }
  throw deadline.signal.aborted
    ? new AppError("timeout", "The server took too long to answer. Check your connection and try again.")
    : new AppError("cancelled", "Canceled.");
}
