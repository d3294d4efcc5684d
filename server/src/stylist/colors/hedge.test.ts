import { expect, test } from "vitest";
import { safeWord } from "./hedge";
import { nameColor } from "./names";

test.each([
  ["#0b0b0c", "black"],
  ["#2b2c36", "dark"],
  ["#161b2a", "dark"],
  ["#1b2138", "navy"],
  ["#323338", "dark"],
  ["#c9cad4", "pale"],
  ["#95908d", "pale"],
  ["#bebbe7", "pale"],
  ["#886c2a", "golden"],
  ["#675559", "muted"],
  ["#24241e", "dark"],
  ["#f4f4f2", "white"],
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
