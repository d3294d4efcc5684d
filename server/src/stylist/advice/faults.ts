import type { Occasion } from "@outfit-rating/contract";
import { isOffLimits, type Worn } from "./clothes";
import type { Look } from "./look";
import { OCCASION_FAULTS } from "./rules/occasionFaults";
import { breachesOf } from "./rules/plans";
import { findingsOn, type FaultRule, type Finding } from "./rules/rule";
import { STYLING_FAULTS } from "./rules/stylingFaults";

export type Fault = Finding<FaultRule<Look>>;

const ALL: FaultRule<Look>[] = [...Object.values(OCCASION_FAULTS), ...Object.values(STYLING_FAULTS)];
const RULES = [...ALL.filter(({ evident }) => evident), ...ALL.filter(({ evident }) => !evident)];

/** What is wrong with a piece, the gravest first. */
export function faultsOf(piece: Worn, look: Look): Fault[] {
  if (isOffLimits(piece, look)) return [];
  const breaches = look.plan ? breachesOf(look.plan, look).filter(({ cast }) => cast.a.id === piece.id) : [];
  return [...breaches, ...findingsOn(RULES, piece, look)];
}

export const WANTED: Record<Occasion, string> = {
  everyday: "simpler and easier to wear",
  date: "softer and more put together",
  work: "plainer and more tailored",
  travel: "softer and more practical",
  party: "sharper and more festive",
  formal: "dressier",
};

const WEAKEST_LINK: FaultRule<Look> = {
  category: "occasion",
  remedies: ["swap", "cover"],
  find: () => false,
  gist: "{a} [holds] it back",
  words: ["{a} [is] what holds this back: {event} calls for something {wanted}."],
};

/** For the piece that the models would change, when no rule says why. Nobody is told this of a piece that they just changed. */
export function weakestLink(a: Worn, look: Look): Fault[] {
  const isAsSeen = look.seen.pieces.includes(look.outfit.pieces.find(({ id }) => id === a.id)!);
  const mayBeBlamed =
    isAsSeen && a.part !== "extra" && !isOffLimits(a, look) && !faultsOf(a, look).some(({ rule }) => rule.evident);
  return mayBeBlamed ? [{ rule: WEAKEST_LINK, cast: { a, wanted: WANTED[look.occasion] } }] : [];
}
