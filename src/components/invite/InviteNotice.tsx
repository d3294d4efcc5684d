import { REFERRAL_BONUS_CHECKS, scoreToBeat } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useInvite } from "../../hooks/useInvite";
import { Notice } from "../common/Notice";

/** On Welcome: shows that the link's invite has not been lost. */
export function InviteNotice(): ReactNode {
  const invite = useInvite();
  if (!invite) return null;
  const score = scoreToBeat(invite);
  const sentences = [
    score && `Your friend scored ${score}. Sign in to beat it.`,
    invite.code && `Your invite to ${REFERRAL_BONUS_CHECKS} bonus checks is saved for after you sign in.`,
  ].filter(Boolean);
  return sentences.length > 0 && <Notice icon="card-giftcard" message={sentences.join(" ")} />;
}
