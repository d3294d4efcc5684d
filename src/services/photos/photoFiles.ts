import { Directory, File, Paths } from "expo-file-system";
import { pastBudget } from "../store/budget";
import { PHOTO_CACHE_BYTES, type PhotoFiles } from "./types";

// The cache folder stays out of cloud backups. Its path changes when the app updates, so no URI is ever stored.
const folder = (): Directory => new Directory(Paths.cache, "photos");
const fileFor = (url: string): File => new File(folder(), `${url.replace(/\W/g, "_")}.jpg`);

/** Where expo-image-manipulator leaves prepared photos. */
const draftsFolder = (): Directory => new Directory(Paths.cache, "ImageManipulator");

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

/** Returns the bytes that are left. */
function trim(): number {
  const files = [folder(), draftsFolder()]
    .flatMap((directory) => (directory.exists ? directory.list() : []))
    .filter((item) => item instanceof File)
    .map((file) => ({ file, bytes: file.size, savedAt: file.lastModified ?? 0 }))
    .sort((a, b) => b.savedAt - a.savedAt);
  const dropped = pastBudget(files, ({ bytes }) => bytes, PHOTO_CACHE_BYTES * 0.9);
  dropped.forEach(({ file }) => file.delete());
  return files.slice(0, files.length - dropped.length).reduce((sum, { bytes }) => sum + bytes, 0);
}

// Listing blocks the JavaScript thread, so it happens on the first save and then only when the cache is full.
let bytesUsed = Infinity;

export const photoFiles: PhotoFiles = {
  async find(url) {
    const file = fileFor(url);
    return file.exists && file.size > 0 ? file.uri : undefined;
  },
  async save(url, content) {
    const file = fileFor(url);
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    bytesUsed += content.byteLength;
    if (bytesUsed > PHOTO_CACHE_BYTES) bytesUsed = trim();
    return file.uri;
  },
  remove: async (url) => deleteIfPresent(fileFor(url)),
  clear: async () => [folder(), draftsFolder()].forEach(deleteIfPresent),
  open: async (uri) => new File(uri),
  discard(uri) {
    // Anything outside the app's cache is the user's own file.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
};
