import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useCheckSetting } from "../../hooks/useCheckSetting";
import { Section } from "../common/Section";
import { VoicePicker } from "../common/VoicePicker";

type Props = { check: Check };

export function VoiceChoice({ check }: Props): ReactNode {
  const [voice, setVoice] = useCheckSetting(check, "voice");
  return (
    <Section title="Stylist’s voice">
      <VoicePicker value={voice} onChange={(next) => next === voice || setVoice(next)} />
    </Section>
  );
}
