import type { Check, Outing } from "@outfit-rating/contract";
import { useDeferredValue, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useCheckList } from "../../hooks/useCheckList";
import { useHighlight } from "../../hooks/useHighlight";
import { isSameOuting } from "../../hooks/useOuting";
import type { OutingChoice } from "../../hooks/useOutingChoice";
import type { Trial } from "../../hooks/useTrial";
import { outingLabel } from "../../services/wording";
import { space } from "../../styles/tokens";
import { BottomSheet } from "../common/BottomSheet";
import { Section } from "../common/Section";
import { CorrectionSheet } from "../pieces/CorrectionSheet";
import { PieceRow } from "../pieces/PieceRow";
import { ChallengeNote } from "./ChallengeNote";
import { FirstChange } from "./FirstChange";
import { Headline } from "./Headline";
import type { ResultLayout } from "./layout";
import { OutingPicker } from "./OutingPicker";
import { PaletteStrip } from "./PaletteStrip";
import { PhotoPeek } from "./PhotoPeek";
import { PhotoStage } from "./PhotoStage";
import { ReviewDetails } from "./ReviewDetails";
import { ScoringNote } from "./ScoringNote";
import { UndoLine } from "./UndoLine";
import { VoiceChoice } from "./VoiceChoice";

type Props = { saved: Check; choice: OutingChoice; trial: Trial; layout: ResultLayout };

type Sheet = { name: "outing" } | { name: "piece"; pieceId?: string };

/** Scrolled further than this, the photo may no longer show the highlighted piece. */
const PHOTO_IN_VIEW_UNTIL = 64;

export function ResultBody({ saved, choice, trial, layout }: Props): ReactNode {
  const check = choice.shown;
  const highlight = useHighlight(check);
  const corrections = useCheckList(saved, "corrections");
  const scroll = useRef<ScrollView>(null);
  const [scrolledAway, setScrolledAway] = useState(false);
  const [sheet, setSheet] = useState<Sheet>();
  const closeSheet = (): void => setSheet(undefined);
  const edit = (pieceId?: string): void => setSheet({ name: "piece", pieceId });

  function read(outing: Outing): void {
    choice.choose(outing);
    closeSheet();
    scroll.current?.scrollTo({ y: 0, animated: false });
  }

  const photo = <PhotoStage check={check} layout={layout} highlight={highlight} onEdit={edit} />;
  const outings = <OutingPicker saved={saved} choice={choice} onChoose={read} />;
  // The first screen is drawn, and redrawn, without waiting for what lies below it.
  const details = useDeferredValue<ReactNode>(
    <>
      <ReviewDetails check={check} highlight={highlight} trial={trial} />
      <View style={styles.more}>
        <VoiceChoice check={saved} />
        <Section title="Where else it works">{outings}</Section>
        <PaletteStrip palette={check.palette} />
        <ScoringNote check={check} />
      </View>
    </>,
    null,
  );
  return (
    <View style={styles.body}>
      {layout.twoColumns && <View style={styles.beside}>{photo}</View>}
      <ScrollView
        ref={scroll}
        testID="review"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > PHOTO_IN_VIEW_UNTIL)}
        contentContainerStyle={styles.content}
      >
        <View>
          {!layout.twoColumns && photo}
          <Headline
            check={check}
            estimate={trial.estimate}
            overlap={layout.ringSide}
            onChooseOuting={() => setSheet({ name: "outing" })}
          />
        </View>
        <FirstChange check={check} trial={trial} />
        {check.challengeId && <ChallengeNote check={check} />}
        {!isSameOuting(check, saved) && (
          <UndoLine
            message={`Saved for ${outingLabel(saved)}`}
            action={`Back to ${outingLabel(saved)}`}
            onPress={() => read(saved)}
          />
        )}
        <PieceRow check={saved} corrections={corrections} onEdit={edit} />
        {details}
      </ScrollView>
      {!layout.twoColumns && scrolledAway && highlight.pieces.length > 0 && (
        <PhotoPeek check={check} highlight={highlight} />
      )}
      <BottomSheet title="Where to?" visible={sheet?.name === "outing"} onClose={closeSheet}>
        {outings}
      </BottomSheet>
      {sheet?.name === "piece" && (
        <CorrectionSheet check={saved} pieceId={sheet.pieceId} corrections={corrections} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: "row" },
  beside: { paddingHorizontal: space.gutter },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  more: { gap: space.lg },
});
