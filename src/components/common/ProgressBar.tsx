import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius } from "../../styles/tokens";

type Props = {
  /** From 0 to 1. */
  share: number;
  /** Leave out when text beside the bar already says it: screen readers then skip the bar. */
  label?: string;
};

export function ProgressBar({ share, label }: Props): ReactNode {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-hidden={!label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: color.ground, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radius.pill, backgroundColor: color.accent },
});
