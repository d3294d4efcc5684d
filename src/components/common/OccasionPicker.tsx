import { OCCASION_LABELS, OCCASIONS, type Occasion } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";
import { Chip } from "./Chip";
import { ChipGroup } from "./ChipGroup";
import type { IconName } from "./Icon";

type Props = { value: Occasion | undefined; onChange(occasion: Occasion): void };

export const OCCASION_ICONS: Record<Occasion, IconName> = {
  everyday: "wb-sunny",
  date: "local-bar",
  work: "work-outline",
  travel: "flight",
  party: "celebration",
  formal: "diamond",
};

export function OccasionPicker({ value, onChange }: Props): ReactNode {
  return (
    <ChipGroup label="Occasion">
      {OCCASIONS.map((occasion) => (
        <Chip
          key={occasion}
          label={OCCASION_LABELS[occasion]}
          icon={OCCASION_ICONS[occasion]}
          selected={occasion === value}
          onPress={() => onChange(occasion)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: "30%", paddingHorizontal: space.xs },
});
