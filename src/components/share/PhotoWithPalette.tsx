import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import type { Size } from "../../services/photos/framing";
import { isSlender } from "../../services/sharing/layout";
import { CardPalette } from "./CardPalette";
import { CardPhoto } from "./CardPhoto";
import { CardPieces } from "./CardPieces";
import { inPoints, px } from "./cardUnits";

type Props = { check: Check; photo: CardPhotoState; room: Size };

/** What the palette gets beside the photo, or under it. */
const STRIP = { width: 170, height: 104 };

/** The photo and the palette, or without the photo the palette alone. */
export function PhotoWithPalette({ check, photo, room }: Props): ReactNode {
  const hasPalette = check.palette.length > 0;
  if (!photo.shown) {
    return (
      <View style={[inPoints(room), styles.rounded]}>
        {hasPalette ? (
          <CardPalette featured check={check} direction="column" />
        ) : (
          <CardPieces pieces={check.pieces} size={60} />
        )}
      </View>
    );
  }
  const strip = hasPalette ? STRIP : { width: 0, height: 0 };
  const sideBySide = isSlender(check);
  const frame = sideBySide
    ? { ...room, width: room.width - strip.width }
    : { ...room, height: room.height - strip.height };
  return (
    <View style={[styles.picture, inPoints(room), sideBySide && styles.sideBySide]}>
      <CardPhoto photo={photo} frame={frame} style={styles.rounded} />
      {hasPalette && <CardPalette check={check} direction={sideBySide ? "column" : "row"} />}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: px(10) },
  sideBySide: { flexDirection: "row" },
  rounded: { borderRadius: px(36), overflow: "hidden" },
});
