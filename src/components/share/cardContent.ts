import type { Check } from "@outfit-rating/contract";
import type { PhotoOnCard } from "./CardPhoto";

export type CardContent = {
  check: Check;
  /** Undefined for the card that is built around the palette. */
  photo: PhotoOnCard | undefined;
  inviteCode: string | undefined;
};
