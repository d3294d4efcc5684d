import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { snugFrame } from "../../services/photos/framing";
import { highlightCaption } from "../../services/wording";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { OutfitPhoto } from "./OutfitPhoto";

type Props = { check: Check; highlight: Highlight };

const ROOM = { width: 148, height: 208 };

/** A small copy of the photo that floats over the review, for a highlight made while the large one is out of view. */
export function PhotoPeek({ check, highlight }: Props): ReactNode {
  const { height } = useWindowDimensions();
  // In the other half of the screen from the line that was tapped.
  const edge = highlight.tapY < height / 2 ? "bottom" : "top";
  const frame = snugFrame(check, ROOM);
  const names = highlightCaption(highlight.pieces);
  return (
    <Touchable
      aria-label={`Close the photo of: ${names}`}
      onPress={highlight.clear}
      style={[styles.peek, { [edge]: space.sm }]}
    >
      <OutfitPhoto check={check} frame={frame} highlighted={highlight.pieces} />
      <View style={[styles.caption, { width: frame.width }]}>
        <AppText variant="caption" tint={color.onDark} numberOfLines={3} style={styles.names}>
          {names}
        </AppText>
        <Icon name="close" size={18} tint={color.onDark} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  peek: {
    position: "absolute",
    right: space.sm,
    padding: space.xs,
    borderRadius: radius.card + space.xs,
    backgroundColor: color.toggle,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: space.xs, padding: 6 },
  names: { flex: 1 },
});
