import type { Chances } from "../observation";

/** The answers, likeliest first. */
export const ranked = <Answer extends string>(chances: Chances<Answer>): Answer[] =>
  (Object.keys(chances) as Answer[]).sort((a, b) => chances[b]! - chances[a]!);

export const chanceOfAny = <Answer extends string>(
  chances: Chances<Answer>,
  counts: (answer: Answer) => boolean = () => true,
): number =>
  (Object.keys(chances) as Answer[]).reduce((sum, answer) => sum + (counts(answer) ? chances[answer]! : 0), 0);

/** The likeliest answer, if it reaches `least`. */
export function sureOf<Answer extends string>(chances: Chances<Answer>, least: number): Answer | undefined {
  const [best] = ranked(chances);
  return best && chances[best]! >= least ? best : undefined;
}
