import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorText } from "./ErrorText";
import { Overlay } from "./Overlay";

type Props = {
  visible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last try failed. */
  error?: string;
};

export function ConfirmDialog(props: Props): ReactNode {
  const { visible, title, body, confirmLabel, onConfirm, onCancel, destructive, busy, error } = props;
  return (
    <Overlay label={title} visible={visible} onClose={onCancel} style={styles.overlay}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
        <AppText variant="heading">{title}</AppText>
        <AppText tint={color.inkSoft}>{body}</AppText>
        <ErrorText message={error} />
        <Button label={confirmLabel} kind={destructive ? "danger" : "primary"} busy={busy} onPress={onConfirm} />
        <Button label="Cancel" kind="secondary" onPress={onCancel} />
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "center", padding: space.lg },
  dialog: { width: "100%", maxWidth: 380, flexGrow: 0, borderRadius: radius.sheet, backgroundColor: color.ground },
  content: { gap: space.md, padding: space.lg },
});
