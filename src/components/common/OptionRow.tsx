import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { Touchable } from "./Touchable";

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress(): void;
  /** When given, the row is one choice of several and shows whether it is the chosen one. */
  selected?: boolean;
  /** With `selected`: `checkbox` for a row that switches by itself. */
  role?: keyof typeof MARKS;
  /** Shows that the row opens another screen. */
  chevron?: boolean;
  disabled?: boolean;
};

const MARKS = {
  radio: { on: "check-circle", off: "radio-button-unchecked" },
  checkbox: { on: "check-box", off: "check-box-outline-blank" },
} as const;

export function OptionRow(props: Props): ReactNode {
  const { icon, title, subtitle, onPress, selected, role = "radio", chevron, disabled } = props;
  const isChoice = selected !== undefined;
  return (
    <Touchable
      role={isChoice ? role : "button"}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      <IconBadge name={icon} />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {subtitle && <AppText variant="secondary">{subtitle}</AppText>}
      </View>
      {isChoice && <Icon name={MARKS[role][selected ? "on" : "off"]} />}
      {chevron && <Icon name="chevron-right" tint={color.inkSoft} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  selected: { backgroundColor: color.accentTint },
  words: { flex: 1 },
});
