import type { Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capitalized } from "../../services/wording";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { pieces: Piece[] };

const MOST_PIECES = 5;

/** The picture of a card that has neither a photo nor measured colors. */
export function CardPieces({ pieces }: Props): ReactNode {
  return (
    <View style={styles.panel}>
      {pieces.slice(0, MOST_PIECES).map(({ id, name }) => (
        <CardText key={id} size={68} tint={color.onDark}>
          {capitalized(name)}
        </CardText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    justifyContent: "center",
    gap: px(24),
    padding: px(48),
    borderRadius: px(36),
    backgroundColor: color.ink,
  },
});
