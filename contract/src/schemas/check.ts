import { z } from "zod";
import { instantSchema, localDaySchema, occasionSchema, typedChoice, voiceSchema } from "./primitives";
import { reviewSchema } from "./review";

/** A path on this backend, such as `/media/<id>`. Reading it takes the owner's bearer token. */
export const imageUrlSchema = z.string().min(1).max(200);

export const uploadSchema = z.object({ imageUrl: imageUrlSchema });
export type Upload = z.infer<typeof uploadSchema>;

export const checkSchema = reviewSchema.extend({
  id: z.uuid(),
  status: z.literal("complete"),
  imageUrl: imageUrlSchema,
  thumbnailUrl: imageUrlSchema,
  imageWidth: z.int().positive(),
  imageHeight: z.int().positive(),
  challengeId: localDaySchema.nullable(),
  favorite: z.boolean(),
  createdAt: instantSchema,
});
export type Check = z.infer<typeof checkSchema>;

export const checkRequestSchema = z.object({
  id: z.uuid().optional().describe("Sending one id again returns the same check, and charges once"),
  imageUrl: imageUrlSchema,
  occasion: typedChoice(occasionSchema),
  voice: typedChoice(voiceSchema).optional().describe("The user's default voice when absent"),
  challengeId: localDaySchema.nullish(),
});
export type CheckRequest = z.infer<typeof checkRequestSchema>;

export const checkChangesSchema = z.object({
  favorite: z.boolean().optional(),
  voice: typedChoice(voiceSchema).optional().describe("Rewords the check, free of charge"),
});
export type CheckChanges = z.infer<typeof checkChangesSchema>;

export const checkQuerySchema = z.object({
  occasion: typedChoice(occasionSchema).optional(),
  favorite: z.stringbool().optional(),
  sort: z.enum(["date", "score"]).default("date"),
  limit: z.coerce.number().int().min(1).max(100).default(30),
  cursor: z.string().max(200).optional(),
});
export type CheckQuery = z.infer<typeof checkQuerySchema>;

export const checkPageSchema = z.object({ items: z.array(checkSchema), nextCursor: z.string().nullable() });
export type CheckPage = z.infer<typeof checkPageSchema>;
