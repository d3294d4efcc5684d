import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { px } from "./cardUnits";

type Props = { width: number; children: ReactNode };

/** Enough to give light text a contrast of 4.5 on a white photo. */
const DARKNESS = 0.58;
const FADE_HEIGHT = 220;
/** Eased at both ends, since a straight fade shows a line at each. */
const FADE = [0, 0.06, 0.22, 0.5, 0.78, 0.94, 1];

/** Darkens the photo behind its children, and fades out above them. */
export function Shade({ width, children }: Props): ReactNode {
  return (
    <>
      <Svg width={px(width)} height={px(FADE_HEIGHT)} viewBox={`0 0 ${width} ${FADE_HEIGHT}`}>
        <Defs>
          <LinearGradient id="shade" x1={0} y1={0} x2={0} y2={1}>
            {FADE.map((share, index) => (
              <Stop key={share} offset={index / (FADE.length - 1)} stopColor="black" stopOpacity={share * DARKNESS} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={width} height={FADE_HEIGHT} fill="url(#shade)" />
      </Svg>
      <View style={{ backgroundColor: `rgba(0, 0, 0, ${DARKNESS})` }}>{children}</View>
    </>
  );
}
