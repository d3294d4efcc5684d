import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";

type Props = { hexes: string[]; names: Record<string, string> };

export function SwatchGrid({ hexes, names }: Props): ReactNode {
  return (
    <View style={styles.grid}>
      {hexes.map((hex) => (
        <View key={hex} style={styles.cell}>
          <View style={[styles.swatch, { backgroundColor: hex }]} />
          <AppText variant="caption" centered>
            {names[hex]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm, rowGap: space.md },
  cell: { flexBasis: "30%", flexGrow: 1, gap: space.xs },
  swatch: { height: 56, borderRadius: radius.card, borderWidth: 1, borderColor: color.hairline },
});
