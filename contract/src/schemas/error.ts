import { z } from "zod";

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

export const NO_OUTFIT_MESSAGE = "We couldn't see an outfit—try a full-body photo";
