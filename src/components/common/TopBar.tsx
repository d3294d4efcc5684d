import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type Props = {
  title?: string;
  onBack?(): void;
  /** Icon buttons for the right-hand end. */
  children?: ReactNode;
};

export function TopBar({ title, onBack, children }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View style={[styles.title, !onBack && styles.alone]}>{title && <AppText variant="title">{title}</AppText>}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", paddingHorizontal: 6 },
  title: { flex: 1, paddingHorizontal: space.xs },
  alone: { paddingLeft: space.gutter - 6 },
});
