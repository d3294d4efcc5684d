import type { ReactNode } from "react";
import { DeleteButton } from "../components/common/DeleteButton";
import { MessageView } from "../components/common/MessageView";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { ComparisonOutcome } from "../components/compare/ComparisonOutcome";
import { ButtonRow } from "../components/result/ButtonRow";
import { useComparison, useDeleteComparison } from "../hooks/useComparisons";
import type { ScreenProps } from "../navigation/routes";
import { hasStatus } from "../services/errors";

export function ComparisonScreen({ navigation, route }: ScreenProps<"Comparison">): ReactNode {
  const query = useComparison(route.params.comparisonId);
  const deletion = useDeleteComparison(route.params.comparisonId);
  const header = (
    <TopBar title="Comparison" onBack={navigation.goBack}>
      <DeleteButton
        noun="Comparison"
        consequence="It goes for good, and so do its photos unless a check or another comparison uses them."
        deletion={deletion}
        onDeleted={navigation.goBack}
      />
    </TopBar>
  );

  const deleted = hasStatus(query.error, 404);
  const footer = (
    <ButtonRow
      secondary={{ label: "Compare others", onPress: () => navigation.popTo("Compare") }}
      primary={{
        label: "Share",
        icon: "ios-share",
        disabled: deleted || !query.data,
        onPress: () => navigation.navigate("ShareComparison", route.params),
      }}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      {deleted ? (
        <MessageView icon="delete-outline" title="This comparison was deleted" />
      ) : (
        <QueryView query={query}>{(comparison) => <ComparisonOutcome comparison={comparison} />}</QueryView>
      )}
    </Screen>
  );
}
