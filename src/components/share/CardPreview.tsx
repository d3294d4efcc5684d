import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "../../services/photos/framing";
import { CARD_PIXELS, type CardFormat } from "../../services/sharing/card";
import { color, radius } from "../../styles/tokens";
import { inPoints } from "./cardUnits";

type Props = { format: CardFormat; room: Size; description: string; cardRef: Ref<View>; children: ReactNode };

/** The card at the file's own size, shrunk to fit `room`. The file is a capture of this very view. */
export function CardPreview({ format, room, description, cardRef, children }: Props): ReactNode {
  const card = inPoints(CARD_PIXELS[format]);
  const scale = Math.min(room.width / card.width, room.height / card.height);
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the card. ${description}`}
      style={[styles.window, { width: card.width * scale, height: card.height * scale }]}
    >
      <View style={[styles.shrunk, card, { transform: [{ scale }] }]}>
        {/* A phone decodes a photo again for a new size, so the card starts over and waits for it. */}
        <View key={format} ref={cardRef} collapsable={false} style={[styles.card, card]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { borderRadius: radius.card, overflow: "hidden" },
  shrunk: { position: "absolute", left: 0, top: 0, transformOrigin: "top left" },
  card: { backgroundColor: color.ground },
});
