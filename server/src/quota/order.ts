import { randomUUID } from "node:crypto";
import type { FastifyReply } from "fastify";
import { zoneOf } from "../http/api";
import { ApiError } from "../http/errors";
import { workSignal } from "../http/workSignal";
import type { Services } from "../services";

/** A request for something that costs one check. Its id is also the id of what it makes. */
export type Order = { userId: string; requestId: string; zone: string; signal: AbortSignal };

export const orderFrom = ({ deadlineMs }: Services, reply: FastifyReply, id: string = randomUUID()): Order => ({
  userId: reply.request.user.id,
  requestId: id.toLowerCase(),
  zone: zoneOf(reply.request),
  signal: workSignal(reply, deadlineMs),
});

/** The request is paid for, but what it made is gone or was of another kind. */
export const idAlreadyUsed = (): ApiError =>
  new ApiError(409, "id_already_used", "That request was already used for something else. Please start again.");
