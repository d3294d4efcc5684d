import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { CheckList } from "../../hooks/useCheckList";
import { capitalized, counted } from "../../services/wording";
import { color, radius, space } from "../../styles/tokens";
import { Icon } from "../common/Icon";
import { UndoLine } from "../result/UndoLine";
import { PiecePicture } from "./PiecePicture";
import { PieceTile, TILE_SIDE } from "./PieceTile";

type Props = {
  check: Check;
  corrections: CheckList;
  /** With no id, to add a piece. */
  onEdit(pieceId?: string): void;
};

export function PieceRow({ check, corrections: { items, saving, restore }, onEdit }: Props): ReactNode {
  return (
    <View role="group" aria-label="Pieces that the stylist saw">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.tiles}
      >
        {check.pieces.map((piece) => (
          <PieceTile
            key={piece.id}
            editable
            name={capitalized(piece.name)}
            label={`Correct ${piece.name}`}
            onPress={() => onEdit(piece.id)}
          >
            <PiecePicture check={check} piece={piece} side={TILE_SIDE} />
          </PieceTile>
        ))}
        <PieceTile name="Add a piece" label="Add a piece" onPress={() => onEdit()}>
          <View style={styles.add}>
            <Icon name="add" tint={color.inkSoft} />
          </View>
        </PieceTile>
      </ScrollView>
      {items.length > 0 && (
        <UndoLine
          message={`Scored with ${counted(items.length, "correction")}`}
          action="Undo last"
          disabled={saving}
          onPress={() => restore(items.slice(0, -1))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // It scrolls to the screen's edges, which shows that there is more.
  row: { marginHorizontal: -space.gutter },
  tiles: { gap: space.sm, paddingHorizontal: space.gutter },
  add: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
});
