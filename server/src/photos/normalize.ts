import { PHOTO_BACKDROP, PHOTO_LONG_EDGE, PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from "@outfit-rating/contract";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type Sharp } from "sharp";
import { PhotoRefusal } from "./refusal";

export type NormalizedPhoto = { jpeg: Buffer; width: number; height: number };

const THUMBNAIL_LONG_EDGE = 480;
const READABLE_FORMATS = new Set(["jpg", "png", "apng", "webp", "avif", "gif", "tif"]);

// No photo is decoded twice, so the cache would only hold private pixels and memory.
sharp.cache(false);

export const fileTooLarge = (): PhotoRefusal =>
  new PhotoRefusal("file_too_large", `That file is over ${PHOTO_MAX_BYTES / 2 ** 20} MB. Choose a smaller photo.`);

const unsupported = (format: string): PhotoRefusal =>
  new PhotoRefusal("unsupported_format", `${format} files aren't supported. Save the photo as JPEG, PNG or WebP.`);

const corrupt = (): PhotoRefusal =>
  new PhotoRefusal("corrupt_image", "That file is damaged, cut short or not a photo. Choose another one.");

const shrink = (photo: Sharp, longEdge: number): Sharp =>
  photo.resize(longEdge, longEdge, { fit: "inside", withoutEnlargement: true });

/** Keeps every other format from the decoder, above all SVG, which is a program that draws. */
async function checkFormat(bytes: Buffer): Promise<void> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type && READABLE_FORMATS.has(type.ext)) return;
  if (bytes.subarray(0, 1024).includes("<svg")) throw unsupported("SVG");
  throw type ? unsupported(type.ext.toUpperCase()) : corrupt();
}

/** With no profile, inks mean what browsers take them to mean. sharp would assume a printing press, and shift colors. */
async function fromPlainInks(photo: Sharp): Promise<Sharp> {
  const inks = photo.pipelineColourspace("cmyk").toColourspace("cmyk").raw();
  const { data, info } = await inks.toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const rgb = Buffer.alloc(width * height * 3).map((_, index) => {
    const pixel = Math.floor(index / 3) * channels;
    return Math.round(((255 - data.readUInt8(pixel + (index % 3))) * (255 - data.readUInt8(pixel + 3))) / 255);
  });
  return sharp(rgb, { raw: { width, height, channels: 3 } });
}

async function decode(bytes: Buffer): Promise<Sharp> {
  // The header alone, so that a decompression bomb is refused before any pixel is unpacked.
  const { width, height, space, hasProfile } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > PHOTO_MAX_PIXELS) {
    const limit = `${PHOTO_MAX_PIXELS / 1e6} megapixels`;
    throw new PhotoRefusal("too_many_pixels", `That photo is over ${limit}. Choose a smaller one.`);
  }
  // Phones write JPEGs that raise harmless decoder warnings, so only real errors and truncation count.
  const photo = shrink(sharp(bytes, { autoOrient: true, failOn: "error" }), PHOTO_LONG_EDGE);
  return space === "cmyk" && !hasProfile ? fromPlainInks(photo) : photo.flatten({ background: PHOTO_BACKDROP });
}

/** Makes any readable photo an upright sRGB JPEG with no metadata, at most 1280 pixels on its long edge. */
export async function normalizePhoto(bytes: Buffer): Promise<NormalizedPhoto> {
  if (bytes.length === 0) throw new PhotoRefusal("empty_file", "That file is empty. Choose another photo.");
  if (bytes.length > PHOTO_MAX_BYTES) throw fileTooLarge();
  await checkFormat(bytes);
  try {
    const photo = (await decode(bytes)).jpeg({ quality: 92, chromaSubsampling: "4:4:4", optimiseCoding: false });
    const { data, info } = await photo.toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
  } catch (error) {
    throw error instanceof PhotoRefusal ? error : corrupt();
  }
}

export const makeThumbnail = (jpeg: Buffer): Promise<Buffer> =>
  shrink(sharp(jpeg), THUMBNAIL_LONG_EDGE).jpeg({ quality: 78 }).toBuffer();
