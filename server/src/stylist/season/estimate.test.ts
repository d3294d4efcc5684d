import { SEASONS, seasonEstimateSchema } from "@outfit-rating/contract";
import { lab65 } from "culori";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import type { Complexion, Lab } from "./complexion";
import { estimateSeason } from "./estimate";
import { stepsApart } from "./stepsApart";

const WHITE_WALL: Lab = [92, 0, 0];
const BLACK_HAIR: Lab = [13, 1, 1];

/** The ten swatches of the Monk Skin Tone Scale (Ellis Monk and Google, CC BY 4.0). */
const MONK_TONES = "f6ede4 f3e7db f7ead0 eadaba d7bd96 a07e56 825c43 604134 3a312a 292420".split(" ").map((hex) => {
  const { l, a, b } = lab65(`#${hex}`)!;
  return [l, a, b] as Lab;
});

const polar = (L: number, chroma: number, degrees: number): Lab => [
  L,
  chroma * Math.cos((degrees * Math.PI) / 180),
  chroma * Math.sin((degrees * Math.PI) / 180),
];

const inDaylight = (skin: Lab, hair: Lab | null, changes: Partial<Complexion> = {}): Complexion => ({
  skin,
  hair,
  skinLightnessRange: [skin[0] - 10, skin[0] + 10],
  clippedShare: 0,
  highlight: WHITE_WALL,
  ...changes,
});

const between = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: min * 10, max: max * 10 })).map((n) => n / 10);
const skins = (minL: number, maxL: number) =>
  fc.tuple(between(minL, maxL), between(14, 32), between(36, 64)).map((lch) => polar(...lch));
const hairs = (maxL: number) =>
  fc.tuple(between(8, maxL), between(0, 0.7), between(50, 80)).map(([L, rich, h]) => polar(L, (L - 6) * rich, h));
const people = fc.sample(fc.tuple(skins(25, 78), hairs(65)), { seed: 1, numRuns: 3000 });

describe("the season", () => {
  test.each([
    ["golden blond hair and peachy skin", polar(72, 26, 58), polar(55, 29, 75), /Spring/, "warm"],
    ["ash blond hair and pink skin", polar(72, 20, 41), polar(50, 11, 78), /Summer/, "cool"],
    ["gray hair and pink skin", polar(66, 20, 42), polar(62, 3, 80), /Summer/, "cool"],
    ["auburn hair and golden skin", polar(60, 26, 60), polar(24, 16, 50), /Autumn/, "warm"],
    ["black hair and pale pink skin", polar(72, 19, 40), BLACK_HAIR, /Winter/, "cool"],
    ["black hair and dark golden skin", polar(38, 24, 60), BLACK_HAIR, /Autumn/, "warm"],
    ["black hair and dark red-toned skin", polar(34, 18, 42), BLACK_HAIR, /Winter/, "cool"],
  ])("of %s is the textbook one", (_, skin, hair, family, undertone) => {
    expect(estimateSeason(inDaylight(skin, hair))).toMatchObject({ season: expect.stringMatching(family), undertone });
  });

  test("can be any of the 12, each with 18 different named colors, worded as an estimate", () => {
    const estimates = people.map(([skin, hair]) => estimateSeason(inDaylight(skin, hair)));
    const bySeason = new Map(estimates.map((estimate) => [estimate.season, seasonEstimateSchema.parse(estimate)]));
    expect(new Set(bySeason.keys())).toEqual(new Set(SEASONS));
    for (const { bestHex, avoidHex, colorNames, summary } of bySeason.values()) {
      expect(Object.keys(colorNames)).toEqual([...bestHex, ...avoidHex]);
      expect(summary).toContain("estimate");
    }
  });

  test.each([
    ["dark hair", hairs(22)],
    ["no hair showing", fc.constant(null)],
  ])("of dark skin with %s is spread over several seasons", (_, hair) => {
    const sample = fc.sample(fc.tuple(skins(25, 45), hair), { seed: 2, numRuns: 1000 });
    const seasons = sample.map(([skin, hair]) => estimateSeason(inDaylight(skin, hair)).season);
    const shares = SEASONS.map((season) => seasons.filter((found) => found === season).length / seasons.length);
    expect(Math.max(...shares)).toBeLessThan(0.5);
    expect(shares.filter((share) => share > 0.1).length).toBeGreaterThanOrEqual(3);
  });

  test("is the same or a neighbor for 97% of people when each measure moves as between two photos", () => {
    const drift = fc.tuple(between(-2, 2), between(-1, 1), between(-1, 1));
    const drifts = fc.sample(fc.tuple(drift, drift), { seed: 3, numRuns: people.length });
    const moved = (color: Lab, by: number[]) => color.map((value, axis) => value + by[axis]) as Lab;
    const steady = people.filter(([skin, hair], index) => {
      const again = inDaylight(moved(skin, drifts[index][0]), moved(hair, drifts[index][1]));
      return stepsApart(estimateSeason(inDaylight(skin, hair)).season, estimateSeason(again).season) <= 1;
    });
    expect(steady.length / people.length).toBeGreaterThan(0.97);
  });

  test("says when it had no hair to go by", () => {
    expect(estimateSeason(inDaylight(polar(60, 24, 50), null)).summary).toContain("skin color in this photo alone");
  });
});

describe("the light", () => {
  const skin = polar(62, 25, 50);

  test.each<[string, Partial<Complexion>, RegExp]>([
    ["a dim room", { skin: polar(22, 12, 50), highlight: [36, 0, 1] }, /too dim/],
    ["a flash", { clippedShare: 0.4 }, /too strong/],
    ["half a face in shadow", { skinLightnessRange: [25, 80] }, /unevenly/],
    ["a grayscale filter", { skin: [62, 0, 0] }, /filter/],
    ["a purple lamp", { skin: [50, 30, -12] }, /colored light/],
    ["a tungsten lamp", { skin: [62, 20, 34], highlight: [88, 5, 22] }, /tinted/],
    ["blue shade", { skin: [62, 12, 7], highlight: [88, -3, -15] }, /tinted/],
  ])("of %s is refused with advice", (_, changes, advice) => {
    expect(() => estimateSeason(inDaylight(skin, BLACK_HAIR, changes))).toThrow(
      expect.objectContaining({ code: "poor_light", message: expect.stringMatching(advice) }),
    );
  });

  test.each<[string, Lab]>([
    ["a yellow wall", [88, 2, 35]],
    ["blue sky", [85, -6, -22]],
  ])("is not judged by %s behind the face", (_, highlight) => {
    expect(estimateSeason(inDaylight(skin, BLACK_HAIR, { highlight })).season).toBe(
      estimateSeason(inDaylight(skin, BLACK_HAIR)).season,
    );
  });

  test.each(MONK_TONES)("is never blamed for skin of L* %d, before a white wall or a black one", (L, a, b) => {
    const shineOnSkin: Lab = [Math.min(100, L + 15), a, b];
    for (const highlight of [WHITE_WALL, shineOnSkin]) {
      expect(SEASONS).toContain(estimateSeason(inDaylight([L, a, b], BLACK_HAIR, { highlight })).season);
    }
  });
});
