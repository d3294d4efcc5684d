import type { Box, Check } from "@outfit-rating/contract";

export type Size = { width: number; height: number };
export type Rect = Size & { left: number; top: number };
export type FramedCheck = Pick<Check, "imageWidth" | "imageHeight" | "pieces" | "headBox">;

/** Kept around the outfit, as a share of its size. */
const MARGIN = 0.03;
/** A small figure is enlarged until it fills this share of the frame, or until the photo would turn soft. */
const COMFORTABLE_FILL = 0.88;
const MAX_ZOOM = 1.5;

export const clamp = (value: number, min: number, max: number): number => Math.min(Math.max(value, min), max);

function withMargin(start: number, end: number): [start: number, length: number] {
  const margin = (end - start) * MARGIN;
  const from = Math.max(0, start - margin);
  return [from, Math.min(1, end + margin) - from];
}

/** The part of the photo that no crop may cut. Without a head or shoes to go by, it runs to that edge. */
export function outfitBox({ pieces, headBox }: FramedCheck): Box {
  const pieceBoxes = pieces.flatMap(({ box }) => (box ? [box] : []));
  if (pieceBoxes.length === 0) return [0, 0, 1, 1];
  const boxes = headBox ? [headBox, ...pieceBoxes] : pieceBoxes;
  const seesShoes = pieces.some(({ slot, box }) => slot === "shoes" && box);
  const [left, width] = withMargin(Math.min(...boxes.map(([x]) => x)), Math.max(...boxes.map(([x, , w]) => x + w)));
  const [top, height] = withMargin(
    headBox ? Math.min(...boxes.map(([, y]) => y)) : 0,
    seesShoes ? Math.max(...boxes.map(([, y, , h]) => y + h)) : 1,
  );
  return [left, top, width, height];
}

function offset(frame: number, photo: number, center: number): number {
  return photo <= frame ? (frame - photo) / 2 : clamp(frame / 2 - center * photo, frame - photo, 0);
}

/** Where to draw the whole photo, undistorted, so that it fills as much of `frame` as it can with the outfit in view. */
export function placePhoto(check: FramedCheck, frame: Size): Rect {
  const [x, y, w, h] = outfitBox(check);
  const across = frame.width / check.imageWidth;
  const down = frame.height / check.imageHeight;
  const fillsFrame = Math.max(across, down);
  const fitsOutfit = Math.min(across / w, down / h);
  const scale = Math.min(fitsOutfit, clamp(fitsOutfit * COMFORTABLE_FILL, fillsFrame, fillsFrame * MAX_ZOOM));
  const width = check.imageWidth * scale;
  const height = check.imageHeight * scale;
  return { left: offset(frame.width, width, x + w / 2), top: offset(frame.height, height, y + h / 2), width, height };
}

/** The largest frame within `room` that the photo fills, leaving no bars. */
export function snugFrame(check: FramedCheck, room: Size): Size {
  const { width, height } = placePhoto(check, room);
  return { width: Math.min(width, room.width), height: Math.min(height, room.height) };
}

/** Where a box of the photo lands when the photo is drawn at `photo`. */
export const locate = ([x, y, width, height]: Box, photo: Rect): Rect => ({
  left: photo.left + x * photo.width,
  top: photo.top + y * photo.height,
  width: width * photo.width,
  height: height * photo.height,
});
