import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { color, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { title: string; open: boolean; onToggle(): void };

export function FoldHeader({ title, open, onToggle }: Props): ReactNode {
  const action = open ? "Less" : "More";
  return (
    <Touchable aria-label={`${title}: ${action}`} aria-expanded={open} onPress={() => onToggle()} style={styles.header}>
      <AppText variant="strong" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary">{action}</AppText>
      <Icon name={open ? "expand-less" : "expand-more"} size={20} tint={color.inkSoft} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.xs },
  title: { flex: 1 },
});
