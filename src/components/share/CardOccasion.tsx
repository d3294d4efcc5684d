import { OCCASION_LABELS, type Occasion } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { occasion: Occasion };

export function CardOccasion({ occasion }: Props): ReactNode {
  return (
    <View style={styles.pill}>
      <CardText size={30}>Rated for {OCCASION_LABELS[occasion]}</CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: px(68),
    justifyContent: "center",
    paddingHorizontal: px(28),
    borderRadius: px(34),
    backgroundColor: color.accent,
  },
});
