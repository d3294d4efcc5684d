import { useMemo, type ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { color } from "../../styles/tokens";
import { px } from "./cardUnits";

type Props = { url: string };

/** Pixels a module: the fewest that still scan after a chat app has halved and recompressed the card. */
const MODULE = 5;
const QUIET_MODULES = 3;

const qrOf = (url: string) => encode(url, { ecc: "L", boostEcc: true, border: QUIET_MODULES });

export const qrSide = (url: string): number => qrOf(url).size * MODULE;

export function CardQr({ url }: Props): ReactNode {
  const { size, data } = useMemo(() => qrOf(url), [url]);
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <Svg width={px(size * MODULE)} height={px(size * MODULE)} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={QUIET_MODULES} fill={color.ground} />
      <Path d={squares.join("")} fill={color.ink} />
    </Svg>
  );
}
