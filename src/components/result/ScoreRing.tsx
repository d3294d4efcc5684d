import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { color, font, radius } from "../../styles/tokens";

type Props = {
  score: number;
  diameter: number;
  /** The score that a count is heading for, which sets the word and the color. */
  final?: number;
  /** Marks `score` as an estimate. The arc is dotted beyond this, the real score. */
  estimatedFrom?: number;
};

/** In a view box of 100 by 100. */
const RADIUS = 41;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ARC = { cx: 50, cy: 50, r: RADIUS, strokeWidth: 7, fill: "none", transform: "rotate(-90 50 50)" };
const DOT_SPACING = 6.5;
/** A smaller ring has room for its number alone. */
const WORD_FROM_DIAMETER = 72;

const BANDS = [
  { from: 85, word: "Excellent", tint: color.accent },
  { from: 70, word: "Good", tint: color.accent },
  { from: 55, word: "Fair", tint: color.accent },
  { from: 0, word: "Low", tint: color.low },
] as const;

const lengthOf = (score: number): number => (CIRCUMFERENCE * score) / 100;

const dotsUpTo = (score: number): number[] => [
  ...Array.from({ length: Math.floor(lengthOf(score) / DOT_SPACING) }, () => [0.01, DOT_SPACING]).flat(),
  0.01,
  CIRCUMFERENCE,
];

/** The total as a dark medal. Its text is sized by the ring, so it does not follow the system's text size. */
export function ScoreRing({ score, diameter, final = score, estimatedFrom }: Props): ReactNode {
  const { word, tint } = BANDS.find(({ from }) => final >= from) ?? BANDS[3];
  const isEstimate = estimatedFrom !== undefined;
  const withWord = diameter >= WORD_FROM_DIAMETER;
  const sized = (share: number) => ({ fontSize: diameter * share, lineHeight: diameter * share * 1.15 });
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
        <Circle {...ARC} stroke={color.onDark} strokeOpacity={0.16} />
        {isEstimate && (
          <Circle
            {...ARC}
            stroke={color.onDark}
            strokeWidth={4.5}
            strokeLinecap="round"
            strokeDasharray={dotsUpTo(score)}
          />
        )}
        <Circle
          {...ARC}
          stroke={tint}
          strokeLinecap="round"
          strokeDasharray={[lengthOf(Math.min(score, estimatedFrom ?? score)), CIRCUMFERENCE]}
        />
      </Svg>
      <View style={styles.words}>
        <Text allowFontScaling={false} style={[styles.score, sized(Math.round(score) < 100 ? 0.35 : 0.3)]}>
          {Math.round(score)}
        </Text>
        {withWord && (
          <Text
            allowFontScaling={false}
            style={[styles.word, sized(0.11), { color: isEstimate ? color.onDark : tint }]}
          >
            {isEstimate ? "Estimate" : word}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radius.pill, backgroundColor: color.ink },
  words: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center", paddingBottom: "4%" },
  score: { fontFamily: font.bold, color: color.onDark },
  word: { fontFamily: font.semibold },
});
