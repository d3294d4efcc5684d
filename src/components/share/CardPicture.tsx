import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { snugFrame, type Size } from "../../services/photos/framing";
import { CardPalette } from "./CardPalette";
import { CardPhoto, type PhotoOnCard } from "./CardPhoto";
import { CardPieces } from "./CardPieces";
import { px } from "./cardUnits";

type Props = { check: Check; photo: PhotoOnCard | undefined; room: Size };

/** The least that the palette gets beside the photo, and under it. */
const STRIP = { width: px(180), height: px(104) };

/** The photo, with the palette in whatever room it leaves, so that no shape of photo needs bars. */
export function CardPicture({ check, photo, room }: Props): ReactNode {
  if (check.palette.length === 0) {
    return (
      <View style={[room, styles.alone]}>
        {photo ? (
          <CardPhoto {...photo} check={check} frame={snugFrame(check, room)} />
        ) : (
          <CardPieces pieces={check.pieces} />
        )}
      </View>
    );
  }
  if (!photo) {
    return (
      <View style={room}>
        <CardPalette featured check={check} direction="column" />
      </View>
    );
  }
  const beside = snugFrame(check, { ...room, width: room.width - STRIP.width });
  const above = snugFrame(check, { ...room, height: room.height - STRIP.height });
  const sideBySide = room.width > room.height * 0.6 && beside.height > room.height - 1;
  return (
    <View style={[styles.picture, room, sideBySide && styles.sideBySide]}>
      <CardPhoto {...photo} check={check} frame={sideBySide ? beside : above} />
      <CardPalette check={check} direction={sideBySide ? "column" : "row"} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: px(10) },
  alone: { justifyContent: "center" },
  sideBySide: { flexDirection: "row" },
});
