import type { Check, FeedbackItem } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Trial } from "../../hooks/useTrial";
import { suggestedPiece } from "../../services/pieces/appearance";
import { signed } from "../../services/wording";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";
import { PiecePicture } from "../pieces/PiecePicture";

type Props = { check: Check; item: FeedbackItem; trial: Trial };

const PICTURE_SIDE = 52;

export const gainLabel = (gain: number): string => `about ${signed(gain)}`;

/** A suggestion beside the piece to put on, or the one that it is about. One that has a gain can be ticked. */
export function SuggestionBody({ check, item: { text, change, gain, pieceIds }, trial }: Props): ReactNode {
  const suggested = change && suggestedPiece(change, check.pieces);
  const startsOver = check.firstChange === "all" && !change;
  const worn = check.pieces.find(({ id }) => !startsOver && id === (change?.pieceId ?? pieceIds[0]));
  const content = (
    <>
      <PiecePicture
        check={check}
        piece={suggested ? { details: suggested } : (worn ?? {})}
        side={PICTURE_SIDE}
        fill={color.ground}
      />
      <AppText style={styles.text}>{text}</AppText>
    </>
  );
  if (!change || gain === undefined) return <View style={styles.row}>{content}</View>;
  const ticked = trial.isTicked(change);
  return (
    <Touchable
      role="checkbox"
      aria-checked={ticked}
      aria-label={`${text} Try it: ${gainLabel(gain)}`}
      onPress={() => trial.toggle(change)}
      style={styles.row}
    >
      {content}
      <View style={styles.tick}>
        <Icon name={ticked ? "check-box" : "check-box-outline-blank"} tint={ticked ? color.ink : color.inkSoft} />
        <AppText variant="caption">Try</AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  tick: { alignItems: "center" },
  text: { flex: 1, minWidth: 0, fontSize: 15, lineHeight: 21 },
});
