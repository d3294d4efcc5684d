import type { Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { capitalized } from "../../services/wording";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { pieces: Piece[]; size: number };

const MOST_PIECES = 5;

/** An outfit in words, in the place of its photo. */
export function CardPieces({ pieces, size }: Props): ReactNode {
  return (
    <View style={styles.panel}>
      {pieces.slice(0, MOST_PIECES).map(({ id, name }) => (
        <CardText key={id} size={size} tint={color.onDark} numberOfLines={3} style={styles.name}>
          {capitalized(name)}
        </CardText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: "center", gap: px(28), paddingHorizontal: px(100), backgroundColor: color.toggle },
  name: { textAlign: "center" },
});
