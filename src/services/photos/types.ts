export type ImageFile = { uri: string; width: number; height: number };

/** An upright photo on this device, downscaled and free of metadata: ready to upload. */
export type LocalPhoto = ImageFile & {
  /** A hash of the content, which is the same when one photo is picked twice. */
  digest: string;
};

export const PHOTO_CACHE_BYTES = 150 * 1024 * 1024;
export const PHOTO_QUALITY = 0.9;

/** The device's copies of photos, each under its path on the server. The oldest go once they pass the budget. */
export type PhotoFiles = {
  /** A URI to show, or undefined when the photo is not here. */
  find(url: string): Promise<string | undefined>;
  save(url: string, content: ArrayBuffer): Promise<string>;
  /** Deletes every saved photo but these. */
  keepOnly(urls: string[]): Promise<void>;
  clear(): Promise<void>;
  /** Deletes the photos that an earlier run was still working on. Call it before any is taken. */
  clearDrafts(): Promise<void>;
  /** Opens a local URI in the form that this platform's `fetch` can upload. */
  open(uri: string): Promise<Blob>;
  readStart(uri: string, length: number): Promise<Uint8Array>;
  digest(uri: string): Promise<string>;
  /** Deletes what a local URI points to. */
  discard(uri: string): void;
};
