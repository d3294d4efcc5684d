import type { Category, Color, Occasion, PieceType, Style } from "@outfit-rating/contract";
import trained from "../../../models/wardrobe.json";
import type { ChangeTarget } from "../observation";
import type { Terms } from "./terms";

type Weights = Record<string, number>;
type Shares<Name extends string> = Partial<Record<Name, number>>;

/** As training/train_wardrobe.py writes it. */
type Wardrobe = {
  /** What each term adds to the log-odds of a score out of 100. */
  marks: Record<Exclude<Category, "occasion"> | Occasion, Weights>;
  /** What each term adds to the log-odds of changing that part, against changing nothing. */
  change: Record<Occasion, Record<ChangeTarget, Weights>>;
  /** Each type's share of its part, in well-marked outfits. */
  rails: Record<Occasion, Record<Style, Shares<PieceType>>>;
  colors: Record<Occasion, Partial<Record<PieceType, Shares<Color>>>>;
};

const WARDROBE: Wardrobe = trained;

function sum(weights: Weights, terms: string[]): number {
  let total = 0;
  for (const term of terms) total += weights[term] ?? 0;
  return total;
}

/** A top mark is hard to raise but easy to spoil, so it falls as fast as this one would. */
const FALLS_FROM = 80;

/** The photo's mark, moved by what differs between the outfit as seen and as changed. It levels off at both ends. */
export function shiftMark(mark: number, category: Category, occasion: Occasion, seen: Terms, changed: Terms): number {
  const weights = WARDROBE.marks[category === "occasion" ? occasion : category];
  const shift = sum(weights, changed[category]) - sum(weights, seen[category]);
  const from = shift < 0 ? Math.min(mark, FALLS_FROM) : mark;
  const raised = from * Math.exp(shift);
  return mark + (100 * raised) / (raised + 100 - from) - from;
}

export function logOddsOfChange(terms: Terms, occasion: Occasion, target: ChangeTarget): number {
  const weights = WARDROBE.change[occasion][target];
  return (weights.always ?? 0) + sum(weights, terms.occasion);
}

export const railFor = (occasion: Occasion, style: Style): Shares<PieceType> => WARDROBE.rails[occasion][style];

export const colorsFor = (occasion: Occasion, type: PieceType): Shares<Color> => WARDROBE.colors[occasion][type] ?? {};
