import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

type Props = { icon?: IconName; message: string };

export function Notice({ icon = "info-outline", message }: Props): ReactNode {
  return (
    <View style={styles.notice}>
      <Icon name={icon} size={20} />
      <AppText variant="secondary" tint={color.ink} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: color.accentTint,
  },
  message: { flex: 1 },
});
