import {
  boxSchema,
  EXTRAS,
  FIELDS,
  hexSchema,
  MAIN_PARTS,
  occasionSchema,
  PARTS,
  pointSchema,
  scoreSchema,
  STYLES,
} from "@outfit-rating/contract";
import { z } from "zod";

export const FRAMINGS = ["full", "knee", "upper"] as const;
export const DRESS_CODES = [
  "black-tie",
  "business",
  "smart-casual",
  "casual",
  "party",
  "athletic",
  "lounge",
  "cultural-formal",
] as const;
export const FLAWS = ["long", "baggy", "tight", "rumpled", "bulky", "choppy"] as const;
/** The part whose change would help most, or "all" when no one change would do. */
export const CHANGE_TARGETS = [...PARTS, "all"] as const;

export type Framing = (typeof FRAMINGS)[number];
export type DressCode = (typeof DRESS_CODES)[number];
export type Flaw = (typeof FLAWS)[number];
export type ChangeTarget = (typeof CHANGE_TARGETS)[number];

/** Calibrated probabilities. Negligible ones are left out, and what is short of 1 is the chance of none of them. */
export type Chances<Answer extends string = string> = Partial<Record<Answer, number>>;

const chanceSchema = z.number().min(0).max(1);
const chancesOf = <Answer extends string>(answers: readonly Answer[]): z.ZodType<Chances<Answer>> =>
  z.partialRecord(z.enum(answers), chanceSchema) as z.ZodType<Chances<Answer>>;

const placeSchema = z.object({
  box: boxSchema,
  anchor: pointSchema,
  /** Of the outfit's visible area. */
  share: chanceSchema,
  /** As photographed. Null for lenses. */
  hex: hexSchema.nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const sightingSchema = z.object({
  worn: chanceSchema,
  /** Supposing that it is worn. */
  fields: z.partialRecord(z.enum(FIELDS), z.record(z.string(), chanceSchema)),
  place: placeSchema.nullable(),
});
export type Sighting = z.infer<typeof sightingSchema>;

/** From 0 to 100, where about 60 is ordinary. */
const marksSchema = z.object({
  fit: scoreSchema,
  color: scoreSchema,
  accessories: scoreSchema,
  suits: z.record(occasionSchema, scoreSchema),
});
export type Marks = z.infer<typeof marksSchema>;

/** Everything seen in one photo, with its doubt. The server stores these, so a change needs a new `version`. */
export const observationSchema = z.object({
  version: z.literal(2),
  /** A digest of the models that made it. */
  models: z.string(),
  framing: z.enum(FRAMINGS),
  marks: marksSchema,
  parts: z.record(z.enum(MAIN_PARTS), sightingSchema),
  extras: z.record(z.enum(EXTRAS), sightingSchema),
  style: chancesOf(STYLES),
  hero: chancesOf(PARTS),
  dressCode: chancesOf(DRESS_CODES),
  flaw: chancesOf(FLAWS),
  change: z.record(occasionSchema, chancesOf(CHANGE_TARGETS)),
  headBox: boxSchema.nullable(),
  otherHeads: z.array(boxSchema),
});
export type Observation = z.infer<typeof observationSchema>;
