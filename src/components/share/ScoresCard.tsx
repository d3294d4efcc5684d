import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_MARGINS, CARD_PIXELS } from "../../services/sharing/card";
import { capitalized, outingLabel } from "../../services/wording";
import { color } from "../../styles/tokens";
import { ScoreRing } from "../result/ScoreRing";
import { CardFooter, FOOTER_HEIGHT } from "./CardFooter";
import { CardScore } from "./CardScore";
import { CardTag } from "./CardTag";
import { CardText } from "./CardText";
import { px } from "./cardUnits";
import type { CheckCardProps } from "./checkCardProps";
import { PhotoWithPalette } from "./PhotoWithPalette";

type Props = CheckCardProps;

const PICTURE_WIDTH = 620;
const GAP = 32;
const SHEET_PADDING = 40;

/** The photo, its palette and all five scores. In a story it lies on yellow, clear of what the app draws. */
export function ScoresCard({ check, photo, quote, link, format }: Props): ReactNode {
  const { top, bottom, side } = CARD_MARGINS[format];
  const height = CARD_PIXELS[format].height - top - bottom - FOOTER_HEIGHT - GAP;
  const margins = {
    marginTop: px(top - SHEET_PADDING),
    marginBottom: px(bottom - SHEET_PADDING),
    marginHorizontal: px(side - SHEET_PADDING),
  };
  return (
    <View style={[styles.card, format === "story" && styles.story]}>
      <View style={[styles.sheet, margins]}>
        <View style={styles.columns}>
          <PhotoWithPalette check={check} photo={photo} room={{ width: PICTURE_WIDTH, height }} />
          <View style={styles.review}>
            <View style={styles.medal}>
              <ScoreRing score={check.totalScore} diameter={px(300)} />
              <CardTag label={`for ${outingLabel(check)}`} look="accent" size={28} />
              {check.style && <CardText size={32}>{capitalized(check.style)} style</CardText>}
            </View>
            {check.categories.map((category) => (
              <CardScore key={category.category} {...category} />
            ))}
          </View>
        </View>
        <CardFooter headline={`“${quote}”`} link={link} tint={color.ink} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  story: { backgroundColor: color.accent },
  sheet: {
    flex: 1,
    justifyContent: "space-between",
    padding: px(SHEET_PADDING),
    borderRadius: px(64),
    backgroundColor: color.ground,
  },
  columns: { flexDirection: "row", gap: px(GAP) },
  review: { flex: 1, justifyContent: "space-between" },
  medal: { alignItems: "center", gap: px(18), marginBottom: px(16) },
});
