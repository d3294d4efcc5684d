import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardPhotoState } from "../../hooks/useCardPhoto";
import { size, space } from "../../styles/tokens";
import { Button } from "../common/Button";
import { StickerEditor } from "./StickerEditor";

type Props = { photos: Record<string, CardPhotoState> };

/** While faces are hidden: a way into the stickers of each photo. */
export function StickerButtons({ photos }: Props): ReactNode {
  const [editing, setEditing] = useState<string>();
  const names = Object.keys(photos);
  const editable = names.filter((name) => photos[name]?.stickers);
  const photo = editing && photos[editing];
  if (editable.length === 0) return null;
  return (
    <View style={styles.row}>
      {editable.map((name) => (
        <Button
          key={name}
          kind="secondary"
          icon="open-with"
          label={names.length > 1 ? `Stickers: ${name}` : "Move or add stickers"}
          onPress={() => setEditing(name)}
          style={styles.button}
        />
      ))}
      {photo && <StickerEditor photo={photo} onClose={() => setEditing(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, minHeight: size.touch, maxWidth: "100%", paddingHorizontal: space.sm },
});
