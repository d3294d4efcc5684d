import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export type TimerSeconds = 0 | 3 | 10;

type Props = { seconds: TimerSeconds; onChange(seconds: TimerSeconds): void };

const NEXT: Record<TimerSeconds, TimerSeconds> = { 0: 3, 3: 10, 10: 0 };

export function TimerButton({ seconds, onChange }: Props): ReactNode {
  const ink = seconds ? color.onDark : color.ink;
  return (
    <Touchable
      aria-label={seconds ? `Timer: ${seconds} seconds` : "Timer: off"}
      onPress={() => onChange(NEXT[seconds])}
      style={[styles.button, seconds > 0 && styles.on]}
    >
      <Icon name="timer" size={20} tint={ink} />
      <AppText variant="label" tint={ink}>
        {seconds ? `${seconds} s` : "Off"}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    marginRight: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    backgroundColor: color.card,
  },
  on: { backgroundColor: color.toggle },
});
