import { APP_NAME, HANGER_PATH } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { inviteCode: string | undefined; tint: string };

export const BRAND_HEIGHT = 52;

/** The app's mark and name, and the invite code for those who cannot scan their own screen. */
export function CardBrand({ inviteCode, tint }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Svg width={px(BRAND_HEIGHT)} height={px(BRAND_HEIGHT)} viewBox="-32 -32 64 64">
        <Circle r={32} fill={color.accent} />
        <Path
          d={HANGER_PATH}
          fill="none"
          stroke={color.ink}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <CardText size={32} tint={tint}>
        {APP_NAME}
      </CardText>
      {inviteCode && (
        <CardText size={28} weight="medium" tint={tint}>
          · Code {inviteCode}
        </CardText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: px(14) },
});
