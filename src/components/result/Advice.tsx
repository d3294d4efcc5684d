import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import type { Highlight } from "../../hooks/useHighlight";
import { groupFeedback } from "../../services/feedback";
import { color } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Section } from "../common/Section";
import { FeedbackList } from "./FeedbackList";
import { PremiumHint } from "./PremiumHint";

type Props = { check: Check; highlight: Highlight };

export function Advice({ check: { feedback, pieces }, highlight }: Props): ReactNode {
  const { isPremium } = useUser();
  const { helps, hurts, rightNow, swaps, silhouette, alternatives } = groupFeedback(feedback);
  const list = { pieces, highlight };
  return (
    <>
      <Section title="What helps">
        <FeedbackList {...list} items={helps} bullet={{ icon: "add-circle", tint: color.success }} />
      </Section>
      <Section title="What hurts">
        <FeedbackList {...list} items={hurts} bullet={{ icon: "remove-circle", tint: color.danger }} />
        {hurts.length === 0 && <AppText tint={color.inkSoft}>Nothing worth pointing out.</AppText>}
      </Section>
      <Section title="What to change">
        <FeedbackList {...list} title="Right now" items={rightNow} bullet={{ icon: "bolt" }} />
        <FeedbackList {...list} title="With a swap" items={swaps} bullet={{ icon: "swap-horiz" }} />
        {!isPremium && <PremiumHint />}
      </Section>
      {isPremium && silhouette.length + alternatives.length > 0 && (
        <Section title="Deeper insights">
          <FeedbackList {...list} title="Silhouette" items={silhouette} bullet={{ icon: "straighten" }} />
          <FeedbackList {...list} title="Pieces to try" items={alternatives} bullet={{ icon: "checkroom" }} />
        </Section>
      )}
    </>
  );
}
