import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "../../services/photos/framing";
import { resultAsText, type CardFormat } from "../../services/sharing/card";
import { color, radius } from "../../styles/tokens";
import type { CardContent } from "./cardContent";
import { cardSize } from "./cardUnits";
import { PostLayout } from "./PostLayout";
import { StoryLayout } from "./StoryLayout";

type Props = CardContent & { format: CardFormat; room: Size; cardRef: Ref<View> };

const LAYOUTS = { story: StoryLayout, post: PostLayout };

/** The card at the file's own size, shrunk to fit `room`. The file is a capture of this very view. */
export function CardPreview({ format, room, cardRef, ...content }: Props): ReactNode {
  const Layout = LAYOUTS[format];
  const card = cardSize(format);
  const scale = Math.min(room.width / card.width, room.height / card.height);
  return (
    <View
      accessible
      role="img"
      aria-label={`Preview of the card. ${resultAsText(content.check, content.inviteCode)}`}
      style={[styles.window, { width: card.width * scale, height: card.height * scale }]}
    >
      <View style={[styles.shrunk, card, { transform: [{ scale }] }]}>
        <View ref={cardRef} collapsable={false} style={[styles.card, card]}>
          <Layout {...content} />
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
