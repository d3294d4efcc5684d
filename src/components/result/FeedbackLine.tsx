import type { FeedbackItem, Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { GarmentIcon } from "../pieces/GarmentIcon";
import { ColorDot } from "./ColorDot";

export type Bullet = { icon: IconName; tint?: string };

type Props = { item: FeedbackItem; bullet: Bullet; pieces: Piece[]; highlight: Highlight };

function markOf({ details, hex }: FeedbackItem, { icon, tint }: Bullet): ReactNode {
  if (details) return <GarmentIcon details={details} size={36} />;
  return hex ? <ColorDot hex={hex} /> : <Icon name={icon} size={20} tint={tint} />;
}

/** A line about a piece that was located can be tapped to point that piece out. */
export function FeedbackLine({ item, bullet, pieces, highlight }: Props): ReactNode {
  const located = pieces.filter(({ id, box }) => box && item.pieceIds.includes(id));
  const shown = highlight.source === item.text;
  const words = (
    <>
      {markOf(item, bullet)}
      <AppText variant="secondary" tint={color.ink} style={styles.text}>
        {item.text}
      </AppText>
    </>
  );
  if (located.length === 0) return <View style={styles.line}>{words}</View>;
  return (
    <Touchable
      aria-expanded={shown}
      accessibilityHint="Points it out on the photo"
      onPress={({ nativeEvent }) => highlight.toggle(item.text, located, nativeEvent.pageY)}
      style={[styles.line, shown && styles.shown]}
    >
      {words}
      <Icon name={shown ? "center-focus-strong" : "center-focus-weak"} size={18} tint={color.inkSoft} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  shown: { backgroundColor: color.accentTint },
  text: { flex: 1 },
});
