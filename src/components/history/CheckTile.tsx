import { OCCASION_LABELS, type Check } from "@outfit-rating/contract";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatDay } from "../../services/dates";
import { outfitBox } from "../../services/photos/framing";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { StoredPhoto } from "../common/StoredPhoto";
import { Touchable } from "../common/Touchable";

type Props = { check: Check; onPress(check: Check): void };

export const CheckTile = memo(function CheckTile({ check, onPress }: Props): ReactNode {
  const occasion = OCCASION_LABELS[check.occasion];
  const day = formatDay(check.createdAt);
  const [x, , width] = outfitBox(check);
  return (
    <Touchable
      aria-label={`Score ${check.totalScore}, ${occasion}, ${day}${check.favorite ? ", favorite" : ""}`}
      onPress={() => onPress(check)}
      style={styles.tile}
    >
      <StoredPhoto
        url={check.thumbnailUrl}
        fallbackUrl={check.imageUrl}
        contentPosition={{ left: `${Math.round(100 * (x + width / 2))}%` }}
        style={styles.photo}
      >
        <View style={styles.score}>
          {check.favorite && <Icon name="favorite" size={16} tint={color.danger} />}
          <AppText variant="strong">{check.totalScore}</AppText>
        </View>
      </StoredPhoto>
      <AppText variant="label">{occasion}</AppText>
      <AppText variant="caption">{day}</AppText>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { width: "50%", paddingHorizontal: space.md / 2, paddingBottom: space.gutter },
  photo: { aspectRatio: 3 / 4, marginBottom: space.xs, borderRadius: radius.card },
  score: {
    position: "absolute",
    left: space.sm,
    bottom: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: color.ground,
  },
});
