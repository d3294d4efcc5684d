import {
  emailStartSchema,
  emailVerifySchema,
  providerSignInSchema,
  refreshRequestSchema,
  sessionSchema,
  type Session,
} from "@outfit-rating/contract";
import { z } from "zod";
import { presentUser } from "../account/present";
import { findOrCreateUser, type Credentials } from "../account/signUp";
import { NO_CONTENT, replies, type Api } from "../http/api";
import { ApiError } from "../http/errors";
import { clientOf, countUse } from "../rate-limits/limits";
import type { Services } from "../services";
import { issueCode, redeemCode } from "./codes";
import { PROVIDERS, verifyIdentityToken } from "./providers";
import { endSession, refreshSession, startSession, userOfToken } from "./sessions";

export function authRoutes(api: Api, services: Services): void {
  const response = replies(sessionSchema);

  async function signIn(credentials: Credentials): Promise<Session> {
    const user = await findOrCreateUser(services, credentials);
    return { ...(await startSession(services, user.id)), user: await presentUser(services, user) };
  }

  api.post(
    "/auth/email/start",
    { schema: { summary: "Send a sign-in code", body: emailStartSchema, response: replies(z.object({})) } },
    async (request) => {
      await countUse(services, "codesFromClient", clientOf(request));
      await countUse(services, "codesToAddress", request.body.email);
      await countUse(services, "dailyCodesToAddress", request.body.email);
      await issueCode(services, request.body.email);
      return {};
    },
  );

  api.post(
    "/auth/email/verify",
    { schema: { summary: "Sign in with a code", body: emailVerifySchema, response } },
    async (request) => {
      const { email, code } = request.body;
      await countUse(services, "signInsFromClient", clientOf(request));
      await redeemCode(services, email, code);
      return signIn({ email });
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
        return signIn(await verifyIdentityToken(provider, request.body.identityToken, expected));
      },
    );
  }

  api.post(
    "/auth/refresh",
    { schema: { summary: "Trade a refresh token for new tokens", body: refreshRequestSchema, response } },
    async ({ body }) => {
      const tokens = await refreshSession(services, body.refreshToken);
      return { ...tokens, user: await presentUser(services, await userOfToken(services, tokens.accessToken)) };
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
