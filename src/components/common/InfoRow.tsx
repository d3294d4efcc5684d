import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";

type Props = { icon: IconName; title: string; detail: string; iconFill?: string };

/** One fact in a card. For a row that can be pressed, see `OptionRow`. */
export function InfoRow({ icon, title, detail, iconFill }: Props): ReactNode {
  return (
    <View accessible style={styles.row}>
      <IconBadge name={icon} fill={iconFill} />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{detail}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md, paddingVertical: space.xs },
  words: { flex: 1 },
});
