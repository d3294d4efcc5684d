import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { OutfitArt } from "../common/OutfitArt";

type Props = { isFirst: boolean; onStart(): void };

export function CheckInvitation({ isFirst, onStart }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="heading">
            {isFirst ? "Your first fit check is one photo away" : "Heading out? Check the fit first"}
          </AppText>
          <AppText variant="secondary">A score for the occasion, and what to change.</AppText>
        </View>
        <OutfitArt style={styles.art} />
      </View>
      <Button label="Check outfit" icon="photo-camera" onPress={onStart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.gutter },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: space.xs },
  art: { width: "38%", maxWidth: 150, aspectRatio: 1 },
});
