import { errorBodySchema, TIME_ZONE_HEADER, UTC_OFFSET_HEADER } from "@outfit-rating/contract";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import { FixedOffsetZone, IANAZone } from "luxon";
import { z } from "zod";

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

const offsetSchema = z.coerce
  .number()
  .int()
  .min(-12 * 60)
  .max(14 * 60);

/** Devices name zones that Node does not know, such as Etc/Unknown or GMT+05:30. Their offset stands in, or UTC. */
export function zoneOf(request: FastifyRequest): string {
  // Lowercase keeps Luxon's cache, which is keyed by spelling, to one entry a zone.
  const zone = String(request.headers[TIME_ZONE_HEADER] || "UTC").toLowerCase();
  if (IANAZone.isValidZone(zone)) return zone;
  const named = FixedOffsetZone.parseSpecifier(zone.replace(/^(gmt)?(?=[+-])/, "utc"))?.offset(0);
  return FixedOffsetZone.instance(offsetSchema.catch(0).parse(named ?? request.headers[UTC_OFFSET_HEADER])).name;
}
