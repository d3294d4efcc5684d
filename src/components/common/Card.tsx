import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { Touchable } from "./Touchable";

type Props = ViewProps & { onPress?(): void };

export function Card({ onPress, style, ...props }: Props): ReactNode {
  if (onPress) return <Touchable {...props} onPress={() => onPress()} style={[styles.card, style]} />;
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.gutter, borderRadius: radius.card, backgroundColor: color.card },
});
