import { scoreChange, type Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../services/dates";
import { capitalized, counted } from "../../services/wording";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { CountingRing } from "./CountingRing";
import { RING, type RingSide } from "./layout";
import { OutingButton } from "./OutingButton";

type Props = {
  check: Check;
  estimate: number | undefined;
  /** The corner of the photo above that the ring overlaps. Left out when it stands alone. */
  overlap?: RingSide;
  onChooseOuting(): void;
};

const LONG_VERDICT = 50;

function describeProgress(change: number): string {
  if (change === 0) return "No real change";
  return `${change > 0 ? "Up" : "Down"} ${counted(Math.abs(change), "point")}`;
}

/** The score, the occasion, the style and the verdict. */
export function Headline({ check, estimate, overlap, onChooseOuting }: Props): ReactNode {
  const { before, style, totalScore, verdict } = check;
  return (
    <View style={styles.headline}>
      <View style={[styles.row, overlap === "left" && styles.mirrored, !overlap && styles.standalone]}>
        <View style={styles.facts}>
          {before && (
            <AppText variant="title" role="none" style={styles.progress}>
              {describeProgress(scoreChange(before.totalScore, totalScore))}
            </AppText>
          )}
          <OutingButton outing={check} onPress={onChooseOuting} />
          <View style={styles.style}>
            {style && <AppText variant="label">{capitalized(style)} style</AppText>}
            <AppText variant="caption">{formatDay(check.createdAt)}</AppText>
          </View>
        </View>
        <View style={[styles.halo, overlap && styles.lifted]}>
          <CountingRing score={totalScore} estimate={estimate} diameter={RING.size - 2 * RING.halo} />
        </View>
      </View>
      <AppText variant="title" style={verdict.length > LONG_VERDICT && styles.longVerdict}>
        {verdict}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs, pointerEvents: "box-none" },
  row: { flexDirection: "row", alignItems: "flex-start", justifyContent: "space-between", columnGap: space.xs },
  mirrored: { flexDirection: "row-reverse" },
  standalone: {
    flexDirection: "row-reverse",
    justifyContent: "flex-end",
    alignItems: "center",
    columnGap: space.sm,
    marginTop: space.xs,
  },
  facts: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    paddingTop: space.xs,
  },
  progress: { width: "100%" },
  style: { maxWidth: "100%" },
  halo: {
    marginHorizontal: -RING.halo,
    padding: RING.halo,
    borderRadius: radius.pill,
    backgroundColor: color.ground,
    pointerEvents: "none",
  },
  lifted: { marginTop: -RING.overlap },
  longVerdict: { fontSize: 20, lineHeight: 26 },
});
