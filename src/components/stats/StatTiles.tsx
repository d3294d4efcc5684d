import type { Stats } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";

type Props = { stats: Stats };

const days = (count: number): string => `${count} ${count === 1 ? "day" : "days"}`;

export function StatTiles({ stats }: Props): ReactNode {
  const figures = {
    "Average score": stats.averageScore,
    Checks: stats.checkCount.toLocaleString(),
    "Current streak": days(stats.currentStreak),
    "Longest streak": days(stats.longestStreak),
  };
  return (
    <View style={styles.tiles}>
      {Object.entries(figures).map(([name, figure]) => (
        <Card key={name} accessible role="group" aria-label={`${name}: ${figure}`} style={styles.tile}>
          <AppText variant="secondary">{name}</AppText>
          <AppText variant="title" role="none">
            {figure}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  tile: { flexBasis: "40%", flexGrow: 1, gap: space.xs },
});
