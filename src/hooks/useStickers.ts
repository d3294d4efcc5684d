import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Sticker } from "../services/sharing/stickers";
import { entries } from "../services/store/entries";

const PHOTOS_REMEMBERED = 50;

/** The stickers that the user placed on a photo. They are remembered, so that a face covered once stays covered. */
export function useStickers(imageUrl: string): [Sticker[] | undefined, (stickers: Sticker[]) => void] {
  const { store } = useServices();
  const remembered = () => store.read(entries.stickers) ?? [];
  const [placed, setPlaced] = useState(remembered);

  function place(stickers: Sticker[]): void {
    const others = remembered().filter((photo) => photo.imageUrl !== imageUrl);
    const next = [{ imageUrl, stickers }, ...others].slice(0, PHOTOS_REMEMBERED);
    setPlaced(next);
    void store.write(entries.stickers, next);
  }

  return [placed.find((photo) => photo.imageUrl === imageUrl)?.stickers, place];
}
