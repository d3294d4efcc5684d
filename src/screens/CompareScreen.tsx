import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Button } from "../components/common/Button";
import { JobStatus } from "../components/common/JobStatus";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { ComparisonOutcome } from "../components/compare/ComparisonOutcome";
import { ComparisonSetup } from "../components/compare/ComparisonSetup";
import { useComparison } from "../hooks/useComparison";
import { usePaywallOnRefusal } from "../hooks/usePaywallOnRefusal";
import type { ScreenProps } from "../navigation/routes";

export function CompareScreen({ navigation, route }: ScreenProps<"Compare">): ReactNode {
  const { draft, change, submit, job } = useComparison();
  usePaywallOnRefusal(job.error);

  const captured = route.params?.captured;
  const fillSlot = useEffectEvent(change);
  useEffect(() => {
    if (captured) fillSlot({ [captured.slot]: { photo: captured.photo } });
  }, [captured]);

  const header = <TopBar title="Compare" onBack={navigation.goBack} />;

  if (job.data) {
    return (
      <Screen key="outcome" header={header}>
        <ComparisonOutcome comparison={job.data} outfits={draft} />
        <Button label="Compare others" onPress={() => change({ a: undefined, b: undefined })} />
      </Screen>
    );
  }

  const footer = (
    <>
      {job.isPending ? <Button label="Cancel" kind="quiet" onPress={job.cancel} /> : <JobStatus error={job.error} />}
      <Button
        label={job.isPending ? "Comparing…" : "Compare outfits"}
        busy={job.isPending}
        disabled={!submit}
        onPress={() => submit?.()}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ComparisonSetup
        draft={draft}
        change={change}
        onCamera={(slot) => navigation.navigate("Capture", { goal: "compare", slot })}
      />
    </Screen>
  );
}
