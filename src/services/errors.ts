import type { z } from "zod";

/** A failure whose message is written for the user. `status` is set when the server answered. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof AppError ? error.message : "Something went wrong. Try again.";

export const hasCode = (error: unknown, ...codes: string[]): boolean =>
  error instanceof AppError && codes.includes(error.code);

export const hasStatus = (error: unknown, ...statuses: number[]): boolean =>
  error instanceof AppError && error.status !== undefined && statuses.includes(error.status);

export const isUnreachable = (error: unknown): boolean => hasCode(error, "offline", "timeout");

/** The server may have done the work all the same: the answer was lost, garbled, or a proxy's own. */
export const mayHaveArrived = (error: unknown): boolean =>
  isUnreachable(error) || hasCode(error, "bad_reply", "server_error", "database_unavailable");

/** For a call's `catch`, where it is no failure that the thing is not there. */
export function ignoreNotFound(error: unknown): undefined {
  if (!hasStatus(error, 404)) throw error;
}

/** The server could not use the photo, so only another photo will help. */
export const isPhotoRefusal = (error: unknown): boolean => hasStatus(error, 413, 415, 422);

/** Checks typed input against the contract's rule, and throws that rule's own message. */
export function validated<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new AppError("invalid_input", result.error.issues[0]?.message ?? "Check what you typed.");
}
