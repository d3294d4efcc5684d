export type RefusalCode =
  | "unreadable_file"
  | "empty_file"
  | "corrupt_image"
  | "unsupported_format"
  | "file_too_large"
  | "too_many_pixels"
  | "no_outfit"
  | "no_face"
  | "poor_light";

/** A photo that cannot be used, with a message for the person who sent it. Trying again would not help. */
export class PhotoRefusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
  ) {
    super(message);
  }
}

export const corruptImage = (): PhotoRefusal =>
  new PhotoRefusal("corrupt_image", "That file is damaged, cut short or not a photo. Choose another one.");

export const fileTooLarge = (mostBytes: number): PhotoRefusal =>
  new PhotoRefusal("file_too_large", `That file is over ${mostBytes / 2 ** 20} MB. Choose a smaller photo.`);

export const tooManyPixels = (mostPixels: number): PhotoRefusal =>
  new PhotoRefusal(
    "too_many_pixels",
    `That photo is over ${Math.floor(mostPixels / 1e6)} megapixels, the most for its kind of file. Choose a smaller one.`,
  );
