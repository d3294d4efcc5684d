import type { FeedbackItem, Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { AppText } from "../common/AppText";
import { FeedbackLine, type Bullet } from "./FeedbackLine";

type Props = { title: string; items: FeedbackItem[]; bullet: Bullet; pieces: Piece[]; highlight: Highlight };

/** Draws nothing without lines. */
export function FeedbackList({ title, items, ...line }: Props): ReactNode {
  if (items.length === 0) return null;
  return (
    <View>
      <AppText variant="heading">{title}</AppText>
      {items.map((item) => (
        <FeedbackLine key={item.text} item={item} {...line} />
      ))}
    </View>
  );
}
