import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import fastify, { type FastifyRequest } from "fastify";
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from "fastify-type-provider-zod";
import { accountRoutes } from "../account/routes";
import { requireUser } from "../auth/requireUser";
import { authRoutes } from "../auth/routes";
import { billingRoutes } from "../billing/routes";
import { challengeRoutes } from "../challenge/routes";
import { checkRoutes } from "../checks/routes";
import { colorSeasonRoutes } from "../color-season/routes";
import { compareRoutes } from "../compare/routes";
import type { Api } from "../http/api";
import { drainOnClose } from "../http/drain";
import { sendError } from "../http/errors";
import { mediaRoutes } from "../media/routes";
import { invitePageRoutes } from "../referrals/invitePageRoutes";
import { referralRoutes } from "../referrals/routes";
import type { Services } from "../services";
import type { Settings } from "../settings";
import { statsRoutes } from "../stats/routes";
import { VERSION } from "../version";
import { statusRoutes } from "./statusRoutes";

const JSON_MAX_BYTES = 32 * 1024;
const RECEIVE_TIMEOUT_MS = 60_000;

const OPEN_ROUTES = [statusRoutes, authRoutes, invitePageRoutes];
const USER_ROUTES = [
  accountRoutes,
  mediaRoutes,
  checkRoutes,
  compareRoutes,
  colorSeasonRoutes,
  challengeRoutes,
  statsRoutes,
  referralRoutes,
  billingRoutes,
];

export function createApi({ demo, LOG_LEVEL, TRUST_PROXY }: Settings): Api {
  const api: Api = fastify({
    logger: {
      // In a demo, request lines would bury the sign-in code.
      level: LOG_LEVEL ?? (demo ? "warn" : "info"),
      serializers: { req: ({ method, url }: FastifyRequest) => ({ method, url: url.split("?")[0] }) },
    },
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    bodyLimit: JSON_MAX_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    frameworkErrors: sendError,
    // A request that arrives during shutdown is answered, on a connection that then closes.
    return503OnClosing: false,
  });
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendError);
  api.register(helmet, {
    // The web app's styles are inline, which the default policy forbids.
    contentSecurityPolicy: false,
    // Google's sign-in window reports back through its opener.
    crossOriginOpenerPolicy: false,
    // HTTPS is the proxy's job.
    strictTransportSecurity: false,
  });
  api.addHook("onRequest", async (request, reply) => {
    reply.header("cache-control", "no-store");
    // Many clients declare JSON on every request, and Fastify would then insist on a body.
    if (request.method === "DELETE") delete request.raw.headers["content-type"];
  });
  drainOnClose(api);
  return api;
}

export function addRoutes(api: Api, services: Services): void {
  api.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: {
        title: "Outfit Rating",
        version: VERSION,
        description: "Send the device's IANA zone in X-Time-Zone. It decides the local day, and is UTC when absent.",
      },
      components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
    },
    transform: jsonSchemaTransform,
  });
  api.register(async (open: Api) => OPEN_ROUTES.forEach((add) => add(open, services)));
  api.register(async (guarded: Api) => {
    requireUser(guarded, services);
    USER_ROUTES.forEach((add) => add(guarded, services));
  });
}
