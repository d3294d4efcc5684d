import { CATEGORIES, OCCASIONS, VOICES } from "@outfit-rating/contract";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { anyObservation } from "../../testing/arbitrary";
import { alternatives } from "../alternatives";
import { commentOn } from "../comments";
import { findStrengths, findWeaknesses } from "../findings/find";
import { tweaksFor } from "../fixes/tweaks";
import { readLook } from "../look/look";
import { planReview } from "../plan";
import { silhouetteNotes } from "../silhouette";
import { verdictOn } from "../verdict";
import { fill } from "./fill";
import { agree, withArticle } from "./grammar";
import { garmentsIn, type Cast } from "./line";
import { PHRASEBOOK } from "./phrasebook";

const templatesOf = (id: string): string[] => Object.values(PHRASEBOOK[id]).flat();
const templates = Object.keys(PHRASEBOOK).flatMap(templatesOf);

const isPlural = (role: Cast[string]) => garmentsIn({ role }).some(({ plural }, i) => plural || i > 0);

/** For each phrase, one cast of every grammatical shape that the rules give it. */
const casts = new Map<string, Map<string, Cast>>();
for (const seen of fc.sample(anyObservation, { seed: 2, numRuns: 2500 })) {
  for (const look of OCCASIONS.map((occasion) => readLook(seen, occasion))) {
    const plan = planReview(look);
    const weaknesses = findWeaknesses(look);
    const lines = [
      [verdictOn(look, plan), ...CATEGORIES.map((category) => commentOn(look, plan, category))],
      [...findStrengths(look), ...plan.strengths, ...weaknesses, ...weaknesses.flatMap(({ fixes }) => fixes)],
      [...tweaksFor(look), ...plan.suggestions, ...silhouetteNotes(look), ...alternatives(look, plan.suggestions)],
    ];
    for (const { id, cast } of lines.flat()) {
      const shape = Object.values(cast).map((role) => [isPlural(role), garmentsIn({ role })[0]?.colors.length === 0]);
      casts.set(id, (casts.get(id) ?? new Map()).set(shape.join(), cast));
    }
  }
}
const uses = [...casts].flatMap(([id, shapes]) =>
  [...shapes.values()].flatMap((cast) => templatesOf(id).map((template) => ({ template, cast }))),
);

describe("the phrasebook", () => {
  test("every phrase is reached by some outfit", () => {
    expect(Object.keys(PHRASEBOOK).filter((id) => !id.startsWith("compare.") && !casts.has(id))).toEqual([]);
  });

  test("every variant can be filled by whatever its rule finds", () => {
    for (const { template, cast } of uses)
      expect(fill(template, { event: "a date", ...cast }).text).not.toMatch(/[{}]/);
  });

  test("a verb written out after a garment agrees with it", () => {
    const subjectAndVerb = /(?:^|[.,:;] |If |but )\{(\w)(?:\.short)?\} (is|has|does|was|are|have|do|were)(?:n't)?\b/g;
    const wrong = uses.filter(({ template, cast }) =>
      [...template.matchAll(subjectAndVerb)].some(([, role, verb]) => isPlural(cast[role]) === verb.endsWith("s")),
    );
    expect(wrong.map(({ template }) => template)).toEqual([]);
  });

  test("no voice mentions the body or assumes a gender", () => {
    const body =
      /\b(body|figure|legs?|arms?|hips?|waist|chest|bust|shoulders?|neck|thighs?|skin|face|hair|curves?|slimming|flatter\w*|skinny|fat|thin|tall|taller|petite|young|younger|sexy)\b/i;
    const gender =
      /\b(he|she|him|his|her|m[ae]n|wom[ae]n|lady|ladies|gentleman|girl\w*|boy\w*|guy|feminine|masculine|dad|mom)\b/i;
    expect(templates.filter((template) => body.test(template) || gender.test(template))).toEqual([]);
  });

  test("what a photo cannot show is worded as a condition", () => {
    const unseen = [
      "tuck",
      "frontTuck",
      "loosenTuck",
      "rollSleeves",
      "foldSleeves",
      "openCollar",
      "pockets",
      "pushSleeves",
      "open",
      "fasten",
      "cuff",
      "steam",
    ];
    expect(unseen.flatMap((name) => templatesOf(`now.${name}`)).filter((text) => !text.startsWith("If "))).toEqual([]);
  });

  test("the voices share no line", () => {
    for (const phrase of Object.values(PHRASEBOOK)) {
      const lines = VOICES.flatMap((voice) => phrase[voice]);
      expect(lines).toEqual([...new Set(lines)]);
    }
  });
});

describe("grammar", () => {
  test.each([
    ["is", "are"],
    ["doesn't", "don't"],
    ["carries", "carry"],
    ["steadies", "steady"],
    ["ties", "tie"],
    ["misses", "miss"],
    ["loses", "lose"],
    ["echoes", "echo"],
    ["matches", "match"],
    ["its", "their"],
  ])("%s becomes %s", (singular, plural) => {
    expect([agree(singular, false), agree(singular, true)]).toEqual([singular, plural]);
  });

  test("articles", () => {
    expect([withArticle("olive coat"), withArticle("navy coat"), withArticle("olive chinos", true)]).toEqual([
      "an olive coat",
      "a navy coat",
      "olive chinos",
    ]);
  });
});
