import { useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastContext } from "../../contexts/ToastContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";

type Props = { children: ReactNode };

const SHOWN_MS = 4500;
/** Clears the tab bar and a screen's footer button. */
const LIFT = 88;

export function ToastHost({ children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // An object, so that the same message twice restarts the timer.
  const [toast, setToast] = useState<{ message: string }>();
  const show = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: bottom + LIFT }]}>
          <View style={styles.toast}>
            <AppText role="alert" variant="label" tint={color.onDark}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", left: space.gutter, right: space.gutter, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: size.column,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: color.toggle,
  },
});
