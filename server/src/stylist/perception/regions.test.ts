import { expect, test } from "vitest";
import { PARTS, QUESTIONS } from "../labels";
import { splitFigure } from "./regions";

const chances = (question, given) => Object.fromEntries(QUESTIONS[question].map((name) => [name, given[name] ?? 0]));

/** One row of cells, each given as the parser's probabilities. */
function split(cells, { outer = { none: 1 }, top = { tee: 1 }, bottom = { jeans: 1 } }) {
  const data = Float32Array.from(PARTS.flatMap((part) => cells.map((cell) => cell[part] ?? 0)));
  const map = { rows: 1, columns: cells.length, probabilities: { data } };
  const judgement = { outer: chances("outer", outer), top: chances("top", top), bottom: chances("bottom", bottom) };
  return splitFigure({ map, cells: [...cells.keys()] }, judgement);
}

const CELLS = [{ top: 0.85, outer: 0.15 }, { top: 0.999, outer: 0.001 }, { bottom: 1 }, { skin: 0.6, top: 0.4 }];

test("with no layer, each cell goes to its likeliest part", () => {
  expect(split(CELLS, {})).toMatchObject({ outer: [], top: [0, 1], bottom: [2], skin: [3] });
});

test("a jacket that the judge is sure of takes the cells most like one", () => {
  expect(split(CELLS, { outer: { jacket: 1 } })).toMatchObject({ outer: [0], top: [1], bottom: [2], skin: [3] });
});

test("a dress takes what the parser split into a top and a skirt", () => {
  const cells = [
    { top: 0.7, onePiece: 0.3 },
    { bottom: 0.8, onePiece: 0.2 },
  ];
  expect(split(cells, { top: { mididress: 1 }, bottom: { none: 1 } }).onePiece).toEqual([0, 1]);
});
