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
