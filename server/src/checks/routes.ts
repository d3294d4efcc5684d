import {
  checkChangesSchema,
  checkPageSchema,
  checkQuerySchema,
  checkRequestSchema,
  checkSchema,
  estimateRequestSchema,
  reviewQuerySchema,
  reviewSchema,
} from "@outfit-rating/contract";
import { idParams, NO_CONTENT, replies, type Api } from "../http/api";
import { orderFrom } from "../quota/order";
import { askerOf } from "../reviews/observe";
import type { Services } from "../services";
import { changeCheck } from "./change";
import { createCheck } from "./create";
import { deleteCheck } from "./delete";
import { findCheck, listChecks, presentCheck, presentReview } from "./lookup";
import { rereadCheck } from "./reread";

export function checkRoutes(api: Api, services: Services): void {
  const { db } = services;
  const response = replies(checkSchema);

  api.post(
    "/checks",
    { schema: { summary: "Review an outfit, for one check", body: checkRequestSchema, response } },
    async ({ user, body }, reply) => {
      const order = orderFrom(services, reply, body.id);
      await createCheck(services, order, body, user.defaultVoice);
      return presentCheck(await findCheck(db, user.id, order.requestId), user);
    },
  );

  api.get(
    "/checks",
    { schema: { summary: "List checks", querystring: checkQuerySchema, response: replies(checkPageSchema) } },
    ({ user, query }) => listChecks(db, user, query),
  );

  api.get(
    "/checks/:id",
    { schema: { summary: "Read a check", params: idParams, response } },
    async ({ user, params }) => presentCheck(await findCheck(db, user.id, params.id), user),
  );

  api.patch(
    "/checks/:id",
    {
      schema: { summary: "Favorite, reword or correct a check", params: idParams, body: checkChangesSchema, response },
    },
    async ({ user, params, body }, reply) =>
      presentCheck(await changeCheck(services, askerOf(services, reply), params.id, body), user),
  );

  const reread = { params: idParams, response: replies(reviewSchema) };

  api.get(
    "/checks/:id/review",
    {
      schema: {
        summary: "Review a check's outfit for any occasion, plan and voice, for free",
        querystring: reviewQuerySchema,
        ...reread,
      },
    },
    async ({ user, params, query }, reply) =>
      presentReview(await rereadCheck(services, askerOf(services, reply), params.id, query), user),
  );

  api.post(
    "/checks/:id/estimate",
    {
      schema: {
        summary: "Review a check's outfit as if it were changed, for free",
        body: estimateRequestSchema,
        ...reread,
      },
    },
    async ({ user, params, body }, reply) =>
      presentReview(await rereadCheck(services, askerOf(services, reply), params.id, body), user),
  );

  api.delete(
    "/checks/:id",
    { schema: { summary: "Delete a check", params: idParams, response: NO_CONTENT } },
    async ({ user, params }, reply) => {
      await deleteCheck(services, user.id, params.id);
      return reply.status(204).send();
    },
  );
}
