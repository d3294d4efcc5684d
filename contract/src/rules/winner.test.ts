import fc from "fast-check";
import { expect, test } from "vitest";
import { pickWinner } from "./winner";

test.each([
  [72, 72, "tie"],
  [72, 73, "tie"],
  [74, 72, "tie"],
  [75, 72, "A"],
  [72, 75, "B"],
])("%i against %i is %s", (a, b, winner) => {
  expect(pickWinner(a, b)).toBe(winner);
});

test("swapping the sides swaps the winner", () => {
  const total = fc.integer({ min: 0, max: 100 });
  const swapped = { A: "B", B: "A", tie: "tie" };
  fc.assert(
    fc.property(total, total, (a, b) => pickWinner(b, a) === swapped[pickWinner(a, b)]),
    { seed: 1 },
  );
});
