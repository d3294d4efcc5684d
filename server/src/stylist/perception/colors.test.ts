import fc from "fast-check";
import { expect, test } from "vitest";
import { nameColor } from "../colors/names";
import { measureColors } from "./garmentColors";
import { inDaylight } from "./light";
import { hairColor } from "./measureComplexion";

const DAYLIGHT = { highlight: [250, 250, 248], average: [128, 126, 124] };
const BULB = { highlight: [130, 112, 84], average: [66, 56, 42] };
const rgb = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
const cloth = (color, count) => Array(count).fill(color);
const namesOf = (colors) => colors.map(({ daylightHex }) => nameColor(daylightHex).name);

test("a plain piece has its median color, whatever a few stray pixels say", () => {
  const pixels = [...cloth([30, 42, 84], 80), ...cloth([255, 255, 255], 20)];
  expect(measureColors(pixels, false, DAYLIGHT)).toEqual([{ hex: "#1e2a54", daylightHex: "#1e2a54", share: 0.8 }]);
});

test("the median of color blocks has a low share", () => {
  const pixels = [
    [200, 20, 40],
    [20, 140, 130],
    [30, 60, 200],
  ].flatMap((color) => cloth(color, 50));
  expect(measureColors(pixels, false, DAYLIGHT)[0].share).toBe(0);
});

test("stripes have two colors, not their average", () => {
  const pixels = [...cloth([245, 245, 245], 200), ...cloth([200, 25, 35], 300)];
  expect(namesOf(measureColors(pixels, true, DAYLIGHT))).toEqual(["red", "white"]);
});

test("white and navy keep their names under a dim bulb", () => {
  const names = [
    [126, 110, 84],
    [16, 19, 30],
  ].flatMap((color) => namesOf(measureColors([color], false, BULB)));
  expect(names).toEqual(["white", "navy"]);
});

test("daylight is left alone, and a warm color never comes out cool", () => {
  fc.assert(
    fc.property(rgb, (color) => {
      expect(inDaylight(color, DAYLIGHT)).toEqual(color);
      const [red, , blue] = inDaylight(color, BULB);
      if (color[2] < color[0]) expect(blue).toBeLessThanOrEqual(red + 1e-9);
    }),
    { seed: 1 },
  );
});

test("any pattern gets one to three colors whose shares sum to 1", () => {
  fc.assert(
    fc.property(fc.array(rgb, { minLength: 1, maxLength: 60 }), (pixels) => {
      const colors = measureColors(pixels, true, DAYLIGHT);
      expect([1, 2, 3]).toContain(colors.length);
      expect(colors.reduce((sum, { share }) => sum + share, 0)).toBeCloseTo(1);
    }),
    { seed: 1 },
  );
});

test("the shine on black hair is left out, and the light in blond hair is kept", () => {
  expect(hairColor([...cloth([14, 1, 0], 40), ...cloth([38, 0, 0], 60)])).toEqual([14, 1, 0]);
  expect(hairColor([...cloth([30, 3, 9], 40), ...cloth([55, 3, 14], 60)])).toEqual([55, 3, 14]);
});
