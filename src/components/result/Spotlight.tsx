import type { Piece } from "@outfit-rating/contract";
import { useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Mask, Rect as SvgRect } from "react-native-svg";
import { locate, type Rect, type Size } from "../../services/photos/framing";
import { color } from "../../styles/tokens";

type Props = { pieces: Piece[]; photo: Rect; frame: Size };

const PADDING = 5;

/** Dims the photo around `pieces`, and outlines them. */
export function Spotlight({ pieces, photo, frame }: Props): ReactNode {
  const maskId = useId();
  const windows = pieces.flatMap(({ id, box }) => {
    if (!box) return [];
    const { left, top, width, height } = locate(box, photo);
    const grown = { x: left - PADDING, y: top - PADDING, width: width + 2 * PADDING, height: height + 2 * PADDING };
    return { id, shape: { ...grown, rx: 2 * PADDING } };
  });
  if (windows.length === 0) return null;
  return (
    <View aria-hidden style={styles.layer}>
      <Svg {...frame}>
        <Mask id={maskId}>
          <SvgRect {...frame} fill="white" />
          {windows.map(({ id, shape }) => (
            <SvgRect key={id} {...shape} fill="black" />
          ))}
        </Mask>
        <SvgRect {...frame} fill={color.scrim} mask={`url(#${maskId})`} />
        {windows.map(({ id, shape }) => (
          <SvgRect key={id} testID={`spotlight-${id}`} {...shape} fill="none" stroke={color.accent} strokeWidth={2.5} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
