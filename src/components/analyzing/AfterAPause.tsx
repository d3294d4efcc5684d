import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

type Props = { ms: number; children: ReactNode };

/** Stays see-through for `ms`, then fades its children in. A wait that ends sooner is never seen. */
export function AfterAPause({ ms, children }: Props): ReactNode {
  const [shown, setShown] = useState(ms === 0);
  const opacity = useSharedValue(shown ? 1 : 0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const timer = setTimeout(() => {
      setShown(true);
      opacity.set(withTiming(1, { duration: 300 }));
    }, ms);
    return () => clearTimeout(timer);
  }, [ms, opacity]);

  return shown ? <Animated.View style={[styles.fill, fade]}>{children}</Animated.View> : <View style={styles.fill} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
