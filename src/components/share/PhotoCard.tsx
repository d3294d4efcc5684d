import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_MARGINS, CARD_PIXELS } from "../../services/sharing/card";
import { bleed, clearOfHeads } from "../../services/sharing/layout";
import { capitalized, outingLabel } from "../../services/wording";
import { color } from "../../styles/tokens";
import { CardDisc } from "./CardDisc";
import { CardFooter, FOOTER_HEIGHT } from "./CardFooter";
import { CardPhoto } from "./CardPhoto";
import { CardTag } from "./CardTag";
import { inPoints, px } from "./cardUnits";
import type { CheckCardProps } from "./checkCardProps";
import { PhotoWithPalette } from "./PhotoWithPalette";
import { Shade } from "./Shade";

type Props = CheckCardProps;

const BADGE = { width: 300, height: 400 };
const GAP = 32;

/** The photo from edge to edge, with the score stuck on it and one quote. */
export function PhotoCard({ check, photo, quote, link, format }: Props): ReactNode {
  const card = CARD_PIXELS[format];
  const { top, bottom, side } = CARD_MARGINS[format];
  const wordsTop = card.height - bottom - FOOTER_HEIGHT - GAP;
  const left = { ...BADGE, left: side, top };
  const right = { ...left, left: card.width - side - BADGE.width };
  const low = { ...left, top: wordsTop - BADGE.height };
  const badge = photo.shown ? clearOfHeads([left, right, low], check, bleed(check, card)) : right;
  return (
    <View style={styles.card}>
      {photo.shown && <CardPhoto photo={photo} frame={card} />}
      <View style={styles.foot}>
        <Shade width={card.width}>
          <View style={{ paddingBottom: px(bottom) }}>
            <CardFooter headline={`“${quote}”`} link={link} tint={color.onDark} />
          </View>
        </Shade>
      </View>
      {!photo.shown && (
        <View style={{ marginLeft: px(side), marginTop: px(top) }}>
          <PhotoWithPalette
            check={check}
            photo={photo}
            room={{ width: right.left - side - GAP, height: wordsTop - top }}
          />
        </View>
      )}
      <View style={[styles.badge, inPoints(badge)]}>
        <CardDisc figure={String(check.totalScore)} unit="out of 100" diameter={BADGE.width} />
        <View style={styles.tags}>
          <CardTag label={`for ${outingLabel(check)}`} look="dark" size={28} />
          {check.style && <CardTag label={`${capitalized(check.style)} style`} look="light" size={28} />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, backgroundColor: color.toggle },
  foot: { position: "absolute", left: 0, right: 0, bottom: 0 },
  badge: { position: "absolute", alignItems: "center", transform: [{ rotate: "-6deg" }] },
  tags: { alignItems: "center", marginTop: px(-26), gap: px(6) },
});
