import type { Check } from "@outfit-rating/contract";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { placePhoto, type Size } from "../../services/photos/framing";
import { Photo } from "../common/Photo";
import { px } from "./cardUnits";
import { FaceSticker } from "./FaceSticker";

export type PhotoOnCard = {
  uri: string | undefined;
  hideFace: boolean;
  onDrawn(drawn: boolean): void;
  onError(): void;
};

type Props = PhotoOnCard & { check: Check; frame: Size };

export function CardPhoto({ check, frame, uri, hideFace, onDrawn, onError }: Props): ReactNode {
  const photo = placePhoto(check, frame);
  useEffect(() => () => onDrawn(false), [onDrawn, uri]);
  return (
    <View testID="card-photo" style={[styles.frame, frame]}>
      <Photo uri={uri} onDisplay={() => onDrawn(true)} onError={onError} style={[styles.photo, photo]} />
      {hideFace && check.headBox && <FaceSticker headBox={check.headBox} photo={photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: px(36), overflow: "hidden" },
  photo: { position: "absolute" },
});
