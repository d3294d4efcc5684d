import type { ReactNode } from "react";
import { WaitingPhoto } from "../components/analyzing/WaitingPhoto";
import { SELFIE_TIPS } from "../components/capture/tips";
import { Button } from "../components/common/Button";
import { MessageView } from "../components/common/MessageView";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TipsCard } from "../components/common/TipsCard";
import { TopBar } from "../components/common/TopBar";
import { SeasonActions } from "../components/season/SeasonActions";
import { SeasonReport } from "../components/season/SeasonReport";
import { useColorSeason, useSelfieReading } from "../hooks/useColorSeason";
import { useHandedBack } from "../hooks/useHandedBack";
import { usePaywallOnRefusal } from "../hooks/usePaywallOnRefusal";
import type { ScreenProps } from "../navigation/routes";

export function ColorSeasonScreen({ navigation, route }: ScreenProps<"ColorSeason">): ReactNode {
  const status = useColorSeason();
  const reading = useSelfieReading();
  useHandedBack(route.params?.selfie, reading.mutate);
  usePaywallOnRefusal(reading.error);
  const header = <TopBar title="Color season" onBack={navigation.goBack} />;

  if (reading.isPending) {
    return (
      <Screen header={header} footer={<Button label="Cancel" kind="secondary" onPress={reading.cancel} />}>
        <WaitingPhoto uri={reading.variables.uri} message="Reading your colors…" />
      </Screen>
    );
  }

  const retry = (): void => reading.variables && reading.mutate(reading.variables);
  const actions = status.data && <SeasonActions status={status.data} error={reading.error} onRetry={retry} />;

  return (
    <Screen header={header} footer={actions}>
      <QueryView query={status}>
        {({ latest }) => (
          <>
            {latest ? (
              <SeasonReport analysis={latest} />
            ) : (
              <MessageView
                icon="palette"
                title="Find your colors"
                body="One daylight selfie gives an estimate of your season and a palette to try. The selfie is deleted once read."
              />
            )}
            <TipsCard title="Tips for a good selfie" tips={SELFIE_TIPS} startOpen={!latest} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
