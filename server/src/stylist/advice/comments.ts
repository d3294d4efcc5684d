import type { Category } from "@outfit-rating/contract";
import { isGarment } from "../wardrobe/traits";
import type { Changes } from "./changes";
import { isOffLimits } from "./clothes";
import { faultsOf, type Fault } from "./faults";
import { IN_GENERAL, limitsOf } from "./inGeneral";
import { FAIR, GOOD, type Look } from "./look";
import type { Praise } from "./praise";
import { RESERVATIONS } from "./rules/reservations";
import { findingsOn, gistOf, lineOf, type Finding, type Rule } from "./rules/rule";
import type { Line } from "./words/line";
import { phrase } from "./words/say";

const CLOTHES_COULD_PASS = 25;
const ALL_RESERVATIONS: Rule<Look>[] = Object.values(RESERVATIONS);

/** A checked reason for a lower score that the weaknesses have not given. */
function reservationOn(look: Look, category: Category, raised: Fault[]): Finding<Rule<Look>> | undefined {
  const pieces = look.pieces.filter(
    (piece) => !isOffLimits(piece, look) && !raised.some(({ cast }) => cast.a === piece),
  );
  const rules = ALL_RESERVATIONS.filter((rule) => rule.category === category);
  return rules.flatMap((rule) => pieces.flatMap((piece) => findingsOn([rule], piece, look)))[0];
}

/** When the shoes or a hat are to blame for the occasion's mark, the clothes are not. */
function blaming(look: Look, fault: Fault, category: Category): Line {
  const cast = { a: look.garments.slice(0, 2), bad: phrase(look, gistOf(fault)).text };
  const clothesPass = cast.a.length > 0 && look.garments.every((piece) => faultsOf(piece, look).length === 0);
  const isExcused = category === "occasion" && clothesPass;
  return {
    words: [isExcused ? "{a.colored} would do, but {bad}." : "This loses points because {bad}."],
    cast,
  };
}

/** Explains a category's score: with praise, with a reservation, or with one against the other. */
export function commentOn(
  look: Look,
  category: Category,
  praise: Praise | undefined,
  changes: Changes,
  strengths: Praise[],
): Line {
  const score = look.scores[category];
  const fault = changes.faults.find(
    ({ rule, cast }) => rule.category === category || (category === "accessories" && !isGarment(cast.a)),
  );
  if (praise && score >= (fault?.rule.category === category ? GOOD : FAIR)) return lineOf(praise);
  // A reservation would argue with a strength of the same category.
  const isPraised = strengths.some(({ rule }) => rule.category === category);
  if (score >= GOOD || (isPraised && !fault && !praise)) return IN_GENERAL[category](look, changes);
  const reservation = reservationOn(look, category, changes.faults);
  if (praise) {
    // One piece is not praised and doubted in one breath.
    const against = fault ?? (reservation?.cast.a === praise.cast.a ? undefined : reservation);
    const [good, bad] = [praise, against].map((finding) => finding && phrase(look, gistOf(finding)).text);
    if (bad) return { words: ["{good}, but {bad}."], cast: { good, bad } };
    if (category !== "occasion") return lineOf(praise);
    return { words: ["{good}. Overall it is {limits}."], cast: { good, limits: limitsOf(look) } };
  }
  if (reservation) return lineOf(reservation);
  const isToBlame = fault?.rule.category === category;
  if (isToBlame && (category !== "occasion" || (!isGarment(fault.cast.a) && score >= CLOTHES_COULD_PASS)))
    return blaming(look, fault, category);
  return IN_GENERAL[category](look, changes);
}
