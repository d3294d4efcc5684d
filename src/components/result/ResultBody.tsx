import type { Check } from "@outfit-rating/contract";
import { useDeferredValue, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useHighlight } from "../../hooks/useHighlight";
import { space } from "../../styles/tokens";
import { Headline } from "./Headline";
import type { ResultLayout } from "./layout";
import { OutfitPhoto } from "./OutfitPhoto";
import { PhotoPeek } from "./PhotoPeek";
import { PieceChips } from "./PieceChips";
import { ReviewDetails } from "./ReviewDetails";

type Props = { check: Check; layout: ResultLayout };

/** Scrolled further than this, the photo may no longer show the highlighted piece. */
const PHOTO_IN_VIEW_UNTIL = 64;

export function ResultBody({ check, layout: { twoColumns, frame, ringSide } }: Props): ReactNode {
  const highlight = useHighlight();
  const [scrolledAway, setScrolledAway] = useState(false);
  // The first screen is drawn without waiting for what lies below it.
  const withDetails = useDeferredValue(true, false);
  const photo = (
    <OutfitPhoto
      check={check}
      frame={frame}
      highlighted={highlight.pieces}
      onPressPiece={(piece) => highlight.toggle(piece.id, [piece])}
    />
  );
  return (
    <View style={styles.body}>
      {twoColumns && <View style={styles.beside}>{photo}</View>}
      <ScrollView
        testID="review"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setScrolledAway(nativeEvent.contentOffset.y > PHOTO_IN_VIEW_UNTIL)}
        contentContainerStyle={styles.content}
      >
        {!twoColumns && photo}
        <Headline check={check} overlap={twoColumns ? undefined : ringSide} />
        <PieceChips pieces={check.pieces} highlight={highlight} />
        {withDetails && <ReviewDetails check={check} highlight={highlight} />}
      </ScrollView>
      {!twoColumns && scrolledAway && highlight.pieces.length > 0 && <PhotoPeek check={check} highlight={highlight} />}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, flexDirection: "row" },
  beside: { paddingHorizontal: space.gutter },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
