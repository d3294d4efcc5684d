import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

type Props = { open: boolean; children: ReactNode };

const TIMING = { duration: 200 };

/** Grows and fades in to show its content, and folds away again. */
export function Reveal({ open, children }: Props): ReactNode {
  const height = useSharedValue(0);
  const opacity = useSharedValue(0);
  const folding = useAnimatedStyle(() => ({ height: height.get(), opacity: opacity.get() }), [height, opacity]);

  useEffect(() => {
    opacity.set(withTiming(open ? 1 : 0, TIMING));
    if (!open) height.set(withTiming(0, TIMING));
  }, [open, height, opacity]);

  return (
    <Animated.View style={[styles.window, folding]}>
      {open && (
        <View
          onLayout={({ nativeEvent }) => height.set(withTiming(nativeEvent.layout.height, TIMING))}
          style={styles.content}
        >
          {children}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: "hidden" },
  // Out of the flow, so that it is measured at its full height.
  content: { position: "absolute", width: "100%" },
});
