import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { color } from "../../styles/tokens";

type Props = {
  label: string;
  visible: boolean;
  onClose(): void;
  onDismiss?(): void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Dims the screen behind a sheet or a dialog. A tap outside, Escape or Android's back button closes it. */
export function Overlay({ label, visible, onClose, onDismiss, style, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View style={[styles.scrim, style]}>
        {children}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.outside} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", backgroundColor: color.scrim },
  outside: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
