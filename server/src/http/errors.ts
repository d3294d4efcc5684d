import type { ErrorBody } from "@outfit-rating/contract";
import { DrizzleQueryError } from "drizzle-orm";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { PhotoRefusal, type RefusalCode } from "../photos/refusal";

/** An answer that the API means to give, with a message that a person can act on. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: { retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message);
  }
}

export const signedOut = (): ApiError => new ApiError(401, "unauthorized", "Please sign in again.");

const REFUSAL_STATUS: Partial<Record<RefusalCode, number>> = {
  file_too_large: 413,
  too_many_pixels: 413,
  unsupported_format: 415,
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;

  if (error instanceof PhotoRefusal) {
    return new ApiError(REFUSAL_STATUS[error.code] ?? 422, error.code, error.message);
  }
  if (error.validation) {
    const problems = error.validation.map(({ instancePath, message = "" }) =>
      // The contract's own messages are whole sentences. The rest need their field's name.
      message.endsWith(".") ? message : `${instancePath.slice(1) || error.validationContext}: ${message}.`,
    );
    return new ApiError(400, "invalid_request", problems.join(" "));
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(error.statusCode, "invalid_request", error.message);
  }
  return new ApiError(500, "server_error", "Something went wrong on our side. Please try again.", { cause: error });
}

/** Only the stack: other fields, and a failed query's own message, carry the values involved. */
export function describeFailure(error: unknown): string {
  const failure = error instanceof DrizzleQueryError ? error.cause : error;
  const stack = (failure instanceof Error && failure.stack) || String(failure);
  // A mail server's refusal quotes the address.
  return stack.replace(/[^\s<>"]+@[^\s<>"/]+\.[a-z]+/gi, "[address]");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, details } = toApiError(error);
  if (details.cause) request.log.error({ failure: describeFailure(details.cause) }, code);
  if (details.retryAfterSeconds) reply.header("retry-after", details.retryAfterSeconds);
  reply.status(status).send({ code, message } satisfies ErrorBody);
}
