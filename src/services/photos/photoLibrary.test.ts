import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { cannedCheck } from "../../testing/canned";
import { fakeJpeg, fakePhoto } from "../../testing/fakeDevice";
import { FakeServer, refuse } from "../../testing/fakeServer";
import { startServices } from "../../testing/startServices";
import { photoFiles } from "./photoFiles";
import { preparePhoto } from "./preparePhoto";

jest.mock("./types", () => ({ ...jest.requireActual("./types"), PHOTO_CACHE_BYTES: 1000 }));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const { imageUrl: url } = cannedCheck();
const DOWNLOAD = "GET /media/:id";

async function start() {
  const server = new FakeServer();
  const services = await startServices(server);
  return { ...services, server, load: () => services.queryClient.fetchQuery(services.photos.query(url)) };
}

async function loadOffline(server) {
  server.mode = "offline";
  const { queryClient, photos } = await startServices(server, { signIn: false });
  return new File(await queryClient.fetchQuery(photos.query(url))).bytes();
}

function cacheAsReleased(content) {
  const file = new File(Paths.cache, "photos", `${url.replace(/\W/g, "_")}.jpg`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(content));
}

const emptySystemCache = () => new Directory(Paths.cache).list().forEach((item) => item.delete());

test("a photo is downloaded once, and opens offline even after the system empties the cache", async () => {
  const { server, load } = await start();
  await load();
  emptySystemCache();
  expect(await loadOffline(server)).toEqual(new Uint8Array(fakeJpeg()));
});

test.each([
  ["is refused", () => refuse(500, "server_error")],
  ["is cut off", () => new Response(fakeJpeg().slice(0, 10))],
  ["is a network's sign-in page", () => new Response("<html>")],
  ["hangs", () => new Promise(() => undefined)],
])("a download that %s saves nothing, and the next one works", async (_, answer) => {
  const { server, load } = await start();
  const working = server.routes[DOWNLOAD];
  server.routes[DOWNLOAD] = answer;
  await Promise.all([expect(load()).rejects.toThrow(), jest.advanceTimersByTimeAsync(16_000)]);
  expect(await photoFiles.find(url)).toBeUndefined();

  server.routes[DOWNLOAD] = working;
  expect(await new File(await load()).bytes()).toEqual(new Uint8Array(fakeJpeg()));
});

test("a disk that fills up midway fails no check, and leaves no half photo to show", async () => {
  const { photos, load } = await start();
  const photo = fakePhoto();
  const { write } = File.prototype;
  jest.spyOn(console, "warn").mockImplementation();
  jest.spyOn(File.prototype, "write").mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 10));
    throw new Error("No space left on device");
  });
  await photos.keep(url, photo);
  expect(await new File(await load()).bytes()).toEqual(new Uint8Array(fakeJpeg()));
});

test("a photo that release 0.1.0 cached opens offline, and is out of the system's reach from then on", async () => {
  const { server } = await start();
  cacheAsReleased(fakeJpeg("old"));
  expect(await loadOffline(server)).toEqual(new Uint8Array(fakeJpeg("old")));
  emptySystemCache();
  expect(await photoFiles.find(url)).toBeDefined();
});

test("half a photo that release 0.1.0 cached is fetched again", async () => {
  const { load } = await start();
  cacheAsReleased(fakeJpeg().slice(0, 10));
  expect(await new File(await load()).bytes()).toEqual(new Uint8Array(fakeJpeg()));
});

test("drafts that an earlier run left are deleted", async () => {
  const left = [...(await launchImageLibraryAsync()).assets, await preparePhoto(fakePhoto())];
  await photoFiles.clearDrafts();
  expect(left.map(({ uri }) => new File(uri).exists)).toEqual([false, false]);
});

test("the oldest photos go when the folder is full", async () => {
  await photoFiles.clear();
  const urls = ["/media/a", "/media/b", "/media/c", "/media/d"];
  for (const each of urls) await photoFiles.save(each, fakeJpeg("x".repeat(400)));
  const kept = await Promise.all(urls.map(async (each) => (await photoFiles.find(each)) !== undefined));
  expect(kept).toEqual([false, false, true, true]);
});
