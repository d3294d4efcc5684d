import { expect, test } from "vitest";
import { EXTRA_KINDS, QUESTIONS } from "../labels";
import { nameWorn } from "./naming";

const EMPTY = { outer: { none: 1 }, top: { hidden: 1 }, bottom: { none: 1 }, shoes: { unseen: 1 }, extras: {} };

function worn(chances, regions = {}) {
  const entries = Object.entries({ ...EMPTY, ...chances }).map(([question, given]) => [
    question,
    Object.fromEntries((QUESTIONS[question] ?? EXTRA_KINDS).map((answer) => [answer, given[answer] ?? 0])),
  ]);
  return nameWorn(Object.fromEntries(entries), {
    outer: [],
    top: [],
    bottom: [],
    onePiece: [],
    skin: [1, 2],
    ...regions,
  });
}

test.each([
  ["a clear kind by name", { shoes: { boots: 0.9, heels: 0.1 } }, [{ slot: "shoes", kind: "boots", confidence: 0.9 }]],
  [
    "near kinds by their family",
    { top: { minidress: 0.5, mididress: 0.5 } },
    [{ slot: "top", kind: "dress", confidence: 1 }],
  ],
  [
    "an unclear kind with no name",
    { shoes: { boots: 0.5, heels: 0.5 } },
    [{ slot: "shoes", kind: null, confidence: 1 }],
  ],
  ["a piece that may not be there as nothing", { outer: { none: 0.4, coat: 0.3, jacket: 0.3 } }, []],
  ["only the sure extras", { extras: { bag: 0.95, belt: 0.5 } }, [{ slot: "extra", kind: "bag", confidence: 0.95 }]],
])("lists %s", (_, chances, expected) => {
  expect(worn(chances)).toEqual(expected);
});

test("lists a doubtful piece, with no name, when the parser sees much of it", () => {
  const outer = { none: 0.4, coat: 0.3, jacket: 0.3 };
  expect(worn({ outer }, { outer: [3, 4] })).toEqual([{ slot: "outer", kind: null, confidence: 0.6 }]);
});

test("lists cloth on the upper half as a top when no layer is likely", () => {
  const torn = { outer: { none: 0.6, cape: 0.4 }, top: { hidden: 0.6, sweater: 0.4 } };
  expect(worn(torn, { top: [3, 4] })).toEqual([{ slot: "top", kind: null, confidence: 0.4 }]);
});
