import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";
import { Chip } from "../common/Chip";
import { ChipGroup } from "../common/ChipGroup";

type Props<Value extends string> = {
  label: string;
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange(value: Value): void;
};

export function ChoiceChips<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <ChipGroup label={label}>
      {(Object.entries(options) as [Value, string][]).map(([option, name]) => (
        <Chip
          key={option}
          label={name}
          look="dark"
          selected={option === value}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: space.sm },
});
