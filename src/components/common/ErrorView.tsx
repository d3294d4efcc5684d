import type { ReactNode } from "react";
import { isUnreachable, messageOf } from "../../services/errors";
import { Button } from "./Button";
import { MessageView } from "./MessageView";

type Props = { error: unknown; onRetry(): void };

/** For a failed load with nothing stored to show instead. */
export function ErrorView({ error, onRetry }: Props): ReactNode {
  const offline = isUnreachable(error);
  return (
    <MessageView
      icon={offline ? "cloud-off" : "error-outline"}
      title={offline ? "You're offline" : "That didn't load"}
      body={messageOf(error)}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </MessageView>
  );
}
