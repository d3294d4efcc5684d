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
  const gallery = useMutation({ mutationFn: (_: Side) => pickFromGallery() });
  const pick = (side: Side): void => gallery.mutate(side, { onSuccess: (photo) => photo && fill(side, { photo }) });

  function choose(side: Side): void {
    gallery.reset();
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
            busy={gallery.isPending && gallery.variables === side}
            onPress={() => choose(side)}
          />
        ))}
      </View>
      <ErrorText message={gallery.error ? messageOf(gallery.error) : sameOutfit ? SAME_OUTFIT_MESSAGE : undefined} />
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
