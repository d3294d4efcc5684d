import { z } from "zod";
import { userSchema } from "./user";

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email("Enter an e-mail address such as name@example.com."));

export const signInCodeSchema = z
  .string()
  .max(64)
  .overwrite((code) => code.replace(/\s/g, ""))
  .regex(/^\d{6}$/, "Enter the 6-digit code.");

export const emailStartSchema = z.object({ email: emailSchema });
export const emailVerifySchema = z.object({ email: emailSchema, code: signInCodeSchema });
export const providerSignInSchema = z.object({ identityToken: z.string().min(1).max(8192) });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(512) });

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export type IdentityProvider = "apple" | "google";
