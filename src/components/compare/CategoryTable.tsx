import { CATEGORIES, CATEGORY_LABELS, scoresByCategory, type Comparison } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

type Props = { comparison: Comparison };

const describeLead = (difference: number): string =>
  difference === 0 ? "Even" : `${difference > 0 ? "A" : "B"} +${Math.abs(difference)}`;

export function CategoryTable({ comparison }: Props): ReactNode {
  const a = scoresByCategory(comparison.a.categories);
  const b = scoresByCategory(comparison.b.categories);
  return (
    <Card style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        <AppText variant="caption" style={styles.score}>
          A
        </AppText>
        <AppText variant="caption" style={styles.score}>
          B
        </AppText>
        <AppText variant="caption" style={styles.lead}>
          Lead
        </AppText>
      </View>
      {CATEGORIES.map((category) => {
        const lead = describeLead(comparison.differences[category]);
        const label = `${CATEGORY_LABELS[category]}: A ${a[category]}, B ${b[category]}, ${lead}`;
        return (
          <View key={category} accessible role="group" aria-label={label} style={styles.row}>
            <AppText style={styles.name}>{CATEGORY_LABELS[category]}</AppText>
            <AppText style={styles.score}>{a[category]}</AppText>
            <AppText style={styles.score}>{b[category]}</AppText>
            <AppText variant="strong" style={styles.lead}>
              {lead}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center" },
  name: { flex: 5 },
  score: { flex: 2, textAlign: "right" },
  lead: { flex: 3, textAlign: "right" },
});
