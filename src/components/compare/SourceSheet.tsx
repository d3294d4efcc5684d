import type { Check } from "@outfit-rating/contract";
import { useRef, useState, type ReactNode } from "react";
import { Platform } from "react-native";
import type { Side } from "../../hooks/useComparisonForm";
import { ALL_CHECKS } from "../../services/history";
import { BottomSheet } from "../common/BottomSheet";
import { OptionRow } from "../common/OptionRow";
import { CheckGrid } from "../history/CheckGrid";

type Props = { side: Side; onCamera(): void; onGallery(): void; onCheck(check: Check): void; onClosed(): void };

export function SourceSheet({ side, onCamera, onGallery, onCheck, onClosed }: Props): ReactNode {
  const [open, setOpen] = useState(true);
  const [browsing, setBrowsing] = useState(false);
  const next = useRef<() => void>(undefined);

  function finish(): void {
    onClosed();
    next.current?.();
  }

  // iOS can freeze if anything opens while a sheet is closing, and is the one phone that says when it has closed.
  function close(then?: () => void): void {
    next.current = then;
    if (Platform.OS === "ios") setOpen(false);
    else finish();
  }

  return (
    <BottomSheet
      title={`Choose outfit ${side.toUpperCase()}`}
      visible={open}
      scroll={!browsing}
      onClose={() => close()}
      onDismiss={open ? undefined : finish}
    >
      {browsing ? (
        <CheckGrid filter={ALL_CHECKS} onPress={(check) => close(() => onCheck(check))} />
      ) : (
        <>
          <OptionRow icon="photo-camera" title="Camera" subtitle="Take a new photo" onPress={() => close(onCamera)} />
          <OptionRow
            icon="photo-library"
            title="Gallery"
            subtitle="Pick a photo you have"
            onPress={() => close(onGallery)}
          />
          <OptionRow
            icon="history"
            title="Past check"
            subtitle="Use an outfit from History"
            onPress={() => setBrowsing(true)}
          />
        </>
      )}
    </BottomSheet>
  );
}
