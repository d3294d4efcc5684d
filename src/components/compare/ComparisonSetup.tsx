import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ComparisonForm, Side } from "../../hooks/useComparison";
import { space } from "../../styles/tokens";
import { OccasionPicker } from "../common/OccasionPicker";
import { Section } from "../common/Section";
import { OutfitSlot } from "./OutfitSlot";
import { SourceSheet } from "./SourceSheet";

type Props = Pick<ComparisonForm, "draft" | "change"> & { onCamera(side: Side): void };

export function ComparisonSetup({ draft, change, onCamera }: Props): ReactNode {
  const [filling, setFilling] = useState<Side>();
  const close = (): void => setFilling(undefined);

  return (
    <>
      <View style={styles.slots}>
        <OutfitSlot side="a" outfit={draft.a} onPress={() => setFilling("a")} />
        <OutfitSlot side="b" outfit={draft.b} onPress={() => setFilling("b")} />
      </View>
      <Section title="What's the occasion?">
        <OccasionPicker value={draft.occasion} onChange={(occasion) => change({ occasion })} />
      </Section>
      {filling && (
        <SourceSheet
          side={filling}
          onClose={close}
          onCamera={() => {
            close();
            onCamera(filling);
          }}
          onChoose={(outfit) => {
            close();
            change({ [filling]: outfit });
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: "row", gap: space.md },
});
