import type { ColorSeasonStatus } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useCanPay } from "../../hooks/useCanPay";
import { formatMoment } from "../../services/dates";
import { hasStatus, isPhotoRefusal } from "../../services/errors";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { JobStatus } from "../common/JobStatus";

type Props = { status: ColorSeasonStatus; error: Error | null; onRetry(): void };

export function SeasonActions({ status: { latest, availableAt }, error, onRetry }: Props): ReactNode {
  const navigation = useNavigation();
  const quota = useMutation({ mutationFn: useCanPay() });
  const start = (): void =>
    quota.mutate(undefined, {
      onSuccess: (canPay) =>
        canPay ? navigation.navigate("Capture", { goal: "colorSeason" }) : navigation.navigate("Paywall"),
    });

  if (availableAt) {
    return (
      <>
        <AppText variant="caption" centered>
          Once a week. Next on {formatMoment(availableAt)}
        </AppText>
        <Button label="Redo now with Premium" kind="secondary" onPress={() => navigation.navigate("Paywall")} />
      </>
    );
  }

  const sameSelfieMayWork = error && !isPhotoRefusal(error) && !hasStatus(error, 402);
  return (
    <>
      <JobStatus error={error} />
      {sameSelfieMayWork ? (
        <Button label="Retry" icon="refresh" onPress={onRetry} />
      ) : (
        <Button
          label={latest ? "Redo with a new selfie" : "Take a selfie"}
          icon="photo-camera"
          busy={quota.isPending}
          onPress={start}
        />
      )}
    </>
  );
}
