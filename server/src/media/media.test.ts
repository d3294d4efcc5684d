import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { PHOTO_MAX_BYTES } from "@outfit-rating/contract";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { sweep } from "../app/sweep";
import { heldStep, photoForm, uniquePhoto } from "../testing";
import { stalledUpload } from "../testing/stalledUpload";
import { countOutcomes, outcome, serverForSuite, storedFiles, times } from "../testing/suite";

const server = serverForSuite();

test("a photo and its thumbnail are stored upright and small, with no location", async () => {
  const user = await server.signIn();
  const sideways = await sharp(await uniquePhoto())
    .resize(2000, 1500)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "1/1 2/1 3/1" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { imageUrl, thumbnailUrl } = await user.check({ imageUrl: await user.upload(sideways) });
  for (const [url, height] of Object.entries({ [imageUrl]: 1280, [thumbnailUrl]: 480 })) {
    const { body, headers } = await user.send(`GET ${url}`);
    const stored = await sharp(body).metadata();
    expect([stored.width, stored.height, stored.exif, stored.xmp]).toEqual([
      height * 0.75,
      height,
      undefined,
      undefined,
    ]);
    expect([headers.get("content-type"), headers.get("cache-control")]).toEqual(["image/jpeg", "no-store"]);
  }
});

test.each([
  ["422 empty_file", photoForm(Buffer.alloc(0))],
  ["422 corrupt_image", photoForm(Buffer.from("not a photo"))],
  ["415 unsupported_format", photoForm(Buffer.from("%PDF-1.7\n"))],
  ["413 file_too_large", photoForm(Buffer.alloc(PHOTO_MAX_BYTES + 1))],
  ["413 file_too_large", photoForm(Buffer.alloc(PHOTO_MAX_BYTES * 3))],
  ["400 invalid_request", new FormData()],
  ["400 invalid_request", { file: "photo.jpg" }],
])("a bad upload gets %s", async (expected, body) => {
  expect(outcome(await (await server.signIn()).send("POST /media", body))).toBe(expected);
});

test("an upload that never becomes a check is swept after an hour", async () => {
  const user = await server.signIn();
  const [unused, { imageUrl: used }] = [await user.upload(), await user.check()];
  server.clock.advance({ minutes: 55 });
  await sweep(server.services);
  expect(await storedFiles(server, unused)).toBe(2);
  server.clock.advance({ minutes: 6 });
  await sweep(server.services);
  expect([await storedFiles(server, unused), await storedFiles(server, used)]).toEqual([0, 2]);
});

test("a photo swept mid-review makes no check and no charge", async () => {
  const [user, slow] = [await server.signIn(), heldStep()];
  server.script.nextOutfits(slow.step);
  const attempt = user.tryCheck();
  await slow.started;
  server.clock.advance({ minutes: 61 });
  await sweep(server.services);
  slow.finish();
  expect(outcome(await attempt)).toBe("404 photo_not_found");
  expect((await user.me()).checksLeft).toBe(3);
});

test("a failed write is an error, and the sweep removes what it left", async () => {
  const [user, { photoStore }] = [await server.signIn(), server.services];
  const write = vi.spyOn(photoStore, "write").mockRejectedValueOnce(new Error("a scripted outage"));
  expect(outcome(await user.send("POST /media", photoForm(await uniquePhoto())))).toBe("503 storage_unavailable");
  const halfWritten = `/media/${write.mock.calls[0][0].slice(0, 36)}`;
  expect(await storedFiles(server, halfWritten)).toBe(1);
  await sweep(server.services);
  expect(await storedFiles(server, halfWritten)).toBe(0);
});

test("an upload that races the account's deletion is signed out, and leaves no file", async () => {
  const [user, { photoStore }] = [await server.signIn(), server.services];
  vi.restoreAllMocks();
  const { write } = photoStore;
  let id;
  vi.spyOn(photoStore, "write").mockImplementationOnce(async (name, jpeg) => {
    id = name.slice(0, 36);
    await user.ok("DELETE /me");
    await write(name, jpeg);
  });
  expect(outcome(await user.send("POST /media", photoForm(await uniquePhoto())))).toBe("401 unauthorized");
  expect(await storedFiles(server, `/media/${id}`)).toBe(0);
});

test("unfinished uploads past the memory for them are dropped, and shut nobody out", async () => {
  const [hog, user] = await times(2, () => server.signIn());
  const bytes = Buffer.alloc(PHOTO_MAX_BYTES - 1000);
  const uploads = Array.from({ length: 20 }, () => stalledUpload(hog, bytes));
  onTestFinished(() => uploads.forEach(({ socket }) => socket.destroy()));
  const statuses = [];
  for (const { status } of uploads) status.then((code) => statuses.push(code));
  await expect.poll(() => statuses).toEqual(Array(12).fill(503));
  expect((await user.check()).occasion).toBe("work");
});

test("heavy photos past their queue are refused, while light ones go through", async () => {
  const user = await server.signIn();
  const heic = await readFile(join(import.meta.dirname, "../photos/samples/tiled.heic"));
  const photos = [...Array(12).fill(heic), await uniquePhoto()];
  const replies = await Promise.all(photos.map((photo) => user.send("POST /media", photoForm(photo))));
  expect(outcome(replies.pop())).toBe("200");
  expect(Object.keys(countOutcomes(replies))).toEqual(["200", "503 busy"]);
});
