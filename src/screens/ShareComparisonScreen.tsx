import type { ReactNode } from "react";
import { ErrorView } from "../components/common/ErrorView";
import { LoadingView } from "../components/common/LoadingView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { ShareComparison } from "../components/share/ShareComparison";
import { useComparison } from "../hooks/useComparisons";
import type { ScreenProps } from "../navigation/routes";

export function ShareComparisonScreen({ navigation, route }: ScreenProps<"ShareComparison">): ReactNode {
  const { data, error, refetch } = useComparison(route.params.comparisonId);
  if (data) return <ShareComparison comparison={data} />;
  return (
    <Screen header={<TopBar onBack={navigation.goBack} />}>
      {error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />}
    </Screen>
  );
}
