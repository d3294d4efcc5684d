import { userChangesSchema, userSchema } from "@outfit-rating/contract";
import { NO_CONTENT, replies, type Api } from "../http/api";
import type { Services } from "../services";
import { updateUser } from "../users/users";
import { deleteAccount } from "./deletion";
import { presentUser } from "./present";

export function accountRoutes(api: Api, services: Services): void {
  const response = replies(userSchema);

  api.get("/me", { schema: { summary: "Read the user", response } }, (request) =>
    presentUser(services, request, request.user),
  );

  api.patch(
    "/me",
    { schema: { summary: "Change the user's settings", body: userChangesSchema, response } },
    async (request) => {
      const { user, body } = request;
      const displayName = body.displayName === "" ? null : body.displayName;
      return presentUser(services, request, await updateUser(services.db, user.id, { ...body, displayName }));
    },
  );

  api.delete(
    "/me",
    { schema: { summary: "Delete the account and all its data", response: NO_CONTENT } },
    async ({ user }, reply) => {
      await deleteAccount(services, user.id);
      return reply.status(204).send();
    },
  );
}
