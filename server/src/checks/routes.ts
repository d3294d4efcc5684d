import {
  checkChangesSchema,
  checkPageSchema,
  checkQuerySchema,
  checkRequestSchema,
  checkSchema,
} from "@outfit-rating/contract";
import { idParams, NO_CONTENT, replies, type Api } from "../http/api";
import { orderFrom } from "../quota/order";
import type { Services } from "../services";
import { changeCheck, createCheck, deleteCheck } from "./checks";
import { findCheck, listChecks, presentCheck } from "./lookup";

export function checkRoutes(api: Api, services: Services): void {
  const { db } = services;
  const response = replies(checkSchema);

  api.post(
    "/checks",
    { schema: { summary: "Review an outfit, for one check", body: checkRequestSchema, response } },
    async ({ user, body }, reply) => {
      const order = orderFrom(services, reply, body.id);
      await createCheck(services, order, { ...body, voice: body.voice ?? user.defaultVoice });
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
    { schema: { summary: "Favorite or reword a check", params: idParams, body: checkChangesSchema, response } },
    ({ user, params, body }) => changeCheck(db, user, params.id, body),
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
