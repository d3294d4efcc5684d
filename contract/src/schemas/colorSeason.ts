import { z } from "zod";
import { imageUrlSchema } from "./check";
import { hexSchema, instantSchema } from "./primitives";

/** In wheel order: each season neighbors the next, and the last neighbors the first. */
export const SEASONS = [
  "Bright Spring",
  "True Spring",
  "Light Spring",
  "Light Summer",
  "True Summer",
  "Soft Summer",
  "Soft Autumn",
  "True Autumn",
  "Deep Autumn",
  "Deep Winter",
  "True Winter",
  "Bright Winter",
] as const;
export type Season = (typeof SEASONS)[number];

export const seasonEstimateSchema = z.object({
  season: z.enum(SEASONS),
  undertone: z.enum(["warm", "cool", "neutral"]),
  summary: z.string().min(1),
  bestHex: z.array(hexSchema).length(12),
  avoidHex: z.array(hexSchema).length(6),
  colorNames: z.record(hexSchema, z.string()).describe("A name for each color in the two lists"),
});
export type SeasonEstimate = z.infer<typeof seasonEstimateSchema>;

export const colorAnalysisSchema = seasonEstimateSchema.extend({ id: z.uuid(), createdAt: instantSchema });
export type ColorAnalysis = z.infer<typeof colorAnalysisSchema>;

export const colorSeasonRequestSchema = z.object({ id: z.uuid().optional(), imageUrl: imageUrlSchema });
export type ColorSeasonRequest = z.infer<typeof colorSeasonRequestSchema>;

export const colorSeasonStatusSchema = z.object({
  latest: colorAnalysisSchema.nullable(),
  availableAt: instantSchema.nullable().describe("When the weekly limit ends; null when an analysis can run now"),
});
export type ColorSeasonStatus = z.infer<typeof colorSeasonStatusSchema>;
