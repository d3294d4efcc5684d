import { useEffect, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import type { Size } from "../../services/photos/framing";
import { bleed } from "../../services/sharing/layout";
import { Photo } from "../common/Photo";
import { inPoints } from "./cardUnits";
import { FaceSticker } from "./FaceSticker";

type Props = { photo: CardPhotoState; frame: Size; style?: StyleProp<ViewStyle> };

/** A photo and its stickers, filling `frame`. */
export function CardPhoto({ photo: { look, uri, stickers, onDrawn, onError }, frame, style }: Props): ReactNode {
  const rect = inPoints(bleed(look, frame));
  useEffect(() => () => onDrawn(false), [onDrawn, uri]);
  return (
    <View testID="card-photo" style={[styles.frame, inPoints(frame), style]}>
      <Photo uri={uri} onDisplay={() => onDrawn(true)} onError={onError} style={[styles.photo, rect]} />
      {stickers?.map((sticker, index) => (
        <FaceSticker key={index} sticker={sticker} photo={rect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  photo: { position: "absolute" },
});
