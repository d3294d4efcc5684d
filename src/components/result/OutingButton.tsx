import type { Outing } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { outingLabel } from "../../services/wording";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { OCCASION_ICONS } from "../common/OccasionPicker";
import { Touchable } from "../common/Touchable";

type Props = { outing: Outing; onPress(): void };

export function OutingButton({ outing, onPress }: Props): ReactNode {
  const label = outingLabel(outing);
  return (
    <Touchable aria-label={`${label}. Choose another occasion`} onPress={() => onPress()} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={OCCASION_ICONS[outing.occasion]} size={16} />
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        <Icon name="expand-more" size={18} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, maxWidth: "100%", justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.md,
    paddingRight: 6,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: color.card,
  },
  label: { flexShrink: 1 },
});
