import type { Category } from "@outfit-rating/contract";
import { findStrengths, findWeaknesses } from "./findings/find";
import { HIGH_MARK, SOUND_MARK, type Finding } from "./findings/rule";
import type { Look } from "./look/look";
import type { Plan } from "./plan";
import { fill } from "./words/fill";
import type { Line } from "./words/line";
import { FINDING_PHRASES } from "./words/phrasebook";
import { EVENTS } from "./words/terms";

/** Under this mark, a comment has no praise in it. */
const LOW_MARK = 45;

/** For a category whose every strength a listed weakness contradicts: the one least at odds with them. */
function spareStrength(look: Look, { weaknesses }: Plan, belongs: (finding: Finding) => boolean): Finding {
  const strengths = findStrengths(look).filter(belongs);
  const isUndisputed = ({ topic }: Finding): boolean =>
    !weaknesses.some((other) => other.topic === topic || belongs(other));
  return strengths.find(isUndisputed) ?? strengths.at(-1)!;
}

/** The finding that best accounts for a category's mark, and the tone to give it in. */
function accountFor(look: Look, plan: Plan, category: Category): ["high" | "sound" | "mixed" | "low", Finding] {
  const mark = look.scores[category];
  const belongs = (finding: Finding): boolean => finding.category === category;
  const fault = plan.weaknesses.find((weakness) => belongs(weakness) && !weakness.mild);
  // Each category has a strength for any mark from SOUND_MARK up, and a weakness for any under it.
  if (mark >= HIGH_MARK || (mark >= SOUND_MARK && !fault)) {
    return [mark >= HIGH_MARK ? "high" : "sound", plan.merits.find(belongs) ?? spareStrength(look, plan, belongs)];
  }
  const reason = fault ?? findWeaknesses(look).find((weakness) => belongs(weakness) && !weakness.mild)!;
  return [mark < LOW_MARK ? "low" : "mixed", reason];
}

export function commentOn(look: Look, plan: Plan, category: Category): Line {
  const [tone, { id, cast }] = accountFor(look, plan, category);
  const why = fill(FINDING_PHRASES[id].gist, { event: EVENTS[look.occasion], ...cast }).text;
  return { id: `comment.${category}.${tone}`, cast: { why } };
}
