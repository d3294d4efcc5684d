import type { Details, Extra, Family, Guesses, MainPart, Style } from "@outfit-rating/contract";
import type { DressCode, Flaw, Observation, Place } from "../observation";
import type { Shade } from "./shades";

export type OutfitPiece = {
  /** A main part's name, or the type that an extra was first given. */
  id: string;
  /** What may be said, without hedging. */
  details: Details;
  /** The wider word, which stands in when `details` has no type. */
  family: Family;
  /** Stands in when `details` has no color. */
  shade: Shade | null;
  /** The API's coarser word for the type. Null when that is doubtful too. */
  kind: string | null;
  /** The best guess at every field, for the wardrobe model. Never put into words. */
  likely: Details;
  /** The details that are all but certain. Null when the piece itself is not. */
  certain: Details | null;
  /** It surely has no pattern. */
  plain: boolean;
  guesses: Guesses;
  place: Place | null;
};

/** What the stylist is prepared to say of a photo. Nothing downstream weighs doubt again. */
export type Outfit = Pick<Observation, "framing" | "marks" | "change" | "headBox" | "otherHeads"> & {
  pieces: OutfitPiece[];
  /** Too doubtful to list, yet too likely to suggest adding or to call missing. */
  maybeWorn: (MainPart | Extra)[];
  style: Style;
  /** The piece that makes the look. */
  heroId: string | null;
  dressCode: DressCode | null;
  flaw: Flaw | null;
};
