import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { APP_NAME } from "../../services/sharing/card";
import { color } from "../../styles/tokens";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { inviteCode: string | undefined };

const HANGER =
  "M-5.5-12.5A5.5 5.5 0 1 1 2.6-7.6Q0-6.2 0-2.5L18.5 9.5Q21.5 13.5 16.5 13.5H-16.5Q-21.5 13.5-18.5 9.5L0-2.5";

/** The app's mark and name, with the invite code across from them. */
export function CardBrand({ inviteCode }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <Svg width={px(68)} height={px(68)} viewBox="-32 -33 64 64">
        <Circle cy={-1} r={32} fill={color.accent} />
        <Path d={HANGER} fill="none" stroke={color.ink} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" />
      </Svg>
      <CardText size={40} style={styles.name}>
        {APP_NAME}
      </CardText>
      {inviteCode && (
        <>
          <CardText size={30} weight="medium" tint={color.inkSoft}>
            Invite code
          </CardText>
          <View style={styles.code}>
            <CardText size={32}>{inviteCode}</CardText>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: px(68), flexDirection: "row", alignItems: "center", gap: px(18) },
  name: { flex: 1 },
  code: { paddingHorizontal: px(22), paddingVertical: px(12), borderRadius: px(18), backgroundColor: color.card },
});
