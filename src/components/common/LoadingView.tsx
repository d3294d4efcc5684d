import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { color, space } from "../../styles/tokens";

export function LoadingView(): ReactNode {
  return <ActivityIndicator aria-label="Loading" size="large" color={color.inkSoft} style={styles.spinner} />;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.xl },
});
