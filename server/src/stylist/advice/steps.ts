// What to change, and in which order.
import type { Category, Occasion } from "@outfit-rating/contract";
import { CHANGE_TARGETS, type ChangeTarget } from "../observation";
import { chanceOfAny } from "../outfit/chances";
import { logOddsOfChange } from "../wardrobe/model";
import { isTraditional, type Worn } from "./clothes";
import { faultsOf, weakestLink, type Fault } from "./faults";
import { isFor, POOR, type Look } from "./look";
import { fixesFor, type Fix } from "./remedies";
import { breachesOf, RELAXES_TO } from "./rules/plans";

/** A fault and its fixes, of which there is at least one. */
export type Step = { fault: Fault; fixes: Fix[] };

/** No steps means that the outfit is ready. */
export type Course = Step[] | "start over";

/** How the evidence adds up to the log-odds that a part should change. Chosen by cross-validation on the training photos. */
const BLEND = {
  photo: 0.6,
  description: 0.5,
  perPointShort: 0.008,
  fault: 0.25,
  evidentFault: 0.15,
  part: 0.9,
  all: 0.45,
};
const PASS_MARK = 55;
const LEAST_CHANCE = 0.01;
/** Below this occasion mark, an outfit that no one change helps is not ready. */
const HOPELESS = 40;
const MOST_STEPS = 5;
/** The least gain for which a piece that is not plainly wrong is worth changing. */
export const WORTH_A_SWAP = 2;
const OVERDUE_GAIN = 3;
export const TOO_GOOD_TO_MISS = 5;

function logOddsAt(look: Look, occasion: Occasion, target: ChangeTarget): number {
  const chances = look.seen.change[occasion];
  const photo = Math.log(
    ((chances[target] ?? 0) + LEAST_CHANCE) / (Math.max(1 - chanceOfAny(chances), 0) + LEAST_CHANCE),
  );
  const description = logOddsOfChange(look.terms, occasion, target);
  // The photo's opinion is of the outfit as seen, so it moves as far as corrections move the description's.
  const corrected = photo + description - logOddsOfChange(look.seenTerms, occasion, target);
  return BLEND.photo * corrected + BLEND.description * description;
}

const piecesAt = (look: Look, target: ChangeTarget): Worn[] => look.pieces.filter(({ part }) => part === target);

function urgency(look: Look, target: ChangeTarget): number {
  const relaxed = look.plan && RELAXES_TO[look.plan];
  const learned = logOddsAt(look, look.occasion, target);
  const faults = piecesAt(look, target).flatMap((piece) => faultsOf(piece, look));
  return (
    (relaxed ? (learned + logOddsAt(look, relaxed, target)) / 2 : learned) +
    BLEND.perPointShort * (PASS_MARK - look.scores.occasion) +
    (faults.length > 0 ? BLEND.fault : 0) +
    (faults.some(({ rule }) => rule.evident) ? BLEND.evidentFault : 0) +
    (target === "all" ? BLEND.all : BLEND.part)
  );
}

/** What is likelier to need changing than not, the likeliest first. */
const targetsOf = (look: Look): ChangeTarget[] =>
  CHANGE_TARGETS.filter((target) => (target === "all" ? !isTraditional(look) : piecesAt(look, target).length > 0))
    .map((target) => ({ target, odds: urgency(look, target) }))
    .filter(({ odds }) => odds > 0)
    .sort((x, y) => y.odds - x.odds)
    .map(({ target }) => target);

/** The first of these faults that can be put right. */
export function firstFixable(faults: Fault[], look: Look, leastGain = 1): Step | undefined {
  for (const fault of faults) {
    const fixes = fixesFor(fault, look).filter(({ gain }) => gain >= leastGain);
    if (fixes.length > 0) return { fault, fixes };
  }
  return undefined;
}

const evidentFirst = (faults: Fault[]): Fault[] =>
  faults.sort((x, y) => Number(!x.rule.evident) - Number(!y.rule.evident));

/** What the models would change. A step that is hardly worth taking gives way to a far better one. */
function learnedStep(look: Look, targets: ChangeTarget[]): Step | "start over" | undefined {
  let slight: Step | undefined;
  for (const target of targets) {
    if (target === "all") return slight ?? "start over";
    const pieces = piecesAt(look, target);
    const faults = evidentFirst(pieces.flatMap((piece) => faultsOf(piece, look)));
    const step = firstFixable([...faults, ...pieces.flatMap((piece) => weakestLink(piece, look))], look);
    if (step && (step.fault.rule.evident || step.fixes[0]!.gain >= (slight ? TOO_GOOD_TO_MISS : WORTH_A_SWAP)))
      return step;
    slight ??= step;
  }
  return slight;
}

/** An outfit is not called ready beside a fault that anyone would notice, or beside any fault while its mark is poor. */
function overdueStep(look: Look): Step | undefined {
  const faults = look.pieces.flatMap((piece) => faultsOf(piece, look));
  // Off duty, a cut or a color is the wearer's own business until it drags its mark down.
  const canWait = (category: Category): boolean =>
    (category === "fit" || category === "color") && look.scores[category] >= POOR && !isFor(look, "work", "formal");
  const overdue = faults.filter(({ rule }) => (rule.evident ? !canWait(rule.category) : look.scores.occasion < POOR));
  return firstFixable(evidentFirst(overdue), look, OVERDUE_GAIN);
}

function nextStep(look: Look): Step | "start over" | undefined {
  const targets = targetsOf(look);
  const breach = targets[0] === "all" ? undefined : firstFixable(breachesOf(look.plan, look), look);
  const step = breach ?? learnedStep(look, targets) ?? overdueStep(look);
  return step ?? (look.scores.occasion < HOPELESS ? "start over" : undefined);
}

/** Follows its own advice to the end. Each step raises the total, so it cannot loop. */
export function courseFor(look: Look): Course {
  const steps: Step[] = [];
  for (let step = nextStep(look); step; step = nextStep(step.fixes[0]!.after)) {
    if (step === "start over") return steps.length > 0 ? steps : step;
    if (steps.push(step) > MOST_STEPS) return "start over";
  }
  return steps;
}
