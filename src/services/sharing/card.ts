import { CATEGORY_LABELS, OCCASION_LABELS, REFERRAL_BONUS_CHECKS, type Check } from "@outfit-rating/contract";
import { z } from "zod";
import type { Size } from "../photos/framing";

export const APP_NAME = "Outfit Rating";

export const shareChoicesSchema = z.object({
  format: z.enum(["story", "post"]),
  picture: z.enum(["photo", "hiddenFace", "palette"]),
  inviteCode: z.boolean(),
});
export type ShareChoices = z.infer<typeof shareChoicesSchema>;
export type CardFormat = ShareChoices["format"];
export type CardPicture = ShareChoices["picture"];

export const DEFAULT_SHARE_CHOICES: ShareChoices = { format: "story", picture: "photo", inviteCode: false };

export const CARD_PIXELS: Record<CardFormat, Size> = {
  story: { width: 1080, height: 1920 },
  post: { width: 1080, height: 1350 },
};

/** What the card can show of the picture that was chosen, and why when that is less. It never shows more. */
export function pictureToShow(
  chosen: CardPicture,
  has: { photo: boolean; face: boolean },
): { picture: CardPicture; reason?: string } {
  if (chosen !== "palette" && !has.photo) {
    return { picture: "palette", reason: "The photo isn't available, so the card leaves it out." };
  }
  if (chosen === "hiddenFace" && !has.face) {
    return { picture: "palette", reason: "We couldn't find a face to hide, so the card leaves the photo out." };
  }
  return { picture: chosen };
}

export function resultAsText(check: Check, inviteCode?: string): string {
  const lines = [
    `My outfit scored ${check.totalScore}/100 for ${OCCASION_LABELS[check.occasion]} on ${APP_NAME}.`,
    `“${check.verdict}”`,
    check.categories.map(({ category, score }) => `${CATEGORY_LABELS[category]} ${score}`).join(" · "),
  ];
  if (inviteCode) lines.push(`Use my invite code ${inviteCode} and we both get ${REFERRAL_BONUS_CHECKS} extra checks.`);
  return lines.join("\n");
}
