import { familyOf, SWATCHES, type Details } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { color } from "../../styles/tokens";
import { FAMILY_SHAPES, TYPE_SHAPES } from "./garmentShapes";

type Props = { details: Details; size: number };

/** Shows on white and on black. */
const THREAD = "#8A8272";

/** A drawing of a piece in its color. Decoration only. */
export function GarmentIcon({ details, size }: Props): ReactNode {
  const [outline, seams] = (details.type && TYPE_SHAPES[details.type]) ?? FAMILY_SHAPES[familyOf(details)];
  return (
    <View aria-hidden testID={`icon-${details.color}-${details.type}`}>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <G stroke={THREAD} strokeWidth={0.9} strokeLinecap="round" strokeLinejoin="round">
          <Path d={outline} fill={details.color ? SWATCHES[details.color] : color.hairline} />
          {seams && <Path d={seams} fill="none" />}
        </G>
      </Svg>
    </View>
  );
}
