import { z } from "zod";
import { userSchema } from "./user";

// RFC 5322's dot-atom, with the letters of any script that RFC 6531 adds.
const ATOM = "[\\p{L}\\p{M}\\p{N}!#$%&'*+/=?^_`{|}~-]+";
const LABEL_END = "[\\p{L}\\p{M}\\p{N}-]";
const ADDRESS = new RegExp(`^${ATOM}(?:\\.${ATOM})*@(?:[\\p{L}\\p{N}]${LABEL_END}*\\.)+\\p{L}${LABEL_END}+$`, "u");

export const emailSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.string().regex(ADDRESS, "Enter an e-mail address such as name@example.com."));

export const signInCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(/^\d{6}$/, "Enter the 6-digit code.");

export const emailStartSchema = z.object({ email: emailSchema });
export const emailVerifySchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  attemptId: z.uuid().optional().describe("Send the same one again after a lost reply, and the code still works"),
});
export type EmailVerify = z.infer<typeof emailVerifySchema>;

export const providerSignInSchema = z.object({
  identityToken: z.string().min(1).max(8192),
  nonce: z
    .string()
    .min(1)
    .max(256)
    .optional()
    .describe("Needed when the token has a nonce, which must be its SHA-256 in hex"),
  authorizationCode: z
    .string()
    .min(1)
    .max(1024)
    .optional()
    .describe("From Apple. Lets deleting the account revoke the sign-in"),
});
export type ProviderSignIn = z.infer<typeof providerSignInSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export type IdentityProvider = "apple" | "google";
