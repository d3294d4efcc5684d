import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { color, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

type Props = { message: string | null | undefined };

/** An error beside the thing that caused it. Draws nothing without a message. */
export function ErrorText({ message }: Props): ReactNode {
  useAnnouncement(message ?? undefined);
  if (!message) return null;
  return (
    <View style={styles.row}>
      <Icon name="error-outline" size={20} tint={color.danger} />
      <AppText role="alert" variant="secondary" tint={color.danger} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  message: { flex: 1 },
});
