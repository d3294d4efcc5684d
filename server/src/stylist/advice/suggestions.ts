import type { Correction, FeedbackItem, Voice } from "@outfit-rating/contract";
import { has } from "../wardrobe/traits";
import { finishesOf, mainPieces, type Worn } from "./clothes";
import { withChanges, type Look } from "./look";
import { pairingOf } from "./pairing";
import { effortOf, type Fix } from "./remedies";
import { OCCASION_TOUCHES } from "./rules/occasionTouches";
import type { Remedy } from "./rules/rule";
import { TOUCHES, type Touch } from "./rules/touches";
import type { Said } from "./words/line";
import { say } from "./words/say";

export type Suggestion = Said & Pick<FeedbackItem, "effort" | "change" | "gain">;

const SWAP: Record<Voice, string[]> = {
  supportive: ["try {item.any} in place of {a}", "trade {a} for {item.any}"],
  balanced: ["swap {a} for {item.any}", "change {a} for {item.any}"],
  brutal: ["lose {a} and wear {item.any}", "ditch {a} for {item.any}"],
};

const HOW: Record<Exclude<Remedy, "swap">, string[]> = {
  remove: ["leave {a} at home"],
  cover: ["put {item.any} over {a}"],
  plain: ["swap {a} for {item.any} with no print or shine"],
  recolor: ["swap {a} for {item.any}"],
  lengthen: ["wear a longer {a.noun}, {hem}"],
  shorten: ["wear a {a.noun} that stops at mid-calf"],
  tuck: ["tuck {a} in"],
  hem: ["turn the hems of {a} under, so that they just meet the shoe"],
  sizeDown: ["wear {a} in a closer cut, or a size down"],
  unripped: ["swap {a} for {item.any} with no rips"],
  bowtie: ["swap {a} for a black bow tie"],
};

const OPTIONAL: Record<Voice, string> = {
  supportive: "Just an idea:",
  balanced: "One optional touch:",
  brutal: "Optional, since you asked:",
};

const MOST_NAMED = 3;
const FINISHED: Record<Voice, string> = {
  supportive: "No need to add anything: {b} already finish {a.colored} nicely.",
  balanced: "Add nothing: {b} already finish {a.colored}.",
  brutal: "Step away from the accessories. {b} are all that {a.colored} can take.",
};

const NOTHING: Record<Voice, string> = {
  supportive: "No need to add anything: let {a.colored} have the attention.",
  balanced: "Add nothing: anything more would take the attention from {a.colored}.",
  brutal: "Step away from the accessories. You would only upstage {a.colored}.",
};

/** A gain is never invented: what the wardrobe model cannot value is words alone. */
const valued = (change: Correction | undefined, gain: number): Pick<Suggestion, "change" | "gain"> =>
  gain > 0 ? { change, gain } : {};

function waysTo(remedy: Remedy, a: Worn, voice: Voice): string[] {
  if (remedy === "swap") return a.type === "barefoot" ? ["put on {item.any}"] : SWAP[voice];
  if (remedy === "recolor" && a.part === "shoes") return ["swap {a.colored} for a pair in {item.color}"];
  const isForTheWay = a.part === "outer" || has(a, "type", "sunglasses", "gloves");
  return remedy === "remove" && isForTheWay ? ["take {a} off when you arrive"] : HOW[remedy];
}

/** `opening` leads into the sentence. No reason rests on a piece that is `leaving` too. */
export function suggest(
  look: Look,
  a: Worn,
  fix: Fix,
  voice: Voice,
  { opening = "", leaving = [] }: { opening?: string; leaving?: Worn[] },
): Suggestion {
  const { remedy, change, gain, item, after } = fix;
  const hem = item?.length === "maxi" ? "down to the ankle" : "one that passes the knee";
  const line = { words: waysTo(remedy, a, voice).map((way) => `${opening}${way}.`), cast: { a, item, hem } };
  const isNew = item && change.details?.color;
  const reason = isNew
    ? pairingOf(
        item,
        after,
        leaving.map(({ id }) => id),
      )
    : undefined;
  return {
    ...say(look, line, ...(reason ? [reason] : [])),
    pieceIds: [a.id],
    effort: effortOf(remedy),
    ...valued(change, gain),
  };
}

export const suggestOptionally = (look: Look, a: Worn, fix: Fix, voice: Voice): Suggestion =>
  suggest(look, a, fix, voice, { opening: `${OPTIONAL[voice]} ` });

/** When the wearer owns none of the fixes. */
export const makeDo = (look: Look, a: Worn): Suggestion => ({
  ...say(look, {
    words: ["Look for whatever you own that is closer to {event} than {a}, or keep [them] for today."],
    cast: { a },
  }),
  effort: "swap",
});

const ALL_TOUCHES: Touch[] = [...Object.values(OCCASION_TOUCHES), ...Object.values(TOUCHES)];

/** One touch that costs no points. */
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
  const a = look.pieces.length > 0 ? mainPieces(look).slice(0, 1) : "the outfit";
  const b = finishesOf(look).slice(0, MOST_NAMED);
  const words = b.length > 1 && look.garments.length > 0 ? FINISHED[voice] : NOTHING[voice];
  return { ...say(look, { words: [words], cast: { a, b } }), effort: "now" };
}
