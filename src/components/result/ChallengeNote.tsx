import { CHALLENGE_PASS_SCORE, type Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useChallenge } from "../../hooks/useChallenge";
import { Notice } from "../common/Notice";

type Props = { check: Check };

/** Says whether a check that was tagged to a challenge passed it. */
export function ChallengeNote({ check: { challengeId, challengePassed } }: Props): ReactNode {
  const today = useChallenge().data;
  if (challengePassed === undefined) return null;
  const current = today?.id === challengeId ? today : undefined;
  if (challengePassed)
    return <Notice icon="emoji-events" message={`Challenge passed${current ? `: ${current.theme}` : ""}.`} />;
  const retry = current && !current.completed ? " Change something and tap “I changed it”: a retry still counts." : "";
  return (
    <Notice
      icon="flag"
      message={`Challenge not passed: the photo needs ${CHALLENGE_PASS_SCORE}, before any correction.${retry}`}
    />
  );
}
