import type { Category } from "@outfit-rating/contract";
import type { Fix } from "../fixes/fix";
import type { Look } from "../look/look";
import type { Cast } from "../words/line";
import type { FindingId } from "../words/phrasebook";

/** From this mark up, every category has a strength to name. */
export const SOUND_MARK = 58;
/** From this mark up, a category's comment is all praise. */
export const HIGH_MARK = 70;
/** From this total up, a review needs no weakness. */
export const EXCELLENT = 85;

/** Under this total, one strength is enough. */
export const POOR = 50;
/** Under this occasion mark, an outfit is wrong for the occasion. */
export const MISMATCH = 40;
/** A finding lighter than this could be said of many outfits, so it is listed only for want of a better. */
export const TELLING = 0.5;

type Falsy = false | undefined;

type Rule = {
  id: FindingId;
  /** Rules that make the same point share a topic, and a review takes one of them. */
  topic: string;
  /** How telling the point is: near 1 for plain evidence, 0.3 for what could be said of many outfits. */
  weight: number;
};

export type StrengthRule = Rule & {
  /** The lowest category mark at which it holds. SOUND_MARK when absent. */
  from?: number;
  find(look: Look): Cast | Falsy;
};

export type WeaknessRule = Rule & {
  /** It holds only under this category mark. */
  below: number;
  /** From this mark up it is a way to go further rather than a fault, and is said only when nothing is wrong. */
  mildFrom?: number;
  /** `fixes` are the possible answers, best first. */
  find(look: Look): { cast: Cast; fixes: (Fix | Falsy)[] } | Falsy;
};

export type Finding = Rule & { category: Category; cast: Cast };
export type Weakness = Finding & { mild: boolean; fixes: Fix[] };
