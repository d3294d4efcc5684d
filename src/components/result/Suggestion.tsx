import type { Check, Correction, FeedbackItem } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Trial } from "../../hooks/useTrial";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { gainLabel, SuggestionBody } from "./SuggestionBody";
import { Tag } from "./Tag";
import { TextAction } from "./TextAction";

type Props = { check: Check; item: FeedbackItem; trial: Trial; busy: boolean; onDecline(change: Correction): void };

export function Suggestion({ check, item, trial, busy, onDecline }: Props): ReactNode {
  const { text, effort, change, gain } = item;
  const needsClothes = effort !== "now";
  return (
    <Card style={[styles.card, change && trial.isTicked(change) && styles.ticked]}>
      <SuggestionBody check={check} item={item} trial={trial} />
      <View style={styles.foot}>
        <View style={styles.facts}>
          {gain !== undefined && <Tag label={gainLabel(gain)} />}
          <AppText variant="caption">{needsClothes ? "From your closet" : "Right now"}</AppText>
        </View>
        {change && needsClothes && (
          <TextAction
            label="I don’t have that"
            spoken={`I don’t have that: ${text}`}
            disabled={busy}
            onPress={() => onDecline(change)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingBottom: 0 },
  ticked: { backgroundColor: color.accentTint },
  foot: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  facts: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: 11,
  },
});
