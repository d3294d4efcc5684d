import { PHOTO_LONG_EDGE, PHOTO_MAX_BYTES, PHOTO_MAX_PIXELS } from "@outfit-rating/contract";
import { fileTypeFromBuffer } from "file-type";
import sharp from "sharp";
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

/** Keeps every other format from the decoder, above all SVG, which is a program that draws. */
async function checkFormat(bytes: Buffer): Promise<void> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type && READABLE_FORMATS.has(type.ext)) return;
  if (bytes.subarray(0, 1024).includes("<svg")) throw unsupported("SVG");
  throw type ? unsupported(type.ext.toUpperCase()) : corrupt();
}

/** Reads the header alone, so a decompression bomb is refused before any pixel is unpacked. */
async function checkSize(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > PHOTO_MAX_PIXELS) {
    const limit = `${PHOTO_MAX_PIXELS / 1e6} megapixels`;
    throw new PhotoRefusal("too_many_pixels", `That photo is over ${limit}. Choose a smaller one.`);
  }
}

/** Makes any readable photo an upright sRGB JPEG with no metadata, at most 1280 pixels on its long edge. */
export async function normalizePhoto(bytes: Buffer): Promise<NormalizedPhoto> {
  if (bytes.length === 0) throw new PhotoRefusal("empty_file", "That file is empty. Choose another photo.");
  if (bytes.length > PHOTO_MAX_BYTES) throw fileTooLarge();
  await checkFormat(bytes);
  try {
    await checkSize(bytes);
    // Phones write JPEGs that raise harmless decoder warnings, so only real errors and truncation count.
    const { data, info } = await sharp(bytes, { autoOrient: true, failOn: "error" })
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "#ffffff" })
      .jpeg({ quality: 92, chromaSubsampling: "4:4:4", optimiseCoding: false })
      .toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
  } catch (error) {
    throw error instanceof PhotoRefusal ? error : corrupt();
  }
}

export const makeThumbnail = (jpeg: Buffer): Promise<Buffer> =>
  sharp(jpeg)
    .resize(THUMBNAIL_LONG_EDGE, THUMBNAIL_LONG_EDGE, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 78 })
    .toBuffer();
