import { PHOTO_BACKDROP, PHOTO_LONG_EDGE } from "@outfit-rating/contract";
import sharp, { type Sharp } from "sharp";
import { hasPlainInks, inspectPhoto, type InspectedPhoto } from "./inspect";
import { corruptImage, PhotoRefusal } from "./refusal";
import { shrinkApart } from "./shrinkApart";

export type NormalizedPhoto = { jpeg: Buffer; width: number; height: number };

const THUMBNAIL_LONG_EDGE = 480;

/** The decoders tell a shortage of memory from a bad file only in words. */
const OUT_OF_MEMORY = /memory|alloc/i;

// No photo is decoded twice, so the cache would only hold private pixels and memory.
sharp.cache(false);

const shrink = (photo: Sharp, longEdge: number): Sharp =>
  photo.resize(longEdge, longEdge, { fit: "inside", withoutEnlargement: true });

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

async function decode(inspected: InspectedPhoto): Promise<Sharp> {
  const bytes = inspected.isHeavy ? await shrinkApart(inspected) : inspected.bytes;
  // Phones write JPEGs that raise harmless decoder warnings, so only real errors and truncation count.
  const photo = shrink(sharp(bytes, { autoOrient: true, failOn: "error" }), PHOTO_LONG_EDGE);
  return hasPlainInks(inspected.header) ? fromPlainInks(photo) : photo.flatten({ background: PHOTO_BACKDROP });
}

function refusalFor(error: Error): PhotoRefusal {
  if (error instanceof PhotoRefusal) return error;
  if (!OUT_OF_MEMORY.test(error.message)) return corruptImage();
  return new PhotoRefusal("too_many_pixels", "There isn't enough memory to open that photo. Choose a smaller one.");
}

/** The costly half of `normalizePhoto`, for a caller that schedules it. */
export async function redrawPhoto(inspected: InspectedPhoto): Promise<NormalizedPhoto> {
  try {
    const photo = (await decode(inspected)).jpeg({ quality: 92, chromaSubsampling: "4:4:4", optimiseCoding: false });
    const { data, info } = await photo.toBuffer({ resolveWithObject: true });
    return { jpeg: data, width: info.width, height: info.height };
  } catch (error) {
    throw refusalFor(error as Error);
  }
}

/** Makes any readable photo an upright sRGB JPEG with no metadata, at most 1280 pixels on its long edge. */
export const normalizePhoto = async (bytes: Buffer): Promise<NormalizedPhoto> => redrawPhoto(await inspectPhoto(bytes));

export const makeThumbnail = (jpeg: Buffer): Promise<Buffer> =>
  shrink(sharp(jpeg), THUMBNAIL_LONG_EDGE).jpeg({ quality: 78 }).toBuffer();
