import type { Stats } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";
import { formatDay } from "../../services/dates";
import { color, space, typeScale } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

type Props = { trend: Stats["trend"] };

const HEIGHT = 160;
const GRID_SCORES = [100, 75, 50, 25, 0];
/** Puts each grid line level with the middle of its label, and leaves room for a dot at the edge. */
const INSET = typeScale.caption.lineHeight / 2;
const MOST_DOTS = 20;

const yOf = (score: number): number => INSET + ((100 - score) / 100) * (HEIGHT - 2 * INSET);

export function ScoreChart({ trend }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [first, last] = [trend[0], trend.at(-1)];
  if (!first || !last) return null;

  const scores = trend.map(({ score }) => score);
  const step = (width - 2 * INSET) / Math.max(1, scores.length - 1);
  const points = scores.map((score, index) => ({ x: INSET + index * step, y: yOf(score) }));
  const range = `Lowest ${Math.min(...scores)}, highest ${Math.max(...scores)}`;
  const summary = `Your last ${scores.length} scores, from ${first.score} to ${last.score}. ${range}.`;

  return (
    <Card accessible role="img" aria-label={summary}>
      <View style={styles.row}>
        <View style={styles.axis}>
          {GRID_SCORES.map((score) => (
            <AppText key={score} variant="caption" allowFontScaling={false}>
              {score}
            </AppText>
          ))}
        </View>
        <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Svg width="100%" height={HEIGHT}>
            {GRID_SCORES.map((score) => (
              <Line key={score} x1={0} x2={width} y1={yOf(score)} y2={yOf(score)} stroke={color.hairline} />
            ))}
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
              fill="none"
              stroke={color.ink}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {(points.length > MOST_DOTS ? points.slice(-1) : points).map(({ x, y }, index) => (
              <Circle key={index} cx={x} cy={y} r={4.5} fill={color.accent} stroke={color.ink} strokeWidth={1.5} />
            ))}
          </Svg>
        </View>
      </View>
      <View style={styles.row}>
        <AppText variant="caption">{formatDay(first.createdAt)}</AppText>
        <AppText variant="caption">{formatDay(last.createdAt)}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: space.sm },
  axis: { height: HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1 },
});
