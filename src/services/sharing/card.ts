import type { Check } from "@outfit-rating/contract";
import { z } from "zod";
import type { FramedCheck, Size } from "../photos/framing";

export const shareChoicesSchema = z.object({
  design: z.enum(["photo", "scores"]).default("photo"),
  format: z.enum(["story", "post"]),
  picture: z.enum(["photo", "hiddenFace", "palette"]),
  inviteCode: z.boolean(),
});
export type ShareChoices = z.infer<typeof shareChoicesSchema>;
export type CardFormat = ShareChoices["format"];
export type CardPicture = ShareChoices["picture"];

export const DEFAULT_SHARE_CHOICES: ShareChoices = {
  design: "photo",
  format: "story",
  picture: "photo",
  inviteCode: false,
};

/** An outfit as a card shows it: that of a check, of the check before it, or of one side of a comparison. */
export type Look = FramedCheck & Pick<Check, "imageUrl" | "thumbnailUrl" | "otherHeads">;

export const CARD_PIXELS: Record<CardFormat, Size> = {
  story: { width: 1080, height: 1920 },
  post: { width: 1080, height: 1350 },
};

/** The margins that hold no words. Story apps draw their own over the top 14% and the bottom 20%. */
export const CARD_MARGINS: Record<CardFormat, { top: number; bottom: number; side: number }> = {
  story: { top: 270, bottom: 384, side: 64 },
  post: { top: 56, bottom: 56, side: 64 },
};
