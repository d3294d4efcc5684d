import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import { CARD_MARGINS, CARD_PIXELS, type CardFormat } from "../../services/sharing/card";
import type { Caption, InviteLink } from "../../services/sharing/words";
import { color } from "../../styles/tokens";
import { CardDisc } from "./CardDisc";
import { CardFooter, FOOTER_HEIGHT } from "./CardFooter";
import { CardPhoto } from "./CardPhoto";
import { CardPieces } from "./CardPieces";
import { CardTag } from "./CardTag";
import { inPoints, px } from "./cardUnits";

/** The side that `leads` has the better score. */
type Side = { photo: CardPhotoState; label: string; leads: boolean };

type Props = {
  sides: [Side, Side];
  /** On a disc between the two. */
  between: string;
  caption: Caption;
  link: InviteLink;
  format: CardFormat;
};

const SEAM = 8;
const DISC = 170;
/** The photos start this far into the margin, since the top of a photo is rarely the head. */
const HEADROOM = 120;

/** Two outfits side by side: before and after, or A and B. */
export function PairCard({ sides, between, caption, link, format }: Props): ReactNode {
  const card = CARD_PIXELS[format];
  const margins = CARD_MARGINS[format];
  const top = Math.max(margins.top - HEADROOM, 0);
  const pane = { width: (card.width - SEAM) / 2, height: card.height - top - FOOTER_HEIGHT - margins.bottom };
  return (
    <View style={[styles.card, { paddingTop: px(top), paddingBottom: px(margins.bottom) }]}>
      <View style={styles.panes}>
        {sides.map(({ photo, label, leads }) => (
          <View key={label} style={inPoints(pane)}>
            {photo.shown ? (
              <CardPhoto photo={photo} frame={pane} />
            ) : (
              <CardPieces pieces={photo.look.pieces} size={44} />
            )}
            <View style={styles.label}>
              <CardTag label={label} look={leads ? "accent" : "light"} size={40} />
            </View>
          </View>
        ))}
        <View style={styles.between}>
          <CardDisc figure={between} diameter={DISC} />
        </View>
      </View>
      <CardFooter headline={caption.title} detail={caption.detail} link={link} tint={color.onDark} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: "space-between", backgroundColor: color.ink },
  panes: { flexDirection: "row", gap: px(SEAM) },
  label: { position: "absolute", left: 0, right: 0, bottom: px(-40), alignItems: "center" },
  between: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
});
