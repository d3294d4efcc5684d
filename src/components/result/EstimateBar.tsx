import type { Check } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useRecheck } from "../../hooks/useRecheck";
import type { Trial } from "../../hooks/useTrial";
import { messageOf } from "../../services/errors";
import { size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { ErrorText } from "../common/ErrorText";
import { IconButton } from "../common/IconButton";
import { CountingRing } from "./CountingRing";
import { FOOTER_ROW } from "./layout";
import { gainLabel } from "./SuggestionBody";

type Props = { check: Check; estimate: number; trial: Trial };

/** Takes the buttons' place while changes are ticked, so that the ring is in view wherever they are. */
export function EstimateBar({ check, estimate, trial: { error, clear } }: Props): ReactNode {
  const recheck = useRecheck(check);
  useAnnouncement(`Estimated score ${estimate}`);
  return (
    <>
      <ErrorText message={error && `These changes couldn't be added up. ${messageOf(error)}`} />
      <View style={FOOTER_ROW}>
        <View style={styles.estimate}>
          <CountingRing score={check.totalScore} start={check.totalScore} estimate={estimate} diameter={size.button} />
          <View role="status" style={styles.words}>
            <AppText variant="strong">{gainLabel(estimate - check.totalScore)}</AppText>
            <AppText variant="caption">Estimate, not saved</AppText>
          </View>
        </View>
        <View style={styles.actions}>
          <Button label="I changed it" onPress={recheck} style={styles.recheck} />
          <IconButton icon="close" label="Stop trying changes" onPress={clear} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  estimate: { flexGrow: 5, maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
  actions: { flexGrow: 1, maxWidth: "100%", flexDirection: "row", alignItems: "center", marginRight: -10 },
  recheck: { flexGrow: 1, flexShrink: 1 },
});
