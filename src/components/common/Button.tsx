import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress(): void;
  /** A screen has one `primary` button. */
  kind?: keyof typeof LOOKS;
  icon?: IconName | ReactElement;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const LOOKS = {
  primary: { fill: color.accent, ink: color.ink },
  secondary: { fill: color.card, ink: color.ink },
  dark: { fill: color.toggle, ink: color.onDark },
  danger: { fill: color.danger, ink: color.onDark },
  quiet: { fill: "transparent", ink: color.inkSoft },
};

export function Button({ label, onPress, kind = "primary", icon, busy, disabled, style }: Props): ReactNode {
  const { fill, ink } = LOOKS[kind];
  const mark = typeof icon === "string" ? <Icon name={icon} size={20} tint={ink} /> : icon;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {busy ? <ActivityIndicator color={ink} aria-hidden /> : mark}
      <AppText variant="strong" tint={ink} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  label: { flexShrink: 1 },
});
