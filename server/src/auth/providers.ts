import type { IdentityProvider } from "@outfit-rating/contract";
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from "jose";
import { z } from "zod";
import type { Identity } from "../account/signUp";
import { ApiError } from "../http/errors";

export const PROVIDERS = {
  apple: { name: "Apple", issuer: ["https://appleid.apple.com"], audiences: "APPLE_CLIENT_IDS" },
  google: {
    name: "Google",
    issuer: ["https://accounts.google.com", "accounts.google.com"],
    audiences: "GOOGLE_CLIENT_IDS",
  },
} as const;

export type ProviderKeys = Record<IdentityProvider, JWTVerifyGetKey>;

/** Nothing is fetched until someone signs in with that provider. */
export const publishedProviderKeys = (): ProviderKeys => ({
  apple: createRemoteJWKSet(new URL("https://appleid.apple.com/auth/keys")),
  google: createRemoteJWKSet(new URL("https://www.googleapis.com/oauth2/v3/certs")),
});

// Apple sends the flag as a boolean or as text.
const verifiedAddressSchema = z.object({ email: z.string().toLowerCase(), email_verified: z.literal([true, "true"]) });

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

/** Checks signature, issuer, audience and expiry. The address is given only if the provider has verified it. */
export async function verifyIdentityToken(
  provider: IdentityProvider,
  token: string,
  { keys, audience, now }: { keys: JWTVerifyGetKey; audience: string[]; now: Date },
): Promise<{ identity: Identity; email?: string }> {
  const { name, issuer } = PROVIDERS[provider];
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, keys, {
      algorithms: ["RS256"],
      issuer: [...issuer],
      audience,
      requiredClaims: ["sub", "exp"],
      currentDate: now,
    });
    return {
      identity: { provider, subject: payload.sub },
      email: verifiedAddressSchema.safeParse(payload).data?.email,
    };
  } catch (cause) {
    throw TOKEN_FAULTS.some((fault) => cause instanceof fault)
      ? new ApiError(401, "invalid_identity_token", `${name} didn't confirm that sign-in. Please try again.`)
      : new ApiError(503, "provider_unreachable", `We couldn't reach ${name}. Please try again.`, { cause });
  }
}
