import { PHOTO_LONG_EDGE } from "@outfit-rating/contract";
import { File, Paths } from "expo-file-system";
import { convertFormDataAsync } from "expo/src/winter/fetch/convertFormData";
import fc from "fast-check";
import { device, fakePhoto } from "../../testing/fakeDevice";
import { FakeServer } from "../../testing/fakeServer";
import { startServices } from "../../testing/startServices";
import { fitToUpload } from "./fitToUpload";
import { photoFiles } from "./photoFiles";
import { pickFromGallery, preparePhoto } from "./preparePhoto";

jest.mock("./types", () => ({ ...jest.requireActual("./types"), PHOTO_CACHE_BYTES: 1000 }));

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
  ["huge", { width: 12_000, height: 9_000 }, undefined, /over 64 megapixels/],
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
  expect(new TextDecoder().decode(body)).toMatch(/name="file"; filename=".+\.jpg"[^]+\{"width":960,"height":1280\}/);
  append.mockRestore();
});

test("a photo is downloaded once, and then opens offline", async () => {
  const server = new FakeServer();
  const url = "/media/0b0e7c1c-54f8-4b53-9a55-0d4f6f1f7a10";
  const online = await startServices(server);
  const uri = await online.queryClient.fetchQuery(online.photos.query(url));

  server.mode = "offline";
  const offline = await startServices(server, { signIn: false });
  expect(await offline.queryClient.fetchQuery(offline.photos.query(url))).toBe(uri);
  expect(await new File(uri).text()).toBe("photo");
});

test("the cache drops its oldest photos when it is full", async () => {
  await photoFiles.clear();
  const urls = ["/media/a", "/media/b", "/media/c", "/media/d"];
  for (const url of urls) await photoFiles.save(url, new ArrayBuffer(400));
  const kept = await Promise.all(urls.map(async (url) => (await photoFiles.find(url)) !== undefined));
  expect(kept).toEqual([false, false, true, true]);
});
