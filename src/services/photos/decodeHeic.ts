import libheif from "libheif-js/wasm-bundle";
import { PHOTO_MAX_PIXELS } from "@outfit-rating/contract";

const HEADER_BYTES = 64 * 1024;

/** libheif applies no color profile, so the canvas is told of the one that phones write besides sRGB. */
function colorSpaceOf(file: Uint8Array): PredefinedColorSpace {
  // A profile's name may be in UTF-16.
  const header = new TextDecoder("latin1").decode(file.subarray(0, HEADER_BYTES)).replaceAll("\0", "");
  return /colrnclx\f|colrprof[^]{0,600}(Display |DCI-)P3/.test(header) ? "display-p3" : "srgb";
}

/** For browsers that have no decoder of their own. It brings 2 MB of code, so import it only when needed. */
export async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const file = new Uint8Array(await blob.arrayBuffer());
  const decoder = new libheif.HeifDecoder();
  const images = decoder.decode(file);
  try {
    const image = images.find((candidate) => candidate.is_primary());
    if (!image || image.get_width() * image.get_height() > PHOTO_MAX_PIXELS) throw new Error("No usable HEIC image");
    const blank = new ImageData(image.get_width(), image.get_height(), { colorSpace: colorSpaceOf(file) });
    const pixels = await new Promise<ImageData | null>((resolve) => image.display(blank, resolve));
    if (!pixels) throw new Error("The HEIC image is damaged");
    return await createImageBitmap(pixels);
  } finally {
    images.forEach((image) => image.free());
    libheif.heif_context_free(decoder.decoder);
  }
}
