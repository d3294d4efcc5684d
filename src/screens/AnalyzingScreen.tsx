import { OCCASION_LABELS } from "@outfit-rating/contract";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { AfterAPause } from "../components/analyzing/AfterAPause";
import { CheckFailure } from "../components/analyzing/CheckFailure";
import { WaitingPhoto } from "../components/analyzing/WaitingPhoto";
import { Button } from "../components/common/Button";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { useCheckOrder } from "../hooks/useCheckOrder";
import { choicesOf } from "../navigation/choicesOf";
import type { ScreenProps } from "../navigation/routes";
import { showFreshResult } from "../navigation/showFreshResult";
import { hasStatus } from "../services/errors";

/** Most answers come sooner than this, and go straight to Result. */
const QUICK_ANSWER_MS = 900;

export function AnalyzingScreen({ navigation, route: { params: order } }: ScreenProps<"Analyzing">): ReactNode {
  const { mutate, error, step } = useCheckOrder(order);
  const [retried, setRetried] = useState(false);

  const send = useCallback(
    () =>
      mutate(undefined, {
        onSuccess: (check) => navigation.dispatch(showFreshResult(check.id)),
        onError: (failure) => hasStatus(failure, 402) && navigation.replace("Paywall"),
      }),
    [mutate, navigation],
  );
  useEffect(send, [send]);

  if (error && !hasStatus(error, 402)) {
    return (
      <CheckFailure
        error={error}
        onBack={navigation.goBack}
        onRetake={() => navigation.popTo("Capture", { goal: "check", ...choicesOf(order) })}
        onRetry={() => {
          setRetried(true);
          send();
        }}
      />
    );
  }
  const messages = {
    connecting: "Reaching the server",
    sending: "Sending your photo",
    rating: `Rating it for ${OCCASION_LABELS[order.occasion]}`,
  };
  return (
    <AfterAPause ms={retried ? 0 : QUICK_ANSWER_MS}>
      <Screen
        header={<TopBar title="Analyzing" />}
        footer={<Button label="Cancel" kind="secondary" onPress={navigation.goBack} />}
      >
        <WaitingPhoto uri={order.photo.uri} message={messages[step]} step={step === "rating" ? 2 : 1} steps={2} />
      </Screen>
    </AfterAPause>
  );
}
