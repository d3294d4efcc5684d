import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CardText } from "./CardText";

type Props = {
  verdict: string;
  /** The room for it, in square pixels. */
  area: number;
  maxSize: number;
};

/** The room that a letter takes, in square ems, with line spacing and ragged ends. */
const LETTER_AREA = 0.95;

/** Sets the verdict as large as its length allows. */
export function CardVerdict({ verdict, area, maxSize }: Props): ReactNode {
  const size = Math.min(maxSize, Math.floor(Math.sqrt(area / (verdict.length * LETTER_AREA))));
  return (
    <View style={styles.room}>
      <CardText size={size}>“{verdict}”</CardText>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: "center" },
});
