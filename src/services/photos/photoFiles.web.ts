import { clear, createStore, delMany, entries, get, keys, set } from "idb-keyval";
import { v5 as hashToUuid } from "uuid";
import { pastBudget } from "../store/budget";
import { PHOTO_CACHE_BYTES, type PhotoFiles } from "./types";

type SavedPhoto = { blob: Blob; savedAt: number };

const database = createStore("outfit-rating", "photos");
const objectUrls = new Map<string, string>();

function show(url: string, blob: Blob): string {
  const uri = objectUrls.get(url) ?? URL.createObjectURL(blob);
  objectUrls.set(url, uri);
  return uri;
}

function release(url: string): void {
  URL.revokeObjectURL(objectUrls.get(url) ?? "");
  objectUrls.delete(url);
}

async function trim(): Promise<void> {
  const saved = await entries<string, SavedPhoto>(database);
  saved.sort(([, a], [, b]) => b.savedAt - a.savedAt);
  const dropped = pastBudget(saved, ([, { blob }]) => blob.size, PHOTO_CACHE_BYTES).map(([url]) => url);
  await delMany(dropped, database);
}

const open = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

const readBytes = async (uri: string, length?: number): Promise<Uint8Array> =>
  new Uint8Array(await (await open(uri)).slice(0, length).arrayBuffer());

// A private window or a full disk may refuse IndexedDB. Photos then still show, and are fetched again next time.
const warn = (error: unknown): void => console.warn("The photo cache failed", error);
let trimming: Promise<unknown> | undefined;

export const photoFiles: PhotoFiles = {
  async find(url) {
    const saved = await get<SavedPhoto>(url, database).catch(warn);
    return saved ? show(url, saved.blob) : undefined;
  },
  async save(url, content) {
    const blob = new Blob([content], { type: "image/jpeg" });
    await set(url, { blob, savedAt: Date.now() } satisfies SavedPhoto, database).catch(warn);
    trimming ??= trim()
      .catch(warn)
      .finally(() => (trimming = undefined));
    return show(url, blob);
  },
  async keepOnly(urls) {
    const kept = new Set(urls);
    [...objectUrls.keys()].filter((url) => !kept.has(url)).forEach(release);
    await delMany(
      (await keys<string>(database)).filter((url) => !kept.has(url)),
      database,
    );
  },
  async clear() {
    [...objectUrls.keys()].forEach(release);
    await clear(database);
  },
  // A page's drafts end with the page.
  clearDrafts: async () => undefined,
  open,
  readStart: readBytes,
  // `crypto.subtle` is missing over plain HTTP.
  digest: async (uri) => hashToUuid(await readBytes(uri), hashToUuid.URL),
  discard: (uri) => URL.revokeObjectURL(uri),
};
