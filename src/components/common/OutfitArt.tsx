import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { color } from "../../styles/tokens";

type Props = { style: StyleProp<ViewStyle> };

const CLOTH = { jacket: "#B5532F", lapel: "#963F20", denim: "#41608A", seam: "#2C4466" };

/** An outfit laid out flat, inside a score ring. It fills the box that `style` gives it. */
export function OutfitArt({ style }: Props): ReactNode {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 200 200" style={StyleSheet.absoluteFill}>
        <G strokeLinecap="round" strokeLinejoin="round">
          <Circle cx={100} cy={100} r={92} fill={color.ground} stroke={color.accentTint} strokeWidth={10} />
          <Path d="M100 8A92 92 0 1 1 25.6 45.9" fill="none" stroke={color.accent} strokeWidth={10} />

          <Path d="M80 92H120L124 160H105L100 116L95 160H76Z" fill={CLOTH.denim} />
          <Path d="M100 96V114M78 155H94M106 155H122" stroke={CLOTH.seam} strokeWidth={1.2} />
          <Path d="M81 163H94V174H71Q69 168 81 166ZM119 163H106V174H129Q131 168 119 166Z" fill={color.ink} />

          <Path
            d="M96 29a4 4 0 1 1 6 3.5Q100 34 100 38L84 46H116L100 38"
            fill="none"
            stroke={color.ink}
            strokeWidth={2}
          />
          <Path d="M89 43Q100 53 111 43L114 95H86Z" fill={color.card} />
          <Path d="M86 92H114V97H86Z" fill={color.ink} />
          <Path d="M97 91.5H103V97.5H97Z" fill={color.accent} />
          <Path
            d="M90 41L74 47Q69 49 68 55L59 102L70 104L77 72L76 107L91 108L94 74ZM110 41L126 47Q131 49 132 55L141 102L130 104L123 72L124 107L109 108L106 74Z"
            fill={CLOTH.jacket}
          />
          <Path d="M90 41L82 52L86 55L83 58L94 76ZM110 41L118 52L114 55L117 58L106 76Z" fill={CLOTH.lapel} />
          <Path d="M80 92H87M113 92H120" stroke={CLOTH.lapel} strokeWidth={1.6} />
        </G>
      </Svg>
    </View>
  );
}
