// @ts-check
// Phones store a HEIC as a grid of small tiles. Shrinking each as it is decoded keeps even 200 megapixels in little
// memory. libheif-js wraps only whole-image decoding, so this calls libheif's C functions, as heif_tiling.h gives them.
import libheif from "libheif-js/wasm-bundle.js";
import sharp from "sharp";

/** @typedef {{ left: number, top: number, width: number, height: number }} Box */
/** @typedef {{ whole: number, tile: number, count: number, offset: number }} Axis */
/** @typedef {{ data: Uint8Array, width: number, height: number }} Pixels */

const CHANNELS = 4;
const RGBA = /** @type {const} */ ([
  libheif.heif_colorspace.heif_colorspace_RGB.value,
  libheif.heif_chroma.heif_chroma_interleaved_RGBA.value,
]);
/** A 200-megapixel photo has 768. */
const MOST_TILES = 4096;

const [error, result] = [libheif._malloc(16), libheif._malloc(128)];

/** @type {(address: number, index?: number) => number} */
const wordAt = (address, index = 0) => libheif.HEAPU32[address / 4 + index];

/**
 * The first word of the last call's result.
 * @returns {number}
 */
function checked() {
  if (wordAt(error) !== 0) throw new Error(`libheif failed with error ${wordAt(error)}`);
  return wordAt(result);
}

/** @type {(bytes: Uint8Array) => number} */
function openPrimaryImage(bytes) {
  const [context, file] = [libheif._heif_context_alloc(), libheif._malloc(bytes.length)];
  libheif.HEAPU8.set(bytes, file);
  libheif._heif_context_read_from_memory_without_copy(error, context, file, bytes.length, 0);
  checked();
  libheif._heif_context_get_primary_image_handle(error, context, result);
  return checked();
}

/**
 * Fills `target` of the canvas from `source` of a decoded image.
 * @type {(canvas: Pixels, target: Box, image: number, source: Box) => Promise<void>}
 */
async function draw(canvas, target, image, source) {
  const channel = libheif.heif_channel.heif_channel_interleaved.value;
  const plane = libheif._heif_image_get_plane_readonly2(image, channel, result);
  const [stride, height] = [wordAt(result), libheif._heif_image_get_primary_height(image)];
  const pixels = libheif.HEAPU8.subarray(plane, plane + stride * height);
  const small = await sharp(pixels, { raw: { width: stride / CHANNELS, height, channels: CHANNELS } })
    .extract(source)
    .resize(target.width, target.height, { fit: "fill" })
    .raw()
    .toBuffer();
  const rowBytes = target.width * CHANNELS;
  for (let row = 0; row < target.height; row++) {
    const start = ((target.top + row) * canvas.width + target.left) * CHANNELS;
    small.copy(canvas.data, start, row * rowBytes, (row + 1) * rowBytes);
  }
}

/** @type {(whole: number) => Axis} */
const oneTile = (whole) => ({ whole, tile: whole, count: 1, offset: 0 });

/**
 * The part of each tile that the photo shows, and where it lands.
 * @param {Axis} axis
 * @param {number} scale
 * @returns {Record<"index" | "from" | "length" | "to" | "toLength", number>[]}
 */
function spans({ whole, tile, count, offset }, scale) {
  // Turning a grid can put its padding first. libheif's offset tells when, but gives the wrong amount.
  const padding = offset > 0 ? count * tile - whole : 0;
  return Array.from({ length: count }, (_, index) => {
    const origin = index * tile - padding;
    const [start, end] = [Math.max(origin, 0), Math.min(origin + tile, whole)];
    const to = Math.ceil(start * scale);
    return { index, from: start - origin, length: end - start, to, toLength: Math.ceil(end * scale) - to };
  }).filter(({ toLength }) => toLength > 0);
}

/**
 * Gives an upright PNG with no profile, or null when the tiles are too large or too many. It frees nothing.
 * @param {{ bytes: Uint8Array, longEdge: number, mostTilePixels: number }} job
 * @returns {Promise<Uint8Array | null>}
 */
export async function shrinkHeic({ bytes, longEdge, mostTilePixels }) {
  const handle = openPrimaryImage(bytes);
  const [width, height] = [libheif._heif_image_handle_get_width(handle), libheif._heif_image_handle_get_height(handle)];
  libheif._heif_image_handle_get_image_tiling(error, handle, 1, result);
  checked();
  const [columns, rows, tileWidth, tileHeight, storedWidth, storedHeight, top, left] = libheif.HEAPU32.slice(
    result / 4 + 1,
    result / 4 + 9,
  );
  // Only whole-image decoding applies a crop.
  const isCropped = storedWidth !== width || storedHeight !== height;
  const pixelsAtOnce = isCropped ? storedWidth * storedHeight : tileWidth * tileHeight;
  if (pixelsAtOnce > mostTilePixels || columns * rows > MOST_TILES) return null;
  const across = isCropped ? oneTile(width) : { whole: width, tile: tileWidth, count: columns, offset: left };
  const down = isCropped ? oneTile(height) : { whole: height, tile: tileHeight, count: rows, offset: top };

  const scale = Math.min(1, longEdge / Math.max(width, height));
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  const canvas = { ...size, data: new Uint8Array(size.width * size.height * CHANNELS) };
  for (const y of spans(down, scale)) {
    for (const x of spans(across, scale)) {
      if (isCropped) libheif._heif_decode_image(error, handle, result, ...RGBA, 0);
      else libheif._heif_image_handle_decode_image_tile(error, handle, result, ...RGBA, 0, x.index, y.index);
      const image = checked();
      const target = { left: x.to, top: y.to, width: x.toLength, height: y.toLength };
      await draw(canvas, target, image, { left: x.from, top: y.from, width: x.length, height: y.length });
      libheif._heif_image_release(image);
    }
  }
  return sharp(canvas.data, { raw: { ...size, channels: CHANNELS } })
    .png({ compressionLevel: 0 })
    .toBuffer();
}
