import { PHOTO_FILE_MAX_BYTES, PHOTO_MAX_PIXELS } from "@outfit-rating/contract";
import { fileTypeFromBuffer } from "file-type";
import sharp, { type Metadata } from "sharp";
import { corruptImage, fileTooLarge, PhotoRefusal, tooManyPixels } from "./refusal";

/** A photo whose header is within the limits. None of its pixels has been unpacked. */
export type InspectedPhoto = {
  bytes: Buffer;
  header: Metadata;
  /** Whether decoding it takes much memory. None that the app sends does, nor a camera's JPEG. */
  isHeavy: boolean;
};

const READABLE_FORMATS = new Set(["jpg", "heic", "png", "apng", "webp", "avif", "gif", "tif"]);

/** The most that decoding one photo may take. */
const DECODING_MAX_BYTES = 500e6;
const LIGHT_MAX_BYTES = 20e6;
/** Longer than any panorama. Even a decoder that streams holds hundreds of whole rows. */
const LONGEST_EDGE = 30_000;

export const isHeic = ({ compression }: Metadata): boolean => compression === "hevc";

export const hasPlainInks = ({ space, hasProfile }: Metadata): boolean => space === "cmyk" && !hasProfile;

const unsupported = (format: string): PhotoRefusal =>
  new PhotoRefusal("unsupported_format", `${format} files aren't supported. Save the photo as JPEG, PNG or WebP.`);

/** Keeps every other format from the decoder, above all SVG, which is a program that draws. */
async function checkFormat(bytes: Buffer): Promise<void> {
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  if (type && READABLE_FORMATS.has(type.ext)) return;
  if (bytes.subarray(0, 1024).includes("<svg")) throw unsupported("SVG");
  throw type ? unsupported(type.ext.toUpperCase()) : corruptImage();
}

/** How many full-size copies of the picture its decoder holds, as measured. What cameras write shrinks as it is read. */
function copiesHeld(header: Metadata): number {
  const { format, isProgressive } = header;
  if (isHeic(header) || (format === "jpeg" && !isProgressive)) return 0;
  if (format === "heif") return 6.5;
  return format === "png" ? 1.5 : 2.2;
}

const bytesPerPixel = ({ channels, bitsPerSample = 8 }: Metadata): number => channels * Math.ceil(bitsPerSample / 8);

/** How many of this photo's pixels a decoder can work on, if it holds that many copies of each. */
export function pixelsThatFit(header: Metadata, copies: number): number {
  return Math.min(PHOTO_MAX_PIXELS, DECODING_MAX_BYTES / (copies * bytesPerPixel(header)));
}

/** Reads the header alone, so that a decompression bomb is refused quickly and in little memory. */
export async function inspectPhoto(bytes: Buffer): Promise<InspectedPhoto> {
  if (bytes.length === 0) throw new PhotoRefusal("empty_file", "That file is empty. Choose another photo.");
  if (bytes.length > PHOTO_FILE_MAX_BYTES) throw fileTooLarge(PHOTO_FILE_MAX_BYTES);
  await checkFormat(bytes);
  const header = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(corruptImage()));
  const [pixels, copies] = [header.width * header.height, copiesHeld(header)];
  const mostPixels = pixelsThatFit(header, copies);
  if (pixels > mostPixels) throw tooManyPixels(mostPixels);
  if (Math.max(header.width, header.height) > LONGEST_EDGE) {
    throw new PhotoRefusal("too_many_pixels", `That photo is over ${LONGEST_EDGE} pixels long. Choose a smaller one.`);
  }
  return { bytes, header, isHeavy: isHeic(header) || pixels * copies * bytesPerPixel(header) > LIGHT_MAX_BYTES };
}
