// Premium's deeper notes: the outline, and other pieces to try.
import { familyOf, nounOf, SWATCHES, type Details, type FeedbackItem, type MainPart } from "@outfit-rating/contract";
import { dressiness, has, isA, isRoomy, isSlim } from "../wardrobe/traits";
import type { Changes } from "./changes";
import { isOffLimits, isTraditional, lacks, type Worn } from "./clothes";
import { isFor, type Look } from "./look";
import { pairingOf } from "./pairing";
import { standIn } from "./remedies";
import type { Line, Said } from "./words/line";
import { say } from "./words/say";

export type Insight = Said & Pick<FeedbackItem, "topic" | "details" | "hex">;

const MOST_ALTERNATIVES = 2;
/** An alternative is for variety, so it need not score higher. */
const TOLERABLE_LOSS = 2;

/** Only an outline that is notable, with what to keep in mind when wearing its pieces again. */
function outlineOf(look: Look): Line | undefined {
  const { outer, top, lower } = look;
  const a = outer ?? top;
  const note = (words: string): Line => ({ words: [words], cast: { a, b: lower } });
  if (!lower || isTraditional(look)) return undefined;
  if (has(outer, "length", "knee", "long") && lower.length === "mini")
    return note(
      "{a} is far longer than {b}, and that gap between the hems is the outline. A knee-length hem would close it.",
    );
  if (isRoomy(a) && isSlim(lower))
    return note(
      "Keep pairing {a.full} with slim pieces like {b}: over anything wide, the outline would lose its taper.",
    );
  if (has(lower, "shape", "wide", "flare"))
    return note("{b} widen toward the floor, so they work best with a top that is tucked or ends at the waist.");
  if (isA(lower, "dress", "skirt") && has(lower, "shape", "aline", "pleated", "full", "flared"))
    return note("Over {b.full}, choose jackets that end at the waist: a hip-length one would flatten the flare.");
  if (isRoomy(a) && isRoomy(lower))
    return note("{a} and {b} both carry volume. Narrowing either one would make the other the feature.");
  return undefined;
}

/** Parts worth varying: a known piece that is not the hero, or a missing layer. */
function partsToVary(look: Look): MainPart[] {
  const takesLayer = lacks(look, "outer") && !isFor(look, "formal") && !isTraditional(look);
  return (["outer", "shoes", "top", "bottom"] as const).filter((part) => {
    const worn = look[part];
    return worn ? !!worn.type && worn !== look.hero && !isOffLimits(worn, look) : part === "outer" && takesLayer;
  });
}

/** About as dressed up as the clothes and the day are. */
const isInCharacter = (item: Details, { garments, occasion }: Look): boolean =>
  !(item.type === "blazer" && (occasion === "everyday" || occasion === "travel")) &&
  Math.abs(dressiness(item) - garments.reduce((sum, piece) => sum + dressiness(piece), 0) / garments.length) <= 1;

function offer(look: Look, item: Worn, a: Worn | undefined, isLeaving: boolean, ...reasons: Line[]): Insight {
  const lead = isLeaving ? "As a second choice for {a}" : a ? "For a change from {a}" : "To layer it";
  const { text } = say(look, { words: [`${lead}, try {item.any}.`], cast: { a, item } }, ...reasons);
  return { text, pieceIds: a ? [a.id] : [], topic: "alternative", hex: SWATCHES[item.color!] };
}

const isSuggested = (item: Details, { suggestions }: Changes): boolean =>
  suggestions.some(({ change, text }) => change?.details?.type === item.type || text.includes(nounOf(item)));

/**
 * A second choice for a piece that has to go, or a change from one that can stay. Never in black, which needs no
 * suggesting, and only where the new piece does something for the ones that stay.
 */
function alternatives(look: Look, changes: Changes): Insight[] {
  const { faults, suggestions } = changes;
  const leaving = faults.map(({ cast }) => cast.a.id);
  const found: Insight[] = [];
  for (const part of partsToVary(look)) {
    const a = look[part];
    const isLayerSuggested = !a && suggestions.some(({ change, effort }) => effort === "swap" && !change?.pieceId);
    if (isLayerSuggested || found.length === MOST_ALTERNATIVES) continue;
    const isLeaving = !!a && leaving.includes(a.id);
    const isFresh = (item: Details): boolean =>
      ![a?.color, "black"].includes(item.color) &&
      !isSuggested(item, changes) &&
      (isLeaving || isInCharacter(item, look)) &&
      !!pairingOf({ ...item, id: a?.id ?? part, family: familyOf(item), plain: true }, look, leaving);
    const fix = standIn(look, part, a, isFresh);
    const reason = fix && fix.gain >= (isLeaving ? 0 : -TOLERABLE_LOSS) && pairingOf(fix.item!, fix.after, leaving);
    if (!reason || found.some(({ text }) => text.endsWith(say(look, reason).text))) continue;
    found.push(offer(look, fix.item!, a, isLeaving, reason));
  }
  return found;
}

/** What well-marked outfits of this style would wear in one place, where nothing more telling was found. */
function anyAlternative(look: Look, changes: Changes): Insight | undefined {
  for (const part of ["shoes", "top", "bottom", "outer", "onePiece"] as const) {
    const a = look[part];
    if (a ? isOffLimits(a, look) : !partsToVary(look).includes(part)) continue;
    const fix = standIn(look, part, a, (item) => item.type !== a?.type && !isSuggested(item, changes));
    if (!fix?.item || fix.gain < -TOLERABLE_LOSS) continue;
    const isLeaving = !!a && changes.suggestions.some(({ pieceIds }) => pieceIds[0] === a.id);
    return offer(look, fix.item, a, isLeaving, ...[pairingOf(fix.item, fix.after) ?? []].flat());
  }
  return undefined;
}

const NOTHING_TO_ADD: Line = {
  words: ["We have no further piece to suggest for {event}."],
  cast: {},
};

/** Never empty, since Premium promises them. */
export function insightsFor(look: Look, changes: Changes): Insight[] {
  const outline = outlineOf(look);
  const notes: Insight[] = outline ? [{ ...say(look, outline), topic: "silhouette" }] : [];
  const telling = [...notes, ...(changes.firstChange === "all" ? [] : alternatives(look, changes))];
  return telling.length > 0
    ? telling
    : [anyAlternative(look, changes) ?? { ...say(look, NOTHING_TO_ADD), topic: "alternative" }];
}
