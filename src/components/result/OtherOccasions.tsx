import { OCCASION_LABELS, OCCASIONS, type Check } from "@outfit-rating/contract";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { v4 as uuid } from "uuid";
import { useUser } from "../../contexts/UserContext";
import { useQuotaGate } from "../../hooks/useQuotaGate";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Section } from "../common/Section";
import { OccasionTotal } from "./OccasionTotal";

type Props = { check: Check };

/** Where six do not fit on a line, they wrap as two lines of three. */
const HALVES = [OCCASIONS.slice(0, 3), OCCASIONS.slice(3)];

export function OtherOccasions({ check }: Props): ReactNode {
  const navigation = useNavigation();
  const { isPremium } = useUser();
  const withQuota = useQuotaGate();
  const [chosen, setChosen] = useState(check.occasion);

  const checkAgain = (): void =>
    navigation.navigate("Analyzing", {
      id: uuid(),
      source: { imageUrl: check.imageUrl },
      occasion: chosen,
      voice: check.voice,
    });

  return (
    <Section title="Where else it works">
      <Card role="radiogroup" aria-label="This outfit's total for each occasion" style={styles.chart}>
        {HALVES.map((half) => (
          <View key={half.join()} style={styles.half}>
            {half.map((occasion) => (
              <OccasionTotal
                key={occasion}
                occasion={occasion}
                total={check.occasionTotals[occasion]}
                selected={occasion === chosen}
                onPress={() => setChosen(occasion)}
              />
            ))}
          </View>
        ))}
      </Card>
      <AppText variant="secondary">
        Pick another occasion for its full advice. That is a new check on this photo
        {isPremium ? "." : ", and costs 1 check."}
      </AppText>
      {chosen !== check.occasion && (
        <Button
          kind="dark"
          label={`Get advice for ${OCCASION_LABELS[chosen]}${isPremium ? "" : " · 1 check"}`}
          onPress={() => withQuota(checkAgain)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: space.xs },
  half: { flexGrow: 1, flexDirection: "row" },
});
