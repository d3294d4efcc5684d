import { PLAN_LABELS, PLAN_OCCASIONS, PLANS, type Outing, type Plan } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Chip } from "./Chip";

type Props = Partial<Outing> & { onChange(plan: Plan | null): void };

/** The plans that narrow an occasion, of which at most one is on. Draws nothing for an occasion with none. */
export function PlanChips({ occasion, plan, onChange }: Props): ReactNode {
  const plans = PLANS.filter((each) => PLAN_OCCASIONS[each] === occasion);
  if (plans.length === 0) return null;
  return (
    <View role="group" aria-label="Plan, optional" style={styles.row}>
      <AppText variant="secondary">Optional:</AppText>
      {plans.map((each) => (
        <Chip
          key={each}
          role="checkbox"
          look="dark"
          icon="add"
          label={PLAN_LABELS[each]}
          selected={each === plan}
          onPress={() => onChange(each === plan ? null : each)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
});
