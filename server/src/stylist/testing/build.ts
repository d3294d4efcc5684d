import {
  EXTRAS,
  FIELDS,
  MAIN_PARTS,
  OCCASIONS,
  SWATCHES,
  type Box,
  type Details,
  type Part,
} from "@outfit-rating/contract";
import type { Marks, Observation, Place, Sighting } from "../observation";

const PLACES: Record<Part, { share: number; box: Box }> = {
  outer: { share: 0.35, box: [0.3, 0.19, 0.4, 0.33] },
  top: { share: 0.2, box: [0.42, 0.2, 0.16, 0.2] },
  onePiece: { share: 0.8, box: [0.28, 0.2, 0.44, 0.66] },
  bottom: { share: 0.35, box: [0.36, 0.48, 0.28, 0.4] },
  shoes: { share: 0.05, box: [0.36, 0.88, 0.28, 0.08] },
  bag: { share: 0.04, box: [0.66, 0.46, 0.14, 0.14] },
  extra: { share: 0.02, box: [0.4, 0.12, 0.2, 0.08] },
};

const SURE = 0.97;

export type SeenPiece = Details & { place?: Partial<Place> | null };

function sightingOf(piece: SeenPiece | undefined): Sighting {
  if (!piece) return { worn: 0.01, fields: {}, place: null };
  const { share, box } = { ...PLACES[piece.part], ...piece.place };
  const anchor: Place["anchor"] = [box[0] + box[2] / 2, box[1] + box[3] / 2];
  return {
    worn: SURE,
    fields: Object.fromEntries(FIELDS.flatMap((field) => (piece[field] ? [[field, { [piece[field]]: SURE }]] : []))),
    place:
      piece.place === null
        ? null
        : { share, box, anchor, hex: piece.color ? SWATCHES[piece.color] : null, ...piece.place },
  };
}

const byName = <Name extends string, Value>(
  names: readonly Name[],
  valueOf: (name: Name) => Value,
): Record<Name, Value> => Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<Name, Value>;

export type ObservationOverrides = Partial<Omit<Observation, "marks" | "change" | "parts" | "extras">> & {
  pieces?: SeenPiece[];
  marks?: Partial<Omit<Marks, "suits">> & { suits?: Partial<Marks["suits"]> };
  change?: Partial<Observation["change"]>;
};

const EVERYDAY_PIECES: SeenPiece[] = [
  { part: "top", type: "tee", color: "white", sleeves: "shortsleeve", neck: "crew", hem: "untucked" },
  { part: "bottom", type: "jeans", color: "blue", fabric: "denim", shape: "straight", length: "toshoe" },
  { part: "shoes", type: "sneakers", color: "white" },
];

/** An outfit seen in full, and surely. With no overrides, an ordinary casual one. */
export function buildObservation({
  pieces = EVERYDAY_PIECES,
  marks,
  change,
  ...overrides
}: ObservationOverrides = {}): Observation {
  return {
    version: 2,
    models: "sample",
    framing: "full",
    parts: byName(MAIN_PARTS, (part) => sightingOf(pieces.find((piece) => piece.part === part))),
    extras: byName(EXTRAS, (type) => sightingOf(pieces.find((piece) => piece.type === type))),
    style: { basic: SURE },
    hero: {},
    dressCode: { casual: SURE },
    flaw: {},
    headBox: [0.42, 0.04, 0.16, 0.14],
    otherHeads: [],
    ...overrides,
    change: byName(OCCASIONS, (occasion) => change?.[occasion] ?? {}),
    marks: {
      fit: 62,
      color: 64,
      accessories: 55,
      ...marks,
      suits: { everyday: 84, date: 52, work: 38, travel: 82, party: 40, formal: 8, ...marks?.suits },
    },
  };
}
