import type { User } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { FigureTile } from "./FigureTile";

type Props = { user: User; streak: number | undefined };

const checks = (count: number): string => (count === 1 ? "check" : "checks");

export function TodayFigures({ user: { checksLeft, bonusChecks }, streak }: Props): ReactNode {
  return (
    <View style={styles.row}>
      {checksLeft === null ? (
        <FigureTile figure="Unlimited" unit="checks" />
      ) : (
        <FigureTile
          icon="bolt"
          figure={checksLeft}
          unit={`${checks(checksLeft)} left today`}
          note={bonusChecks > 0 ? `+${bonusChecks} bonus ${checks(bonusChecks)}` : undefined}
        />
      )}
      <FigureTile icon="local-fire-department" figure={streak ?? "–"} unit="day streak" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
});
