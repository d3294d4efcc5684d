import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { Platform } from "react-native";
import { fitToUpload, gentleSteps } from "./fitToUpload";
import type { PhotoFormat } from "./formats";
import { PHOTO_QUALITY, type ImageFile } from "./types";

/** Redraws a photo from its pixels, which applies its rotation and leaves its location behind. */
export async function reencode(uri: string, source: PhotoFormat): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Cameras and pickers may report the size before rotation, so only the decoded image can be trusted.
    const upright = await context.renderAsync();
    // Android's resize is bilinear, where iOS filters properly.
    const steps = Platform.OS === "android" ? gentleSteps(upright) : [fitToUpload(upright)];
    upright.release();
    steps.forEach((size) => context.resize(size));
    const scaled = await context.renderAsync();
    // As a JPEG, transparency turns black or white. WebP carries it to the server, which fills it.
    const format = source === "other" ? SaveFormat.WEBP : SaveFormat.JPEG;
    const saved = await scaled.saveAsync({ format, compress: PHOTO_QUALITY });
    scaled.release();
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}
