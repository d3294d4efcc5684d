import { CATEGORY_LABELS, type CategoryScore } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = CategoryScore;

export function CardScore({ category, score }: Props): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <CardText size={30} weight="semibold" tint={color.inkSoft}>
          {CATEGORY_LABELS[category]}
        </CardText>
        <CardText size={48}>{score}</CardText>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${score}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  track: { height: px(14), marginTop: px(8), borderRadius: px(7), backgroundColor: color.card },
  fill: { height: px(14), borderRadius: px(7), backgroundColor: color.accent },
});
