import { AppError } from "../errors";

/** Aborts `work` after `ms` or when one of `cancels` fires, and then rejects with `timeout` or `cancelled`. */
export async function withDeadline<Result>(
  ms: number,
  cancels: (AbortSignal | undefined)[],
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), ms);
  const signal = AbortSignal.any([deadline.signal, ...cancels.filter((cancel) => cancel !== undefined)]);
  try {
    const result = await work(signal);
    if (!signal.aborted) return result;
  } catch (error) {
    if (!signal.aborted) throw error;
  } finally {
    clearTimeout(timer);
  }
  throw deadline.signal.aborted
    ? new AppError("timeout", "The server took too long to answer. Check your connection and try again.")
    : new AppError("cancelled", "Canceled.");
}
