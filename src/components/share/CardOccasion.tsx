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
      <CardText size={34}>{OCCASION_LABELS[occasion]} outfit</CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    height: px(72),
    justifyContent: "center",
    paddingHorizontal: px(32),
    borderRadius: px(36),
    backgroundColor: color.accent,
  },
});
