import { z } from "zod";

export type Variables = Record<string, string | undefined>;

export const wholeNumber = (least: number): z.ZodCoercedNumber => z.coerce.number().int().min(least);

export const settingsError = (problems: string[]): Error =>
  new Error(["Outfit Rating can't start with these settings:", ...problems].join("\n  "));

/** A blank variable counts as unset. Errors name variables but never their values, which may be secret. */
export function readVariables<Schema extends z.ZodObject>(schema: Schema, variables: Variables): z.infer<Schema> {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw settingsError(result.error.issues.map(({ path, message }) => `${path.join()}: ${message}`));
}
