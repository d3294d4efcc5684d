import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color } from "../../styles/tokens";
import { AppText } from "../common/AppText";

export function PlaceholderBanner(): ReactNode {
  return (
    <View style={styles.banner}>
      <AppText variant="caption">Advertisement</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: color.hairline,
    backgroundColor: color.card,
  },
});
