import { join } from "node:path";
import sharp from "sharp";
import { median } from "simple-statistics";
import { describe, expect, test } from "vitest";
import { PACKAGE_ROOT } from "../../paths";
import { normalizePhoto } from "../../photos/normalize";
import { settle } from "../outfit/settle";
import PYTORCH from "./fixtures/pytorch.json";
import { measureComplexion } from "./measureComplexion";
import { openNetworks } from "./networks";
import { observe } from "./observe";
import { cutOut, decodePicture } from "./picture";
import { BACKDROP_GRAY } from "./tiles";

const run = await openNetworks();
const drawing = () => sharp(join(PACKAGE_ROOT, "assets/sample-outfit.svg"));
const upload = async (image) => (await normalizePhoto(await image.png().toBuffer())).jpeg;
const tokenOf = ({ data }, token) => data.subarray(token * 768, (token + 1) * 768);
const blank = (background) => sharp({ create: { width: 600, height: 800, channels: 3, background } });

describe("beside PyTorch in float32", async () => {
  const picture = await decodePicture(await sharp(join(import.meta.dirname, "fixtures/drawing.png")).toBuffer());
  const { data, width, height } = picture;
  const pixels = { data, dims: [1, height, width, 3] };
  const boxes = PYTORCH.tileTops.map((top) => [0, top / height, 1, 224 / height]);
  const cuts = await Promise.all(boxes.map((box) => cutOut(picture, box, { width: 224, height: 224 })));
  const { tokens: patches } = await run("dinov2", { pixels });
  const { tokens: tiles } = await run("siglip2", {
    pixels: { data: Buffer.concat(cuts.map((cut) => cut.data)), dims: [3, 224, 224, 3] },
  });
  const frames = { data: Float32Array.from(boxes.flat()), dims: [3, 4] };
  async function heads(tiles, patches) {
    const { parts, faces } = await run("parser", { tokens: patches, pixels });
    return { parts, faces, ...(await run("judge", { tiles, frames, patches, parts, pixels })) };
  }
  const gapsFrom = ({ data }, { stride, values }) =>
    values.map((value, index) => Math.abs(data[index * stride] - value));

  test("the heads give the same outputs", async () => {
    const wave = ({ data, dims }) => ({ data: data.map((_, index) => Math.sin(index)), dims });
    const outputs = await heads(wave(tiles), wave(patches));
    expect(Object.keys(outputs).sort()).toEqual(Object.keys(PYTORCH.headsOnWaves).sort());
    for (const [name, reference] of Object.entries(PYTORCH.headsOnWaves))
      // Marks run to 100.
      expect(Math.max(...gapsFrom(outputs[name], reference)), name).toBeLessThan(name === "marks" ? 0.1 : 0.005);
  });

  test("the encoders differ only by their rounding to 8 bits, with the backdrop skipped", () => {
    expect(tokenOf(tiles, 1 + 7 * 14)).toEqual(tokenOf(tiles, 2 + 7 * 14));
    const errorOf = (output, reference) => median(gapsFrom(output, reference)) / median(reference.values.map(Math.abs));
    expect(errorOf(patches, PYTORCH.encoders.patches)).toBeLessThan(0.1);
    expect(errorOf(tiles, PYTORCH.encoders.tiles)).toBeLessThan(0.2);
  });

  test("that rounding moves no mark by more than 2", async () => {
    const { marks } = await heads(tiles, patches);
    expect(Math.max(...gapsFrom(marks, { stride: 1, values: PYTORCH.marks }))).toBeLessThanOrEqual(2);
  });
});

test("skipping the backdrop's patches barely changes what SigLIP sees", async () => {
  const figure = await drawing().resize(112, 224, { fit: "fill" }).png().toBuffer();
  async function encodeOn(gray) {
    const tile = await blank({ r: gray, g: gray, b: gray })
      .resize(224, 224)
      .composite([{ input: figure }])
      .removeAlpha()
      .raw()
      .toBuffer();
    const { tokens } = await run("siglip2", {
      pixels: { data: Buffer.concat([tile, tile, tile]), dims: [3, 224, 224, 3] },
    });
    return (token) => tokenOf(tokens, token);
  }
  const dot = (a, b) => a.reduce((sum, value, index) => sum + value * b[index], 0);
  const [skipped, whole] = [await encodeOn(BACKDROP_GRAY), await encodeOn(BACKDROP_GRAY + 3)];
  const [first, beside] = [1 + 7 * 14, 2 + 7 * 14];

  expect(skipped(first)).toEqual(skipped(beside));
  expect(whole(first)).not.toEqual(whole(beside));
  expect(dot(skipped(0), whole(0)) / Math.hypot(...skipped(0)) / Math.hypot(...whole(0))).toBeGreaterThan(0.95);
});

describe("a drawing of a navy blazer, a white tee, blue jeans and white sneakers", async () => {
  const photo = await upload(drawing());
  const seen = await observe(run, photo);
  const piece = (id) => settle(seen).pieces.find((candidate) => candidate.id === id);

  test("has its pieces, top to bottom, in their colors", () => {
    const pieces = ["outer", "bottom", "shoes"].map(piece);
    expect(pieces.map(({ details }) => details.color)).toEqual(["navy", expect.stringMatching(/blue/), "white"]);
    const depths = pieces.map(({ place }) => place.anchor[1]);
    expect(depths).toEqual(depths.toSorted());
    expect(seen.framing).toBe("full");
  });

  test("has its head located", () => {
    const [x, y, width, height] = seen.headBox;
    expect(x + width / 2).toBeCloseTo(0.5, 1);
    expect(y + height / 2).toBeCloseTo(0.11, 1);
  });

  test("suits everyday plans better than a formal event", () => {
    expect(seen.marks.suits.everyday).toBeGreaterThan(seen.marks.suits.formal + 20);
  });

  test("is seen the same way twice", async () => {
    expect(await observe(run, photo)).toEqual(seen);
  });

  test("has no shoes when they are out of frame", async () => {
    const cut = await observe(run, await upload(drawing().extract({ left: 0, top: 0, width: 960, height: 880 })));
    expect(cut.framing).not.toBe("full");
    expect(settle(cut).pieces.map(({ id }) => id)).not.toContain("shoes");
  });

  test("is refused for its light when darkened to 4%, and keeps its colors in a dim room", async () => {
    const dimmed = async (gain) => observe(run, await upload(drawing().linear(gain)));
    await expect(dimmed(0.04)).rejects.toMatchObject({ code: "no_outfit", message: expect.stringMatching(/too dark/) });
    const dim = await dimmed(0.4);
    expect(dim.framing).toBe("full");
    const colorsOf = (observation) => settle(observation).pieces.map(({ details }) => details.color);
    expect(colorsOf(dim)).toEqual(colorsOf(seen));
  });

  test("beside its twin, is rated alone, with both heads reported", async () => {
    const input = await drawing().extract({ left: 230, top: 0, width: 500, height: 1280 }).png().toBuffer();
    const twins = blank("white")
      .resize(1000, 1280)
      .composite([0, 500].map((left) => ({ input, left, top: 0 })));
    const { parts, headBox, otherHeads } = await observe(run, await upload(twins));
    const sideOf = ([x, , width]) => (x + width < 0.5 ? "left" : x > 0.5 ? "right" : "both");
    expect(otherHeads).toHaveLength(1);
    expect([headBox, ...otherHeads].map(sideOf).toSorted()).toEqual(["left", "right"]);
    for (const part of ["outer", "bottom", "shoes"]) expect(sideOf(parts[part].place.box)).toBe(sideOf(headBox));
    expect(seen.otherHeads).toEqual([]);
  });
});

test.each([
  ["a white frame", blank("white")],
  ["a black frame", blank("black")],
  ["a single pixel", blank("red").resize(1, 1)],
  ["a thin strip", drawing().resize(1200, 2, { fit: "fill" })],
])("%s shows no outfit and no face", async (_, image) => {
  const photo = await upload(image);
  await expect(observe(run, photo)).rejects.toMatchObject({ code: "no_outfit" });
  await expect(measureComplexion(run, photo)).rejects.toMatchObject({ code: "no_face" });
});
