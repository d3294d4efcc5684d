import { CATEGORIES, CATEGORY_LABELS, type CategoryScores } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ProgressBar } from "../common/ProgressBar";

type Props = { averages: CategoryScores };

export function CategoryAverages({ averages }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      {CATEGORIES.map((category) => (
        <View key={category} accessible style={styles.category}>
          <View style={styles.line}>
            <AppText>{CATEGORY_LABELS[category]}</AppText>
            <AppText variant="strong">{Math.round(averages[category])}</AppText>
          </View>
          <ProgressBar share={averages[category] / 100} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter },
  category: { gap: space.xs },
  line: { flexDirection: "row", justifyContent: "space-between" },
});
