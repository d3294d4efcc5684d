/** An upright JPEG on this device, downscaled and free of metadata: ready to upload. */
export type LocalPhoto = { uri: string; width: number; height: number };

export const PHOTO_CACHE_BYTES = 150 * 1024 * 1024;
export const JPEG_QUALITY = 0.9;

/** The device's copies of photos, each under its path on the server. The oldest go once they pass the budget. */
export type PhotoFiles = {
  /** A URI to show, or undefined when the photo is not here. */
  find(url: string): Promise<string | undefined>;
  save(url: string, content: ArrayBuffer): Promise<string>;
  remove(url: string): Promise<void>;
  clear(): Promise<void>;
  /** Opens a local URI in the form that this platform's `fetch` can upload. */
  open(uri: string): Promise<Blob>;
  /** Deletes what a local URI points to. */
  discard(uri: string): void;
};
