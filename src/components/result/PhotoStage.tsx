import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Highlight } from "../../hooks/useHighlight";
import { space } from "../../styles/tokens";
import { HighlightName } from "./HighlightName";
import { ringOver, type ResultLayout } from "./layout";
import { OutfitPhoto } from "./OutfitPhoto";
import { PieceMarkers } from "./PieceMarkers";
import { Tag } from "./Tag";

type Props = { check: Check; layout: ResultLayout; highlight: Highlight; onEdit(pieceId: string): void };

/** The photo with its markers, and beside it the one that it follows. */
export function PhotoStage({ check, layout, highlight, onEdit }: Props): ReactNode {
  const { before, pieces } = check;
  const frame = before ? { ...layout.frame, width: (layout.frame.width - space.sm) / 2 } : layout.frame;
  const obstacles = layout.ringSide ? [ringOver(frame, layout.ringSide)] : [];
  return (
    <View style={styles.stage}>
      {before && (
        <OutfitPhoto check={before} frame={frame} label="Your outfit before">
          {() => <Tag label={`Before: ${before.totalScore}`} style={styles.tag} />}
        </OutfitPhoto>
      )}
      <OutfitPhoto check={check} frame={frame} highlighted={highlight.pieces}>
        {(photo) => (
          <>
            {before && highlight.pieces.length === 0 && <Tag label={`After: ${check.totalScore}`} style={styles.tag} />}
            <HighlightName pieces={highlight.pieces} onEdit={onEdit} />
            <PieceMarkers
              pieces={pieces}
              photo={photo}
              frame={frame}
              obstacles={obstacles}
              onPress={(piece) => highlight.toggle(piece.id, [piece])}
            />
          </>
        )}
      </OutfitPhoto>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexDirection: "row", gap: space.sm },
  tag: { alignSelf: "flex-start", margin: space.sm },
});
