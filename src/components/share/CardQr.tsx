import { useMemo, type ReactNode } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";
import { color } from "../../styles/tokens";
import { px } from "./cardUnits";

type Props = { url: string };

/** Pixels a module. With 5, one link in 40 does not scan after a chat app has halved and recompressed the card. */
const MODULE = 6;
export const LARGEST_QR = 270;
const QUIET_MODULES = 3;

const qrOf = (url: string) => encode(url, { ecc: "L", boostEcc: true, border: QUIET_MODULES });

const sideOf = (modules: number): number => Math.min(modules * MODULE, LARGEST_QR);

export const qrSide = (url: string): number => sideOf(qrOf(url).size);

export function CardQr({ url }: Props): ReactNode {
  const { size, data } = useMemo(() => qrOf(url), [url]);
  const side = px(sideOf(size));
  const squares = data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")));
  return (
    <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} rx={QUIET_MODULES} fill={color.ground} />
      <Path d={squares.join("")} fill={color.ink} />
    </Svg>
  );
}
