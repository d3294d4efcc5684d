import { z } from "zod";
import { categorySchema, countSchema, instantSchema, localDaySchema, occasionSchema } from "./primitives";

export const BADGE_CODES = [
  "first-check",
  "streak-7",
  "score-90",
  "checks-10",
  "compare-pro",
  "occasion-explorer",
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export const statsSchema = z.object({
  checkCount: countSchema,
  averageScore: z.number().nullable().describe("The mean total, to one decimal; null with no checks"),
  categoryAverages: z.record(categorySchema, z.number()).nullable(),
  currentStreak: countSchema,
  longestStreak: countSchema,
  lastCheckDay: localDaySchema.nullable().describe("Lets an offline device tell when the streak has lapsed"),
  trend: z
    .array(z.object({ createdAt: instantSchema, score: z.number() }))
    .describe("The latest 60 totals, oldest first"),
  badges: z.array(z.object({ code: z.enum(BADGE_CODES), earnedAt: instantSchema.nullable() })),
});
export type Stats = z.infer<typeof statsSchema>;

export const challengeSchema = z.object({
  id: localDaySchema,
  theme: z.string(),
  description: z.string(),
  occasion: occasionSchema.nullable(),
  endsAt: instantSchema,
  completed: z.boolean(),
});
export type Challenge = z.infer<typeof challengeSchema>;
