import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "../../styles/tokens";
import { Button } from "../common/Button";

type Action = Omit<ComponentProps<typeof Button>, "kind" | "style">;
type Props = { secondary: Action; primary: Action };

/** Two buttons side by side, or stacked where large text leaves no room. */
export function ButtonRow({ secondary, primary }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Button {...secondary} kind="secondary" style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "flex-end",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
  },
  secondary: { flexGrow: 1, maxWidth: "100%" },
  primary: { flexGrow: 5, maxWidth: "100%" },
});
