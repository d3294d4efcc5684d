import type { Category, Occasion, Value } from "@outfit-rating/contract";
import type { DressCode } from "../observation";
import { areKin, isAccent, isDark, isLight } from "../wardrobe/colors";
import { has, isGarment } from "../wardrobe/traits";
import type { Changes } from "./changes";
import { isOffLimits, isTraditional, mainPieces, type Worn } from "./clothes";
import { WANTED, type Fault } from "./faults";
import { FAIR, GOOD, isFor, POOR, type Look } from "./look";
import type { Praise } from "./praise";
import { RESERVATIONS } from "./rules/reservations";
import { findingsOn, gistOf, lineOf, type Finding, type Rule } from "./rules/rule";
import { listOf } from "./words/grammar";
import type { Line } from "./words/line";
import { phrase } from "./words/say";

const READS_AS: Record<DressCode, string> = {
  "black-tie": "eveningwear",
  business: "business dress",
  "smart-casual": "smart casual",
  casual: "casual daywear",
  party: "party wear",
  athletic: "sportswear",
  lounge: "loungewear",
  "cultural-formal": "occasion wear",
};

/** Where an outfit with a middling mark would do, and where it would not. */
const LIMITS: Record<Occasion, string> = {
  everyday: "fine for lunch in town, and a bit much for errands",
  date: "fine for a low-key date, and short of a smart dinner",
  work: "fine in a relaxed office, less so in a strict one",
  travel: "wearable on a trip, without being made for one",
  party: "fine at a friend's place, and short of a dressy party",
  formal: "fine for a daytime reception, and short of black tie",
};

const CLOTHES_COULD_PASS = 25;

const byScore = (score: number, good: string, fair: string, poor: string): string =>
  score >= GOOD ? good : score >= POOR ? fair : poor;

const mainOf = (look: Look): Worn[] | string => (look.garments.length > 0 ? mainPieces(look) : "the outfit");

function occasionInGeneral(look: Look, isReady: boolean): Line {
  const { outfit, seen, scores } = look;
  // The dress code is the photo's, so it lapses with a correction.
  const code = outfit === seen && outfit.dressCode ? READS_AS[outfit.dressCode] : undefined;
  const cast = { a: mainOf(look), code, wanted: WANTED[look.occasion], limits: LIMITS[look.occasion] };
  if (isTraditional(look) && scores.occasion < FAIR)
    return { words: ["{a} will stand out from what most people wear for {event}."], cast };
  const isDressedDown = outfit.dressCode === "casual" && !isFor(look, "everyday", "travel");
  // An outfit that is ready at least passes.
  const mark = Math.max(scores.occasion, isReady ? POOR : 0);
  const words = code
    ? byScore(
        mark,
        isDressedDown
          ? "{a} [is] relaxed for {event}, and [carries] it off."
          : "{a} [reads] as {code}, the right level for {event}.",
        "{a} [reads] as {code}: {limits}.",
        "{a} [reads] as {code}, where {event} calls for something {wanted}.",
      )
    : byScore(
        mark,
        "{a} [is] at the right level for {event}.",
        "{a} [is] {limits}.",
        "{a} will look out of place, since {event} calls for something {wanted}.",
      );
  return { words: [words], cast };
}

/** How two colors stand to each other, with no virtue claimed. */
function relationOf(a: Worn, b: Worn): string {
  if (areKin(a, b)) return "{a.colored} and {b.colored} are neighboring shades";
  if (isAccent(a) && isAccent(b)) return "{a.colored} and {b.colored} are both strong colors";
  if (isAccent(a) !== isAccent(b))
    return isAccent(a)
      ? "{a.colored} [is] the strong color, set against {b.colored}"
      : "{b.colored} [b:is] the strong color, set against {a.colored}";
  if (isDark(a) !== isDark(b))
    return isDark(a)
      ? "{a.colored} [is] the dark note beside {b.colored}"
      : "{b.colored} [b:is] the dark note beside {a.colored}";
  if (isLight(a) !== isLight(b))
    return isLight(a)
      ? "{a.colored} [is] the light note beside {b.colored}"
      : "{b.colored} [b:is] the light note beside {a.colored}";
  return "{a.colored} and {b.colored} are two neutrals of about the same depth";
}

function colorInGeneral({ garments, pieces, scores }: Look): Line {
  const solid = [...new Set([...garments, ...pieces])].filter(
    ({ color, pattern }) => color && color !== "multi" && !pattern,
  );
  const [a, patterned] = [solid[0], garments.find(({ pattern }) => pattern)];
  const b = solid.find(({ color }) => color !== a?.color);
  const cost = scores.color < FAIR ? ", and the mix costs points" : "";
  const line = (words: string): Line => ({ words: [`${words}.`], cast: { a, b, patterned, solid: solid.slice(0, 3) } });
  if (patterned)
    return line(
      a
        ? `The pattern of {patterned} is set against {a.colored}${cost}`
        : "The color comes from the pattern of {patterned}",
    );
  if (a && b) return line(relationOf(a, b) + cost);
  if (a && isGarment(a)) return line("The main color is the {a.color} of {solid}");
  return line("We aren't sure what to call these colors, so this score is for their overall effect");
}

const FEATURES: Partial<Record<Value<"neck"> | Value<"sleeves"> | Value<"length">, string>> = {
  crew: "a round neck",
  vneck: "a V-neck",
  scoop: "a scoop neck",
  collarclosed: "a buttoned collar",
  collaropen: "an open collar",
  highneck: "a high neck",
  nosleeve: "no sleeves",
  shortsleeve: "short sleeves",
  pushed: "shortened sleeves",
  fullsleeve: "long sleeves",
  mini: "a short hem",
  knee: "a knee-length hem",
  midi: "a mid-calf hem",
  maxi: "a full-length hem",
};

function fitInGeneral(look: Look): Line {
  const a = look.onePiece ?? look.outer ?? look.top;
  const features = [a?.neck, a?.sleeves, a?.length].flatMap((value) => FEATURES[value!] ?? []);
  const over = look.bottom ? `, and is worn ${a?.hem === "untucked" ? "out over" : "with"} {b.full}` : "";
  const cost = look.scores.fit < FAIR ? " The outline could be sharper." : "";
  const words =
    features.length > (look.bottom ? 0 : 1)
      ? `{a} has {features}${over}.${cost}`
      : `The outline comes from {main.full}.${cost}`;
  return { words: [words], cast: { a, b: look.bottom, main: mainOf(look), features: listOf(features) } };
}

function accessoriesInGeneral(look: Look): Line {
  const isFinish = (piece: Worn): boolean =>
    !isGarment(piece) && !isOffLimits(piece, look) && !has(piece, "type", "suit", "barefoot", "socks", "wrist");
  const a = look.pieces.filter(isFinish).slice(0, 3);
  const cast = { a, b: mainOf(look) };
  if (a.length === 0) {
    const why = look.outfit.framing === "full" ? "No accessory shows clearly" : "The shoes are out of frame";
    return { words: [`${why}, so this score rests on little.`], cast };
  }
  const words =
    look.scores.accessories < FAIR ? "{a.colored} [doesn't] add much to {b}." : "{a.colored} [finishes] off {b}.";
  return { words: [words], cast };
}

/** When no rule has anything to say of a category, its comment describes what is there. */
const IN_GENERAL: Record<Category, (look: Look, isReady: boolean) => Line> = {
  color: colorInGeneral,
  fit: fitInGeneral,
  accessories: accessoriesInGeneral,
  occasion: occasionInGeneral,
};

const ALL_RESERVATIONS: Rule<Look>[] = Object.values(RESERVATIONS);

/** A checked reason for a lower score that the weaknesses have not given. */
function reservationOn(look: Look, category: Category, raised: Fault[]): Finding<Rule<Look>> | undefined {
  const pieces = look.pieces.filter(
    (piece) => !isOffLimits(piece, look) && !raised.some(({ cast }) => cast.a === piece),
  );
  const rules = ALL_RESERVATIONS.filter((rule) => rule.category === category);
  return rules.flatMap((rule) => pieces.flatMap((piece) => findingsOn([rule], piece, look)))[0];
}

/** Explains a category's score: with praise, with a reservation, or with one against the other. */
export function commentOn(
  look: Look,
  category: Category,
  praise: Praise | undefined,
  { faults: raised, firstChange }: Changes,
  strengths: Praise[],
): Line {
  const score = look.scores[category];
  const fault = raised.find(({ rule }) => rule.category === category);
  if (praise && score >= (fault ? GOOD : FAIR)) return lineOf(praise);
  // A reservation would argue with a strength of the same category.
  const isPraised = strengths.some(({ rule }) => rule.category === category);
  if (score >= GOOD || (isPraised && !fault && !praise)) return IN_GENERAL[category](look, firstChange === null);
  const reservation = reservationOn(look, category, raised);
  // One piece is not praised and doubted in one breath.
  const against = fault ?? (reservation?.cast.a === praise?.cast.a ? undefined : reservation);
  if (praise && against) {
    const [good, bad] = [praise, against].map((finding) => phrase(look, gistOf(finding)).text);
    return { words: ["{good}, but {bad}."], cast: { good, bad } };
  }
  if (praise ?? reservation) return lineOf((praise ?? reservation)!);
  // When the shoes or a hat are to blame for the occasion's mark, the clothes are not.
  if (fault && (category !== "occasion" || (!isGarment(fault.cast.a) && score >= CLOTHES_COULD_PASS)))
    return { words: ["This loses points because {bad}."], cast: { bad: phrase(look, gistOf(fault)).text } };
  return IN_GENERAL[category](look, firstChange === null);
}
