import type { Api } from "../http/api";
import type { Services } from "../services";
import { hasPremium, type SignedInUser } from "../users/premium";
import { userOfToken } from "./sessions";

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in user as the request began. Set on the routes behind `requireUser`. */
    user: SignedInUser;
  }
}

/** Guards every route of `api`, before any body is read. */
export function requireUser(api: Api, services: Services): void {
  api.decorateRequest("user");
  api.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ bearer: [] }] };
  });
  api.addHook("onRequest", async (request) => {
    const user = await userOfToken(services, request.headers.authorization?.replace(/^Bearer +/i, "") ?? "");
    request.user = { ...user, isPremium: hasPremium(services.settings, user) };
  });
}
