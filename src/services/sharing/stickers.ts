import { pointSchema, type Box, type Check, type Point } from "@outfit-rating/contract";
import { z } from "zod";
import { clamp, type Rect } from "../photos/framing";

type Heads = Pick<Check, "headBox" | "otherHeads" | "imageWidth" | "imageHeight">;

/** A square over a head. Its center is in shares of the photo, and its side is a share of the photo's width. */
export const stickerSchema = z.object({ center: pointSchema, side: z.number().positive() });
export type Sticker = z.infer<typeof stickerSchema>;

/** Added on each side of a head, as a share of its longer side. */
const HEAD_MARGIN = 0.1;
/** As round as a corner can be with the head's own corner still inside. */
const ROUNDNESS = (3.3 * HEAD_MARGIN) / (1 + 2 * HEAD_MARGIN);
const SIDES = { least: 0.03, first: 0.2, most: 1.5 };

/** One for each head that the stylist found, the wearer's first. */
export function stickersOnHeads({ headBox, otherHeads = [], imageWidth, imageHeight }: Heads): Sticker[] {
  const cover = ([x, y, width, height]: Box): Sticker => ({
    center: [clamp(x + width / 2, 0, 1), clamp(y + height / 2, 0, 1)],
    side: Math.max(width, (height * imageHeight) / imageWidth) * (1 + 2 * HEAD_MARGIN),
  });
  return (headBox ? [headBox, ...otherHeads] : otherHeads).map(cover);
}

/** Why the stickers cannot be trusted to hide the wearer's face. `placed` are the user's own, if there are any. */
export function doubtAbout(look: Heads, placed: Sticker[] | undefined): "noSticker" | "noHead" | "oneHead" | undefined {
  if (placed) return placed.length === 0 ? "noSticker" : undefined;
  if (!look.headBox) return "noHead";
  // An earlier release kept one head of a photo, and not always the wearer's.
  return look.otherHeads ? undefined : "oneHead";
}

/** Where a sticker lands when the photo is drawn at `photo`. */
export function stickerRect({ center: [x, y], side }: Sticker, photo: Rect): Rect & { borderRadius: number } {
  const length = side * photo.width;
  return {
    left: photo.left + x * photo.width - length / 2,
    top: photo.top + y * photo.height - length / 2,
    width: length,
    height: length,
    borderRadius: length * ROUNDNESS,
  };
}

export const movedTo = (sticker: Sticker, [x, y]: Point): Sticker => ({
  ...sticker,
  center: [clamp(x, 0, 1), clamp(y, 0, 1)],
});

export const resized = (sticker: Sticker, factor: number): Sticker => ({
  ...sticker,
  side: clamp(sticker.side * factor, SIDES.least, SIDES.most),
});

/** A new sticker is the size of the first, since heads in one photo are alike. */
export const newSticker = (others: Sticker[], center: Point): Sticker =>
  movedTo({ center, side: others[0]?.side ?? SIDES.first }, center);

/** The index of the topmost sticker at a place on the drawn photo, or -1. A small one counts as `least` wide. */
export const stickerAt = (stickers: Sticker[], [x, y]: [number, number], photo: Rect, least: number): number =>
  stickers.findLastIndex((sticker) => {
    const { left, top, width } = stickerRect(sticker, photo);
    return Math.max(Math.abs(x - left - width / 2), Math.abs(y - top - width / 2)) <= Math.max(width, least) / 2;
  });
