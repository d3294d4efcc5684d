import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";

type Props = { subject: keyof typeof GUIDES };

// Corners and a place for the head, not a figure: no body shape is the right one.
const GUIDES = {
  outfit: {
    hint: "Head to shoes in the frame",
    outline:
      "M8 22V10q0-6 6-6H26 M74 4H86q6 0 6 6V22 M92 172V184q0 6-6 6H74 M26 190H14q-6 0-6-6V172 M50 5a12 14 0 1 0 .01 0Z",
  },
  face: { hint: "Face in the oval, in daylight", outline: "M50 42a38 50 0 1 0 .01 0Z" },
};

export function FrameGuide({ subject }: Props): ReactNode {
  const { hint, outline } = GUIDES[subject];
  return (
    <View style={styles.guide}>
      <View aria-hidden style={styles.outline}>
        <Svg width="100%" height="100%" viewBox="0 0 100 194" style={StyleSheet.absoluteFill}>
          {/* Light on dark, so that the line shows against any wall. */}
          <G fill="none" strokeLinejoin="round" strokeLinecap="round">
            <Path d={outline} stroke={color.ink} strokeOpacity={0.7} strokeWidth={2.4} />
            <Path d={outline} stroke={color.accent} strokeWidth={1.4} />
          </G>
        </Svg>
      </View>
      <View style={styles.hint}>
        <AppText variant="caption" tint={color.onDark}>
          {hint}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { ...StyleSheet.absoluteFill, gap: space.xs, padding: space.md, pointerEvents: "none" },
  outline: { flex: 1 },
  hint: {
    alignSelf: "center",
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: color.toggle,
  },
});
