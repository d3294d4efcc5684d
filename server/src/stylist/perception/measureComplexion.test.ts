import { expect, test } from "vitest";
import { hairColor } from "./measureComplexion";

const strands = (color, count) => Array(count).fill(color);

test("the shine on black hair is left out, and the light in blond hair is kept", () => {
  expect(hairColor([...strands([14, 1, 0], 40), ...strands([38, 0, 0], 60)])).toEqual([14, 1, 0]);
  expect(hairColor([...strands([30, 3, 9], 40), ...strands([55, 3, 14], 60)])).toEqual([55, 3, 14]);
});
