import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";

type Props = { label: string; style?: StyleProp<ViewStyle> };

/** A few words on a dark pill, legible on a card or a photo. */
export function Tag({ label, style }: Props): ReactNode {
  return (
    <View style={[styles.tag, style]}>
      <AppText variant="caption" tint={color.onDark}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
    backgroundColor: color.toggle,
  },
});
