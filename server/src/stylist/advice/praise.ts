import { CATEGORIES, type Category } from "@outfit-rating/contract";
import { isGarment } from "../wardrobe/traits";
import type { Changes } from "./changes";
import type { Worn } from "./clothes";
import { faultsOf, type Fault } from "./faults";
import { beyondDoubt, isFor, POOR, type Look } from "./look";
import { ACCESSORY_PRAISE } from "./rules/accessoryPraise";
import { COLOR_PRAISE } from "./rules/colorPraise";
import { FIT_PRAISE } from "./rules/fitPraise";
import { OCCASION_PRAISE } from "./rules/occasionPraise";
import { findingsOn, type Finding, type PraiseRule } from "./rules/rule";
import { STYLE_PRAISE } from "./rules/stylePraise";
import { castPieces } from "./words/line";
import { virtueOf } from "./words/virtues";

export type Praise = Finding<PraiseRule<Look>>;

const RULES: PraiseRule<Look>[] = [COLOR_PRAISE, FIT_PRAISE, ACCESSORY_PRAISE, OCCASION_PRAISE, STYLE_PRAISE].flatMap(
  Object.values,
);

/** What the hero does for any outfit, for when no rule has a remark on it to spare. */
function heroPraise({ hero: a }: Look): Praise | undefined {
  const virtue = a && (isGarment(a) ? virtueOf(a) : "[is] the detail that the eye goes to first");
  if (!virtue) return undefined;
  const [gist, words] = [`{a} ${virtue}`, [`{a} [carries] the look: [it] ${virtue}.`]];
  return { rule: { category: isGarment(a) ? "fit" : "accessories", find: () => true, gist, words }, cast: { a } };
}

/** No praise argues with a low score, or with a fault that is raised. A fine piece may still be wrong for the occasion. */
function isEarned({ rule, cast }: Praise, look: Look, raised: Fault[]): boolean {
  const { category } = rule;
  if (look.scores[category] < POOR) return false;
  const argues = (piece: Worn, other: Category): boolean =>
    other === category || category === "occasion" || category === "accessories" || !isGarment(piece);
  return castPieces(cast).every((piece) =>
    [
      ...raised.filter((fault) => fault.cast.a.id === piece.id),
      ...faultsOf(piece, look).filter((fault) => fault.rule.evident),
    ].every((fault) => !argues(piece, fault.rule.category)),
  );
}

/** Each rule once, of the hero where it can be, in the order that a stylist would notice. */
export function praiseFor(look: Look, raised: Fault[]): Praise[] {
  const pieces = [...new Set([look.hero ?? [], look.pieces].flat())];
  return pieces
    .flatMap((piece) => findingsOn(RULES, piece, look))
    .filter((praise) => isEarned(praise, look, raised))
    .filter((praise, _, earned) => earned.find(({ rule }) => rule === praise.rule) === praise)
    .sort((x, y) => RULES.indexOf(x.rule) - RULES.indexOf(y.rule));
}

const MOST_STRENGTHS = 3;

/** Two remarks of one category on one piece are one remark twice, as is one on color, or a faint one, with no new piece. */
function repeats({ rule, cast }: Praise, earlier: Praise): boolean {
  if (rule.category !== earlier.rule.category) return false;
  if (rule.category === "fit") return rule.faint === true && cast.a === earlier.cast.a;
  const told = castPieces(earlier.cast);
  return (
    cast.a === earlier.cast.a ||
    ((rule.faint === true || rule.category === "color") && castPieces(cast).every((piece) => told.includes(piece)))
  );
}

/** The best remark on the hero, but not a category's only one while there is a choice: its comment needs it. */
function openerOf(look: Look, praise: Praise[], raised: Fault[], leaving: Worn[]): Praise | undefined {
  const canBeSpared = (each: Praise): boolean =>
    praise.some((other) => other !== each && other.rule.category === each.rule.category);
  const onHero = praise.filter(({ cast }) => cast.a === look.hero);
  const virtue = leaving.includes(look.hero!) ? undefined : heroPraise(look);
  const ofHero =
    onHero.find(canBeSpared) ??
    (virtue && !raised.some(({ cast }) => cast.a === look.hero) && isEarned(virtue, look, raised) ? virtue : onHero[0]);
  return ofHero ?? praise.find(canBeSpared) ?? praise.find(({ rule }) => rule.category === "occasion") ?? praise[0];
}

/** For the verdict. Where there is a dress code to meet, meeting it matters most. */
function reasonToGo(look: Look, equals: Praise[]): Praise | undefined {
  const meetsCode = isFor(look, "party", "formal")
    ? equals.find(({ rule }) => rule.category === "occasion")
    : undefined;
  return meetsCode ?? equals.find(({ cast }) => cast.a === look.hero) ?? equals[0];
}

/**
 * The hero opens the strengths. Each comment takes the best that is left, and what is still worth saying follows the
 * hero. A remark that holds without the details that could be misread comes before one that needs them.
 */
export function sharePraise(
  look: Look,
  { faults: raised, leaving = [] }: Changes,
): { best?: Praise; strengths: Praise[]; comments: (Praise | undefined)[] } {
  const isLeftBehind = ({ rule: { category }, cast }: Praise): boolean =>
    (category === "accessories" || category === "occasion") && leaving.includes(cast.a);
  const all = praiseFor(look, raised).filter((each) => !isLeftBehind(each));
  const sure = beyondDoubt(look);
  const safe = all.filter(({ rule, cast }) => sure.pieces.some((a) => a.id === cast.a.id && rule.find(a, sure)));
  const rank = (each: Praise): number => (safe.includes(each) ? 0 : 2) + (each.rule.faint ? 1 : 0);
  const praise: Praise[] = [];
  for (const each of all.sort((x, y) => rank(x) - rank(y))) {
    if (!praise.some((earlier) => repeats(each, earlier))) praise.push(each);
  }
  const opener = openerOf(look, praise, raised, leaving);
  // A second remark on the same pieces still says more than a general one.
  const comments = CATEGORIES.map((name) =>
    [...praise, ...all].find((each) => each !== opener && each.rule.category === name),
  );
  const rest = praise.filter((each) => each !== opener && !comments.includes(each) && rank(each) === 0);
  const varied = rest.filter(
    ({ rule }, index) => ![opener!, ...rest.slice(0, index)].some((earlier) => earlier.rule.category === rule.category),
  );
  const surest = praise.filter((each) => rank(each) === rank(praise[0]!));
  const best = reasonToGo(look, surest) ?? opener;
  return { best, strengths: [opener ?? [], varied].flat().slice(0, MOST_STRENGTHS), comments };
}
