import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { color, font, radius } from "../../styles/tokens";

type Props = { score: number; diameter: number };

/** In a view box of 100 by 100. */
const RADIUS = 41;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 7, fill: "none" };

/** The total as a dark medal. Its text is sized by the ring, so it does not follow the system's text size. */
export function ScoreRing({ score, diameter }: Props): ReactNode {
  const sized = (share: number) => ({ fontSize: diameter * share, lineHeight: diameter * share * 1.1 });
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle {...ARC} stroke={color.onDark} strokeOpacity={0.16} />
        <Circle
          {...ARC}
          stroke={color.accent}
          strokeLinecap="round"
          strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
          transform="rotate(-90 50 50)"
        />
      </Svg>
      <View style={styles.words}>
        <Text allowFontScaling={false} style={[styles.score, sized(Math.round(score) < 100 ? 0.35 : 0.3)]}>
          {Math.round(score)}
        </Text>
        <Text allowFontScaling={false} style={[styles.scale, sized(0.095)]}>
          out of 100
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.pill, backgroundColor: color.ink },
  words: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", paddingBottom: "4%" },
  score: { fontFamily: font.bold, color: color.onDark },
  scale: { fontFamily: font.medium, color: color.accentTint },
});
