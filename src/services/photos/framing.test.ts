import fc from "fast-check";
import { cannedCheck } from "../../testing/canned";
import { locate, outfitBox, placePhoto, snugFrame } from "./framing";

const span = fc
  .tuple(fc.integer({ min: 0, max: 95 }), fc.integer({ min: 2, max: 100 }))
  .map(([start, length]) => [start / 100, Math.min(length, 100 - start) / 100]);
const box = fc.tuple(span, span).map(([[x, width], [y, height]]) => [x, y, width, height]);
const length = fc.integer({ min: 120, max: 1280 });
const frame = fc.record({ width: length, height: length });
const check = fc.record({
  imageWidth: length,
  imageHeight: length,
  headBox: fc.option(box),
  pieces: fc.array(fc.record({ slot: fc.constantFrom("top", "shoes"), box: fc.option(box) }), { maxLength: 5 }),
});
const holds = (...args) => fc.assert(fc.property(...args), { seed: 5 });
const EPSILON = 1e-6;

test("no photo is distorted, and no piece or head is cut, in any frame", () => {
  holds(check, frame, (check, frame) => {
    const photo = placePhoto(check, frame);
    expect(photo.width / photo.height).toBeCloseTo(check.imageWidth / check.imageHeight);
    for (const seen of [check.headBox, ...check.pieces.map(({ box }) => box)].filter(Boolean)) {
      const { left, top, width, height } = locate(seen, photo);
      expect(Math.min(left, top, frame.width - left - width, frame.height - top - height)).toBeGreaterThan(-EPSILON);
    }
  });
});

test("a snug frame has no bars", () => {
  holds(check, frame, (check, room) => {
    const snug = snugFrame(check, room);
    const { left, top, width, height } = placePhoto(check, snug);
    expect(Math.max(left, top, snug.width - left - width, snug.height - top - height)).toBeLessThan(EPSILON);
  });
});

test("a small figure at the side of a landscape photo is enlarged and centered", () => {
  const pieces = [{ slot: "shoes", box: [0.7, 0.7, 0.1, 0.1] }];
  const landscape = { imageWidth: 1280, imageHeight: 720, headBox: [0.73, 0.3, 0.04, 0.08], pieces };
  const figure = locate([0.7, 0.3, 0.1, 0.5], placePhoto(landscape, { width: 300, height: 400 }));
  expect(figure.left + figure.width / 2).toBeCloseTo(150);
  expect(figure.height).toBeCloseTo(300);
});

test("without a head or shoes to go by, nothing is cropped above or below", () => {
  const [blazer] = cannedCheck().pieces;
  const [, top, , height] = outfitBox(cannedCheck({ headBox: null, pieces: [blazer] }));
  expect([top, height]).toEqual([0, 1]);
});
