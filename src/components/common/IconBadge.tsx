import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius } from "../../styles/tokens";
import { Icon, type IconName } from "./Icon";

type Props = { name: IconName; diameter?: number; fill?: string };

export function IconBadge({ name, diameter = 44, fill = color.ground }: Props): ReactNode {
  return (
    <View style={[styles.badge, { width: diameter, height: diameter, backgroundColor: fill }]}>
      <Icon name={name} size={diameter / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
