import { colorAnalysisSchema, colorSeasonRequestSchema, colorSeasonStatusSchema } from "@outfit-rating/contract";
import { replies, type Api } from "../http/api";
import { photoIdOf } from "../media/photos";
import { orderFrom } from "../quota/order";
import type { Services } from "../services";
import { analyzeSelfie, nextAnalysisAt } from "./analysis";

export function colorSeasonRoutes(api: Api, services: Services): void {
  api.get(
    "/color-season",
    { schema: { summary: "Read the latest color analysis", response: replies(colorSeasonStatusSchema) } },
    async ({ user }) => ({
      latest: user.colorAnalysis,
      availableAt: nextAnalysisAt(services, user)?.toISOString() ?? null,
    }),
  );

  api.post(
    "/color-season",
    {
      schema: {
        summary: "Estimate a color season from a selfie, for one check",
        body: colorSeasonRequestSchema,
        response: replies(colorAnalysisSchema),
      },
    },
    async ({ body }, reply) => analyzeSelfie(services, orderFrom(services, reply, body.id), photoIdOf(body.imageUrl)),
  );
}
