import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import type { Outfit, Side } from "../../hooks/useComparison";
import { messageOf } from "../../services/errors";
import { ALL_CHECKS } from "../../services/history";
import { pickFromGallery } from "../../services/photos/preparePhoto";
import { BottomSheet } from "../common/BottomSheet";
import { ErrorText } from "../common/ErrorText";
import { OptionRow } from "../common/OptionRow";
import { CheckGrid } from "../history/CheckGrid";

type Props = { side: Side; onCamera(): void; onChoose(outfit: Outfit): void; onClose(): void };

export function SourceSheet({ side, onCamera, onChoose, onClose }: Props): ReactNode {
  const [browsing, setBrowsing] = useState(false);
  const gallery = useMutation({ mutationFn: pickFromGallery });
  // The sheet stays open under the picker: iOS cannot present one while a sheet is closing.
  const pick = (): void => gallery.mutate(undefined, { onSuccess: (photo) => photo && onChoose({ photo }) });

  return (
    <BottomSheet title={`Choose outfit ${side.toUpperCase()}`} visible scroll={!browsing} onClose={onClose}>
      {browsing ? (
        <CheckGrid filter={ALL_CHECKS} onPress={(check) => onChoose({ check })} />
      ) : (
        <>
          <OptionRow icon="photo-camera" title="Camera" subtitle="Take a new photo" onPress={onCamera} />
          <OptionRow icon="photo-library" title="Gallery" subtitle="Pick a photo you have" onPress={pick} />
          <OptionRow
            icon="history"
            title="Past check"
            subtitle="Use an outfit from History"
            onPress={() => setBrowsing(true)}
          />
          <ErrorText message={gallery.error && messageOf(gallery.error)} />
        </>
      )}
    </BottomSheet>
  );
}
