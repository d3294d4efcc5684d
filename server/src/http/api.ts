import { errorBodySchema, TIME_ZONE_HEADER } from "@outfit-rating/contract";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { IANAZone } from "luxon";
import { z } from "zod";
import { ApiError } from "./errors";

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const replies = <Body extends z.ZodType>(body: Body): { 200: Body; default: typeof errorBodySchema } => ({
  200: body,
  default: errorBodySchema,
});

export const NO_CONTENT = { 204: z.undefined().describe("Done"), default: errorBodySchema };

export const idParams = z.object({ id: z.uuid() });

export function zoneOf(request: FastifyRequest): string {
  // Lowercase keeps Luxon's cache, which is keyed by spelling, to one entry a zone.
  const zone = String(request.headers[TIME_ZONE_HEADER] || "UTC").toLowerCase();
  if (IANAZone.isValidZone(zone)) return zone;
  throw new ApiError(400, "invalid_time_zone", "X-Time-Zone must be an IANA zone such as Europe/Paris.");
}
