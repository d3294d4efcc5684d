import { expect, test } from "vitest";
import { splitFigure } from "./regions";
import { SEGMENTS } from "./segments";

/** One row of cells, each given as the parser's probabilities. */
function split(cells, worn) {
  const data = Float32Array.from(SEGMENTS.flatMap((segment) => cells.map((cell) => cell[segment] ?? 0)));
  const map = { rows: 1, columns: cells.length, probabilities: { data } };
  return splitFigure({ map, cells: [...cells.keys()] }, (part) =>
    Array.isArray(worn) ? Number(worn.includes(part)) : (worn[part] ?? 0),
  );
}

const CELLS = [{ top: 0.85, outer: 0.15 }, { top: 0.999, outer: 0.001 }, { bottom: 1 }, { skin: 0.6, top: 0.4 }];

test("with no layer, each cell goes to its likeliest segment", () => {
  expect(split(CELLS, ["top", "bottom"])).toMatchObject({ outer: [], top: [0, 1], bottom: [2], skin: [3] });
});

test("a jacket that the judge is sure of takes the cells most like one", () => {
  expect(split(CELLS, ["outer", "top", "bottom"])).toMatchObject({ outer: [0], top: [1], bottom: [2], skin: [3] });
});

test("a top that the judge is sure of gets the sliver of jacket most like it", () => {
  const cells = [{ outer: 0.99, top: 0.01 }, { outer: 0.8, top: 0.2 }, { bottom: 1 }];
  expect(split(cells, ["outer", "top", "bottom"])).toMatchObject({ outer: [0], top: [1], bottom: [2] });
});

test("a dress takes what the parser split into a top and a skirt", () => {
  const cells = [
    { top: 0.7, onePiece: 0.3 },
    { bottom: 0.8, onePiece: 0.2 },
  ];
  expect(split(cells, ["onePiece"]).onePiece).toEqual([0, 1]);
});

test("a garment that is listed only as the likeliest of several still gets its cells", () => {
  expect(split([{ top: 0.6, onePiece: 0.4 }], { top: 0.3, onePiece: 0.4 }).onePiece).toEqual([0]);
});
