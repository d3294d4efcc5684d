import {
  emailStartSchema,
  emailVerifySchema,
  providerSignInSchema,
  refreshRequestSchema,
  sessionSchema,
  type Session,
} from "@outfit-rating/contract";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { canonicalAddress } from "../account/address";
import { presentUser } from "../account/present";
import { findOrCreateUser } from "../account/signUp";
import type { UserRow } from "../db/schema";
import { NO_CONTENT, replies, type Api } from "../http/api";
import { ApiError } from "../http/errors";
import { clientOf, countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { keepAppleGrant, tradeAppleCode } from "./appleGrants";
import { mailCode, redeemCode } from "./codes";
import { PROVIDERS, verifyIdentityToken } from "./providers";
import { endSession, refreshSession, startSession, userOfToken } from "./sessions";

export function authRoutes(api: Api, services: Services): void {
  const response = replies(sessionSchema);

  async function signIn(request: FastifyRequest, user: UserRow): Promise<Session> {
    return { ...(await startSession(services, user.id)), user: await presentUser(services, request, user) };
  }

  api.post(
    "/auth/email/start",
    { schema: { summary: "Send a sign-in code", body: emailStartSchema, response: replies(z.object({})) } },
    async (request) => {
      await mailCode(services, { email: canonicalAddress(request.body.email), client: clientOf(request) });
      return {};
    },
  );

  api.post(
    "/auth/email/verify",
    { schema: { summary: "Sign in with a code", body: emailVerifySchema, response } },
    async (request) => {
      const [email, client] = [canonicalAddress(request.body.email), clientOf(request)];
      await countUse(services, "signInsFromClient", client);
      await redeemCode(services, { email, client }, request.body.code, request.body.attemptId);
      return signIn(request, await findOrCreateUser(services, { email }));
    },
  );

  for (const provider of ["apple", "google"] as const) {
    const { name, audiences } = PROVIDERS[provider];
    api.post(
      `/auth/${provider}`,
      { schema: { summary: `Sign in with ${name}`, body: providerSignInSchema, response } },
      async (request) => {
        const audience = services.settings[audiences];
        if (!audience) {
          throw new ApiError(501, "provider_not_configured", `This server has no ${name} sign-in. Use your e-mail.`);
        }
        await countUse(services, "signInsFromClient", clientOf(request));
        const expected = { keys: services.providerKeys[provider], audience, now: services.now() };
        const { clientId, ...credentials } = await verifyIdentityToken(provider, request.body, expected);
        const code = provider === "apple" && services.settings.APPLE_PRIVATE_KEY && request.body.authorizationCode;
        const token = code && (await tradeAppleCode(services, clientId, code));
        const user = await findOrCreateUser(services, credentials);
        if (token)
          await keepAppleGrant(services, { subject: credentials.identity.subject, clientId, token, userId: user.id });
        return signIn(request, user);
      },
    );
  }

  api.post(
    "/auth/refresh",
    { schema: { summary: "Trade a refresh token for new tokens", body: refreshRequestSchema, response } },
    async (request) => {
      const tokens = await refreshSession(services, request.body.refreshToken);
      return { ...tokens, user: await presentUser(services, request, await userOfToken(services, tokens.accessToken)) };
    },
  );

  api.post(
    "/auth/sign-out",
    { schema: { summary: "End a session", body: refreshRequestSchema, response: NO_CONTENT } },
    async ({ body }, reply) => {
      await endSession(services, body.refreshToken);
      return reply.status(204).send();
    },
  );
}
