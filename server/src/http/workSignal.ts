import type { FastifyReply } from "fastify";
import { ApiError } from "./errors";

/** Aborts when the client hangs up or the deadline passes, with the error to answer as its reason. */
export function workSignal(reply: FastifyReply, deadlineMs: number): AbortSignal {
  const controller = new AbortController();
  const timeout = new ApiError(504, "timeout", "That took too long, and you weren't charged. Please try again.");
  const timer = setTimeout(() => controller.abort(timeout), deadlineMs - reply.elapsedTime);
  const stop = (): void => {
    clearTimeout(timer);
    controller.abort(new ApiError(499, "cancelled", "The request was cancelled."));
  };
  // The request's own close event fires once its body is read, so only the reply's tells of a hang-up.
  if (reply.raw.destroyed) stop();
  else reply.raw.once("close", stop);
  return controller.signal;
}
