import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useCheckSetting } from "../../hooks/useCheckSetting";
import type { Highlight } from "../../hooks/useHighlight";
import { space } from "../../styles/tokens";
import { Notice } from "../common/Notice";
import { Section } from "../common/Section";
import { VoicePicker } from "../common/VoicePicker";
import { Advice } from "./Advice";
import { CategoryCard } from "./CategoryCard";
import { PaletteStrip } from "./PaletteStrip";
import { ScoringNote } from "./ScoringNote";

type Props = { check: Check; highlight: Highlight };

/** Everything under the verdict and the chips. */
export function ReviewDetails({ check, highlight }: Props): ReactNode {
  const [voice, setVoice] = useCheckSetting(check, "voice");

  function reword(next: Check["voice"]): void {
    highlight.clear();
    if (next !== voice) setVoice(next);
  }

  return (
    <View style={styles.details}>
      {check.framingNote && <Notice icon="crop" message={check.framingNote} />}
      <Section title="Stylist’s voice">
        <VoicePicker value={voice} onChange={reword} />
      </Section>
      <Section title="The breakdown">
        {check.categories.map((category) => (
          <CategoryCard key={category.category} {...category} />
        ))}
      </Section>
      <Advice check={check} highlight={highlight} />
      {check.palette.length > 0 && (
        <Section title="Your palette">
          <PaletteStrip palette={check.palette} />
        </Section>
      )}
      <ScoringNote check={check} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.lg, marginTop: space.lg },
});
