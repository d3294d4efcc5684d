import type { Size } from "../../services/photos/framing";
import { CARD_PIXELS, type CardFormat } from "../../services/sharing/card";
import { cardSender } from "../../services/sharing/cardSender";

/** Cards are designed in pixels of the file. This gives the layout points that make so many pixels. */
export const px = (pixels: number): number => pixels * cardSender.pointsPerPixel;

export const cardSize = (format: CardFormat): Size => ({
  width: px(CARD_PIXELS[format].width),
  height: px(CARD_PIXELS[format].height),
});
