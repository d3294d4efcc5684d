import type { Category } from "@outfit-rating/contract";
import type { DressCode } from "../observation";
import { isAccent } from "../wardrobe/colors";
import { has, isGarment } from "../wardrobe/traits";
import { isOffLimits, isTraditional, mainPieces, type Worn } from "./clothes";
import { WANTED, type Fault } from "./faults";
import { FAIR, GOOD, POOR, type Look } from "./look";
import type { Praise } from "./praise";
import { RESERVATIONS } from "./rules/reservations";
import { findingsOn, gistOf, lineOf, type Finding, type Rule } from "./rules/rule";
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

const TIGHT_PALETTE = 3;

const byScore = (score: number, good: string, fair: string, poor: string): string =>
  score >= GOOD ? good : score >= POOR ? fair : poor;

const mainOf = (look: Look): Worn[] | string => (look.pieces.length > 0 ? mainPieces(look) : "the outfit");

function occasionInGeneral(look: Look): Line {
  const { outfit, seen, scores } = look;
  // The dress code is the photo's, so it lapses with a correction.
  const code = outfit === seen && outfit.dressCode ? READS_AS[outfit.dressCode] : undefined;
  const cast = { a: mainOf(look), code, wanted: WANTED[look.occasion] };
  if (isTraditional(look) && scores.occasion < FAIR)
    return { words: ["{a} [is] dress with its own rules, and [needs] no changing for {event}."], cast };
  const words = code
    ? byScore(
        scores.occasion,
        "{a} [reads] as {code}, the right level for {event}.",
        "{a} [reads] as {code}, which passes for {event} without looking chosen for it.",
        "{a} [reads] as {code}, where {event} calls for something {wanted}.",
      )
    : byScore(
        scores.occasion,
        "{a} [is] at the right level for {event}.",
        "{a} will pass for {event} without looking chosen for it.",
        "{a} will look out of place, since {event} calls for something {wanted}.",
      );
  return { words: [words], cast };
}

function colorInGeneral({ pieces, upper, lower, scores }: Look): Line {
  const a = pieces.filter((piece) => piece.color && piece.color !== "multi");
  const line = (words: string): Line => ({ words: [words], cast: { a, b: a.slice(0, 2) } });
  if (!a.some(isGarment)) return line("The colors of the clothes are hard to name in this photo.");
  if (scores.color < FAIR) return line("The {b.color} of {b.short} would look better with a color that answers it.");
  const isAllKnown =
    upper && lower && pieces.every((piece) => piece.part === "extra" || (a.includes(piece) && !piece.pattern));
  const isTight = new Set(a.map(({ color }) => color)).size <= TIGHT_PALETTE && a.filter(isAccent).length <= 1;
  if (isAllKnown && isTight) return line("The clothes keep to {a.color}, a tight palette that looks polished.");
  return line("The palette is built on the {b.color} of {b.short}, and nothing clashes with it.");
}

/** What can be said of a category from its score alone, when no rule has anything to add. */
const IN_GENERAL: Record<Category, (look: Look) => Line> = {
  color: colorInGeneral,
  fit(look) {
    const how = byScore(
      look.scores.fit,
      "[hangs] cleanly",
      "[fits] well enough, without making a clear shape",
      "[doesn't] make a clean outline",
    );
    return { words: [`{a} ${how}.`], cast: { a: mainOf(look) } };
  },
  accessories(look) {
    const isFinish = (piece: Worn): boolean =>
      !isGarment(piece) && !isOffLimits(piece, look) && !has(piece, "type", "suit", "barefoot", "socks", "wrist");
    const a = look.pieces.filter(isFinish).slice(0, 3);
    const how = byScore(
      look.scores.accessories,
      "[finishes] {b.short} without crowding [b:them]",
      "[does] the job, without lifting {b.short} much",
      "[doesn't] add much to {b.short}",
    );
    const alone = look.shoes
      ? "Little else shows, so {b} [b:carries] the outfit alone."
      : "With no shoes or bag in view, {b} [b:carries] the outfit alone.";
    return { words: [a.length > 0 ? `{a} ${how}.` : alone], cast: { a, b: mainOf(look) } };
  },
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
  raised: Fault[],
  strengths: Praise[],
): Line {
  const score = look.scores[category];
  const fault = raised.find(({ rule }) => rule.category === category);
  if (praise && score >= (fault ? GOOD : FAIR)) return lineOf(praise);
  // A reservation would argue with a strength of the same category.
  const isPraised = strengths.some(({ rule }) => rule.category === category);
  if (score >= GOOD || (isPraised && !fault && !praise)) return IN_GENERAL[category](look);
  const reservation = reservationOn(look, category, raised);
  const against = fault ?? reservation;
  if (praise && against) {
    const [good, bad] = [praise, against].map((finding) => phrase(look, gistOf(finding)).text);
    return { words: ["{good}, but {bad}."], cast: { good, bad } };
  }
  if (praise ?? reservation) return lineOf((praise ?? reservation)!);
  if (fault && category !== "occasion")
    return { words: ["This loses points because {bad}."], cast: { bad: phrase(look, gistOf(fault)).text } };
  return IN_GENERAL[category](look);
}
