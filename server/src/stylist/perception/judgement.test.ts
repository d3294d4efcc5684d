import { EXTRAS, MAIN_PARTS, OCCASIONS, PART_FIELDS } from "@outfit-rating/contract";
import { expect, test } from "vitest";
import OUTPUTS from "../../../models/outputs.json";
import { readJudgement } from "./judgement";
import { SEGMENTS } from "./segments";

const answersTo = (question) => OUTPUTS.questions[question].split(" ").filter((answer) => answer !== "none");

test("the models were trained on today's vocabulary", () => {
  expect(OUTPUTS.segments).toEqual(SEGMENTS);
  for (const subject of [...MAIN_PARTS, ...EXTRAS]) expect(answersTo(`${subject}.present`)).toEqual(["yes"]);
  for (const part of MAIN_PARTS)
    for (const [field, words] of Object.entries(PART_FIELDS[part]))
      expect(answersTo(`${part}.${field}`).toSorted()).toEqual(words.toSorted());
  expect(OUTPUTS.marks.toSorted()).toEqual([...OCCASIONS, "fit", "color", "accessories"].toSorted());
});

test("outputs are read by the names that training gave them", () => {
  const names = Object.entries(OUTPUTS.questions).flatMap(([question, answers]) =>
    answers.split(" ").map((answer) => `${question}.${answer}`),
  );
  const { marks, ask } = readJudgement(
    OUTPUTS.marks.map((name) => ({ work: 71.4, fit: 33.6 })[name] ?? 50),
    names.map((name) => ({ "shoes.type.loafers": 0.75, "top.pattern.none": 1 })[name] ?? 0),
  );
  expect(marks).toMatchObject({ fit: 34, color: 50, suits: { work: 71, date: 50 } });
  expect(ask("shoes", "type")).toEqual({ loafers: 0.75 });
  expect(ask("top", "pattern")).toEqual({});
});
