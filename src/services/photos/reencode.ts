import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { fitToUpload } from "./fitToUpload";
import { JPEG_QUALITY, type LocalPhoto } from "./types";

/** Redraws a photo from its pixels, which applies its rotation and leaves its location behind. */
export async function reencode(uri: string): Promise<LocalPhoto> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Cameras and pickers may report the size before rotation, so only the decoded image can be trusted.
    const upright = await context.renderAsync();
    const size = fitToUpload(upright);
    upright.release();
    const scaled = await context.resize(size).renderAsync();
    const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    scaled.release();
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}
