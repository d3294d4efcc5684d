import type { Check, DetailChanges, Piece } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { questionsAbout } from "../../services/pieces/choices";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Reveal } from "../common/Reveal";
import { FoldHeader } from "./FoldHeader";
import { PiecePicture } from "./PiecePicture";
import { QuestionList } from "./QuestionList";

type Props = {
  check: Check;
  piece: Piece;
  /** Null removes the piece. */
  onChange(changes: DetailChanges | null): void;
};

export function PieceEditor({ check, piece, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const { main, finer } = questionsAbout(piece, check.pieces);
  return (
    <>
      <View style={styles.intro}>
        <PiecePicture check={check} piece={piece} side={64} />
        <AppText variant="secondary" style={styles.hint}>
          Not quite right? Tap what you’re wearing, and the review follows for free.
        </AppText>
      </View>
      <QuestionList questions={main} onAnswer={onChange} />
      {finer.length > 0 && (
        <View>
          <FoldHeader title="Other details" open={open} onToggle={() => setOpen(!open)} />
          <Reveal open={open}>
            <QuestionList questions={finer} onAnswer={onChange} />
          </Reveal>
        </View>
      )}
      <Button
        kind="secondary"
        icon="remove-circle-outline"
        label="Remove this piece"
        onPress={() => onChange(null)}
        style={styles.remove}
      />
    </>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: "row", alignItems: "center", gap: space.md },
  hint: { flex: 1 },
  remove: { marginTop: space.sm },
});
