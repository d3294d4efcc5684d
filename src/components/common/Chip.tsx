import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  selected: boolean;
  onPress(): void;
  /** `radio` for one choice of several, `checkbox` for a chip that switches by itself. */
  role?: "radio" | "checkbox";
  /** The look when selected: yellow for an occasion, dark for toggles. */
  look?: "accent" | "dark";
  /** Gives way to a tick when selected, so that color is not the only signal. */
  icon?: IconName;
  /** Drawn before the label, such as a color dot. */
  leading?: ReactNode;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Chip(props: Props): ReactNode {
  const { label, selected, onPress, role = "radio", look = "accent", icon, leading, disabled, style } = props;
  const ink = selected && look === "dark" ? color.onDark : color.ink;
  const shownIcon = selected ? "check" : icon;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles[look], style]}
    >
      {leading}
      {shownIcon && <Icon name={shownIcon} size={18} tint={ink} />}
      <AppText variant="label" tint={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.pill,
    backgroundColor: color.card,
  },
  accent: { backgroundColor: color.accent },
  dark: { backgroundColor: color.toggle },
  label: { flexShrink: 1 },
});
