import type { ReactNode } from "react";
import { Button } from "../components/common/Button";
import { MessageView } from "../components/common/MessageView";
import { QueryView } from "../components/common/QueryView";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { ComparisonRow } from "../components/compare/ComparisonRow";
import { useComparisons } from "../hooks/useComparisons";
import type { ScreenProps } from "../navigation/routes";

export function ComparisonsScreen({ navigation }: ScreenProps<"Comparisons">): ReactNode {
  const list = useComparisons();
  return (
    <Screen header={<TopBar title="Past comparisons" onBack={navigation.goBack} />}>
      <QueryView query={list}>
        {(comparisons) =>
          comparisons.length === 0 ? (
            <MessageView
              icon="compare"
              title="No comparisons yet"
              body="Compare two outfits and it will be saved here."
            />
          ) : (
            comparisons.map((comparison) => (
              <ComparisonRow
                key={comparison.id}
                comparison={comparison}
                onPress={() => navigation.navigate("Comparison", { comparisonId: comparison.id })}
              />
            ))
          )
        }
      </QueryView>
      {list.hasNextPage && (
        <Button label="Show older" kind="secondary" busy={list.isFetchingNextPage} onPress={list.fetchNextPage} />
      )}
    </Screen>
  );
}
