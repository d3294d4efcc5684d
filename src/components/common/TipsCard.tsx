import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { color, radius, size, space } from "../../styles/tokens";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

type Props = { title?: string; tips: readonly string[]; startOpen?: boolean };

export function TipsCard({ title = "Tips for a good photo", tips, startOpen = false }: Props): ReactNode {
  const [open, setOpen] = useState(startOpen);
  return (
    <View style={styles.card}>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={styles.header}>
        <Icon name="lightbulb-outline" size={20} />
        <AppText variant="label" style={styles.words}>
          {title}
        </AppText>
        <Icon name={open ? "expand-less" : "expand-more"} tint={color.inkSoft} />
      </Touchable>
      {open &&
        tips.map((tip) => (
          <View key={tip} style={styles.tip}>
            <Icon name="check" size={20} tint={color.success} />
            <AppText variant="secondary" style={styles.words}>
              {tip}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md, borderRadius: radius.card, backgroundColor: color.card },
  header: { minHeight: size.touch, flexDirection: "row", alignItems: "center", gap: space.sm },
  tip: { flexDirection: "row", gap: space.sm, paddingBottom: space.md },
  words: { flex: 1 },
});
