import { and, eq, isNull, sql } from "drizzle-orm";
import { SignJWT } from "jose";
import { z } from "zod";
import { later } from "../calendar";
import { appleGrants } from "../db/schema";
import { describeFailure } from "../http/errors";
import type { Services } from "../services";
import { APPLE_URL, PROVIDER_TIMEOUT_MS, providerRefusal, providerUnreachable } from "./providers";

// Apple requires that deleting an account revokes its sign-in. That takes a refresh token, which only the code from
// a sign-in buys. The token's row loses its owner when the account goes, and waits there until Apple has answered.

const BATCH_SIZE = 50;
const GIVE_UP_AFTER = { days: 28 };

const errorSchema = z.object({ error: z.string() });
const tokensSchema = z.object({ refresh_token: z.string() });

class AppleError extends Error {}

async function callApple(services: Services, path: string, clientId: string, form: object): Promise<Response> {
  const { settings, appleUrl, now } = services;
  const { APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_PRIVATE_KEY) throw new Error("APPLE_PRIVATE_KEY is not set");
  const secret = await new SignJWT({ iss: APPLE_TEAM_ID, sub: clientId, aud: APPLE_URL })
    .setProtectedHeader({ alg: "ES256", kid: APPLE_KEY_ID })
    .setIssuedAt(now())
    .setExpirationTime(later(now(), { minutes: 5 }))
    .sign(APPLE_PRIVATE_KEY);
  const response = await fetch(appleUrl + path, {
    method: "POST",
    body: new URLSearchParams({ ...form, client_id: clientId, client_secret: secret }),
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  });
  if (response.ok) return response;
  if (response.status === 400) throw new AppleError(errorSchema.parse(await response.json()).error);
  throw new Error(`Apple answered ${response.status}`);
}

/** The refresh token that a sign-in's authorization code buys. */
export async function tradeAppleCode(services: Services, clientId: string, code: string): Promise<string> {
  try {
    const response = await callApple(services, "/auth/token", clientId, { grant_type: "authorization_code", code });
    return tokensSchema.parse(await response.json()).refresh_token;
  } catch (cause) {
    const isBadCode = cause instanceof AppleError && cause.message === "invalid_grant";
    throw isBadCode ? providerRefusal("apple") : providerUnreachable("apple", cause);
  }
}

type Grant = { subject: string; clientId: string; token: string; userId: string };

/** It replaces one that still waits to be revoked, which would otherwise end this new sign-in too. */
export async function keepAppleGrant({ db, keys }: Services, { subject, ...grant }: Grant): Promise<void> {
  await db
    .insert(appleGrants)
    .values({ key: keys.fingerprint("grant", subject, grant.clientId), ...grant })
    .onConflictDoUpdate({ target: appleGrants.key, set: { ...grant, expiresAt: null } });
}

/** Revokes the tokens of deleted accounts. One that fails is tried again on the next run. */
export async function revokeAppleGrants(services: Services): Promise<void> {
  const { db, log, now } = services;
  const isOrphan = isNull(appleGrants.userId);
  await db
    .update(appleGrants)
    .set({ expiresAt: later(now(), GIVE_UP_AFTER) })
    .where(and(isOrphan, isNull(appleGrants.expiresAt)));
  const due = await db
    .select()
    .from(appleGrants)
    .where(isOrphan)
    .orderBy(sql`random()`)
    .limit(BATCH_SIZE);
  await Promise.all(
    due.map(async ({ key, clientId, token }) => {
      try {
        await callApple(services, "/auth/revoke", clientId, { token, token_type_hint: "refresh_token" });
        await db.delete(appleGrants).where(and(eq(appleGrants.key, key), eq(appleGrants.token, token)));
      } catch (error) {
        log.error({ failure: describeFailure(error) }, "revoking an Apple sign-in postponed");
      }
    }),
  );
}
