import { VOICE_LABELS, VOICES, type Voice } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../styles/tokens";
import { Chip } from "./Chip";
import { ChipGroup } from "./ChipGroup";

type Props = { value: Voice; onChange(voice: Voice): void; disabled?: boolean };

export const VOICE_HINTS: Record<Voice, string> = {
  supportive: "Warm, with gentle nudges.",
  balanced: "The good and the bad, straight.",
  brutal: "Roasts the clothes, never you.",
};

export function VoicePicker({ value, onChange, disabled }: Props): ReactNode {
  return (
    <ChipGroup label="Voice">
      {VOICES.map((voice) => (
        <Chip
          key={voice}
          label={VOICE_LABELS[voice]}
          look="dark"
          selected={voice === value}
          disabled={disabled}
          onPress={() => onChange(voice)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: space.sm + 2 },
});
