import type { Point } from "@outfit-rating/contract";
import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type GestureResponderEvent } from "react-native";
import type { Size } from "../../services/photos/framing";
import { stickerAt, stickerRect, type Sticker } from "../../services/sharing/stickers";
import { color, radius, size as sizes } from "../../styles/tokens";
import { Photo } from "../common/Photo";
import { FaceSticker } from "./FaceSticker";

type Props = {
  uri: string | undefined;
  size: Size;
  stickers: Sticker[];
  chosen: number;
  onChoose(index: number): void;
  onMove(index: number, center: Point): void;
  onAdd(center: Point): void;
};

type Drag = { index: number; center: Point; pageX: number; pageY: number };

/** The whole photo. A touch takes hold of the sticker under it, or of a new one. */
export function StickerCanvas({ uri, size, stickers, chosen, onChoose, onMove, onAdd }: Props): ReactNode {
  const drag = useRef<Drag>(null);
  const photo = { left: 0, top: 0, ...size };
  const ringed = stickers[chosen];

  function take({ nativeEvent: { locationX, locationY, pageX, pageY } }: GestureResponderEvent): void {
    const index = stickerAt(stickers, [locationX, locationY], photo, sizes.touch);
    const center = stickers[index]?.center ?? [locationX / size.width, locationY / size.height];
    drag.current = { index: index < 0 ? stickers.length : index, center, pageX, pageY };
    if (index < 0) onAdd(center);
    else onChoose(index);
  }

  function move({ nativeEvent: touch }: GestureResponderEvent): void {
    if (!drag.current) return;
    const { index, center, pageX, pageY } = drag.current;
    onMove(index, [center[0] + (touch.pageX - pageX) / size.width, center[1] + (touch.pageY - pageY) / size.height]);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Your photo. Stickers on it: ${stickers.length}`}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={take}
      onResponderMove={move}
      style={[styles.canvas, size]}
    >
      <Photo uri={uri} style={styles.photo}>
        {stickers.map((sticker, index) => (
          <FaceSticker key={index} sticker={sticker} photo={photo} />
        ))}
        {ringed && <View style={[styles.ring, stickerRect(ringed, photo)]} />}
      </Photo>
    </View>
  );
}

const styles = StyleSheet.create({
  // Only the canvas is touched, so that a touch's place is measured from its corner, and a browser does not scroll.
  canvas: { alignSelf: "center", pointerEvents: "box-only", touchAction: "none", userSelect: "none" },
  photo: { flex: 1, borderRadius: radius.card },
  ring: {
    position: "absolute",
    borderWidth: 2,
    borderColor: color.ink,
    outlineWidth: 2,
    outlineColor: color.ground,
    outlineStyle: "solid",
  },
});
