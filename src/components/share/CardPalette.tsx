import type { Check } from "@outfit-rating/contract";
import Color from "color";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capitalized } from "../../services/wording";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = {
  check: Check;
  direction: "row" | "column";
  /** As the card's whole picture: large names with the pieces that wear them, and more room for the main colors. */
  featured?: boolean;
};

const MOST_SWATCHES = { row: 4, column: 5 };

function inkOn(hex: string): string {
  const contrast = (ink: string): number => Color(hex).contrast(Color(ink));
  return contrast("black") > contrast("white") ? "black" : "white";
}

export function CardPalette({ check: { palette, pieces }, direction, featured }: Props): ReactNode {
  const swatches = palette.slice(0, MOST_SWATCHES[direction]);
  const wornAs = (name: string): string[] =>
    pieces.filter((piece) => piece.name.startsWith(`${name} `)).map((piece) => piece.name.slice(name.length + 1));
  return (
    <View style={[styles.palette, { flexDirection: direction }]}>
      {swatches.map(({ name, hex }, rank) => (
        <View
          key={name + hex}
          style={[
            styles.swatch,
            { backgroundColor: hex },
            featured && [styles.featured, { flex: 1 + 1.5 / (rank + 1) }],
          ]}
        >
          <CardText size={featured ? 60 : 24} weight={featured ? "bold" : "semibold"} tint={inkOn(hex)}>
            {capitalized(name)}
          </CardText>
          {featured && (
            <CardText size={32} weight="medium" tint={inkOn(hex)} numberOfLines={1}>
              {wornAs(name).join(" · ")}
            </CardText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  palette: { flex: 1, gap: px(10) },
  swatch: {
    flex: 1,
    padding: px(12),
    paddingRight: 0,
    borderRadius: px(24),
    borderWidth: px(2),
    borderColor: color.swatchEdge,
  },
  featured: { paddingLeft: px(36), paddingVertical: px(20), borderRadius: px(36) },
});
