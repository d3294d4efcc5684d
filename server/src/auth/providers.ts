import { createHash } from "node:crypto";
import type { IdentityProvider, ProviderSignIn } from "@outfit-rating/contract";
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import { canonicalAddress } from "../account/address";
import type { Credentials, Identity } from "../account/signUp";
import { ApiError } from "../http/errors";

export const APPLE_URL = "https://appleid.apple.com";
export const PROVIDER_TIMEOUT_MS = 5000;

export const PROVIDERS = {
  apple: { name: "Apple", issuer: [APPLE_URL], audiences: "APPLE_CLIENT_IDS" },
  google: {
    name: "Google",
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audiences: "GOOGLE_CLIENT_IDS",
  },
} as const;

export type ProviderKeys = Record<IdentityProvider, JWTVerifyGetKey>;

export const keysAt = (url: string): JWTVerifyGetKey =>
  createRemoteJWKSet(new URL(url), { timeoutDuration: PROVIDER_TIMEOUT_MS });

/** Nothing is fetched until someone signs in with that provider. */
export const publishedProviderKeys = (): ProviderKeys => ({
  apple: keysAt(`${APPLE_URL}/auth/keys`),
  google: keysAt("https://www.googleapis.com/oauth2/v3/certs"),
});

export const providerRefusal = (provider: IdentityProvider): ApiError =>
  new ApiError(
    401,
    "invalid_identity_token",
    `${PROVIDERS[provider].name} didn't confirm that sign-in. Please try again.`,
  );

export const providerUnreachable = (provider: IdentityProvider, cause: unknown): ApiError =>
  new ApiError(503, "provider_unreachable", `We couldn't reach ${PROVIDERS[provider].name}. Please try again.`, {
    cause,
  });

const verifiedAddressSchema = z.object({
  email: z.string().toLowerCase().overwrite(canonicalAddress),
  // Apple sends the flag as a boolean or as text.
  email_verified: z.literal([true, "true"]),
});

/** Google vouches only for Gmail and for the Workspace domains in `hd`. Any other address may have changed hands. */
function addressIn(provider: IdentityProvider, claims: JWTPayload): Pick<Credentials, "email" | "claimedEmail"> {
  const email = verifiedAddressSchema.safeParse(claims).data?.email;
  const vouches = provider === "apple" || claims.hd || email?.endsWith("@gmail.com");
  return vouches ? { email } : { claimedEmail: email };
}

const TOKEN_FAULTS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
  errors.JOSEAlgNotAllowed,
];

/**
 * Checks signature, issuer, audience, expiry and nonce. The app gives the provider only a hash of its nonce, so a
 * token that leaks is of no use without the request that asked for it.
 */
export async function verifyIdentityToken(
  provider: IdentityProvider,
  { identityToken, nonce }: ProviderSignIn,
  { keys, audience, now }: { keys: JWTVerifyGetKey; audience: string[]; now: Date },
): Promise<Credentials & { identity: Identity; clientId: string }> {
  const { payload } = await jwtVerify<{ sub: string }>(identityToken, keys, {
    algorithms: ["RS256"],
    issuer: [...PROVIDERS[provider].issuer],
    audience,
    requiredClaims: ["sub", "exp"],
    currentDate: now,
  }).catch((cause: unknown) => {
    const isBadToken = TOKEN_FAULTS.some((fault) => cause instanceof fault);
    throw isBadToken ? providerRefusal(provider) : providerUnreachable(provider, cause);
  });
  if (payload.nonce !== (nonce && createHash("sha256").update(nonce).digest("hex"))) throw providerRefusal(provider);
  return {
    identity: { provider, subject: payload.sub },
    clientId: String(payload.aud),
    ...addressIn(provider, payload),
  };
}
