import type { Check, Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { cropTo } from "../../services/pieces/crop";
import { color, radius } from "../../styles/tokens";
import { Icon } from "../common/Icon";
import { Photo } from "../common/Photo";
import { GarmentIcon } from "./GarmentIcon";

type Props = { check: Check; piece: Partial<Pick<Piece, "box" | "details">>; side: number; fill?: string };

/** A piece as it looks in the photo, or drawn when the photo does not show it. Decoration only. */
export function PiecePicture({ check, piece: { box, details }, side, fill = color.card }: Props): ReactNode {
  const { uri } = usePhotoUri(check.imageUrl, check.thumbnailUrl);
  const drawing = details ? (
    <GarmentIcon details={details} size={side * 0.75} />
  ) : (
    <Icon name="checkroom" size={side / 2} tint={color.inkSoft} />
  );
  return (
    <View style={[styles.square, { width: side, height: side, backgroundColor: fill }]}>
      {box && uri ? <Photo uri={uri} style={[styles.photo, cropTo(box, check, side)]} /> : drawing}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: "center", justifyContent: "center", borderRadius: radius.card, overflow: "hidden" },
  photo: { position: "absolute" },
});
