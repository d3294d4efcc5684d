import { PHOTO_FILE_MAX_BYTES, PHOTO_MAX_PIXELS } from "@outfit-rating/contract";
import { launchImageLibraryAsync } from "expo-image-picker";
import { AppError } from "../errors";
import { formatOf, SIGNATURE_BYTES } from "./formats";
import { photoFiles } from "./photoFiles";
import { reencode } from "./reencode";
import type { ImageFile, LocalPhoto } from "./types";

const UNREADABLE = "That file is damaged or isn't a photo. Choose another one.";
const UNREADABLE_HEIC = "That HEIC photo couldn't be opened here. Save it as a JPEG and try again.";

async function refuseBySize({ uri, width, height }: ImageFile): Promise<void> {
  const { size } = await photoFiles.open(uri);
  if (size === 0) throw new AppError("empty_file", "That file is empty. Choose another photo.");
  if (size > PHOTO_FILE_MAX_BYTES) {
    const limit = PHOTO_FILE_MAX_BYTES / 1024 / 1024;
    throw new AppError("file_too_large", `That file is over ${limit} MB. Choose a smaller one.`);
  }
  if (width * height > PHOTO_MAX_PIXELS) {
    const limit = PHOTO_MAX_PIXELS / 1_000_000;
    throw new AppError("too_many_pixels", `That photo is over ${limit} megapixels. Choose a smaller one.`);
  }
}

/** Turns what the camera or the picker gave into a photo to upload, and deletes the app's copy of the original. */
export async function preparePhoto(original: ImageFile): Promise<LocalPhoto> {
  try {
    await refuseBySize(original);
    const format = formatOf(await photoFiles.readStart(original.uri, SIGNATURE_BYTES));
    const redrawn = await reencode(original.uri, format).catch(() => {
      throw new AppError("corrupt_image", format === "heic" ? UNREADABLE_HEIC : UNREADABLE);
    });
    return { ...redrawn, digest: await photoFiles.digest(redrawn.uri) };
  } finally {
    photoFiles.discard(original.uri);
  }
}

/** Opens the system's picker, which needs no permission. Undefined when the user closes it. */
export async function pickFromGallery(): Promise<LocalPhoto | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" }).catch(() => {
    throw new AppError("unsupported_format", "That file couldn't be opened. Choose a JPEG, HEIC, PNG or WebP photo.");
  });
  return assets?.[0] && preparePhoto(assets[0]);
}
