import { CATEGORY_LABELS, scoreChange, scoresByCategory, type Check, type EarlierCheck } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { sortAdvice } from "../../services/progress";
import { signed } from "../../services/wording";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { FeedbackList } from "./FeedbackList";

type Props = { check: Check; before: EarlierCheck; highlight: Highlight };

const tintOf = (change: number): string => (change > 0 ? color.success : change < 0 ? color.danger : color.inkSoft);

/** How each score moved since the earlier photo, and what became of its advice. */
export function Progress({ check, before, highlight }: Props): ReactNode {
  const earlier = scoresByCategory(before.categories);
  const rows = [
    { label: "Total", from: before.totalScore, to: check.totalScore, of: "total" as const },
    ...check.categories.map(({ category, score }) => ({
      label: CATEGORY_LABELS[category],
      from: earlier[category],
      to: score,
      of: "category" as const,
    })),
  ];
  const { followed, left, unseen } = sortAdvice(before, check.pieces);
  const list = { pieces: check.pieces, highlight };
  return (
    <>
      <Section title="Before and after">
        <Card>
          {rows.map(({ label, from, to, of }) => {
            const change = scoreChange(from, to, of);
            const words = change === 0 ? "No change" : signed(change);
            return (
              <View
                key={label}
                accessible
                role="group"
                aria-label={`${label} went from ${from} to ${to}: ${words}`}
                style={styles.row}
              >
                <AppText variant="label" style={styles.label}>
                  {label}
                </AppText>
                <AppText variant="secondary" style={styles.figures}>
                  {from} → {to}
                </AppText>
                <AppText variant="label" tint={tintOf(change)} style={styles.change}>
                  {words}
                </AppText>
              </View>
            );
          })}
          <AppText variant="caption">
            Two photos of one outfit differ by a few points, so a small move counts as no change.
          </AppText>
        </Card>
      </Section>
      <FeedbackList
        {...list}
        title="Advice you followed"
        items={followed}
        bullet={{ icon: "check-circle", tint: color.success }}
      />
      <FeedbackList {...list} title="Advice that is left" items={left} bullet={{ icon: "radio-button-unchecked" }} />
      <FeedbackList
        {...list}
        title="Advice that a photo can’t confirm"
        items={unseen}
        bullet={{ icon: "help-outline" }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", columnGap: space.md },
  label: { flexGrow: 1 },
  figures: { fontVariant: ["tabular-nums"] },
  change: { minWidth: 80, textAlign: "right" },
});
