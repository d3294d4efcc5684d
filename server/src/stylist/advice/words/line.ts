import type { Garment } from "../look/garment";
import type { PhraseId } from "./phrasebook";

/** What fills a phrase's placeholders: garments, which the line then points at, or plain words. */
export type Cast = Record<string, Garment | Garment[] | string>;

/** Something to say, before it has a voice. */
export type Line = {
  id: PhraseId;
  cast: Cast;
  /** Tells apart uses of one phrase in a review, so that each gets other words. */
  turn?: number;
};

export const garmentsIn = (cast: Cast): Garment[] =>
  Object.values(cast).flatMap((role) => (typeof role === "string" ? [] : role));

/** What a line is chiefly about: by convention, its role `a`. */
export const subjectOf = ({ a = [] }: Cast): Garment[] => garmentsIn({ a });
