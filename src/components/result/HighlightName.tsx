import type { Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { highlightCaption } from "../../services/wording";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { pieces: Piece[]; onEdit(pieceId: string): void };

/** Names the pieces that the photo points out, and leads to correcting the first. */
export function HighlightName({ pieces, onEdit }: Props): ReactNode {
  const [first] = pieces;
  if (!first) return null;
  return (
    <Touchable accessibilityHint={`Corrects the ${first.name}`} onPress={() => onEdit(first.id)} style={styles.name}>
      <AppText variant="label" style={styles.words}>
        {highlightCaption(pieces)}
      </AppText>
      <Icon name="edit" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  name: {
    alignSelf: "flex-start",
    minHeight: size.touch,
    maxWidth: 150,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    margin: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: color.accent,
  },
  words: { flexShrink: 1 },
});
