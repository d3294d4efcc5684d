import type { Garment } from "../look/garment";
import type { Cast, Line } from "../words/line";
import type { PhraseId } from "../words/phrasebook";

export type Fix = Line & {
  /** `now` needs no other clothes. */
  effort: "now" | "swap";
  /** The garments that would no longer be worn. */
  removes: Garment[];
};

export const rightNow = (id: PhraseId, cast: Cast, removes: Garment[] = []): Fix => ({
  id,
  cast,
  effort: "now",
  removes,
});

export const fromCloset = (id: PhraseId, cast: Cast, removes: Garment[] = []): Fix => ({
  id,
  cast,
  effort: "swap",
  removes,
});
