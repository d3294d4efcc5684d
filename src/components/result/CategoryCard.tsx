import { CATEGORY_LABELS, type CategoryScore } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";

type Props = CategoryScore;

export function CategoryCard({ category, score, comment }: Props): ReactNode {
  const label = CATEGORY_LABELS[category];
  return (
    <Card accessible role="group" aria-label={`${label}: ${score} out of 100. ${comment}`} style={styles.card}>
      <View style={styles.top}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <View style={styles.bar}>
          <ProgressBar share={score / 100} />
        </View>
        <AppText variant="heading" role="none" style={styles.score}>
          {score}
        </AppText>
      </View>
      <AppText variant="secondary" tint={color.ink}>
        {comment}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: space.md, paddingTop: 6, paddingBottom: space.sm },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  label: { minWidth: 88 },
  bar: { flex: 1 },
  score: { minWidth: 28, textAlign: "right" },
});
