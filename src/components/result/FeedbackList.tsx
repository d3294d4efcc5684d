import type { FeedbackItem, Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { FeedbackLine, type Bullet } from "./FeedbackLine";

type Props = { title?: string; items: FeedbackItem[]; bullet: Bullet; pieces: Piece[]; highlight: Highlight };

export function FeedbackList({ title, items, ...line }: Props): ReactNode {
  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      {title && (
        <AppText variant="label" role="heading" tint={color.inkSoft} style={styles.title}>
          {title}
        </AppText>
      )}
      {items.map((item) => (
        <FeedbackLine key={item.text} item={item} {...line} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  title: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
