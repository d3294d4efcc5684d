import { expect, test } from "vitest";
import { splitPeople } from "./company";

const map = { region: [0, 0, 1, 1], columns: 20, rows: 40 };
const block = (left, top, width, height) =>
  Array.from({ length: width * height }, (_, index) => (top + Math.floor(index / width)) * 20 + left + (index % width));
const everyone = block(0, 0, 20, 40);

test("two people who touch are parted midway between their faces", () => {
  const [left, right] = splitPeople(map, everyone, [block(3, 1, 4, 4), block(13, 2, 4, 4)]);
  expect(left).toEqual(block(0, 0, 10, 40));
  expect(right).toEqual(block(10, 0, 10, 40));
});

test.each([
  ["printed on a shirt", block(13, 14, 4, 4)],
  ["far behind", block(15, 2, 2, 2)],
])("a face %s does not cut the wearer in two", (_, face) => {
  expect(splitPeople(map, everyone, [block(3, 1, 4, 4), face])).toEqual([everyone]);
});

test("nor does the face of someone whom the parser already left out", () => {
  const wearer = block(0, 0, 12, 40);
  expect(splitPeople(map, wearer, [block(3, 1, 4, 4), block(14, 1, 4, 4)])).toEqual([wearer]);
});
