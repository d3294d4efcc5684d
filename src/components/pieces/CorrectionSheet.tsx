import type { Check, DetailChanges } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { unchanged, type CheckList } from "../../hooks/useCheckList";
import { missingPieces } from "../../services/pieces/choices";
import { capitalized, outingLabel } from "../../services/wording";
import { space } from "../../styles/tokens";
import { BottomSheet } from "../common/BottomSheet";
import { ErrorText } from "../common/ErrorText";
import { PieceEditor } from "./PieceEditor";
import { QuestionList } from "./QuestionList";
import { SecondLook } from "./SecondLook";

type Props = {
  /** As saved. */
  check: Check;
  /** With none, the sheet adds a piece. */
  pieceId?: string;
  corrections: CheckList;
  onClose(): void;
};

function describeEffect(before: Check, after: Check): string {
  const move = before.totalScore === after.totalScore ? "stays at" : `goes from ${before.totalScore} to`;
  return `Corrected. ${outingLabel(after)} ${move} ${after.totalScore}.`;
}

/** One tap saves an answer and closes the sheet. If saving fails, it stays open and says why. */
export function CorrectionSheet({ check, pieceId, corrections, onClose }: Props): ReactNode {
  const [failure, setFailure] = useState<string>();
  const piece = check.pieces.find(({ id }) => id === pieceId);
  const hasDetails = check.pieces.every(({ details }) => details);

  function save(details: DetailChanges | null): void {
    if (corrections.saving) return;
    setFailure(undefined);
    corrections
      .add({ pieceId: piece?.id, details }, (changed) => describeEffect(check, changed))
      .then(onClose, (error: unknown) => setFailure(unchanged(error)));
  }

  return (
    <BottomSheet visible scroll={false} title={piece ? capitalized(piece.name) : "Add a piece"} onClose={onClose}>
      {failure && (
        <View style={styles.failure}>
          <ErrorText message={failure} />
        </View>
      )}
      <ScrollView
        aria-busy={corrections.saving}
        style={corrections.saving && styles.saving}
        contentContainerStyle={styles.content}
      >
        {!hasDetails && <SecondLook checkId={check.id} />}
        {hasDetails && piece && <PieceEditor check={check} piece={piece} onChange={save} />}
        {hasDetails && !piece && <QuestionList questions={missingPieces(check.pieces)} onAnswer={save} />}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  failure: { paddingHorizontal: space.gutter, paddingBottom: space.md },
  saving: { opacity: 0.55 },
  content: { gap: space.xs, padding: space.gutter, paddingTop: 0 },
});
