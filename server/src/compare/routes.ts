import {
  comparisonPageSchema,
  comparisonRequestSchema,
  comparisonSchema,
  pageQuerySchema,
} from "@outfit-rating/contract";
import { idParams, NO_CONTENT, replies, type Api } from "../http/api";
import { orderFrom } from "../quota/order";
import type { Services } from "../services";
import { compareOutfits, deleteComparison } from "./compare";
import { comparisonNotFound, findComparison, listComparisons } from "./lookup";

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

  api.get(
    "/comparisons",
    { schema: { summary: "List comparisons", querystring: pageQuerySchema, response: replies(comparisonPageSchema) } },
    ({ user, query }) => listComparisons(services.db, user.id, query),
  );

  api.get(
    "/comparisons/:id",
    { schema: { summary: "Read a comparison", params: idParams, response: replies(comparisonSchema) } },
    async ({ user, params }) => {
      const comparison = await findComparison(services.db, user.id, params.id);
      if (!comparison) throw comparisonNotFound();
      return comparison;
    },
  );

  api.delete(
    "/comparisons/:id",
    { schema: { summary: "Delete a comparison", params: idParams, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deleteComparison(services, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
