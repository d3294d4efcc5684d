import type { Check, Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { placePhoto, type FramedCheck, type Rect, type Size } from "../../services/photos/framing";
import { radius } from "../../styles/tokens";
import { Photo } from "../common/Photo";
import { StoredPhoto } from "../common/StoredPhoto";
import { Spotlight } from "./Spotlight";

type Props = {
  check: FramedCheck & Pick<Check, "imageUrl" | "thumbnailUrl">;
  frame: Size;
  label?: string;
  highlighted?: Piece[];
  /** Drawn over the photo, given where in the frame that lies. */
  children?(photo: Rect): ReactNode;
};

/** The photo, cropped around the outfit. A blur of it fills what it leaves of `frame`. */
export function OutfitPhoto({ check, frame, label = "Your outfit", highlighted = [], children }: Props): ReactNode {
  const { uri } = usePhotoUri(check.imageUrl, check.thumbnailUrl);
  const photo = placePhoto(check, frame);
  if (!uri) return <StoredPhoto url={check.imageUrl} fallbackUrl={check.thumbnailUrl} style={[styles.frame, frame]} />;
  const leavesBars = photo.left > 0.5 || photo.top > 0.5;
  return (
    <View style={[styles.frame, frame]}>
      {leavesBars && <Photo uri={uri} blurRadius={24} style={StyleSheet.absoluteFill} />}
      <Photo uri={uri} label={label} style={[styles.photo, photo]} />
      <Spotlight pieces={highlighted} photo={photo} frame={frame} />
      {children?.(photo)}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: "center", borderRadius: radius.card, overflow: "hidden" },
  photo: { position: "absolute" },
});
