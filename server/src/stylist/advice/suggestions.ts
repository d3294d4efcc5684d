import type { Correction, FeedbackItem, MainPart, Voice } from "@outfit-rating/contract";
import { sameColor } from "../wardrobe/colors";
import { has, isGarment } from "../wardrobe/traits";
import { isOffLimits, mainPieces, othersThan, type Worn } from "./clothes";
import { withChanges, type Look } from "./look";
import { effortOf, standIn, type Fix } from "./remedies";
import type { Remedy } from "./rules/rule";
import { TOUCHES, type Touch } from "./rules/touches";
import type { Line, Said } from "./words/line";
import { say } from "./words/say";
import { virtueOf } from "./words/virtues";

export type Suggestion = Said & Pick<FeedbackItem, "effort" | "change" | "gain">;

const SWAP: Record<Voice, string[]> = {
  supportive: ["try {item.any} in place of {a}", "trade {a} for {item.any}"],
  balanced: ["swap {a} for {item.any}", "change {a} for {item.any}"],
  brutal: ["lose {a} and wear {item.any}", "ditch {a} for {item.any}"],
};

const HOW: Record<Exclude<Remedy, "swap">, string[]> = {
  remove: ["leave {a} at home"],
  cover: ["put {item.any} over {a}"],
  plain: ["swap {a} for {item.any} in a plain, matte finish"],
  recolor: ["swap {a} for {item.any}"],
  lengthen: ["wear a longer {a.noun}, {hem}"],
  shorten: ["wear a {a.noun} that stops at mid-calf"],
  tuck: ["tuck {a} in"],
  hem: ["turn the hems of {a} under, so that they just meet the shoe"],
  trim: ["wear {a.short} in a closer cut, or a size down"],
  bowtie: ["swap {a} for a black bow tie"],
};

const OPTIONAL: Record<Voice, string> = {
  supportive: "Only for fun:",
  balanced: "One optional touch:",
  brutal: "To show off:",
};

/** What the new piece does: it answers something that is worn, or has a virtue of its own. */
export function reasonFor({ item, after }: Fix): Line[] {
  if (!item) return [];
  const b = othersThan(after.pieces, item).find(
    (other) => sameColor(item, other) && !(isGarment(item) && isGarment(other)),
  );
  const virtue = virtueOf(item);
  const reasons = [virtue ?? [], b && item.color !== "black" ? "[picks] up {b.short}" : []].flat();
  return reasons.length > 0 ? [{ words: [`[it] ${reasons.join(", and ")}.`], cast: { a: item, b } }] : [];
}

/** A gain is never invented: what the wardrobe model cannot value is words alone. */
const valued = (change: Correction | undefined, gain: number): Pick<Suggestion, "change" | "gain"> =>
  gain > 0 ? { change, gain } : {};

function waysTo(remedy: Remedy, a: Worn, voice: Voice): string[] {
  if (remedy === "swap") return a.type === "barefoot" ? ["put on {item.any}"] : SWAP[voice];
  const isForTheWay = a.part === "outer" || has(a, "type", "sunglasses", "gloves");
  return remedy === "remove" && isForTheWay ? ["take {a} off when you arrive"] : HOW[remedy];
}

/** `opening` leads into the sentence. */
export function suggest(look: Look, a: Worn, fix: Fix, voice: Voice, opening = ""): Suggestion {
  const { remedy, change, gain, item } = fix;
  const ways = waysTo(remedy, a, voice);
  const hem = item?.length === "maxi" ? "down to the ankle" : "one that passes the knee";
  const line = { words: ways.map((way) => `${opening}${way}.`), cast: { a, item, hem } };
  const reason = remedy === "swap" || remedy === "cover" ? reasonFor(fix) : [];
  return { ...say(look, line, ...reason), pieceIds: [a.id], effort: effortOf(remedy), ...valued(change, gain) };
}

export const suggestOptionally = (look: Look, a: Worn, fix: Fix, voice: Voice): Suggestion =>
  suggest(look, a, fix, voice, `${OPTIONAL[voice]} `);

/** When the wearer owns none of the fixes. */
export const makeDo = (look: Look, a: Worn): Suggestion => ({
  ...say(look, {
    words: ["Look for whatever you own that is closer to {event} than {a}, or keep [them] for today."],
    cast: { a },
  }),
  effort: "swap",
});

/** The least gain for which a piece that is not plainly wrong is worth changing. */
export const WORTH_A_SWAP = 2;
const ALL_TOUCHES: Touch[] = Object.values(TOUCHES);

/** One touch that costs no points.  */
export function optionalTouch(look: Look, voice: Voice, isDeclined: (change: Correction) => boolean): Suggestion {
  const opening = { words: [OPTIONAL[voice]], cast: {} };
  for (const touch of ALL_TOUCHES) {
    for (const a of look.pieces) {
      const found = touch.find(a, look);
      if (!found) continue;
      const change = touch.change?.(a, look);
      const gain = change ? withChanges(look, [change]).total - look.total : 0;
      if (gain < 0 || (change && isDeclined(change))) continue;
      const said = say(look, opening, { words: touch.words, cast: { ...(found === true ? {} : found), a } });
      return { ...said, effort: touch.effort, ...valued(change, gain) };
    }
  }
  const upgrade = (["shoes", "bag"] as const)
    .flatMap((part) =>
      look[part] && look[part] !== look.hero && !look[part].pattern && !isOffLimits(look[part], look)
        ? (standIn(look, part, look[part]) ?? [])
        : [],
    )
    .find(({ change, gain }) => gain >= WORTH_A_SWAP && !isDeclined(change));
  if (upgrade) return suggestOptionally(look, look[upgrade.item!.part as MainPart]!, upgrade, voice);
  const a = look.pieces.length > 0 ? mainPieces(look) : "the outfit";
  return { ...say(look, { words: ["Add nothing: {a} [is] enough as [it] [is]."], cast: { a } }), effort: "now" };
}
