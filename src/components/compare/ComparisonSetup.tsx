import { SAME_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ComparisonForm, Outfit, Side } from "../../hooks/useComparisonForm";
import { messageOf } from "../../services/errors";
import { pickFromGallery } from "../../services/photos/preparePhoto";
import { space } from "../../styles/tokens";
import { ErrorText } from "../common/ErrorText";
import { OccasionPicker } from "../common/OccasionPicker";
import { Section } from "../common/Section";
import { OutfitSlot } from "./OutfitSlot";
import { SourceSheet } from "./SourceSheet";

type Props = Pick<ComparisonForm, "draft" | "change" | "sameOutfit"> & { onCamera(side: Side): void };

export function ComparisonSetup({ draft, change, sameOutfit, onCamera }: Props): ReactNode {
  const [filling, setFilling] = useState<Side>();
  const fill = (side: Side, outfit: Outfit): void => change({ [side]: outfit });
  // One for each slot, so that B can be chosen while a large photo for A is still being prepared.
  const gallery = { a: useMutation({ mutationFn: pickFromGallery }), b: useMutation({ mutationFn: pickFromGallery }) };
  const failure = gallery.a.error ?? gallery.b.error;
  const pick = (side: Side): void =>
    gallery[side].mutate(undefined, { onSuccess: (photo) => photo && fill(side, { photo }) });

  function choose(side: Side): void {
    gallery[side].reset();
    setFilling(side);
  }

  return (
    <>
      <View style={styles.slots}>
        {(["a", "b"] as const).map((side) => (
          <OutfitSlot
            key={side}
            side={side}
            outfit={draft[side]}
            busy={gallery[side].isPending}
            onPress={() => choose(side)}
          />
        ))}
      </View>
      <ErrorText message={failure ? messageOf(failure) : sameOutfit ? SAME_OUTFIT_MESSAGE : undefined} />
      <Section title="What's the occasion?">
        <OccasionPicker value={draft.occasion} onChange={(occasion) => change({ occasion })} />
      </Section>
      {filling && (
        <SourceSheet
          side={filling}
          onClosed={() => setFilling(undefined)}
          onCamera={() => onCamera(filling)}
          onGallery={() => pick(filling)}
          onCheck={(check) => fill(filling, { check })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: "row", gap: space.md },
});
