import type { Piece } from "@outfit-rating/contract";

export const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Such as "Navy blazer, white tee". A small piece may have been seen without being located. */
export const highlightCaption = (pieces: Piece[]): string =>
  capitalized(pieces.map(({ name, box }) => (box ? name : `${name} (not marked)`)).join(", "));
