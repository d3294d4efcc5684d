import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { figure: string; unit?: string; diameter: number };

/** A card's main figure, on the app's yellow. */
export function CardDisc({ figure, unit, diameter }: Props): ReactNode {
  const size = Math.round(diameter * (figure.length > 2 ? 0.4 : 0.52));
  return (
    <View style={[styles.disc, { width: px(diameter), height: px(diameter), borderRadius: px(diameter / 2) }]}>
      <CardText size={size} style={{ marginTop: px(-0.12 * size) }}>
        {figure}
      </CardText>
      {unit && (
        <CardText size={Math.round(diameter * 0.1)} weight="semibold" style={{ marginTop: px(-0.1 * size) }}>
          {unit}
        </CardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    // Sets it apart from a face sticker, or from yellow clothes.
    borderWidth: px(8),
    borderColor: color.ground,
    backgroundColor: color.accent,
  },
});
