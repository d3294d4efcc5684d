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

export function StoryLayout({ check, photo, inviteCode }: Props): ReactNode {
  return (
    <View style={styles.story}>
      <CardBrand inviteCode={inviteCode} />
      <CardPicture check={check} photo={photo} room={{ width: px(960), height: px(1090) }} />
      <View style={styles.headline}>
        <ScoreRing score={check.totalScore} diameter={px(310)} />
        <View style={styles.words}>
          <CardOccasion occasion={check.occasion} />
          <CardVerdict verdict={check.verdict} area={614 * 226} maxSize={54} />
        </View>
      </View>
      <View style={styles.scores}>
        {check.categories.map((category) => (
          <CardScore key={category.category} {...category} stacked />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  story: { flex: 1, justifyContent: "space-between", paddingHorizontal: px(60), paddingVertical: px(84) },
  headline: { flexDirection: "row", gap: px(36) },
  words: { flex: 1, alignItems: "flex-start", gap: px(12) },
  scores: { flexDirection: "row", gap: px(36) },
});
