import type { Check, Correction, FeedbackItem } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { useToast } from "../../contexts/ToastContext";
import { unchanged, useCheckList } from "../../hooks/useCheckList";
import { useRecheck } from "../../hooks/useRecheck";
import type { Trial } from "../../hooks/useTrial";
import { counted } from "../../services/wording";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Section } from "../common/Section";
import { Suggestion } from "./Suggestion";
import { UndoLine } from "./UndoLine";

type Props = { check: Check; items: FeedbackItem[]; trial: Trial };

/** The suggestions, to try, to turn down, and to check once made. */
export function Changes({ check, items, trial }: Props): ReactNode {
  const toast = useToast();
  const declined = useCheckList(check, "declined");
  const recheck = useRecheck(check);
  const decline = (change: Correction): void =>
    void declined
      .add(change, () => "Set aside. The advice now does without it.")
      .catch((error: unknown) => toast(unchanged(error)));

  return (
    <Section title="What to change">
      {items.length === 0 && <AppText variant="secondary">Nothing more to suggest.</AppText>}
      {items.map((item) => (
        <Suggestion
          key={item.text}
          check={check}
          item={item}
          trial={trial}
          busy={declined.saving}
          onDecline={decline}
        />
      ))}
      {declined.items.length > 0 && (
        <UndoLine
          message={`${counted(declined.items.length, "suggestion")} set aside`}
          action="Bring back"
          disabled={declined.saving}
          onPress={() => declined.restore([])}
        />
      )}
      <Button kind="dark" icon="photo-camera" label="I changed it" onPress={recheck} />
    </Section>
  );
}
