import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";

type Props = { subject: keyof typeof GUIDES };

const GUIDES = {
  outfit: {
    hint: "Head to shoes in the frame",
    outline:
      "M50 6a10 12 0 1 0 .01 0Z M43 34C36 36 29 37 27 45L20 96Q20 101 25 101L30 100L32 136L35 180Q28 186 33 188H46L50 122" +
      "L54 188H67Q72 186 65 180L68 136L70 100L75 101Q80 101 80 96L73 45C71 37 64 36 57 34Z",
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
            <Path d={outline} stroke={color.ink} strokeOpacity={0.25} strokeWidth={1.6} />
            <Path d={outline} stroke={color.onDark} strokeWidth={0.7} strokeDasharray="2.5 2.5" />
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
