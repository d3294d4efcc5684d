import type { Check, Outing } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCheck } from "../../hooks/useCheck";
import { useOuting } from "../../hooks/useOuting";
import { hasStatus } from "../../services/errors";
import { Button } from "../common/Button";
import { ErrorView } from "../common/ErrorView";
import { LoadingView } from "../common/LoadingView";
import { MessageView } from "../common/MessageView";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";

type Props = {
  id: string;
  /** Gives the check with its review for another occasion or plan. */
  outing?: Outing;
  children(check: Check): ReactNode;
};

/** Shows a check's screen, or in its place why it cannot: still loading, failed or deleted. */
export function CheckLoader({ id, outing, children }: Props): ReactNode {
  const navigation = useNavigation();
  const saved = useCheck(id);
  const read = useOuting(saved.data, outing);
  const { error, refetch } = saved.data ? read : saved;
  const deleted = hasStatus(saved.error, 404);
  if (read.shown && !deleted) return children(read.shown);
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      {deleted && (
        <MessageView icon="delete-outline" title="This check was deleted" body="Its review is gone from every device.">
          <Button label="Go back" onPress={navigation.goBack} />
        </MessageView>
      )}
      {error && !deleted && <ErrorView error={error} onRetry={refetch} />}
      {!error && !deleted && <LoadingView />}
    </Screen>
  );
}
