import { BOTTOM_KINDS, ONE_PIECE_KINDS } from "../labels";
import { chanceOfAny, type Chances, type Judgement } from "./judgement";

/** Traditional dress often has pants of its own, and leggings go under anything. */
const WORN_ALONE = ONE_PIECE_KINDS.filter((kind) => kind !== "traditional");
const SEPARATES = BOTTOM_KINDS.filter((kind) => kind !== "leggings");
const RARELY = 0.1;

function discount<Answer extends string>(
  chances: Chances<Answer>,
  answers: readonly NoInfer<Answer>[],
  chanceOfConflict: number,
): Chances<Answer> {
  const kept = 1 - (1 - RARELY) * chanceOfConflict;
  const total = 1 - (1 - kept) * chanceOfAny(chances, answers);
  const entries = Object.entries<number>(chances).map(([answer, chance]) => [
    answer,
    (chance * (answers.includes(answer as Answer) ? kept : 1)) / total,
  ]);
  return Object.fromEntries(entries) as Chances<Answer>;
}

/** The judge answers each slot alone, so it can see both a jumpsuit and pants. The surer answer wins. */
export function reconcile(judgement: Judgement): Judgement {
  const { top, bottom } = judgement;
  return {
    ...judgement,
    top: discount(top, WORN_ALONE, chanceOfAny(bottom, SEPARATES)),
    bottom: discount(bottom, SEPARATES, chanceOfAny(top, WORN_ALONE)),
  };
}
