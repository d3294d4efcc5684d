import { z } from "zod";
import { imageUrlSchema, photoFields } from "./check";
import { categorySchema, instantSchema, occasionSchema, typedChoice, voiceSchema } from "./primitives";
import { reviewSchema } from "./review";

export const SAME_OUTFIT_MESSAGE = "Both slots hold the same outfit. Choose a different one for A or B.";

const entrySchema = z.union(
  [z.strictObject({ imageUrl: imageUrlSchema }), z.strictObject({ checkId: z.uuid() })],
  "Give each side an imageUrl or a checkId.",
);

export const comparisonRequestSchema = z.object({
  id: z.uuid().optional(),
  a: entrySchema,
  b: entrySchema,
  occasion: typedChoice(occasionSchema),
  voice: typedChoice(voiceSchema).optional(),
});
export type ComparisonRequest = z.infer<typeof comparisonRequestSchema>;

const contenderSchema = reviewSchema
  .pick({ totalScore: true, verdict: true, categories: true, pieces: true, headBox: true, otherHeads: true })
  .extend({ ...photoFields, checkId: z.uuid().optional().describe("Given when this side is a past check") });
export type Contender = z.infer<typeof contenderSchema>;

export const comparisonSchema = z.object({
  id: z.uuid(),
  occasion: occasionSchema,
  voice: voiceSchema,
  a: contenderSchema,
  b: contenderSchema,
  winner: z.enum(["A", "B", "tie"]),
  reason: z.string().min(1),
  differences: z.record(categorySchema, z.int()).describe("A's score less B's"),
  createdAt: instantSchema,
});
export type Comparison = z.infer<typeof comparisonSchema>;

export const comparisonPageSchema = z.object({ items: z.array(comparisonSchema), nextCursor: z.string().nullable() });
export type ComparisonPage = z.infer<typeof comparisonPageSchema>;
