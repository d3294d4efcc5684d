import type { Piece } from "@outfit-rating/contract";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View, type ViewStyle } from "react-native";
import { locate, type Rect, type Size } from "../../services/photos/framing";
import { swatchOf } from "../../services/pieces/appearance";
import { MARKER_RADIUS, spreadMarkers, type Circle } from "../../services/pieces/markers";
import { color, radius, size } from "../../styles/tokens";
import { Touchable } from "../common/Touchable";

type Props = { pieces: Piece[]; photo: Rect; frame: Size; obstacles: Circle[]; onPress(piece: Piece): void };

const areaOf = ({ box }: Piece): number => (box ? box[2] * box[3] : 0);

/** A dot on each located piece. Screen readers and keyboards skip them, and use the pieces' tiles. */
export function PieceMarkers({ pieces, photo, frame, obstacles, onPress }: Props): ReactNode {
  // Small pieces go first, since a large one's dot can move and still be on it.
  const marked = pieces.filter(({ anchor }) => anchor).sort((a, b) => areaOf(a) - areaOf(b));
  const anchors = marked.map(({ anchor }) => locate([...anchor!, 0, 0], photo));
  const spots = spreadMarkers(
    anchors.map(({ left, top }) => ({ x: left, y: top })),
    frame,
    obstacles,
  );
  const target = (index: number, side: number): ViewStyle[] => [
    styles.target,
    { left: spots[index]!.x - side / 2, top: spots[index]!.y - side / 2, width: side, height: side },
  ];
  // The thumb-sized targets may overlap, so all of them lie under all of the dots, which never do.
  return (
    <View aria-hidden style={styles.layer}>
      {marked.map((piece, index) => (
        <Pressable key={piece.id} tabIndex={-1} onPress={() => onPress(piece)} style={target(index, size.touch)} />
      ))}
      {marked.map((piece, index) => (
        <Touchable
          key={piece.id}
          role="none"
          tabIndex={-1}
          testID={`marker-${piece.id}`}
          onPress={() => onPress(piece)}
          style={target(index, 2 * MARKER_RADIUS)}
        >
          <View style={styles.rim}>
            <View style={[styles.dot, { backgroundColor: swatchOf(piece) ?? "transparent" }]} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  target: { position: "absolute", alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  // A light ring in a dark one shows on any cloth.
  rim: { padding: 1.5, borderRadius: radius.pill, backgroundColor: color.scrim },
  dot: { width: 15, height: 15, borderRadius: radius.pill, borderWidth: 2.5, borderColor: color.ground },
});
