import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUser } from "../../contexts/UserContext";
import type { Highlight } from "../../hooks/useHighlight";
import type { Trial } from "../../hooks/useTrial";
import { groupFeedback } from "../../services/feedback";
import { color } from "../../styles/tokens";
import { Notice } from "../common/Notice";
import { CategoryCard } from "./CategoryCard";
import { Changes } from "./Changes";
import { FeedbackList } from "./FeedbackList";
import { PremiumHint } from "./PremiumHint";
import { Progress } from "./Progress";

type Props = { check: Check; highlight: Highlight; trial: Trial };

/** The categories and the advice. */
export function ReviewDetails({ check, highlight, trial }: Props): ReactNode {
  const { isPremium } = useUser();
  const { helps, hurts, changes, silhouette, alternatives } = groupFeedback(check.feedback);
  const list = { pieces: check.pieces, highlight };
  return (
    <>
      {check.framingNote && <Notice icon="crop" message={check.framingNote} />}
      {check.before && <Progress check={check} before={check.before} highlight={highlight} />}
      <View style={styles.categories}>
        {check.categories.map((category) => (
          <CategoryCard key={category.category} {...category} />
        ))}
      </View>
      <FeedbackList {...list} title="What helps" items={helps} bullet={{ icon: "add-circle", tint: color.success }} />
      <FeedbackList {...list} title="What hurts" items={hurts} bullet={{ icon: "remove-circle", tint: color.danger }} />
      <Changes check={check} items={changes} trial={trial} />
      {isPremium ? (
        <>
          <FeedbackList {...list} title="Silhouette notes" items={silhouette} bullet={{ icon: "straighten" }} />
          <FeedbackList {...list} title="Pieces to try" items={alternatives} bullet={{ icon: "checkroom" }} />
        </>
      ) : (
        <PremiumHint />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  categories: { gap: 6 },
});
