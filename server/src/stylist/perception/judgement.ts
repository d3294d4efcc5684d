import { OCCASIONS, type Occasion } from "@outfit-rating/contract";
import { EXTRA_KINDS, GARMENT_PARTS, QUESTIONS, type ExtraKind } from "../labels";
import type { Observation } from "../observation";
import type { Evidence } from "./evidence";
import type { RunNetwork, Tensor } from "./networks";

type Question = keyof typeof QUESTIONS;
export type GarmentPart = (typeof GARMENT_PARTS)[number];
export type Chances<Answer extends string> = Record<Answer, number>;

/** The judge's outputs by name. All but the marks are calibrated probabilities. */
export type Judgement = { [Q in Question]: Chances<(typeof QUESTIONS)[Q][number]> } & {
  marks: Observation["marks"];
  extras: Chances<ExtraKind>;
  patterned: Chances<GarmentPart>;
};

export const LIKELY = 0.5;

const byName = <Name extends string>(names: readonly Name[], values: ArrayLike<number>): Record<Name, number> =>
  Object.fromEntries(names.map((name, index) => [name, values[index]])) as Record<Name, number>;

function readMarks({ data }: Tensor): Observation["marks"] {
  const { fit, color, accessories, ...suits } = byName(
    [...OCCASIONS, "fit", "color", "accessories"],
    data.map(Math.round),
  );
  return { fit, color, accessories, suits: suits satisfies Record<Occasion, number> };
}

export async function judge(run: RunNetwork, evidence: Evidence): Promise<Judgement> {
  const outputs = await run<Question | "marks" | "extras" | "patterned">("judge", evidence);
  const answers = Object.entries(QUESTIONS).map(([question, names]) => [
    question,
    byName(names, outputs[question as Question].data),
  ]);
  return {
    ...(Object.fromEntries(answers) as Pick<Judgement, Question>),
    marks: readMarks(outputs.marks),
    extras: byName(EXTRA_KINDS, outputs.extras.data),
    patterned: byName(GARMENT_PARTS, outputs.patterned.data),
  };
}

export const chanceOfAny = <Answer extends string>(
  chances: Chances<Answer>,
  answers: readonly NoInfer<Answer>[],
): number => answers.reduce((sum, answer) => sum + chances[answer], 0);

export const likeliest = <Answer>(answers: readonly Answer[], chanceOf: (answer: Answer) => number): Answer =>
  answers.reduce((best, answer) => (chanceOf(answer) > chanceOf(best) ? answer : best));

/** The likeliest of `answers`, if it reaches `confidence`. */
export function sureOf<Answer extends string>(
  chances: Chances<NoInfer<Answer>>,
  answers: readonly Answer[],
  confidence: number,
): Answer | null {
  const best = likeliest(answers, (answer) => chances[answer]);
  return chances[best] >= confidence ? best : null;
}
