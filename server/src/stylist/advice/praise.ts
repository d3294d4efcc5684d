import type { Category } from "@outfit-rating/contract";
import { isGarment } from "../wardrobe/traits";
import type { Worn } from "./clothes";
import { faultsOf, type Fault } from "./faults";
import { FAIR, POOR, type Look } from "./look";
import { ACCESSORY_PRAISE } from "./rules/accessoryPraise";
import { COLOR_PRAISE } from "./rules/colorPraise";
import { FIT_PRAISE } from "./rules/fitPraise";
import { OCCASION_PRAISE } from "./rules/occasionPraise";
import { findingsOn, type Finding, type Rule } from "./rules/rule";
import { castPieces } from "./words/line";
import { virtueOf } from "./words/virtues";

export type Praise = Finding<Rule<Look>>;

const RULES: Rule<Look>[] = [COLOR_PRAISE, FIT_PRAISE, ACCESSORY_PRAISE, OCCASION_PRAISE].flatMap(Object.values);

/** What the piece does for any outfit: the last resort for the hero, the shoes and the bag. */
function ownVirtue(a: Worn, look: Look): Praise[] {
  const virtue = virtueOf(a);
  if (!virtue || (isGarment(a) && a !== look.hero)) return [];
  const words = [a === look.hero ? `{a} [makes] this outfit: [it] ${virtue}.` : `{a} ${virtue}.`];
  const category = isGarment(a) ? "fit" : "accessories";
  return [{ rule: { category, find: () => true, gist: `{a.short} ${virtue}`, words }, cast: { a } }];
}

/** No praise argues with a low score, or with a fault that is raised. A fine piece may still be wrong for the occasion. */
function isEarned({ rule, cast }: Praise, look: Look, raised: Fault[]): boolean {
  const { category } = rule;
  if (look.scores[category] < (category === "occasion" ? POOR : FAIR)) return false;
  const argues = (piece: Worn, other: Category): boolean =>
    other === category || category === "occasion" || !isGarment(piece);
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
  const earned = (found: Praise[]): Praise[] => found.filter((praise) => isEarned(praise, look, raised));
  return [
    ...RULES.flatMap((rule) => earned(pieces.flatMap((piece) => findingsOn([rule], piece, look))).slice(0, 1)),
    ...earned(pieces.flatMap((piece) => ownVirtue(piece, look))),
  ];
}
