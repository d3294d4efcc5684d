export type PhotoFormat = "jpeg" | "heic" | "other";

/** How much of a file's start `formatOf` needs. */
export const SIGNATURE_BYTES = 12;

/** Goes by the content, since a photo is often just renamed to .jpg. */
export function formatOf(start: Uint8Array): PhotoFormat {
  if (start[0] === 0xff && start[1] === 0xd8) return "jpeg";
  return /^ftyp(hei[cxms]|hev[cx]|m[is]f1)/.test(String.fromCharCode(...start.subarray(4))) ? "heic" : "other";
}

/** The JPEGs that the server and the app write end in this marker, so one without it was cut off. */
export const endsAsJpeg = (bytes: Uint8Array): boolean => bytes.at(-2) === 0xff && bytes.at(-1) === 0xd9;
