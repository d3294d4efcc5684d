import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius } from "../../styles/tokens";

type Props = { hex: string; diameter?: number };

export function ColorDot({ hex, diameter = 20 }: Props): ReactNode {
  return <View style={[styles.dot, { width: diameter, height: diameter, backgroundColor: hex }]} />;
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill, borderWidth: 1, borderColor: color.swatchEdge },
});
