import type { Occasion } from "@outfit-rating/contract";
import type { DressCode } from "../../labels";
import type { Observation } from "../../observation";

export const EVENTS: Record<Occasion, string> = {
  everyday: "an ordinary day",
  date: "a date",
  work: "the office",
  travel: "a travel day",
  party: "a party",
  formal: "a formal event",
};

/** What each occasion asks for. Each comes before "than". */
export const WANTED: Record<Occasion, string> = {
  everyday: "something simpler and easier to wear",
  date: "something softer and more polished",
  work: "something plainer and more tailored",
  travel: "something softer and more practical",
  party: "something more festive",
  formal: "something more polished",
};

/** Each follows "reads as". */
export const DRESS_CODE_WORDS: Record<DressCode, string> = {
  "black-tie": "eveningwear",
  business: "business wear",
  "smart-casual": "smart casual",
  casual: "casual",
  party: "party wear",
  athletic: "sportswear",
  lounge: "loungewear",
  "cultural-formal": "occasion wear",
};

export const FRAMING_NOTES: Record<Observation["framing"], string | null> = {
  full: null,
  knee: "The photo stops short of the floor, so whatever is out of frame was not judged.",
  upper: "The photo shows only the top of the outfit, so the rest was not judged.",
};
