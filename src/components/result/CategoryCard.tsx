import { CATEGORY_LABELS, type Category, type CategoryScore } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";

type Props = CategoryScore;

const ICONS: Record<Category, IconName> = {
  color: "palette",
  fit: "checkroom",
  occasion: "event",
  accessories: "watch",
};

export function CategoryCard({ category, score, comment }: Props): ReactNode {
  const label = CATEGORY_LABELS[category];
  return (
    <Card accessible role="group" aria-label={`${label}: ${score} out of 100. ${comment}`} style={styles.card}>
      <View style={styles.top}>
        <Icon name={ICONS[category]} size={20} />
        <AppText variant="strong" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="title" role="none">
          {score}
        </AppText>
      </View>
      <ProgressBar share={score / 100} />
      <AppText style={styles.comment}>{comment}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.md },
  top: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  label: { flexGrow: 1 },
  comment: { marginTop: space.xs },
});
