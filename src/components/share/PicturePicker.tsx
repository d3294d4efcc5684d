import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CardPicture } from "../../services/sharing/card";
import { space } from "../../styles/tokens";
import { BottomSheet } from "../common/BottomSheet";
import type { IconName } from "../common/Icon";
import { OptionRow } from "../common/OptionRow";

type Props = { value: CardPicture; faceFound: boolean; onChange(picture: CardPicture): void };

const OPTIONS: Record<CardPicture, { icon: IconName; title: string; subtitle: string }> = {
  photo: { icon: "photo-camera", title: "Show the photo", subtitle: "Your whole outfit, as you took it" },
  hiddenFace: {
    icon: "face-retouching-off",
    title: "Hide my face",
    subtitle: "A sticker covers your face only",
  },
  palette: { icon: "palette", title: "No photo", subtitle: "A card made of your outfit's colors" },
};

export function PicturePicker({ value, faceFound, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);

  function choose(picture: CardPicture): void {
    setOpen(false);
    onChange(picture);
  }

  return (
    <>
      <OptionRow {...OPTIONS[value]} chevron subtitle="Choose what the card shows" onPress={() => setOpen(true)} />
      <BottomSheet title="What the card shows" visible={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label="What the card shows" style={styles.options}>
          {(Object.keys(OPTIONS) as CardPicture[]).map((picture) => (
            <OptionRow
              key={picture}
              {...OPTIONS[picture]}
              {...(picture === "hiddenFace" && !faceFound && { subtitle: "No face found, so the photo is left out" })}
              selected={picture === value}
              onPress={() => choose(picture)}
            />
          ))}
        </View>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: space.md },
});
