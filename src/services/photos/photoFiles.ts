import { Directory, File, FileMode, Paths } from "expo-file-system";
import { pastBudget } from "../store/budget";
import { endsAsJpeg } from "./formats";
import { PHOTO_CACHE_BYTES, type PhotoFiles } from "./types";

/** Where Expo's modules leave the photos that they take, pick and redraw. */
const DRAFT_FOLDERS = ["Camera", "ImagePicker", "ImageManipulator"];

/** Not in the cache, which the system may empty. Its path changes when the app updates, so no URI is ever stored. */
function folder(): Directory {
  const current = new Directory(Paths.document, "photos");
  // Release 0.1.0 kept them in the cache.
  const former = new Directory(Paths.cache, "photos");
  if (!current.exists && former.exists) former.moveSync(Paths.document);
  return current;
}

const nameOf = (url: string): string => `${url.replace(/\W/g, "_")}.jpg`;

function savedFiles(): File[] {
  const saved = folder();
  return saved.exists ? saved.list().filter((item) => item instanceof File) : [];
}

function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

function readPart(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Returns the bytes that are left. */
function trim(): number {
  const files = savedFiles()
    .map((file) => ({ file, bytes: file.size, savedAt: file.lastModified ?? 0 }))
    .sort((a, b) => b.savedAt - a.savedAt);
  const dropped = pastBudget(files, ({ bytes }) => bytes, PHOTO_CACHE_BYTES * 0.9);
  dropped.forEach(({ file }) => file.delete());
  return files.slice(0, files.length - dropped.length).reduce((sum, { bytes }) => sum + bytes, 0);
}

const clearDrafts = async (): Promise<void> =>
  DRAFT_FOLDERS.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));

// Listing blocks the JavaScript thread, so it happens on the first save and then only when the folder is full.
let bytesUsed = Infinity;

export const photoFiles: PhotoFiles = {
  async find(url) {
    const file = new File(folder(), nameOf(url));
    // A full disk, a crash or an earlier release may have left part of one.
    return file.exists && file.size > 2 && endsAsJpeg(readPart(file, file.size - 2, 2)) ? file.uri : undefined;
  },
  async save(url, content) {
    const file = new File(folder(), nameOf(url));
    file.create({ intermediates: true, overwrite: true });
    file.write(new Uint8Array(content));
    bytesUsed += content.byteLength;
    if (bytesUsed > PHOTO_CACHE_BYTES) bytesUsed = trim();
    return file.uri;
  },
  async keepOnly(urls) {
    const kept = new Set(urls.map(nameOf));
    savedFiles().forEach((file) => kept.has(file.name) || file.delete());
  },
  async clear() {
    deleteIfPresent(folder());
    await clearDrafts();
  },
  clearDrafts,
  open: async (uri) => new File(uri),
  readStart: async (uri, length) => readPart(new File(uri), 0, length),
  digest: async (uri) => new File(uri).md5 ?? uri,
  discard(uri) {
    // Anything outside the app's cache is the user's own file.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },
};
