import type { Comparison } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { CategoryTable } from "./CategoryTable";
import { headlineOf } from "./headline";
import { SlotPhoto } from "./SlotPhoto";

type Props = { comparison: Comparison };

export function ComparisonOutcome({ comparison }: Props): ReactNode {
  const { winner, reason } = comparison;
  const headline = headlineOf(comparison);
  useAnnouncement(headline);

  return (
    <>
      <View style={styles.sides}>
        {(["a", "b"] as const).map((side) => {
          const letter = side.toUpperCase();
          const { totalScore } = comparison[side];
          return (
            <View
              key={side}
              accessible
              role="group"
              aria-label={`Outfit ${letter} scores ${totalScore}`}
              style={styles.side}
            >
              <SlotPhoto stored={comparison[side]} />
              <View style={[styles.total, winner === letter && styles.winner]}>
                <AppText variant="label">Outfit {letter}</AppText>
                <AppText variant="display">{totalScore}</AppText>
              </View>
            </View>
          );
        })}
      </View>
      <Card role="status">
        <AppText variant="heading">{headline}</AppText>
        <AppText>{reason}</AppText>
      </Card>
      <Section title="By category">
        <CategoryTable comparison={comparison} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: "row", gap: space.md },
  side: { flex: 1, gap: space.sm },
  total: { alignItems: "center", padding: space.sm, borderRadius: radius.card, backgroundColor: color.card },
  winner: { backgroundColor: color.accentTint },
});
