import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Rect } from "../../services/photos/framing";
import { stickerRect, type Sticker } from "../../services/sharing/stickers";
import { color } from "../../styles/tokens";

type Props = { sticker: Sticker; photo: Rect };

const SUNGLASSES = "M16 33h68v6h-3c0 12-5 18-14 18s-13-6-14-16h-6c-1 10-5 16-14 16s-14-6-14-18h-3z";
const SMILE = "M37 69q13 11 26 0";

/** Opaque, since a blur can be undone. */
export function FaceSticker({ sticker, photo }: Props): ReactNode {
  const cover = stickerRect(sticker, photo);
  return (
    <View testID="face-sticker" style={[styles.sticker, cover]}>
      <Svg width={cover.width} height={cover.height} viewBox="0 0 100 100">
        <Path d={SUNGLASSES} fill={color.ink} />
        <Path d={SMILE} fill="none" stroke={color.ink} strokeWidth={5} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: { position: "absolute", backgroundColor: color.accent },
});
