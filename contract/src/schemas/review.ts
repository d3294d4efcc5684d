import { z } from "zod";
import { CATEGORIES, SLOTS } from "../vocabulary";
import {
  boxSchema,
  categorySchema,
  countSchema,
  hexSchema,
  occasionSchema,
  pointSchema,
  scoreSchema,
  swatchSchema,
  voiceSchema,
} from "./primitives";

export const pieceSchema = z.object({
  id: z.string(),
  slot: z.enum(SLOTS),
  kind: z.string().nullable().describe("Null when the stylist is unsure"),
  name: z.string().min(1),
  hex: hexSchema.nullable(),
  box: boxSchema.nullable(),
  anchor: pointSchema.nullable().describe("A point on the piece itself, for a marker"),
});
export type Piece = z.infer<typeof pieceSchema>;

export const categoryScoreSchema = z.object({
  category: categorySchema,
  score: scoreSchema,
  comment: z.string().min(1),
});
export type CategoryScore = z.infer<typeof categoryScoreSchema>;

export const feedbackItemSchema = z.object({
  kind: z.enum(["strength", "weakness", "suggestion", "insight"]),
  text: z.string().min(1),
  order: countSchema.describe("Rank within its kind, most important first"),
  pieceIds: z.array(z.string()),
  effort: z.enum(["now", "swap"]).optional().describe("Suggestions only: `now` needs no other clothes"),
  topic: z.enum(["silhouette", "alternative"]).optional().describe("Insights only"),
  hex: hexSchema.optional().describe("The color of an alternative piece"),
});
export type FeedbackItem = z.infer<typeof feedbackItemSchema>;

export const reviewSchema = z.object({
  occasion: occasionSchema,
  voice: voiceSchema,
  totalScore: scoreSchema,
  verdict: z.string().min(1),
  categories: z
    .array(categoryScoreSchema)
    .refine(
      (scores) => scores.map(({ category }) => category).join() === CATEGORIES.join(),
      `Expected ${CATEGORIES.join(", ")}, in that order`,
    ),
  feedback: z.array(feedbackItemSchema),
  pieces: z.array(pieceSchema),
  palette: z.array(swatchSchema).describe("The outfit's colors, largest area first"),
  occasionTotals: z.record(occasionSchema, scoreSchema),
  headBox: boxSchema.nullable(),
  framingNote: z.string().nullable().describe("What was out of frame, and so not judged"),
});
export type Review = z.infer<typeof reviewSchema>;
