import type { ReactNode } from "react";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { MessageView } from "../common/MessageView";

type Props = { onClose(): void };

export function PlaceholderInterstitial({ onClose }: Props): ReactNode {
  return (
    <BottomSheet title="Advertisement" visible onClose={onClose}>
      <MessageView icon="campaign" title="An ad would show here" body="Premium has no ads." />
      <Button label="Continue" onPress={onClose} />
    </BottomSheet>
  );
}
