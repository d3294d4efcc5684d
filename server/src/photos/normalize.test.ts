import { execFile } from "node:child_process";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { PHOTO_MAX_BYTES } from "@outfit-rating/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { uniquePhoto } from "../testing/photos";
import { inspectPhoto } from "./inspect";
import { normalizePhoto } from "./normalize";

const TEST_PHOTOS_DIR = process.env.TEST_PHOTOS_DIR;
const clean = await uniquePhoto();
const sample = (name) => readFile(join(import.meta.dirname, "samples", name));

/** The mean difference of two pictures, in levels out of 255. */
async function distance(first, second) {
  const [a, b] = await Promise.all([first, second].map((photo) => sharp(photo).resize(24, 32).raw().toBuffer()));
  return a.reduce((sum, level, index) => sum + Math.abs(level - b[index]), 0) / a.length;
}

test.each([
  ["a rotated JPEG", sharp(clean).rotate(270).withMetadata({ orientation: 6 })],
  ["a mirrored JPEG", sharp(clean).flop().withMetadata({ orientation: 2 })],
  ["Display P3", sharp(clean).withIccProfile("p3")],
  ["a 16-bit PNG", sharp(clean).toColourspace("rgb16").png()],
  ["WebP", sharp(clean).webp({ lossless: true })],
  ["AVIF", sharp(clean).avif({ quality: 90, effort: 0 })],
])("%s gives the clean picture with no metadata", async (_, form) => {
  const { jpeg, width, height } = await normalizePhoto(await form.toBuffer());
  expect([width, height]).toEqual([96, 128]);
  expect(await distance(jpeg, clean)).toBeLessThan(3);
  const { exif, icc, orientation } = await sharp(jpeg).metadata();
  expect([exif, icc, orientation]).toEqual([undefined, undefined, undefined]);
});

test.each([
  [
    "turned, in Display P3",
    (photo) => photo.rotate(270).withMetadata({ orientation: 6 }).withIccProfile("p3").jpeg({ progressive: true }),
  ],
  ["in plain inks", (photo) => photo.pipelineColourspace("srgb").toColourspace("cmyk").jpeg({ progressive: true })],
  ["half clear", (photo) => photo.ensureAlpha(0.5).toColourspace("rgb16").png({ compressionLevel: 1 })],
])("a heavy photo, %s, gives the same picture as a light one", async (_, save) => {
  const [light, heavy] = await Promise.all(
    [600, 1800].map((width) =>
      sharp(clean)
        .resize(width)
        .toBuffer()
        .then((sized) => save(sharp(sized)).toBuffer()),
    ),
  );
  expect([(await inspectPhoto(light)).isHeavy, (await inspectPhoto(heavy)).isHeavy]).toEqual([false, true]);
  expect(await distance((await normalizePhoto(heavy)).jpeg, (await normalizePhoto(light)).jpeg)).toBeLessThan(3);
});

test("CMYK with no profile is read as browsers read it", async () => {
  const inks = await sharp(clean).pipelineColourspace("srgb").toColourspace("cmyk").jpeg({ quality: 100 }).toBuffer();
  expect(await sharp(inks).metadata()).toMatchObject({ space: "cmyk", hasProfile: false });
  const [cyan, , , black] = await sharp(inks).pipelineColourspace("cmyk").toColourspace("cmyk").raw().toBuffer();
  const [red] = await sharp((await normalizePhoto(inks)).jpeg)
    .raw()
    .toBuffer();
  expect(Math.abs(red - ((255 - cyan) * (255 - black)) / 255)).toBeLessThan(4);
});

test("transparency becomes mid-gray, and grayscale gets three channels", async () => {
  const clear = await sharp(clean).greyscale().toColourspace("b-w").ensureAlpha(0).png().toBuffer();
  const { channels } = await sharp((await normalizePhoto(clear)).jpeg).stats();
  expect(channels.map(({ min }) => min)).toEqual([128, 128, 128]);
});

test.each([
  ["BMP", Buffer.from("BM".padEnd(64, "\0"))],
  ["SVG", Buffer.from('<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])("%s is refused by name", async (format, bytes) => {
  await expect(normalizePhoto(bytes)).rejects.toMatchObject({
    code: "unsupported_format",
    message: expect.stringContaining(format),
  });
});

// Both are upright.png as a phone stores it: on its side, in Display P3. One is a padded grid, the other has a crop.
test.each(["tiled.heic", "cropped.heic"])("%s comes out upright, in its true colors", async (name) => {
  const { jpeg, width, height } = await normalizePhoto(await sample(name));
  expect([width, height]).toEqual([151, 201]);
  expect(await distance(jpeg, await sample("upright.png"))).toBeLessThan(3);
});

test.each([
  ["JPEG", clean.subarray(0, -300)],
  ["HEIC", (await sample("tiled.heic")).subarray(0, -300)],
])("a %s cut short is refused", async (_, bytes) => {
  await expect(normalizePhoto(bytes)).rejects.toMatchObject({ code: "corrupt_image" });
});

test("a 64-megapixel JPEG of over 8 MB is read", async () => {
  const photo = await sharp({ create: { width: 6936, height: 9248, channels: 3, background: "teal" } })
    .jpeg({ optimiseCoding: false })
    .toBuffer();
  // Phones append a motion clip to the picture.
  const withClip = Buffer.concat([photo, Buffer.alloc(PHOTO_MAX_BYTES)]);
  expect(await normalizePhoto(withClip)).toMatchObject({ width: 960, height: 1280 });
});

test("an AVIF too large for memory is refused by its header, with its limit", async () => {
  const bomb = await sharp(clean).avif({ effort: 0 }).toBuffer();
  for (const offset of [8, 12]) bomb.writeUInt32BE(8000, bomb.indexOf("ispe") + offset);
  await expect(normalizePhoto(bomb)).rejects.toThrow("over 25 megapixels");
});

test.runIf(process.platform === "linux")("a decompression bomb is refused under a memory cap", async () => {
  // A progressive JPEG is unpacked whole. This one's header claims 256 megapixels, which would take 1.5 GB.
  const bomb = await sharp(clean).jpeg({ progressive: true, chromaSubsampling: "4:4:4" }).toBuffer();
  const frame = bomb.indexOf(Buffer.from([0xff, 0xc2]));
  for (const offset of [5, 7]) bomb.writeUInt16BE(16_000, frame + offset);
  const script = `
    const { normalizePhoto } = await import(${JSON.stringify(join(import.meta.dirname, "normalize.ts"))});
    await normalizePhoto(Buffer.from(process.argv[1], "base64")).catch(({ code }) => console.log(code));`;
  const node = [process.execPath, "--import", "tsx", "--input-type=module", "-e", script, bomb.toString("base64")];
  const { stdout } = await promisify(execFile)("sh", ["-c", 'ulimit -d 700000 && exec "$@"', "sh", ...node]);
  expect(stdout.trim()).toBe("too_many_pixels");
});

test("every real form of one photo gives the same picture, or names its problem", async ({ skip }) => {
  skip(!TEST_PHOTOS_DIR, "TEST_PHOTOS_DIR is not set");
  const folder = join(TEST_PHOTOS_DIR, "files");
  const normalize = async (name) => normalizePhoto(await readFile(join(folder, name)));
  const refusals = { "truncated.jpg": "cut short", "zero-bytes.jpg": "empty" };
  // These three differ by design: no color, no background, and another shape.
  const altered = ["greyscale.jpg", "alpha.png", "48-megapixel.jpg"];
  const reference = await normalize("orientation-1.jpg");
  for (const name of await readdir(folder)) {
    if (name in refusals) await expect(normalize(name)).rejects.toThrow(refusals[name]);
    else if (altered.includes(name)) expect((await normalize(name)).height).toBeLessThanOrEqual(1280);
    else expect(await distance((await normalize(name)).jpeg, reference.jpeg), name).toBeLessThan(5);
  }
});
