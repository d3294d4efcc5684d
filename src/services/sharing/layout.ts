import type { Box } from "@outfit-rating/contract";
import { clamp, locate, outfitBox, type FramedCheck, type Rect, type Size } from "../photos/framing";
import type { Look } from "./card";

// All lengths here are pixels of the file.

/** A small figure is enlarged toward this share of the frame, but no further than the photo stays sharp. */
const FIGURE_SHARE = 0.75;
const SHARP_SCALE = 1.7;

type Span = [start: number, length: number];

/** Along one axis: centers the outfit, then brings `vital` into view, then closes any gap at the edges. */
function offset(frame: number, photo: number, outfit: Span, vital: Span): number {
  const centered = frame / 2 - (outfit[0] + outfit[1] / 2) * photo;
  const showsVital = Math.max(Math.min(centered, frame - (vital[0] + vital[1]) * photo), -vital[0] * photo);
  return clamp(showsVital, frame - photo, 0);
}

/** Where to draw a photo so that it fills `frame`. What does not fit is cut from the feet and sides, not the head. */
export function bleed(look: FramedCheck, frame: Size): Rect {
  const [x, y, w, h] = outfitBox(look);
  const across = frame.width / look.imageWidth;
  const down = frame.height / look.imageHeight;
  const scale = Math.max(across, down, Math.min(FIGURE_SHARE * Math.min(across / w, down / h), SHARP_SCALE));
  const [width, height] = [look.imageWidth * scale, look.imageHeight * scale];
  const [headX, headY, headWidth, headHeight] = look.headBox ?? [x + w / 2, y, 0, 0];
  const crown = Math.max(y, headY - headHeight / 4);
  return {
    left: offset(frame.width, width, [x, w], [headX, headWidth]),
    top: offset(frame.height, height, [y, h], [crown, headY + headHeight - crown]),
    width,
    height,
  };
}

/** Whether the outfit is a standing figure, which suits a narrow frame. */
export function isSlender(look: FramedCheck): boolean {
  const [, , width, height] = outfitBox(look);
  return width * look.imageWidth < 0.6 * height * look.imageHeight;
}

const overlaps = (a: Rect, b: Rect): boolean =>
  a.left < b.left + b.width && b.left < a.left + a.width && a.top < b.top + b.height && b.top < a.top + a.height;

/** The first of `spots` that is clear of every head, or else of the wearer's, or else the last. */
export function clearOfHeads(spots: [...Rect[], Rect], { headBox, otherHeads = [] }: Look, photo: Rect): Rect {
  const clearOf = (heads: (Box | null)[]): Rect | undefined =>
    spots.find((spot) => !heads.some((head) => head && overlaps(spot, locate(head, photo))));
  return clearOf([headBox, ...otherHeads]) ?? clearOf([headBox]) ?? spots.at(-1)!;
}

/** In whole pixels, since a fraction would leave a seam between the layers under the text. */
export const lineHeightOf = (size: number): number => Math.round(size * 1.2);

/** The width of a bold letter in ems, with an allowance for the ragged ends of lines. */
const LETTER_WIDTH = 0.6;

/** The largest type size, up to `most`, at which `text` fits `room`. */
export function fittingSize(text: string, room: Size, most: number): number {
  const lines = (size: number): number => Math.ceil((text.length * LETTER_WIDTH * size) / room.width);
  let size = most;
  while (lines(size) * lineHeightOf(size) > room.height) size--;
  return size;
}
