import type { Swatch } from "@outfit-rating/contract";
import Color from "color";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capitalized } from "../../services/wording";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = {
  palette: Swatch[];
  direction: "row" | "column";
  /** As the card's whole picture: large names, and more room for the main colors. */
  featured?: boolean;
};

const MOST_SWATCHES = { row: 4, column: 6 };

function inkOn(hex: string): string {
  const contrast = (ink: string): number => Color(hex).contrast(Color(ink));
  return contrast("black") > contrast("white") ? "black" : "white";
}

export function CardPalette({ palette, direction, featured }: Props): ReactNode {
  const swatches = palette.slice(0, MOST_SWATCHES[direction]);
  return (
    <View style={[styles.palette, { flexDirection: direction }, swatches.length === 0 && styles.blank]}>
      {swatches.map(({ name, hex }, rank) => (
        <View
          key={name + hex}
          style={[
            styles.swatch,
            { backgroundColor: hex },
            featured && [styles.featured, { flex: 1 + 1.5 / (rank + 1) }],
          ]}
        >
          <CardText size={featured ? 64 : 24} weight={featured ? "bold" : "semibold"} tint={inkOn(hex)}>
            {capitalized(name)}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flex: 1, gap: px(10) },
  blank: { borderRadius: px(36), backgroundColor: color.accentTint },
  swatch: { flex: 1, padding: px(14), borderRadius: px(24), borderWidth: px(2), borderColor: color.swatchEdge },
  featured: { paddingHorizontal: px(40), paddingVertical: px(28), borderRadius: px(36) },
});
