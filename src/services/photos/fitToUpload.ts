import { PHOTO_LONG_EDGE } from "@outfit-rating/contract";

type Size = { width: number; height: number };

/** The size at which a photo is uploaded: the same shape, never enlarged. */
export function fitToUpload({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
