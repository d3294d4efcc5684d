import { expect, test } from "vitest";
import { safeWord } from "./hedge";
import { nameColor } from "./names";

test.each([
  ["#c81923", "red"],
  ["#1e2a54", "navy"],
  ["#b7432a", "bright"],
  ["#7f6f51", "earthy"],
  ["#707c8c", "blue-gray"],
  ["#274171", "deep blue"],
  ["#7b6869", "muted"],
])("a sentence calls %s %s", (hex, word) => {
  expect(safeWord(nameColor(hex))).toBe(word);
});
