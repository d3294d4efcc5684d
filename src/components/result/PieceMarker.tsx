import type { Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { locate, type Rect } from "../../services/photos/framing";
import { color, radius, size } from "../../styles/tokens";
import { Touchable } from "../common/Touchable";

type Props = { piece: Piece; photo: Rect; onPress(): void };

/** Screen readers and keyboards skip it: the piece's chip does the same. */
export function PieceMarker({ piece: { id, anchor, hex }, photo, onPress }: Props): ReactNode {
  if (!anchor) return null;
  const { left, top } = locate([...anchor, 0, 0], photo);
  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      testID={`marker-${id}`}
      onPress={() => onPress()}
      style={[styles.target, { left: left - size.touch / 2, top: top - size.touch / 2 }]}
    >
      <View style={styles.rim}>
        <View style={[styles.dot, { backgroundColor: hex ?? color.ground }]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
  },
  // A light ring in a dark one shows on any cloth.
  rim: { padding: 1.5, borderRadius: radius.pill, backgroundColor: color.scrim },
  dot: { width: 16, height: 16, borderRadius: radius.pill, borderWidth: 3, borderColor: color.ground },
});
