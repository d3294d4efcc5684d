import type { Comparison } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePhotoUri } from "../../hooks/usePhotoUri";
import { formatDay } from "../../services/dates";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Photo } from "../common/Photo";
import { Touchable } from "../common/Touchable";
import { headlineOf } from "./headline";

type Props = { comparison: Comparison; onPress(): void };

export function ComparisonRow({ comparison, onPress }: Props): ReactNode {
  const { a, b, createdAt } = comparison;
  const photoA = usePhotoUri(a.thumbnailUrl, a.imageUrl);
  const photoB = usePhotoUri(b.thumbnailUrl, b.imageUrl);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Photo uri={photoA.uri} style={styles.photo} />
      <Photo uri={photoB.uri} style={styles.photo} />
      <View style={styles.words}>
        <AppText variant="strong">{headlineOf(comparison)}</AppText>
        <AppText variant="secondary">{`A ${a.totalScore}, B ${b.totalScore} · ${formatDay(createdAt)}`}</AppText>
      </View>
      <Icon name="chevron-right" tint={color.inkSoft} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  photo: { width: 54, height: 72, borderRadius: space.sm, backgroundColor: color.hairline },
  words: { flex: 1, paddingLeft: space.sm },
});
