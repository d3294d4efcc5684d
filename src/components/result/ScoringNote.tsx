import { CATEGORY_LABELS, CATEGORY_WEIGHTS, scoresByCategory, weightedSum, type Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Section } from "../common/Section";

type Props = { check: Check };

export function ScoringNote({ check: { categories, totalScore } }: Props): ReactNode {
  const sum = weightedSum(scoresByCategory(categories));
  return (
    <Section title="How this is scored">
      <Card>
        {categories.map(({ category, score }) => (
          <View key={category} accessible style={styles.row}>
            <AppText variant="secondary">{CATEGORY_LABELS[category]}</AppText>
            <AppText variant="secondary" tint={color.ink} style={styles.figures}>
              {score} × {CATEGORY_WEIGHTS[category]}% = {((score * CATEGORY_WEIGHTS[category]) / 100).toFixed(2)}
            </AppText>
          </View>
        ))}
        <View accessible style={[styles.row, styles.total]}>
          <AppText variant="label">Total</AppText>
          <AppText variant="label">{sum === totalScore ? sum : `${sum}, rounded to ${totalScore}`}</AppText>
        </View>
      </Card>
      <AppText variant="secondary">
        This is an AI’s opinion of clothes, never of the person in them. The voice changes the words, not the score.
      </AppText>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
  figures: { fontVariant: ["tabular-nums"] },
  total: { paddingTop: space.sm, borderTopWidth: 1, borderColor: color.hairline },
});
