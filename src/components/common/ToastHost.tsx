import { useCallback, useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ToastContext, type ToastAction } from "../../contexts/ToastContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

type Props = { children: ReactNode };

const SHOWN_MS = 4500;
/** Clears the tab bar and a screen's footer button. */
const LIFT = 88;

export function ToastHost({ children }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  // An object, so that the same message twice restarts the timer.
  const [toast, setToast] = useState<{ message: string; action?: ToastAction }>();
  const show = useCallback((message: string, action?: ToastAction) => setToast({ message, action }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function act(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: bottom + LIFT }]}>
          <View style={[styles.toast, !toast.action && styles.inert]}>
            <AppText role="alert" variant="label" tint={color.onDark} style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable onPress={act} style={styles.action}>
                <AppText variant="label" tint={color.accent}>
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: space.gutter,
    right: space.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: size.column,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    backgroundColor: color.toggle,
  },
  inert: { pointerEvents: "none" },
  message: { flexShrink: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
  action: { minHeight: size.touch, justifyContent: "center", paddingLeft: space.xs, paddingRight: space.gutter },
});
