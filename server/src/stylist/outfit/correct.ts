import {
  familyOf,
  FIELDS,
  kindOf,
  takes,
  type Correction,
  type DetailChanges,
  type Details,
  type Extra,
  type MainPart,
} from "@outfit-rating/contract";
import type { Outfit, OutfitPiece } from "./outfit";

/** A correction that makes no sense for this outfit, with a message for whoever sent it. */
export class BadCorrection extends Error {}

export const idFor = ({ part, type }: Details): MainPart | Extra => (part === "extra" ? (type as Extra) : part);

/** Earlier fields stay, but for those that the new type cannot have. */
function merge(details: Details, changes: DetailChanges): Details {
  const given = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
  const wanted: DetailChanges = { ...details, ...given };
  return FIELDS.reduce<Details>(
    (kept, field) => (wanted[field] && takes(kept, field, wanted[field]) ? { ...kept, [field]: wanted[field] } : kept),
    { part: wanted.part! },
  );
}

function changePiece(piece: OutfitPiece, changes: DetailChanges): OutfitPiece {
  const [details, likely] = [merge(piece.details, changes), merge(piece.likely, changes)];
  const refused = FIELDS.find((field) => changes[field] && details[field] !== changes[field]);
  if (refused) throw new BadCorrection(`"${changes[refused]}" is not a ${refused} that this piece can have.`);
  if (details.part === "extra" && !details.type) throw new BadCorrection("An extra needs a type.");
  const isSameThing = changes.type === undefined && details.part === piece.details.part;
  return {
    ...piece,
    details,
    likely,
    // Whoever corrects a piece has read the rest of it.
    certain: details,
    family: isSameThing ? piece.family : familyOf(details),
    kind: isSameThing && !details.type ? piece.kind : kindOf(details),
    shade: changes.color === undefined && likely.color ? piece.shade : null,
    plain: changes.pattern === undefined ? piece.plain : changes.pattern === null,
  };
}

function newPiece(changes: DetailChanges | null, pieces: OutfitPiece[]): OutfitPiece {
  if (!changes?.part) throw new BadCorrection("Give the pieceId to change, or the part to add.");
  const details = { part: changes.part };
  const piece = changePiece(
    {
      id: "",
      details,
      likely: details,
      certain: details,
      family: familyOf(details),
      kind: null,
      shade: null,
      plain: true,
      guesses: {},
      place: null,
    },
    changes,
  );
  // A piece keeps its id when it is corrected into something else, so the usual one may be taken.
  let id: string = idFor(piece.details);
  while (pieces.some((other) => other.id === id)) id += "+";
  return { ...piece, id };
}

function correctPieces(pieces: OutfitPiece[], { pieceId, details }: Correction): OutfitPiece[] {
  if (pieceId === undefined) return [...pieces, newPiece(details, pieces)];
  if (!pieces.some(({ id }) => id === pieceId)) throw new BadCorrection(`This outfit has no piece "${pieceId}".`);
  return pieces.flatMap((piece) => (piece.id !== pieceId ? piece : details ? changePiece(piece, details) : []));
}

function correctOnce(outfit: Outfit, correction: Correction): Outfit {
  const pieces = correctPieces(outfit.pieces, correction);
  const places = pieces.map(({ details }) => idFor(details));
  const twice = places.find((place, index) => places.indexOf(place) !== index);
  if (twice) throw new BadCorrection(`This outfit already has a "${twice}". Change that piece instead.`);
  return {
    ...outfit,
    pieces,
    maybeWorn: outfit.maybeWorn.filter((place) => !places.includes(place)),
    heroId: pieces.find(({ id }) => id === outfit.heroId)?.id ?? null,
  };
}

/** Changes the description alone, in order. The marks stay the photo's. Throws a `BadCorrection`. */
export const correct = (outfit: Outfit, corrections: readonly Correction[]): Outfit =>
  corrections.reduce(correctOnce, outfit);
