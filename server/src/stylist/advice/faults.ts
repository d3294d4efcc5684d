import type { Occasion } from "@outfit-rating/contract";
import { isGarment } from "../wardrobe/traits";
import { isHalfOfSet, isOffLimits, type Worn } from "./clothes";
import { FAIR, GOOD, type Look } from "./look";
import { OCCASION_FAULTS } from "./rules/occasionFaults";
import { breachesOf } from "./rules/plans";
import { findingsOn, type FaultRule, type Finding } from "./rules/rule";
import { STYLING_FAULTS } from "./rules/stylingFaults";

export type Fault = Finding<FaultRule<Look>>;

const ALL: FaultRule<Look>[] = [...Object.values(OCCASION_FAULTS), ...Object.values(STYLING_FAULTS)];
const EVIDENT = ALL.filter(({ evident }) => evident);
const RULES = [...EVIDENT, ...ALL.filter(({ evident }) => !evident)];

/** What is wrong with a piece, the gravest first. */
export function faultsOf(piece: Worn, look: Look): Fault[] {
  if (isOffLimits(piece, look)) return [];
  const breaches = look.plan ? breachesOf(look.plan, look).filter(({ cast }) => cast.a.id === piece.id) : [];
  return [...breaches, ...findingsOn(isHalfOfSet(piece, look) ? EVIDENT : RULES, piece, look)];
}

export const WANTED: Record<Occasion, string> = {
  everyday: "simpler and easier to wear",
  date: "more put together",
  work: "more businesslike",
  travel: "more practical for sitting and walking",
  party: "sharper and more festive",
  formal: "dressier",
};

const SHORTFALLS: Record<Occasion, string> = {
  everyday: "not right for an ordinary day",
  date: "not polished enough for a date",
  work: "not businesslike enough",
  travel: "not practical enough for a travel day",
  party: "not dressed up enough for a party",
  formal: "not formal enough",
};

const SHOES_WANTED: Record<Occasion, string> = {
  everyday: "you can walk in all day",
  date: "that is sleeker",
  work: "that is plain, closed and polished",
  travel: "that is flat and cushioned",
  party: "that is sleeker",
  formal: "that is fine and polished",
};

const WEAKEST_LINK: FaultRule<Look> = {
  category: "occasion",
  remedies: ["swap", "cover"],
  find: () => false,
  gist: "{a} [is] {shortfall}",
  words: ["{a} [is] what holds this back for {event}, which calls for {wanted}."],
};

/** For the piece that the models would change, when no rule says why. Nobody is told this of a piece that they just changed. */
export function weakestLink(a: Worn, look: Look): Fault[] {
  const isAsSeen = look.seen.pieces.includes(look.outfit.pieces.find(({ id }) => id === a.id)!);
  const mayBeBlamed =
    isAsSeen &&
    a.part !== "extra" &&
    !isOffLimits(a, look) &&
    !isHalfOfSet(a, look) &&
    !faultsOf(a, look).some(({ rule }) => rule.evident);
  const { occasion, scores } = look;
  const wanted = a.part === "shoes" ? `a pair ${SHOES_WANTED[occasion]}` : `something ${WANTED[occasion]}`;
  const isTooMuch = occasion === "everyday" && look.seen.marks.suits.party > scores.occasion;
  const cast = { a, wanted, shortfall: isTooMuch ? "too dressy for an ordinary day" : SHORTFALLS[occasion] };
  // The wrong shoes or bag cost less of the mark than the wrong clothes.
  return mayBeBlamed && scores.occasion < (isGarment(a) ? FAIR : GOOD) ? [{ rule: WEAKEST_LINK, cast }] : [];
}
