// Premium's deeper notes: the outline, and other pieces to try.
import { SWATCHES, type Correction, type Details, type FeedbackItem, type MainPart } from "@outfit-rating/contract";
import { has, isRoomy, isSlim } from "../wardrobe/traits";
import { isOffLimits, isTraditional, lacks, type Worn } from "./clothes";
import { isFor, type Look } from "./look";
import { standIn } from "./remedies";
import { reasonFor } from "./suggestions";
import type { Line, Said } from "./words/line";
import { say } from "./words/say";

export type Insight = Said & Pick<FeedbackItem, "topic" | "hex">;

const MOST_ALTERNATIVES = 3;
/** An alternative is for variety, so it need not score higher. */
const TOLERABLE_LOSS = 1;

const flares = (piece: Worn | undefined): boolean =>
  isRoomy(piece) || has(piece, "shape", "aline", "pleated", "flare", "flared");

function outlineOf(look: Look): Line | undefined {
  const [a, b] = [look.outer ?? look.upper, look.lower];
  if (!a || !b) return undefined;
  const shape = (words: string): Line => ({ words: [words], cast: { a, b } });
  if (isTraditional(look)) return shape("The outline of {b} comes from its drape rather than from seams.");
  if (a === b && flares(a))
    return shape(
      "{a} makes an A: narrow at the top and wide at the hem. A short jacket keeps that shape, and a long one hides it.",
    );
  if (a === b) return shape("{a} makes one block. A belt or a cropped layer would divide it into thirds.");
  if (isRoomy(a) && flares(b))
    return shape(
      "{a} and {b} both carry volume, so the outline is soft and wide. Narrowing either one makes the other the feature.",
    );
  if (isRoomy(a) && isSlim(b)) return shape("The outline is a V: the volume is in {a}, and it narrows through {b}.");
  if (isRoomy(a)) return shape("The volume is in {a}, so the outline is cleanest with something slim below it.");
  if (flares(b))
    return shape("The volume is in {b}, which makes an A. That outline works best with the waist in view.");
  if (isSlim(b)) return shape("{b} [b:keeps] the lower half narrow, which leaves room for a bigger layer than {a}.");
  return shape("{a} and {b} make two blocks, with no strong volume in either to lead the outline.");
}

function lengthsOf({ outer, top, bottom }: Look): Line | undefined {
  const split = (a: Worn, words: string): Line | undefined => bottom && { words: [words], cast: { a, b: bottom } };
  if (has(outer, "length", "knee", "long"))
    return split(
      outer!,
      "{a} covers about two thirds of the outfit, so the hem of {b.short} and the shoes get the attention.",
    );
  if (has(top, "hem", "tucked", "cropped"))
    return split(
      top!,
      "{a} ends at the waist, which gives {b.short} about two thirds of the height: the easiest proportion to wear.",
    );
  if (has(top, "hem", "untucked"))
    return split(
      top!,
      "{a} ends below the waistband of {b.short}, which divides the outfit nearer to halves than thirds.",
    );
  return undefined;
}

/** Parts worth varying: not the hero, and not what is absent unless it is a layer or a bag. */
function partsToVary(look: Look): MainPart[] {
  const takesLayer = !isFor(look, "formal") && !isTraditional(look);
  return (["outer", "shoes", "top", "bottom", "bag"] as const).filter((part) => {
    const worn = look[part];
    if (worn) return worn !== look.hero && !isOffLimits(worn, look);
    return lacks(look, part) && (part === "bag" || (part === "outer" && takesLayer));
  });
}

/** Pieces that no suggestion has named, each in a color that the part does not have and the others have not taken. */
function alternatives(look: Look, suggested: (Correction | undefined)[]): Insight[] {
  const taken = suggested.map((change) => change?.details?.color);
  const found: Insight[] = [];
  for (const part of partsToVary(look)) {
    if (found.length === MOST_ALTERNATIVES) break;
    const a = look[part];
    const isFresh = ({ type, color }: Details): boolean =>
      ![...taken, a?.color].includes(color) && !suggested.some((change) => change?.details?.type === type);
    const fix = standIn(look, part, a, isFresh);
    if (!fix || (fix.gain < -TOLERABLE_LOSS && found.length > 0)) continue;
    const color = fix.item!.color!;
    const words = [a ? "Another time, try {item.any} in place of {a.short}." : "Another time, add {item.any}."];
    const { text } = say(look, { words, cast: { a, item: fix.item } }, ...reasonFor(fix));
    taken.push(color);
    found.push({ text, pieceIds: a ? [a.id] : [], topic: "alternative", hex: SWATCHES[color] });
  }
  return found;
}

export function insightsFor(look: Look, suggested: (Correction | undefined)[]): Insight[] {
  const notes = [outlineOf(look), lengthsOf(look)].filter((note) => note !== undefined);
  return [
    ...notes.map((note): Insight => ({ ...say(look, note), topic: "silhouette" })),
    ...alternatives(look, suggested),
  ];
}
