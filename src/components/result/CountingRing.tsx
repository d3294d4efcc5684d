import type { ReactNode } from "react";
import { View } from "react-native";
import { useCountUp } from "../../hooks/useCountUp";
import { ScoreRing } from "./ScoreRing";

type Props = { score: number; estimate: number | undefined; diameter: number; start?: number };

/** Moves to the score, or to an estimate while there is one. Screen readers get the final number at once. */
export function CountingRing({ score, estimate, diameter, start }: Props): ReactNode {
  const final = estimate ?? score;
  const counted = useCountUp(final, start);
  const isEstimate = estimate !== undefined;
  return (
    <View accessible role="img" aria-label={`${isEstimate ? "Estimated score" : "Score"} ${final} out of 100`}>
      <ScoreRing score={counted} final={final} diameter={diameter} estimatedFrom={isEstimate ? score : undefined} />
    </View>
  );
}
