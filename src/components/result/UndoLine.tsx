import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { TextAction } from "./TextAction";

type Props = { message: string; action: string; disabled?: boolean; onPress(): void };

/** Says how the review differs from the first one, and offers the way back. */
export function UndoLine({ message, action, ...press }: Props): ReactNode {
  return (
    <View style={styles.line}>
      <AppText variant="secondary">{message}</AppText>
      <TextAction icon="undo" label={action} {...press} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
