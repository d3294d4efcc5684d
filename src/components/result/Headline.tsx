import { OCCASION_LABELS, type Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../services/dates";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { OCCASION_ICONS } from "../common/OccasionPicker";
import { COUNTING_RING_SIZE, CountingRing } from "./CountingRing";

type Props = {
  check: Check;
  /** The corner of the photo above that the ring overlaps. Left out when no photo is above. */
  overlap?: "left" | "right";
};

const OVERLAP = 76;
const LONG_VERDICT = 58;

/** The score, the occasion and the verdict. */
export function Headline({ check, overlap }: Props): ReactNode {
  return (
    <View style={styles.headline}>
      <View style={[styles.row, overlap === "left" && styles.mirrored, !overlap && styles.standalone]}>
        <View style={styles.facts}>
          <View style={styles.occasion}>
            <Icon name={OCCASION_ICONS[check.occasion]} size={16} />
            <AppText variant="label">{OCCASION_LABELS[check.occasion]}</AppText>
          </View>
          <AppText variant="secondary">{formatDay(check.createdAt)}</AppText>
        </View>
        <View style={overlap && styles.lifted}>
          <CountingRing score={check.totalScore} />
        </View>
      </View>
      <AppText variant="title" style={check.verdict.length > LONG_VERDICT && styles.longVerdict}>
        {check.verdict}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs },
  row: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between", columnGap: space.sm },
  mirrored: { flexDirection: "row-reverse" },
  standalone: {
    flexDirection: "row-reverse",
    justifyContent: "flex-end",
    alignItems: "center",
    columnGap: space.gutter,
    marginBottom: space.sm,
  },
  facts: {
    flexShrink: 1,
    minHeight: COUNTING_RING_SIZE - OVERLAP,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.md,
    paddingTop: space.sm,
  },
  occasion: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: color.accentTint,
  },
  lifted: { marginTop: -OVERLAP, marginHorizontal: -5 },
  longVerdict: { fontSize: 20, lineHeight: 26 },
});
