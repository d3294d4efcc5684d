import { OCCASIONS } from "@outfit-rating/contract";
import OUTPUTS from "../../../models/outputs.json";
import type { Chances, Marks } from "../observation";
import { chanceOfAny } from "../outfit/chances";
import type { Evidence } from "./evidence";
import type { RunNetwork } from "./networks";

/** The judge's outputs, by the names that training wrote beside it. */
export type Judgement = {
  marks: Marks;
  /** Empty for a question that the judge is not asked. */
  ask<Answer extends string = string>(subject: string, field: string): Chances<Answer>;
};

/** The answer for plain, not to be seen, or nothing to change. */
const NONE = "none";
const NEGLIGIBLE = 0.005;
/** High, because a real outfit almost never raises any doubt. */
const SURE_OF_OUTFIT = 0.8;

export const MODELS_DIGEST: string = OUTPUTS.digest;

export function readJudgement(marks: ArrayLike<number>, chances: ArrayLike<number>): Judgement {
  const markOf = (name: string): number => Math.round(marks[OUTPUTS.marks.indexOf(name)]!);
  let next = 0;
  const answered = new Map(
    Object.entries(OUTPUTS.questions).map(([question, answers]) => {
      const all = answers.split(" ").map((answer) => [answer, Math.round(1000 * chances[next++]!) / 1000] as const);
      return [question, Object.fromEntries(all.filter(([answer, chance]) => answer !== NONE && chance >= NEGLIGIBLE))];
    }),
  );
  const suits = Object.fromEntries(OCCASIONS.map((occasion) => [occasion, markOf(occasion)])) as Marks["suits"];
  return {
    marks: { fit: markOf("fit"), color: markOf("color"), accessories: markOf("accessories"), suits },
    ask: <Answer extends string>(subject: string, field: string) =>
      (answered.get(`${subject}.${field}`) ?? {}) as Chances<Answer>,
  };
}

export async function judge(run: RunNetwork, evidence: Evidence): Promise<Judgement> {
  const { marks, chances } = await run<"marks" | "chances">("judge", evidence);
  return readJudgement(marks.data, chances.data);
}

export const showsOutfit = ({ ask }: Judgement): boolean => chanceOfAny(ask("outfit", "framing")) >= SURE_OF_OUTFIT;

export const chanceWorn = ({ ask }: Judgement, subject: string): number => ask(subject, "present").yes ?? 0;
