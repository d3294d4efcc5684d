import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon, type IconName } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { label: string; icon?: IconName; spoken?: string; disabled?: boolean; onPress(): void };

/** A button that is only its words, for a lesser action inside a card. */
export function TextAction({ label, icon, spoken = label, disabled, onPress }: Props): ReactNode {
  return (
    <Touchable aria-label={spoken} disabled={disabled} onPress={() => onPress()} style={styles.action}>
      {icon && <Icon name={icon} size={18} />}
      <AppText variant="label" style={[styles.label, !icon && styles.underlined]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: size.touch,
    minHeight: size.touch,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
  },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: "underline" },
});
