import { PHOTO_BACKDROP } from "@outfit-rating/contract";
import { fitToUpload } from "./fitToUpload";
import { photoFiles } from "./photoFiles";
import { JPEG_QUALITY, type LocalPhoto } from "./types";

/** In a browser, expo-image-manipulator scales in JavaScript, turns transparency black and accepts half a file. */
export async function reencode(uri: string): Promise<LocalPhoto> {
  const upright = await createImageBitmap(await photoFiles.open(uri));
  const { width, height } = fitToUpload(upright);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d")!;
  context.fillStyle = PHOTO_BACKDROP;
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = "high";
  context.drawImage(upright, 0, 0, width, height);
  upright.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), width, height };
}
