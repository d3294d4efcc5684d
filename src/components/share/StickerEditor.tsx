import type { Point } from "@outfit-rating/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import { useSafeWindow } from "../../hooks/useSafeWindow";
import { movedTo, newSticker, resized, type Sticker } from "../../services/sharing/stickers";
import { color, size, space } from "../../styles/tokens";
import { AppText } from "../common/AppText";
import { BottomSheet } from "../common/BottomSheet";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { StickerCanvas } from "./StickerCanvas";

type Props = { photo: CardPhotoState; onClose(): void };

/** The sheet's title, hint and buttons: the photo gets the rest of the window. */
const CONTROLS_HEIGHT = 270;
const GROWTH = 1.2;
const USUAL_HEAD: Point = [0.5, 0.2];

export function StickerEditor({ photo: { look, uri, stickers: first = [], place }, onClose }: Props): ReactNode {
  const window = useSafeWindow();
  const [edited, setEdited] = useState<Sticker[]>();
  const [chosen, choose] = useState(0);
  const stickers = edited ?? first;
  const scale = Math.min(
    (Math.min(window.width, size.column) - 2 * space.gutter) / look.imageWidth,
    (window.height - CONTROLS_HEIGHT) / look.imageHeight,
  );

  const change = (index: number, edit: (sticker: Sticker) => Sticker): void =>
    setEdited(stickers.map((sticker, at) => (at === index ? edit(sticker) : sticker)));

  function add(center: Point): void {
    setEdited([...stickers, newSticker(stickers, center)]);
    choose(stickers.length);
  }

  function remove(): void {
    setEdited(stickers.filter((_, at) => at !== chosen));
    choose(0);
  }

  function close(kept: Sticker[] | undefined): void {
    if (kept) place(kept);
    onClose();
  }

  const resize = (factor: number) => () => change(chosen, (sticker) => resized(sticker, factor));
  const tool = { disabled: stickers.length === 0, style: styles.tool };
  return (
    // Closing keeps any edits, but only Done vouches for stickers that were left as found.
    <BottomSheet visible scroll={false} title="Cover the faces" onClose={() => close(edited)}>
      <View style={styles.content}>
        <AppText variant="secondary">Tap a face to cover it. Drag a sticker to move it.</AppText>
        <StickerCanvas
          {...{ uri, stickers, chosen }}
          size={{ width: look.imageWidth * scale, height: look.imageHeight * scale }}
          onChoose={choose}
          onMove={(index, center) => change(index, (sticker) => movedTo(sticker, center))}
          onAdd={add}
        />
        <View style={styles.tools}>
          <IconButton icon="add-reaction" label="Add a sticker" onPress={() => add(USUAL_HEAD)} style={styles.tool} />
          <IconButton {...tool} icon="zoom-out" label="Smaller" onPress={resize(1 / GROWTH)} />
          <IconButton {...tool} icon="zoom-in" label="Larger" onPress={resize(GROWTH)} />
          <IconButton {...tool} icon="delete-outline" label="Remove the sticker" onPress={remove} />
        </View>
        <Button label="Done" onPress={() => close(stickers)} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { flexShrink: 1, gap: space.md, padding: space.gutter, paddingTop: 0 },
  tools: { flexDirection: "row", gap: space.sm },
  tool: { flexGrow: 1, backgroundColor: color.card },
});
