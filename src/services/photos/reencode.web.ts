import { PHOTO_BACKDROP } from "@outfit-rating/contract";
import { fitToUpload } from "./fitToUpload";
import type { PhotoFormat } from "./formats";
import { photoFiles } from "./photoFiles";
import { PHOTO_QUALITY, type ImageFile } from "./types";

/** In a browser, expo-image-manipulator scales in JavaScript, turns transparency black and accepts half a file. */
export async function reencode(uri: string, source: PhotoFormat): Promise<ImageFile> {
  const file = await photoFiles.open(uri);
  const upright = await createImageBitmap(file).catch(async (error: unknown) => {
    // Of the browsers, only Safari reads HEIC.
    if (source !== "heic") throw error;
    return (await import("./decodeHeic")).decodeHeic(file);
  });
  const { width, height } = fitToUpload(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  context.fillStyle = PHOTO_BACKDROP;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: PHOTO_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
