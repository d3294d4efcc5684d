import type { ReactNode } from "react";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { hasCode, isPhotoRefusal, isUnreachable, mayHaveArrived, messageOf } from "../../services/errors";
import { OUTFIT_TIPS } from "../capture/tips";
import { Button } from "../common/Button";
import { MessageView } from "../common/MessageView";
import { Screen } from "../common/Screen";
import { TipsCard } from "../common/TipsCard";
import { TopBar } from "../common/TopBar";

type Props = { error: Error; onRetry(): void; onRetake(): void; onBack(): void };

export function CheckFailure({ error, onRetry, onRetake, onBack }: Props): ReactNode {
  const message = messageOf(error);
  const header = <TopBar onBack={onBack} />;
  useAnnouncement(message);

  if (isPhotoRefusal(error)) {
    return (
      <Screen header={header} footer={<Button label="Retake" icon="photo-camera" onPress={onRetake} />}>
        <MessageView icon="image-search" title={message} body="This didn't use a check." />
        {hasCode(error, "no_outfit") && <TipsCard tips={OUTFIT_TIPS} startOpen />}
      </Screen>
    );
  }
  if (hasCode(error, "fair_use_cap")) {
    return (
      <Screen header={header}>
        <MessageView icon="bedtime" title="That's all for today" body={message} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Button label="Retry" icon="refresh" onPress={onRetry} />}>
      <MessageView
        icon={isUnreachable(error) ? "cloud-off" : "error-outline"}
        title={mayHaveArrived(error) ? "We couldn't get your result" : "Your check didn't finish"}
        body={`${message} A check only counts once it's done, and Retry never uses a second one.`}
      />
    </Screen>
  );
}
