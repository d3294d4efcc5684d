import { FIELDS, PARTS, takes, type Details, type PieceType } from "@outfit-rating/contract";
import type { Observation } from "../observation";
import { buildObservation, type ObservationOverrides } from "./build";

function pieceFrom(text: string): Details {
  const words = text.trim().split(" ");
  const type = words.pop() as PieceType;
  const part = PARTS.find((each) => takes({ part: each }, "type", type));
  if (!part) throw new Error(`"${text}" does not end in a type.`);
  return words.reduce<Details>(
    (piece, word) => {
      const field = FIELDS.find((each) => takes(piece, each, word));
      if (!field) throw new Error(`"${word}" cannot be said of a ${type}.`);
      return { ...piece, [field]: word };
    },
    { part, type },
  );
}

/** An outfit from the vocabulary's own words, each piece ending in its type: "navy open blazer, white tucked tee". */
export const wearing = (pieces: string, overrides: ObservationOverrides = {}): Observation =>
  buildObservation({ ...overrides, pieces: pieces.split(",").map(pieceFrom) });
