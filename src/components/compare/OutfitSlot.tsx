import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import type { Outfit, Side } from "../../hooks/useComparisonForm";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconBadge } from "../common/IconBadge";
import { Touchable } from "../common/Touchable";
import { SlotPhoto } from "./SlotPhoto";

type Props = { side: Side; outfit: Outfit | undefined; busy: boolean; onPress(): void };

export function OutfitSlot({ side, outfit, busy, onPress }: Props): ReactNode {
  const letter = side.toUpperCase();
  return (
    <Touchable
      aria-label={`${outfit ? "Change" : "Add"} outfit ${letter}`}
      aria-busy={busy}
      onPress={onPress}
      style={styles.slot}
    >
      <AppText variant="strong">Outfit {letter}</AppText>
      <SlotPhoto stored={outfit?.check} local={outfit?.photo}>
        {busy ? (
          <ActivityIndicator color={color.ink} aria-hidden />
        ) : (
          !outfit && <IconBadge name="add-a-photo" diameter={64} />
        )}
      </SlotPhoto>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: space.sm },
});
