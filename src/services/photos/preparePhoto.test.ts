import { PHOTO_LONG_EDGE } from "@outfit-rating/contract";
import { File, Paths } from "expo-file-system";
import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";
import fc from "fast-check";
import { Platform } from "react-native";
import { device, fakePhoto } from "../../testing/fakeDevice";
import { FakeServer } from "../../testing/fakeServer";
import { startServices } from "../../testing/startServices";
import { fitToUpload, gentleSteps } from "./fitToUpload";
import { pickFromGallery, preparePhoto } from "./preparePhoto";

test("a photo is scaled to the long edge, keeps its shape, and is never enlarged", () => {
  const side = fc.integer({ min: 1, max: 12_000 });
  fc.assert(
    fc.property(side, side, (long, short) => {
      fc.pre(long >= short);
      const { width, height } = fitToUpload({ width: short, height: long });
      expect(height).toBe(Math.min(long, PHOTO_LONG_EDGE));
      expect(width).toBeGreaterThanOrEqual(1);
      expect(Math.abs(width - (short * height) / long)).toBeLessThan(1);
      expect(fitToUpload({ width: long, height: short })).toEqual({ width: height, height: width });
    }),
    { seed: 1 },
  );
});

test("the steps end at the upload's size, and none does more than halve the photo", () => {
  const side = fc.integer({ min: 1, max: 17_000 });
  fc.assert(
    fc.property(side, side, (width, height) => {
      const steps = gentleSteps({ width, height });
      const edges = [{ width, height }, ...steps].map((size) => Math.max(size.width, size.height));
      expect(steps.at(-1)).toEqual(fitToUpload({ width, height }));
      edges.slice(1).forEach((edge, index) => expect(edge <= edges[index] && 2 * edge + 1 >= edges[index]).toBe(true));
    }),
    { seed: 1 },
  );
});

test("a 64 megapixel photo is taken, and Android shrinks it in small steps", async () => {
  expect(await preparePhoto(fakePhoto({ width: 6936, height: 9248 }))).toMatchObject({ width: 960, height: 1280 });
  expect(device.resizes.map(({ height }) => height)).toEqual(
    Platform.OS === "android" ? [4624, 3853, 3211, 2676, 2230, 1858, 1549, 1290, 1280] : [1280],
  );
});

test.each([
  ["JPEG", "\xff\xd8", ".jpg"],
  ["HEIC", "\0\0\0\x18ftypheic", ".jpg"],
  ["PNG", "\x89PNG\r\n", ".webp"],
])("a %s keeps any transparency that it can have", async (_, signature, extension) => {
  const { uri } = await preparePhoto(fakePhoto({}, `${signature}{"width":900,"height":1200}`));
  expect(new File(uri).extension).toBe(extension);
});

test("the decoded size counts, not the sideways one that the picker reports", async () => {
  const sideways = { ...fakePhoto({ width: 3024, height: 4032 }), width: 4032, height: 3024 };
  expect(await preparePhoto(sideways)).toMatchObject({ width: 960, height: 1280 });
});

test("the app's copy of the original is deleted, but never the user's own file", async () => {
  const copy = fakePhoto();
  const own = new File(Paths.document, "own.jpg");
  await new File(copy.uri).copy(own);
  await preparePhoto(copy);
  await preparePhoto({ ...copy, uri: own.uri });
  expect([new File(copy.uri).exists, own.exists]).toEqual([false, true]);
});

test.each([
  ["empty", undefined, "", /is empty/],
  ["damaged", undefined, "not a photo", /damaged/],
  ["HEIC", undefined, "\0\0\0\x18ftypheic", /HEIC/],
  ["huge", { width: 20_000, height: 12_000 }, undefined, /over 210 megapixels/],
])("a file that is %s is refused by name", async (_, size, content, message) => {
  await expect(preparePhoto(fakePhoto(size, content))).rejects.toThrow(message);
});

test("closing the picker is not an error", async () => {
  device.galleryPick = () => null;
  expect(await pickFromGallery()).toBeUndefined();
});

test("an upload is a form that the phone's fetch can encode", async () => {
  const server = new FakeServer();
  const { photos } = await startServices(server);
  const append = jest.spyOn(FormData.prototype, "append");
  await photos.upload(await pickFromGallery());

  const { body } = await convertFormDataAsync({ entries: () => append.mock.calls });
  expect(new TextDecoder().decode(body)).toMatch(/name="file"; filename=".+\.jpg"[^]+\{"width":960,"height":1280,/);
  append.mockRestore();
});
