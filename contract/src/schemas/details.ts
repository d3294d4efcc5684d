import { z } from "zod";
import { FIELDS, PART_FIELDS, PARTS, type Details, type Field, type Part, type Value } from "../garments/fields";
import { MOST_CORRECTIONS } from "../limits";

function wordSchema(field: Field): z.ZodType<string, string> {
  const parts: Partial<Record<Field, readonly string[]>>[] = Object.values(PART_FIELDS);
  const words = [...new Set(parts.flatMap((fields) => fields[field] ?? []))];
  return z.enum(words, `Unknown ${field}. Choose from ${words.join(", ")}.`);
}

const eachField = (wrap: (word: z.ZodType<string, string>) => z.ZodType): Record<string, z.ZodType> =>
  Object.fromEntries(FIELDS.map((field) => [field, wrap(wordSchema(field)).optional()]));

export const detailsSchema = z.object({ part: z.enum(PARTS), ...eachField((word) => word) }) as z.ZodType<
  Details,
  Details
>;

/** Fields left out stay as they are, and null clears one: `pattern: null` makes a piece plain. */
export type DetailChanges = { part?: Part } & { [F in Field]?: Value<F> | null };

const changesSchema = z.strictObject({
  part: z.enum(PARTS).optional(),
  ...eachField((word) => word.nullable()),
}) as z.ZodType<DetailChanges, DetailChanges>;

export const correctionSchema = z
  .strictObject({ pieceId: z.string().max(40).optional(), details: changesSchema.nullable() })
  .describe("Changes a piece, removes it (`details: null`), or adds one (no `pieceId`, and a `part`)");
export type Correction = z.infer<typeof correctionSchema>;

export const correctionsSchema = z
  .array(correctionSchema)
  .max(MOST_CORRECTIONS, `A check takes at most ${MOST_CORRECTIONS} corrections.`);

export type Guesses = { [F in Field]?: Value<F>[] };

export const guessesSchema = z.object(eachField((word) => z.array(word))) as z.ZodType<Guesses, Guesses>;
