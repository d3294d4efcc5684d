import type { ReactNode } from "react";
import { Button } from "../components/common/Button";
import { JobStatus } from "../components/common/JobStatus";
import { OptionRow } from "../components/common/OptionRow";
import { Screen } from "../components/common/Screen";
import { TopBar } from "../components/common/TopBar";
import { ComparisonSetup } from "../components/compare/ComparisonSetup";
import { useComparisonForm } from "../hooks/useComparisonForm";
import { useHandedBack } from "../hooks/useHandedBack";
import { usePaywallOnRefusal } from "../hooks/usePaywallOnRefusal";
import type { ScreenProps } from "../navigation/routes";

export function CompareScreen({ navigation, route }: ScreenProps<"Compare">): ReactNode {
  const { submit, job, ...form } = useComparisonForm(({ id }) =>
    navigation.replace("Comparison", { comparisonId: id }),
  );
  usePaywallOnRefusal(job.error);
  useHandedBack(route.params?.captured, ({ slot, photo }) => form.change({ [slot]: { photo } }));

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
    <Screen header={<TopBar title="Compare" onBack={navigation.goBack} />} footer={footer}>
      <ComparisonSetup {...form} onCamera={(slot) => navigation.navigate("Capture", { goal: "compare", slot })} />
      <OptionRow
        icon="history"
        title="Past comparisons"
        chevron
        disabled={job.isPending}
        onPress={() => navigation.navigate("Comparisons")}
      />
    </Screen>
  );
}
