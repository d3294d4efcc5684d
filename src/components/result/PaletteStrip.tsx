import type { Swatch } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capitalized } from "../../services/wording";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Section } from "../common/Section";

type Props = { palette: Swatch[] };

export function PaletteStrip({ palette }: Props): ReactNode {
  if (palette.length === 0) return null;
  return (
    <Section title="Your palette">
      <View role="list" style={styles.strip}>
        {palette.map(({ name, hex }) => (
          <View key={name + hex} role="listitem" style={styles.swatch}>
            <View style={[styles.color, { backgroundColor: hex }]} />
            <AppText variant="caption" centered>
              {capitalized(name)}
            </AppText>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", flexWrap: "wrap", columnGap: space.xs, rowGap: space.md },
  swatch: { flexGrow: 1, minWidth: 64, gap: 6 },
  color: { height: 56, borderRadius: radius.card, borderWidth: 1, borderColor: color.swatchEdge },
});
