import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUpgrade } from "../../hooks/useBilling";
import type { Plan } from "../../services/billing/billing";
import { messageOf } from "../../services/errors";
import { space } from "../../styles/tokens";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { Notice } from "../common/Notice";
import { OptionRow } from "../common/OptionRow";

type Props = { plans: Plan[] };

export function PlanPicker({ plans }: Props): ReactNode {
  const upgrade = useUpgrade();
  const [chosenId, setChosenId] = useState<string>();
  const planId = chosenId ?? plans[0]?.id;
  if (!planId) return <Notice message="Purchases are unavailable here, because this server can't verify them." />;

  const { isPending } = upgrade;
  const restoring = upgrade.variables === "restore";
  return (
    <View style={styles.stack}>
      <View role="radiogroup" aria-label="Plan" style={styles.stack}>
        {plans.map(({ id, title, price }) => (
          <OptionRow
            key={id}
            icon="workspace-premium"
            title={title}
            subtitle={price}
            selected={id === planId}
            disabled={isPending}
            onPress={() => setChosenId(id)}
          />
        ))}
      </View>
      {upgrade.data === "cancelled" && <Notice message="Purchase canceled. You weren't charged." />}
      <ErrorText message={upgrade.error && messageOf(upgrade.error)} />
      <Button
        label="Subscribe"
        busy={isPending && !restoring}
        disabled={isPending}
        onPress={() => upgrade.mutate({ planId })}
      />
      <Button
        label="Restore purchases"
        kind="quiet"
        busy={isPending && restoring}
        disabled={isPending}
        onPress={() => upgrade.mutate("restore")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
