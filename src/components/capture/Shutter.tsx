import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { color, radius, space } from "../../styles/tokens";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

type Props = { counting: boolean; busy: boolean; onPress(): void };

export function Shutter({ counting, busy, onPress }: Props): ReactNode {
  return (
    <Touchable
      aria-label={counting ? "Stop timer" : "Take photo"}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.ring}
    >
      <View style={styles.disc}>
        {busy && <ActivityIndicator color={color.ink} aria-hidden />}
        {counting && <Icon name="stop" size={32} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: space.xs, borderWidth: 3, borderColor: color.ink, borderRadius: radius.pill },
  disc: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: color.accent,
  },
});
