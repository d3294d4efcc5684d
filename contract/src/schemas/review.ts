import { z } from "zod";
import { STYLES } from "../garments/fields";
import { CATEGORIES, SLOTS } from "../vocabulary";
import { correctionSchema, detailsSchema, guessesSchema } from "./details";
import {
  boxSchema,
  categorySchema,
  countSchema,
  hexSchema,
  occasionSchema,
  planSchema,
  pointSchema,
  scoreSchema,
  swatchSchema,
  voiceSchema,
} from "./primitives";

// Reviews stored by earlier releases lack the optional fields of a piece and of a review.

export const pieceSchema = z.object({
  id: z.string(),
  slot: z.enum(SLOTS),
  kind: z.string().nullable().describe("Null when the stylist is unsure"),
  name: z.string().min(1),
  details: detailsSchema.optional().describe("What the stylist is prepared to say. A doubtful field is absent"),
  guesses: guessesSchema.optional().describe("The likeliest types and colors, best first, to offer as corrections"),
  hex: hexSchema.nullable().describe("The color as photographed"),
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
  change: correctionSchema.optional().describe("Suggestions only: the correction that following it amounts to"),
  gain: z.int().optional().describe("What `change` would add to the total"),
  topic: z.enum(["silhouette", "alternative"]).optional().describe("Insights only"),
  details: detailsSchema.optional().describe("An alternative piece"),
  hex: hexSchema.optional().describe("The color of an alternative piece"),
});
export type FeedbackItem = z.infer<typeof feedbackItemSchema>;

export const reviewSchema = z.object({
  occasion: occasionSchema,
  plan: planSchema.nullish(),
  voice: voiceSchema,
  totalScore: scoreSchema,
  verdict: z.string().min(1),
  categories: z
    .array(categoryScoreSchema)
    .refine(
      (scores) => scores.map(({ category }) => category).join() === CATEGORIES.join(),
      `Expected ${CATEGORIES.join(", ")}, in that order`,
    ),
  style: z.enum(STYLES).optional(),
  firstChange: z
    .string()
    .nullish()
    .describe('The id of the piece to change first; "all" when no one change will do; null when it is right as it is'),
  feedback: z.array(feedbackItemSchema),
  pieces: z.array(pieceSchema),
  palette: z.array(swatchSchema).describe("The outfit's colors, largest area first"),
  occasionTotals: z.record(occasionSchema, scoreSchema),
  headBox: boxSchema.nullable().describe("The wearer's head"),
  otherHeads: z.array(boxSchema).optional().describe("The head of everyone else in the photo"),
  framingNote: z.string().nullable().describe("What was out of frame, or who else was in it, and so not judged"),
});
export type Review = z.infer<typeof reviewSchema>;
