import type { Check } from "@outfit-rating/contract";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import type { CardFormat } from "../../services/sharing/card";
import type { InviteLink } from "../../services/sharing/words";

export type CheckCardProps = {
  check: Check;
  photo: CardPhotoState;
  quote: string;
  link: InviteLink;
  format: CardFormat;
};
