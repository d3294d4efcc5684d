import { comparisonRequestSchema, comparisonSchema } from "@outfit-rating/contract";
import { replies, type Api } from "../http/api";
import { orderFrom } from "../quota/order";
import type { Services } from "../services";
import { compareOutfits } from "./compare";

export function compareRoutes(api: Api, services: Services): void {
  api.post(
    "/compare",
    {
      schema: {
        summary: "Compare two outfits, for one check",
        body: comparisonRequestSchema,
        response: replies(comparisonSchema),
      },
    },
    async ({ user, body }, reply) =>
      compareOutfits(services, orderFrom(services, reply, body.id), {
        ...body,
        voice: body.voice ?? user.defaultVoice,
      }),
  );
}
