import { z } from "zod";
import { CATEGORIES, OCCASIONS, PLANS, VOICES } from "../vocabulary";

/** Accepts a choice as people type it: any letter case, stray spaces. */
export const typedChoice = <Choice extends z.ZodType<string, string> & { options: string[] }>(choice: Choice) =>
  z.string().trim().toLowerCase().pipe(choice).meta({ enum: choice.options });

export const occasionSchema = z.enum(OCCASIONS);
export const planSchema = z.enum(PLANS);
export const voiceSchema = z.enum(VOICES);
export const categorySchema = z.enum(CATEGORIES);
export const scoreSchema = z.int().min(0).max(100);
export const countSchema = z.int().min(0);
export const hexSchema = z.string().regex(/^#[0-9a-f]{6}$/);
export const instantSchema = z.iso.datetime();
export const localDaySchema = z.iso.date();

const shareSchema = z.number().min(0).max(1);

/** x and y as shares of the upright photo. */
export const pointSchema = z.tuple([shareSchema, shareSchema]);
export type Point = z.infer<typeof pointSchema>;

/** x, y, width and height as shares of the upright photo. */
export const boxSchema = z.tuple([shareSchema, shareSchema, shareSchema, shareSchema]);
export type Box = z.infer<typeof boxSchema>;

export const swatchSchema = z.object({ name: z.string().min(1), hex: hexSchema });
export type Swatch = z.infer<typeof swatchSchema>;
