import type { Check, Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { placePhoto, type Size } from "../../services/photos/framing";
import { highlightCaption } from "../../services/wording";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Photo } from "../common/Photo";
import { StoredPhoto } from "../common/StoredPhoto";
import { PieceMarker } from "./PieceMarker";
import { Spotlight } from "./Spotlight";

type Props = {
  check: Check;
  frame: Size;
  highlighted: Piece[];
  /** When given, each piece gets a marker, and the highlighted ones are named. */
  onPressPiece?(piece: Piece): void;
};

/** The photo, cropped around the outfit. `frame` is a snug one, which the photo fills. */
export function OutfitPhoto({ check, frame, highlighted, onPressPiece }: Props): ReactNode {
  const { uri } = usePhotoUri(check.imageUrl, check.thumbnailUrl);
  const photo = placePhoto(check, frame);
  if (!uri) return <StoredPhoto url={check.imageUrl} fallbackUrl={check.thumbnailUrl} style={[styles.frame, frame]} />;
  return (
    <View style={[styles.frame, frame]}>
      <Photo uri={uri} label="Your outfit" style={[styles.photo, photo]} />
      <Spotlight pieces={highlighted} photo={photo} frame={frame} />
      {onPressPiece &&
        check.pieces.map((piece) => (
          <PieceMarker key={piece.id} piece={piece} photo={photo} onPress={() => onPressPiece(piece)} />
        ))}
      {onPressPiece && highlighted.length > 0 && (
        <View style={styles.tag}>
          <AppText variant="label">{highlightCaption(highlighted)}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radius.card, overflow: "hidden" },
  photo: { position: "absolute" },
  tag: {
    alignSelf: "flex-start",
    maxWidth: "40%",
    margin: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    backgroundColor: color.accent,
    pointerEvents: "none",
  },
});
