import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

type Props = Omit<PressableProps, "style" | "children" | "onPressIn" | "onPressOut"> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Everything that can be pressed is one of these: it fades under the finger, and dims when disabled. */
export function Touchable({ style, role = "button", disabled, ...props }: Props): ReactNode {
  const opacity = useSharedValue(1);
  const dimmed = disabled && !props["aria-busy"];
  const fade = useAnimatedStyle(() => ({ opacity: dimmed ? 0.45 : opacity.get() }), [dimmed, opacity]);
  return (
    <AnimatedPressable
      {...props}
      role={role}
      disabled={disabled}
      onPressIn={() => opacity.set(withTiming(0.55, { duration: 70 }))}
      onPressOut={() => opacity.set(withTiming(1, { duration: 180 }))}
      style={[style, fade]}
    />
  );
}
