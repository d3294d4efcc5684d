import { OCCASION_LABELS } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useChallenge } from "../../hooks/useChallenge";
import type { CheckChoices } from "../../navigation/routes";
import { Notice } from "../common/Notice";

type Props = Pick<CheckChoices, "challengeId" | "occasion">;

/** Says whether a check that was started for today's challenge will count for it. */
export function ChallengeTag({ challengeId, occasion }: Props): ReactNode {
  const today = useChallenge().data;
  if (!today || today.id !== challengeId) return null;
  if (today.occasion && today.occasion !== occasion) {
    return (
      <Notice
        message={`${today.theme} is for ${OCCASION_LABELS[today.occasion]}, so this check won’t count for the challenge.`}
      />
    );
  }
  return <Notice icon="flag" message={`Counts for today’s challenge: ${today.theme}.`} />;
}
