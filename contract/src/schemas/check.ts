import { z } from "zod";
import { OCCASION_LABELS, PLAN_OCCASIONS, type Occasion, type Plan } from "../vocabulary";
import { correctionsSchema } from "./details";
import { instantSchema, localDaySchema, occasionSchema, planSchema, typedChoice, voiceSchema } from "./primitives";
import { reviewSchema } from "./review";

/** Where an outfit is going. */
export type Outing = { occasion: Occasion; plan?: Plan | null };

function planFitsOccasion({ occasion, plan }: Partial<Outing>, context: z.RefinementCtx): void {
  if (!plan || !occasion || PLAN_OCCASIONS[plan] === occasion) return;
  context.addIssue(`The plan "${plan}" goes with the occasion ${OCCASION_LABELS[PLAN_OCCASIONS[plan]]}.`);
}

/** A path on this backend, such as `/media/<id>`. Reading it takes the owner's bearer token. */
export const imageUrlSchema = z.string().min(1).max(200);

export const uploadSchema = z.object({ imageUrl: imageUrlSchema });
export type Upload = z.infer<typeof uploadSchema>;

export const photoFields = {
  imageUrl: imageUrlSchema,
  thumbnailUrl: imageUrlSchema,
  imageWidth: z.int().positive(),
  imageHeight: z.int().positive(),
};

export const earlierCheckSchema = reviewSchema
  .pick({ totalScore: true, categories: true, feedback: true, pieces: true, headBox: true, otherHeads: true })
  .extend({ id: z.uuid(), ...photoFields })
  .describe("The check that this one follows, scored for the same occasion and plan. `feedback` has its suggestions");
export type EarlierCheck = z.infer<typeof earlierCheckSchema>;

// Checks that an earlier release stored on a device lack the optional fields.
export const checkSchema = reviewSchema.extend({
  id: z.uuid(),
  status: z.literal("complete"),
  ...photoFields,
  corrections: correctionsSchema.optional(),
  declined: correctionsSchema.optional(),
  before: earlierCheckSchema.nullish(),
  challengeId: localDaySchema.nullable(),
  challengePassed: z.boolean().optional().describe("Goes by the score as photographed, before any correction"),
  favorite: z.boolean(),
  createdAt: instantSchema,
});
export type Check = z.infer<typeof checkSchema>;

export const checkRequestSchema = z
  .object({
    id: z.uuid().optional().describe("Sending one id again returns the same check, and charges once"),
    imageUrl: imageUrlSchema,
    occasion: typedChoice(occasionSchema),
    plan: typedChoice(planSchema).nullish(),
    voice: typedChoice(voiceSchema).optional().describe("The user's default voice when absent"),
    challengeId: localDaySchema.nullish().describe("Dropped if the challenge has ended, or is for another occasion"),
    after: z
      .uuid()
      .optional()
      .describe("The check that this photo follows. It lends a missing plan, voice or challenge"),
  })
  .superRefine(planFitsOccasion);
export type CheckRequest = z.infer<typeof checkRequestSchema>;

export const checkChangesSchema = z.object({
  favorite: z.boolean().optional(),
  voice: typedChoice(voiceSchema).optional().describe("Rewords the check, free of charge"),
  corrections: correctionsSchema.optional().describe("The whole list, in order, so `[]` undoes them"),
  declined: correctionsSchema.optional().describe("The whole list of suggested changes that the user cannot make"),
});
export type CheckChanges = z.infer<typeof checkChangesSchema>;

const reviewChoices = {
  occasion: typedChoice(occasionSchema).optional().describe("With no occasion or plan, the check's own two are used"),
  plan: typedChoice(planSchema).optional(),
  voice: typedChoice(voiceSchema).optional(),
};

export const reviewQuerySchema = z.object(reviewChoices).superRefine(planFitsOccasion);
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const estimateRequestSchema = z
  .object({ ...reviewChoices, changes: correctionsSchema.describe("Tried on top of the check's corrections") })
  .superRefine(planFitsOccasion);
export type EstimateRequest = z.infer<typeof estimateRequestSchema>;

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(100).default(30),
  cursor: z.string().max(200).optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const checkQuerySchema = pageQuerySchema.extend({
  occasion: typedChoice(occasionSchema).optional(),
  favorite: z.stringbool().optional(),
  sort: z.enum(["date", "score"]).default("date"),
});
export type CheckQuery = z.infer<typeof checkQuerySchema>;

export const checkPageSchema = z.object({ items: z.array(checkSchema), nextCursor: z.string().nullable() });
export type CheckPage = z.infer<typeof checkPageSchema>;
