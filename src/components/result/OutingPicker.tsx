import { OCCASIONS, type Check, type Outing } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { OutingChoice } from "../../hooks/useOutingChoice";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { PlanChips } from "../common/PlanChips";
import { OccasionTotal } from "./OccasionTotal";

type Props = { saved: Check; choice: OutingChoice; onChoose(outing: Outing): void };

/** Where six do not fit on a line, they wrap as two lines of three. */
const HALVES = [OCCASIONS.slice(0, 3), OCCASIONS.slice(3)];

/** The outfit's total for each occasion. Each leads to that occasion's review. */
export function OutingPicker({ saved, choice: { shown, chosen }, onChoose }: Props): ReactNode {
  return (
    <>
      <Card role="radiogroup" aria-label="This outfit's total for each occasion" style={styles.chart}>
        {HALVES.map((half) => (
          <View key={half.join()} style={styles.half}>
            {half.map((occasion) => (
              <OccasionTotal
                key={occasion}
                occasion={occasion}
                total={
                  [shown, saved].find((review) => review.occasion === occasion)?.totalScore ??
                  saved.occasionTotals[occasion]
                }
                selected={occasion === chosen.occasion}
                onPress={() => onChoose({ occasion, plan: occasion === saved.occasion ? saved.plan : null })}
              />
            ))}
          </View>
        ))}
      </Card>
      <PlanChips
        occasion={chosen.occasion}
        plan={chosen.plan}
        onChange={(plan) => onChoose({ occasion: chosen.occasion, plan })}
      />
      <AppText variant="secondary">Tap an occasion for its full review. It’s free.</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: space.xs },
  half: { flexGrow: 1, flexDirection: "row" },
});
