import { PHOTO_LONG_EDGE } from "@outfit-rating/contract";

type Size = { width: number; height: number };

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** The size at which a photo is uploaded: the same shape, never enlarged. */
export const fitToUpload = (size: Size): Size =>
  scaled(size, Math.min(1, PHOTO_LONG_EDGE / Math.max(size.width, size.height)));

const GENTLE_STEP = 1.2;

/**
 * The sizes to shrink through, ending at the upload's, for a resizer that reads four pixels for each that it writes.
 * Each small step blurs a little, which removes the detail that one large step would turn into false stripes.
 */
export function gentleSteps(original: Size): Size[] {
  const steps: Size[] = [];
  const longEdge = Math.max(original.width, original.height);
  let edge = longEdge;
  // Halving a very large photo first saves memory, and an exact half still reads every pixel.
  while ((edge /= edge > 4 * PHOTO_LONG_EDGE ? 2 : GENTLE_STEP) > PHOTO_LONG_EDGE)
    steps.push(scaled(original, edge / longEdge));
  return [...steps, fitToUpload(original)];
}
