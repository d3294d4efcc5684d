import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { Overlay } from "./Overlay";

type Props = {
  title: string;
  visible: boolean;
  onClose(): void;
  /** Called once the sheet has left the screen. Never on Android. */
  onDismiss?(): void;
  /** False for content that scrolls by itself, such as a list. */
  scroll?: boolean;
  children: ReactNode;
};

export function BottomSheet({ title, visible, onClose, onDismiss, scroll = true, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      visible={visible}
      onClose={onClose}
      onDismiss={onDismiss}
      style={[styles.overlay, { paddingTop: top + space.lg }]}
    >
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        {scroll ? <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView> : children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: "flex-end" },
  sheet: {
    width: "100%",
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.ground,
  },
  header: { flexDirection: "row", alignItems: "center", padding: space.sm, paddingLeft: space.gutter },
  title: { flex: 1 },
  content: { gap: space.md, padding: space.gutter, paddingTop: 0 },
});
