// Premium's deeper notes: the outline, and other pieces to try.
import { SWATCHES, type Correction, type FeedbackItem, type MainPart } from "@outfit-rating/contract";
import { has, isA, isRoomy, isSlim } from "../wardrobe/traits";
import { isOffLimits, lacks, type Worn } from "./clothes";
import { isFor, type Look } from "./look";
import { standIns } from "./remedies";
import { reasonFor } from "./suggestions";
import type { Line, Said } from "./words/line";
import { say } from "./words/say";

export type Insight = Said & Pick<FeedbackItem, "topic" | "hex">;

const MOST_ALTERNATIVES = 3;

const flares = (piece: Worn | undefined): boolean =>
  isRoomy(piece) || has(piece, "shape", "aline", "pleated", "flare", "flared");

function outlineOf({ outer, upper, lower }: Look): Line | undefined {
  const [a, b] = [outer ?? upper, lower];
  if (!a || !b) return undefined;
  const shape = (words: string): Line => ({ words: [words], cast: { a, b } });
  if (a === b && flares(a))
    return shape(
      "{a} makes an A: narrow at the top and wide at the hem. A short jacket keeps that shape, and a long one hides it.",
    );
  if (a === b) return shape("{a} makes one column. A belt or a cropped layer would divide it into thirds.");
  if (isRoomy(a) && flares(b))
    return shape(
      "{a} and {b} both carry volume, so the outline is soft and wide. Narrowing either one makes the other the feature.",
    );
  if (isRoomy(a)) return shape("The outline is a V: the volume is in {a}, and it narrows through {b}.");
  if (flares(b))
    return shape(
      "The outline is an A: {a} [stays] close, and the volume is in {b}. It works best with the waist in view.",
    );
  if (isSlim(a) || isSlim(b))
    return shape("{a} and {b} make a narrow outline, which leaves room for one oversized layer.");
  return shape("{a} and {b} make a straight outline, about as wide at the hem as at the shoulder.");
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

/** Pieces that no suggestion has named, and that would score no worse. */
function alternatives(look: Look, suggested: (Correction | undefined)[]): Insight[] {
  const addsLayer = lacks(look, "outer") && !isFor(look, "formal") && !isA(look.onePiece, "outfit");
  const parts: MainPart[] = ["outer", "shoes", "top", "bottom", "bag"];
  return parts
    .flatMap((part) => {
      const a = look[part];
      if (
        a
          ? isOffLimits(a, look) || a === look.hero
          : !(part === "outer" ? addsLayer : part === "bag" && lacks(look, part))
      )
        return [];
      const fix = standIns(look, part, a).find(
        ({ item }) => !suggested.some((change) => change?.details?.type === item!.type),
      );
      return fix ? { a, fix } : [];
    })
    .sort((x, y) => y.fix.gain - x.fix.gain)
    .filter(({ fix }, index) => fix.gain >= 0 || index === 0)
    .slice(0, MOST_ALTERNATIVES)
    .map(({ a, fix }) => {
      const words = [a ? "Another time, try {item.any} in place of {a.short}." : "Another time, add {item.any}."];
      const { text } = say(look, { words, cast: { a, item: fix.item } }, ...reasonFor(fix));
      return { text, pieceIds: a ? [a.id] : [], topic: "alternative", hex: SWATCHES[fix.item!.color!] };
    });
}

export function insightsFor(look: Look, suggested: (Correction | undefined)[]): Insight[] {
  const notes = [outlineOf(look), lengthsOf(look)].filter((note) => note !== undefined);
  return [
    ...notes.map((note): Insight => ({ ...say(look, note), topic: "silhouette" })),
    ...alternatives(look, suggested),
  ];
}
