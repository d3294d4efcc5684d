import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useRecheck } from "../../hooks/useRecheck";
import type { Trial } from "../../hooks/useTrial";
import { groupFeedback } from "../../services/feedback";
import { color, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { gainLabel, SuggestionBody } from "./SuggestionBody";
import { Tag } from "./Tag";
import { TextAction } from "./TextAction";

type Props = { check: Check; trial: Trial };

/** Answers "can I go?": the one thing to change first, or that nothing needs it. */
export function FirstChange({ check, trial }: Props): ReactNode {
  const recheck = useRecheck(check);
  const [first] = groupFeedback(check.feedback).changes;

  if (check.firstChange === null) {
    return (
      <Card style={[styles.card, styles.ready]}>
        <View style={styles.title}>
          <Icon name="check-circle" size={22} tint={color.success} />
          <AppText variant="heading" style={styles.words}>
            You’re ready
          </AppText>
        </View>
        <AppText variant="secondary" tint={color.ink}>
          {first?.text ?? "Nothing here needs changing."}
        </AppText>
      </Card>
    );
  }
  if (!first) return null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText variant="strong" role="heading">
            Do this first
          </AppText>
          {first.gain !== undefined && <Tag label={gainLabel(first.gain)} />}
        </View>
        <TextAction icon="photo-camera" label="I changed it" onPress={recheck} />
      </View>
      <SuggestionBody check={check} item={first} trial={trial} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.md, paddingTop: 0, backgroundColor: color.accentTint },
  ready: { backgroundColor: color.successTint },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  title: {
    minHeight: size.touch,
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    columnGap: space.sm,
  },
  words: { flexShrink: 1 },
});
