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
  /** Shows that the row opens another screen. */
  chevron?: boolean;
  disabled?: boolean;
};

export function OptionRow({ icon, title, subtitle, onPress, selected, chevron, disabled }: Props): ReactNode {
  const isChoice = selected !== undefined;
  return (
    <Touchable
      role={isChoice ? "radio" : "button"}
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
      {isChoice && <Icon name={selected ? "check-circle" : "radio-button-unchecked"} />}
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
