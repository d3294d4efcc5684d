import { SWATCHES, type Correction, type Details, type Piece } from "@outfit-rating/contract";

/** A named color is shown as itself, whatever the light did to it. */
export const swatchOf = ({ details, hex }: Piece): string | null => (details?.color ? SWATCHES[details.color] : hex);

/** The piece that a change asks the user to put on, or nothing if it only rearranges or removes what is worn. */
export function suggestedPiece({ pieceId, details }: Correction, pieces: Piece[]): Details | undefined {
  if (!details?.type && !details?.color) return undefined;
  const worn = pieces.find(({ id }) => id === pieceId)?.details;
  const part = details.part ?? worn?.part;
  return part && { part, type: details.type ?? worn?.type, color: details.color ?? worn?.color };
}
