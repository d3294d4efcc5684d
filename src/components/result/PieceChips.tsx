import type { Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { capitalized } from "../../services/wording";
import { space } from "../../styles/tokens";
import { Chip } from "../common/Chip";
import { ColorDot } from "./ColorDot";

type Props = { pieces: Piece[]; highlight: Highlight };

export function PieceChips({ pieces, highlight }: Props): ReactNode {
  return (
    <View role="group" aria-label="Pieces that the stylist saw" style={styles.chips}>
      {pieces.map((piece) => (
        <Chip
          key={piece.id}
          role="checkbox"
          look="dark"
          label={capitalized(piece.name)}
          // The tick takes the dot's place, so that the chips do not move under the finger.
          leading={piece.hex && highlight.source !== piece.id && <ColorDot hex={piece.hex} diameter={18} />}
          selected={highlight.source === piece.id}
          onPress={() => highlight.toggle(piece.id, [piece])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.md },
});
