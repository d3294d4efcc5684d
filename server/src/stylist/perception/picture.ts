import type { Box } from "@outfit-rating/contract";
import sharp from "sharp";

export type Size = { width: number; height: number };

/** Rows of 8-bit values: RGB for a photo, one channel for a matte. */
export type Picture = Size & { data: Uint8Array };

export const WHOLE: Box = [0, 0, 1, 1];

export async function decodePicture(photo: Buffer): Promise<Picture> {
  const { data, info } = await sharp(photo).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Stretches a region to `size`. Everything that a network sees, in training and in serving, comes through here. */
export async function cutOut({ data, width, height }: Picture, [x, y, w, h]: Box, size: Size): Promise<Picture> {
  const channels = data.length === width * height ? 1 : 3;
  const span = (start: number, length: number, whole: number): [number, number] => {
    const first = Math.min(Math.round(start * whole), whole - 1);
    return [first, Math.max(1, Math.min(Math.round((start + length) * whole), whole) - first)];
  };
  const [left, across] = span(x, w, width);
  const [top, down] = span(y, h, height);
  const cut = await sharp(data, { raw: { width, height, channels } })
    .extract({ left, top, width: across, height: down })
    .resize({ ...size, fit: "fill", kernel: "cubic" })
    .toColourspace(channels === 1 ? "b-w" : "srgb")
    .raw()
    .toBuffer();
  return { data: cut, ...size };
}

export function rgbAt({ data }: Picture, pixel: number): Rgb {
  return [data[pixel * 3]!, data[pixel * 3 + 1]!, data[pixel * 3 + 2]!];
}

export type Rgb = [red: number, green: number, blue: number];
