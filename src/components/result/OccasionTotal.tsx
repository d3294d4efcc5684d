import { OCCASION_LABELS, type Occasion } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

type Props = { occasion: Occasion; total: number; selected: boolean; onPress(): void };

const FULL_BAR = 56;

export function OccasionTotal({ occasion, total, selected, onPress }: Props): ReactNode {
  const label = OCCASION_LABELS[occasion];
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={`${label}: ${total} out of 100`}
      onPress={() => onPress()}
      style={[styles.column, selected && styles.selected]}
    >
      <AppText variant="strong" tint={selected ? color.onDark : color.ink}>
        {total}
      </AppText>
      <View style={[styles.bar, { height: (FULL_BAR * total) / 100 }]} />
      <AppText variant="caption" tint={selected ? color.onDark : color.inkSoft}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: space.sm,
  },
  selected: { backgroundColor: color.toggle },
  bar: { width: 20, borderRadius: 5, backgroundColor: color.accent },
});
