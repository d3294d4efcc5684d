import { z } from "zod";
import { imageUrlSchema } from "./check";
import { categorySchema, instantSchema, occasionSchema, scoreSchema, typedChoice, voiceSchema } from "./primitives";
import { categoryScoreSchema } from "./review";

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

const contenderSchema = z.object({
  imageUrl: imageUrlSchema,
  totalScore: scoreSchema,
  verdict: z.string(),
  categories: z.array(categoryScoreSchema),
});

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
