import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";

type Props = { label: string; children: ReactNode };

/** Chips of which one is chosen, wrapping onto as many lines as they need. */
export function ChipGroup({ label, children }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
