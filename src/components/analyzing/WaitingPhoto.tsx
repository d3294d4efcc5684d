import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { color, radius, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Photo } from "../common/Photo";
import { ProgressBar } from "../common/ProgressBar";

type Props = {
  uri: string | undefined;
  message: string;
  /** The step under way, from 1, and how many there are. */
  step?: number;
  steps?: number;
};

/** The photo, blurred behind a spinner, over a card that says which step is under way. */
export function WaitingPhoto({ uri, message, step = 1, steps = 1 }: Props): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.wait}>
      <Photo uri={uri} blurRadius={18} style={styles.photo}>
        <View style={styles.spinner}>
          <ActivityIndicator size="large" color={color.ink} aria-hidden />
        </View>
      </Photo>
      <Card style={styles.card}>
        <View role="status" style={styles.line}>
          <AppText variant="strong">{message}</AppText>
          {steps > 1 && <AppText variant="secondary">{`Step ${step} of ${steps}`}</AppText>}
        </View>
        {steps > 1 && <ProgressBar share={(step - 0.5) / steps} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  wait: { flexGrow: 1, gap: space.gutter },
  photo: { flexGrow: 1, minHeight: 220, alignItems: "center", justifyContent: "center", borderRadius: radius.card },
  spinner: { padding: space.gutter, borderRadius: radius.pill, backgroundColor: color.accent },
  card: { gap: space.md },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
});
