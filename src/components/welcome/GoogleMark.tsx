import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";

export function GoogleMark(): ReactNode {
  return (
    <Svg width={18} height={18} viewBox="0 0 20 20" aria-hidden>
      <G fill="none" strokeWidth={3.8}>
        <Path d="M15.5 4.2A8 8 0 0 0 2.8 6.5" stroke="#EA4335" />
        <Path d="M2.8 6.5A8 8 0 0 0 2.8 13.5" stroke="#FBBC05" />
        <Path d="M2.8 13.5A8 8 0 0 0 15.1 16.2" stroke="#34A853" />
        <Path d="M15.1 16.2A8 8 0 0 0 18 10.1H10.2" stroke="#4285F4" />
      </G>
    </Svg>
  );
}
