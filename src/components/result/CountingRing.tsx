import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCountUp } from "../../hooks/useCountUp";
import { color, radius } from "../../styles/tokens";
import { ScoreRing } from "./ScoreRing";

type Props = { score: number };

const DIAMETER = 124;
const HALO = 5;
export const COUNTING_RING_SIZE = DIAMETER + 2 * HALO;

/** Screen readers get the final score at once. */
export function CountingRing({ score }: Props): ReactNode {
  const counted = useCountUp(score);
  return (
    <View accessible role="img" aria-label={`Score ${score} out of 100`} style={styles.halo}>
      <ScoreRing score={counted} diameter={DIAMETER} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { padding: HALO, borderRadius: radius.pill, backgroundColor: color.ground },
});
