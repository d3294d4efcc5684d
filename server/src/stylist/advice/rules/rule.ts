import type { Category } from "@outfit-rating/contract";
import type { Worn } from "../clothes";
import type { Cast, Line } from "../words/line";

/** Ways to put a fault right. `remedies.ts` turns each into changes. */
export type Remedy =
  | "swap"
  | "remove"
  | "cover"
  | "plain"
  | "recolor"
  | "lengthen"
  | "shorten"
  | "tuck"
  | "hem"
  | "sizeDown"
  | "unripped"
  | "bowtie";

/** Something that can be said of one piece, `a`. `find` checks all that the words claim, and casts anyone else in them. */
export type Rule<Scene> = {
  category: Category;
  find(a: Worn, scene: Scene): Cast | boolean | undefined;
  /** The point as a clause, for the verdict. */
  gist: string;
  words: string[];
};

export type PraiseRule<Scene> = Rule<Scene> & {
  /** Enough to explain a score, but not to be listed as a strength beside better ones. */
  faint?: true;
};

export type FaultRule<Scene> = Rule<Scene> & {
  remedies: Remedy[];
  /** Anyone would notice it. Other faults are raised only on the piece that the models would change. */
  evident?: true;
  /** For the brutal voice, where the joke is about the fault. Otherwise it is about the piece and the occasion. */
  joke?: string;
};

export type Finding<Found> = { rule: Found; cast: Cast & { a: Worn } };

export function findingsOn<Scene, Found extends Rule<Scene>>(rules: Found[], a: Worn, scene: Scene): Finding<Found>[] {
  const findings: Finding<Found>[] = [];
  for (const rule of rules) {
    const found = rule.find(a, scene);
    if (found) findings.push({ rule, cast: found === true ? { a } : { ...found, a } });
  }
  return findings;
}

export const lineOf = ({ rule, cast }: Finding<Pick<Rule<never>, "words">>): Line => ({ words: rule.words, cast });
export const gistOf = ({ rule, cast }: Finding<Pick<Rule<never>, "gist">>): Line => ({ words: [rule.gist], cast });
