import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { label: string; look: keyof typeof LOOKS; size?: number };

const LOOKS = {
  accent: { fill: color.accent, ink: color.ink },
  light: { fill: color.ground, ink: color.ink },
  dark: { fill: color.ink, ink: color.onDark },
};

/** A few words on a pill of their own, so that they are legible on any photo. */
export function CardTag({ label, look, size = 34 }: Props): ReactNode {
  const { fill, ink } = LOOKS[look];
  const shape = { height: px(size * 2), borderRadius: px(size), paddingHorizontal: px(size * 0.8) };
  return (
    <View style={[styles.pill, shape, { backgroundColor: fill }]}>
      <CardText size={size} tint={ink}>
        {label}
      </CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { justifyContent: "center" },
});
