import type { Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useCheck } from "../../hooks/useCheck";
import { hasStatus } from "../../services/errors";
import { Button } from "../common/Button";
import { ErrorView } from "../common/ErrorView";
import { LoadingView } from "../common/LoadingView";
import { MessageView } from "../common/MessageView";
import { Screen } from "../common/Screen";
import { TopBar } from "../common/TopBar";

type Props = { id: string; children(check: Check): ReactNode };

/** Shows a check's screen, or in its place why it cannot: still loading, failed or deleted. */
export function CheckLoader({ id, children }: Props): ReactNode {
  const navigation = useNavigation();
  const { data: check, error, refetch } = useCheck(id);
  const deleted = hasStatus(error, 404);
  if (check && !deleted) return children(check);
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      {deleted && (
        <MessageView icon="delete-outline" title="This check was deleted" body="Its review is gone from every device.">
          <Button label="Go back" onPress={navigation.goBack} />
        </MessageView>
      )}
      {error && !deleted && <ErrorView error={error} onRetry={refetch} />}
      {!error && <LoadingView />}
    </Screen>
  );
}
