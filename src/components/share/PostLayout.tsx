import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ScoreRing } from "../result/ScoreRing";
import { CardBrand } from "./CardBrand";
import type { CardContent } from "./cardContent";
import { CardOccasion } from "./CardOccasion";
import { CardPicture } from "./CardPicture";
import { CardScore } from "./CardScore";
import { px } from "./cardUnits";
import { CardVerdict } from "./CardVerdict";

type Props = CardContent;

export function PostLayout({ check, photo, inviteCode }: Props): ReactNode {
  return (
    <View style={styles.post}>
      <View style={styles.columns}>
        <CardPicture check={check} photo={photo} room={{ width: px(596), height: px(1158) }} />
        <View style={styles.review}>
          <View style={styles.medal}>
            <ScoreRing score={check.totalScore} diameter={px(320)} />
            <CardOccasion occasion={check.occasion} />
          </View>
          <CardVerdict verdict={check.verdict} area={352 * 310} maxSize={48} />
          {check.categories.map((category) => (
            <CardScore key={category.category} {...category} />
          ))}
        </View>
      </View>
      <CardBrand inviteCode={inviteCode} />
    </View>
  );
}

const styles = StyleSheet.create({
  post: { flex: 1, justifyContent: "space-between", padding: px(48) },
  columns: { flexDirection: "row", gap: px(36) },
  review: { flex: 1, gap: px(22) },
  medal: { alignItems: "center", gap: px(20) },
});
