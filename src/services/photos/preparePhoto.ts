import { PHOTO_MAX_PIXELS } from "@outfit-rating/contract";
import { launchImageLibraryAsync } from "expo-image-picker";
import { AppError } from "../errors";
import { photoFiles } from "./photoFiles";
import { reencode } from "./reencode";
import type { LocalPhoto } from "./types";

const HEIC_SIGNATURE = /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/;

/** Goes by the content, since a HEIC photo is often just renamed to .jpg. */
async function explainUnreadable(uri: string): Promise<AppError> {
  const content = new Uint8Array(await (await photoFiles.open(uri)).arrayBuffer());
  if (content.length === 0) return new AppError("empty_file", "That file is empty. Choose another photo.");
  if (HEIC_SIGNATURE.test(String.fromCharCode(...content.subarray(4, 12)))) {
    return new AppError("unsupported_format", "HEIC photos can't be opened here. Save it as a JPEG and try again.");
  }
  return new AppError("corrupt_image", "That file is damaged or isn't a photo. Choose another one.");
}

/** Turns what the camera or the picker gave into a photo to upload, and deletes the app's copy of the original. */
export async function preparePhoto({ uri, width, height }: LocalPhoto): Promise<LocalPhoto> {
  try {
    if (width * height > PHOTO_MAX_PIXELS) {
      const limit = PHOTO_MAX_PIXELS / 1_000_000;
      throw new AppError("too_many_pixels", `That photo is over ${limit} megapixels. Choose a smaller one.`);
    }
    return await reencode(uri).catch(async () => Promise.reject(await explainUnreadable(uri)));
  } finally {
    photoFiles.discard(uri);
  }
}

/** Opens the system's picker, which needs no permission. Undefined when the user closes it. */
export async function pickFromGallery(): Promise<LocalPhoto | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" }).catch(() => {
    throw new AppError("unsupported_format", "That file couldn't be opened. Choose a JPEG, PNG or WebP photo.");
  });
  return assets?.[0] && preparePhoto(assets[0]);
}
