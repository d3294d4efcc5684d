import { CATEGORIES, CATEGORY_LABELS, scoresByCategory, type Comparison } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

type Props = { comparison: Comparison };

const describeLead = (difference: number): string =>
  difference === 0 ? "Even" : `${difference > 0 ? "A" : "B"} leads by ${Math.abs(difference)}`;

/** A's scores on the left and B's on the right, under their photos. */
export function CategoryTable({ comparison }: Props): ReactNode {
  const a = scoresByCategory(comparison.a.categories);
  const b = scoresByCategory(comparison.b.categories);
  return (
    <Card style={styles.table}>
      {CATEGORIES.map((category) => {
        const lead = describeLead(comparison.differences[category]);
        const label = `${CATEGORY_LABELS[category]}: A ${a[category]}, B ${b[category]}, ${lead}`;
        return (
          <View key={category} accessible role="group" aria-label={label} style={styles.row}>
            <AppText variant="strong">{a[category]}</AppText>
            <View style={styles.middle}>
              <AppText variant="label">{CATEGORY_LABELS[category]}</AppText>
              <AppText variant="caption">{lead}</AppText>
            </View>
            <AppText variant="strong">{b[category]}</AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: space.md, paddingHorizontal: space.lg },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  middle: { flex: 1, alignItems: "center" },
});
