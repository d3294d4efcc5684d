import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../common/Button";
import { FOOTER_ROW } from "./layout";

type Action = Omit<ComponentProps<typeof Button>, "kind" | "style">;
type Props = { secondary: Action; primary: Action };

/** Two buttons side by side, or stacked where large text leaves no room. */
export function ButtonRow({ secondary, primary }: Props): ReactNode {
  return (
    <View style={FOOTER_ROW}>
      <Button {...secondary} kind="secondary" style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1, maxWidth: "100%" },
  primary: { flexGrow: 5, maxWidth: "100%" },
});
