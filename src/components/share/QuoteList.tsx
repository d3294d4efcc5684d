import type { Check, Voice } from "@outfit-rating/contract";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReviewInVoice } from "../../hooks/useReviewInVoice";
import { quotesOf } from "../../services/sharing/words";
import { color, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { ErrorView } from "../common/ErrorView";
import { Icon } from "../common/Icon";
import { LoadingView } from "../common/LoadingView";

type Props = { check: Check; voice: Voice; value: string; onChange(quote: string): void };

export function QuoteList({ check, voice, value, onChange }: Props): ReactNode {
  const { data, error, refetch } = useReviewInVoice(check, voice);
  const review = voice === check.voice ? check : data;
  return (
    <View style={styles.list}>
      {!review && (error ? <ErrorView error={error} onRetry={refetch} /> : <LoadingView />)}
      {review &&
        quotesOf(review).map(({ heading, lines }) => (
          <Fragment key={heading}>
            <AppText variant="label">{heading}</AppText>
            {lines.map((line) => (
              <Card
                key={line}
                role="radio"
                aria-checked={line === value}
                onPress={() => onChange(line)}
                style={[styles.quote, line === value && styles.chosen]}
              >
                <AppText style={styles.line}>{line}</AppText>
                {line === value && <Icon name="check-circle" />}
              </Card>
            ))}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the sheet from collapsing under the finger while another voice loads.
  list: { minHeight: 640, gap: space.sm },
  quote: { flexDirection: "row", alignItems: "center", paddingVertical: space.md },
  chosen: { backgroundColor: color.accentTint },
  line: { flex: 1 },
});
