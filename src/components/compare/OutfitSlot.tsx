import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Outfit, Side } from "../../hooks/useComparison";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { IconBadge } from "../common/IconBadge";
import { Touchable } from "../common/Touchable";
import { SlotPhoto } from "./SlotPhoto";

type Props = { side: Side; outfit: Outfit | undefined; onPress(): void };

export function OutfitSlot({ side, outfit, onPress }: Props): ReactNode {
  const letter = side.toUpperCase();
  return (
    <Touchable aria-label={`${outfit ? "Change" : "Add"} outfit ${letter}`} onPress={onPress} style={styles.slot}>
      <AppText variant="strong">Outfit {letter}</AppText>
      <SlotPhoto outfit={outfit}>{!outfit && <IconBadge name="add-a-photo" diameter={64} />}</SlotPhoto>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, gap: space.sm },
});
