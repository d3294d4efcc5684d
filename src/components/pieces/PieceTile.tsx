import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconBadge } from "../common/IconBadge";
import { Touchable } from "../common/Touchable";

type Props = { name: string; label: string; editable?: boolean; onPress(): void; children: ReactNode };

export const TILE_SIDE = 76;

/** A picture with a name under it. It widens with the text size, so that words stay whole. */
export function PieceTile({ name, label, editable, onPress, children }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.tile, { width: TILE_SIDE * Math.max(1, fontScale) }]}
    >
      <View>
        {children}
        {editable && (
          <View style={styles.badge}>
            <IconBadge name="edit" diameter={24} />
          </View>
        )}
      </View>
      <AppText variant="caption" tint={color.ink} style={styles.name}>
        {name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "flex-start", gap: space.xs },
  badge: { position: "absolute", right: space.xs, bottom: space.xs },
  name: { width: "100%" },
});
