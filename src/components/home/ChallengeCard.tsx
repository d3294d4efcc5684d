import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChallenge } from "../../hooks/useChallenge";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { IconBadge } from "../common/IconBadge";

type Props = { onPress(): void };

export function ChallengeCard({ onPress }: Props): ReactNode {
  const { data: challenge, isError } = useChallenge();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconBadge name={challenge?.completed ? "check" : "flag"} />
      <View style={styles.words}>
        <AppText variant="caption">
          {challenge?.completed ? "Today's challenge: completed" : "Today's challenge"}
        </AppText>
        <AppText variant="strong">{challenge?.theme ?? (isError ? "Connect to see it" : "Loading…")}</AppText>
        {challenge && <AppText variant="secondary">{challenge.description}</AppText>}
      </View>
      <Icon name="chevron-right" tint={color.inkSoft} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    backgroundColor: color.accentTint,
  },
  words: { flex: 1 },
});
