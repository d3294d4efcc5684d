import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { color, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export function PremiumHint(): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Paywall")} style={styles.hint}>
      <Icon name="lock-outline" size={18} tint={color.inkSoft} />
      <AppText variant="secondary" style={styles.text}>
        Premium adds silhouette notes and alternative pieces.
      </AppText>
      <Icon name="chevron-right" size={20} tint={color.inkSoft} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.sm },
  text: { flex: 1 },
});
