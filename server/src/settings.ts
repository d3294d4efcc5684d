import { createPrivateKey } from "node:crypto";
import { z } from "zod";
import { readVariables, settingsError, wholeNumber, type Variables } from "./environment";

const listSchema = z.string().transform((text) => text.split(",").map((item) => item.trim()));

const ORIGIN_ADVICE = "Use an address such as https://outfits.example.com, with no path";
const originSchema = z
  .url({ protocol: /^https?$/, error: ORIGIN_ADVICE })
  .transform((address) => new URL(address))
  .refine(({ href, origin }) => href === `${origin}/`, ORIGIN_ADVICE)
  .transform(({ origin }) => origin);

// Where a variable must be one line, people write the PEM's line breaks as \n.
const privateKeySchema = z.string().transform((pem, context) => {
  try {
    return createPrivateKey(pem.replaceAll("\\n", "\n"));
  } catch {
    context.addIssue("Use the text of the .p8 file");
    return z.NEVER;
  }
});

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0).max(65_535).default(8080),
  PUBLIC_URL: originSchema.optional(),
  TRUST_PROXY: listSchema.default([]),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).optional(),
  DATA_DIR: z.string().default(".data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, hostname: /.*/, error: "Use a postgres:// address" }).optional(),
  S3_URL: z.url({ protocol: /^https?$/, error: "Use the bucket's http(s):// address" }).optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  AUTH_SECRET: z.string().min(32, "Use 32 characters or more").optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "Use an smtp:// or smtps:// address" }).optional(),
  MAIL_FROM: z.string().optional(),
  APPLE_CLIENT_IDS: listSchema.optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_PRIVATE_KEY: privateKeySchema.optional(),
  GOOGLE_CLIENT_IDS: listSchema.optional(),
  STYLIST_CONCURRENCY: wholeNumber(1).default(2),
  STYLIST_QUEUE: wholeNumber(1).default(24),
  RATE_LIMIT_SCALE: z.coerce.number().min(1).default(1),
});

type Environment = z.infer<typeof environmentSchema>;
export type Settings = Environment & { demo: boolean };

function missingSettings(settings: Settings): string[] {
  const { demo, SMTP_URL, S3_URL } = settings;
  const revokesApple = settings.APPLE_TEAM_ID ?? settings.APPLE_KEY_ID ?? settings.APPLE_PRIVATE_KEY;
  const needs: [name: keyof Environment, needed: unknown, purpose: string][] = [
    ["AUTH_SECRET", !demo, "a random secret that signs tokens, such as the output of `openssl rand -hex 32`"],
    ["SMTP_URL", !demo, "the mail server that sends sign-in codes (or pass --demo to try it without one)"],
    ["MAIL_FROM", !demo || SMTP_URL, "the sender of sign-in mail"],
    ["APPLE_TEAM_ID", revokesApple, "needed to revoke Apple sign-ins"],
    ["APPLE_KEY_ID", revokesApple, "needed to revoke Apple sign-ins"],
    ["APPLE_PRIVATE_KEY", revokesApple, "needed to revoke Apple sign-ins"],
    ["S3_ACCESS_KEY_ID", S3_URL, "needed with S3_URL"],
    ["S3_SECRET_ACCESS_KEY", S3_URL, "needed with S3_URL"],
  ];
  return needs
    .filter(([name, needed]) => needed && settings[name] === undefined)
    .map(([name, , purpose]) => `${name} is missing: ${purpose}`);
}

export function readSettings(variables: Variables, demo: boolean): Settings {
  const settings = { ...readVariables(environmentSchema, variables), demo };
  const missing = missingSettings(settings);
  if (missing.length > 0) throw settingsError(missing);
  return settings;
}
