import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_MARGINS, CARD_PIXELS } from "../../services/sharing/card";
import { fittingSize } from "../../services/sharing/layout";
import type { InviteLink } from "../../services/sharing/words";
import { BRAND_HEIGHT, CardBrand } from "./CardBrand";
import { CardQr, LARGEST_QR, qrSide } from "./CardQr";
import { CardText } from "./CardText";
import { px } from "./cardUnits";

type Props = { headline: string; detail?: string; link: InviteLink; tint: string };

export const FOOTER_HEIGHT = LARGEST_QR;
const WIDTH = CARD_PIXELS.post.width - 2 * CARD_MARGINS.post.side;
const GAP = { beforeQr: 32, aboveBrand: 20 };
const DETAIL_HEIGHT = 56;
const LARGEST_TYPE = 76;

/** How every card ends: its words, as large as their length allows, the app's name, and the link. */
export function CardFooter({ headline, detail, link, tint }: Props): ReactNode {
  const room = {
    width: WIDTH - qrSide(link.url) - GAP.beforeQr,
    height: FOOTER_HEIGHT - BRAND_HEIGHT - GAP.aboveBrand - (detail ? DETAIL_HEIGHT : 0),
  };
  return (
    <View style={styles.footer}>
      <View style={styles.words}>
        <View>
          <CardText size={fittingSize(headline, room, LARGEST_TYPE)} tint={tint}>
            {headline}
          </CardText>
          {detail && (
            <CardText size={fittingSize(detail, { ...room, height: DETAIL_HEIGHT }, 40)} weight="medium" tint={tint}>
              {detail}
            </CardText>
          )}
        </View>
        <CardBrand inviteCode={link.code} tint={tint} />
      </View>
      <CardQr url={link.url} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: px(WIDTH),
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "flex-end",
    gap: px(GAP.beforeQr),
  },
  words: { flex: 1, gap: px(GAP.aboveBrand) },
});
