import { useState } from "react";
import type { CardPicture, Look } from "../services/sharing/card";
import { doubtAbout, stickersOnHeads, type Sticker } from "../services/sharing/stickers";
import { usePhotoUri } from "./usePhotoUri";
import { useStickers } from "./useStickers";

/** One photo of a card. It never shows more than was chosen. */
export type CardPhotoState = {
  look: Look;
  uri: string | undefined;
  shown: boolean;
  /** Undefined unless faces are hidden. */
  stickers: Sticker[] | undefined;
  /** Why the card shows less than was chosen, or shows it badly. */
  notice: string | undefined;
  /** False while a capture would miss the photo. */
  ready: boolean;
  place(stickers: Sticker[]): void;
  onDrawn(drawn: boolean): void;
  onError(): void;
};

const NOTICES = {
  missing: "The photo isn't available, so the card leaves it out.",
  noHead: "We couldn't find a face to hide. The photo stays out until you place a sticker.",
  oneHead: "This older check may have missed a face. The photo stays out until you check the stickers.",
  noSticker: "No sticker covers your face, so the photo stays out.",
  soft: "This device has only a small copy of the photo, so it will look soft. The sharp one needs a connection.",
};

export function useCardPhoto(look: Look, picture: CardPicture): CardPhotoState {
  const { uri, missing, standIn } = usePhotoUri(look.imageUrl, look.thumbnailUrl);
  const [placed, place] = useStickers(look.imageUrl);
  const [drawn, onDrawn] = useState(false);
  const [broken, setBroken] = useState(false);

  const wanted = picture !== "palette";
  const hidesFace = picture === "hiddenFace";
  const obstacle = missing || broken ? "missing" : hidesFace ? doubtAbout(look, placed) : undefined;
  const shown = wanted && !obstacle;
  const flaw = obstacle ?? (standIn ? "soft" : undefined);
  return {
    look,
    uri,
    shown,
    stickers: hidesFace && obstacle !== "missing" ? (placed ?? stickersOnHeads(look)) : undefined,
    notice: wanted && flaw ? NOTICES[flaw] : undefined,
    ready: drawn || !shown,
    place,
    onDrawn,
    onError: () => setBroken(true),
  };
}
