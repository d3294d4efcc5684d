import fc from "fast-check";
import { locate } from "../photos/framing";
import { CARD_PIXELS } from "./card";
import { bleed, clearOfHeads } from "./layout";
import { doubtAbout, movedTo, resized, stickerAt, stickerRect, stickersOnHeads } from "./stickers";

const holds = (...args) => fc.assert(fc.property(...args), { seed: 14 });
const span = (longest) =>
  fc
    .tuple(fc.integer({ min: 0, max: 95 }), fc.integer({ min: 2, max: longest }))
    .map(([start, length]) => [start / 100, Math.min(length, 100 - start) / 100]);
const box = (longest) => fc.tuple(span(longest), span(longest)).map(([[x, w], [y, h]]) => [x, y, w, h]);
const length = fc.integer({ min: 400, max: 1280 });
const look = fc.record({
  imageWidth: length,
  imageHeight: length,
  headBox: box(30),
  otherHeads: fc.array(box(30), { maxLength: 3 }),
  pieces: fc.array(fc.record({ slot: fc.constantFrom("top", "shoes"), box: box(100) }), { maxLength: 4 }),
});
const frame = fc.constantFrom(...Object.values(CARD_PIXELS), { width: 536, height: 1100 });

const standing = {
  imageWidth: 960,
  imageHeight: 1280,
  headBox: [0.42, 0.08, 0.14, 0.12],
  pieces: [{ slot: "shoes", box: [0.35, 0.85, 0.3, 0.07] }],
};
const EPSILON = 1e-6;
const marginsOf = ({ left, top, width, height }, frame) => [
  left,
  top,
  frame.width - left - width,
  frame.height - top - height,
];

test("any photo keeps its shape, fills the frame, and shows the whole head if that fits", () => {
  holds(look, frame, (look, frame) => {
    const photo = bleed(look, frame);
    const head = locate(look.headBox, photo);
    expect(photo.width / photo.height).toBeCloseTo(look.imageWidth / look.imageHeight);
    expect(Math.max(...marginsOf(photo, frame))).toBeLessThan(EPSILON);
    if (head.width <= frame.width && head.height * 1.25 <= frame.height) {
      expect(Math.min(...marginsOf(head, frame))).toBeGreaterThan(-EPSILON);
    }
  });
});

test.each(Object.entries(CARD_PIXELS))("a phone's full-length photo keeps its shoes in a %s", (_, card) => {
  const shoes = locate(standing.pieces[0].box, bleed(standing, card));
  expect(Math.min(...marginsOf(shoes, card))).toBeGreaterThan(0);
});

test("the score moves aside for a head", () => {
  const spots = [0, 700].map((left) => ({ left, top: 0, width: 300, height: 300 }));
  const photo = { left: 0, top: 0, width: 1000, height: 1000 };
  expect(clearOfHeads(spots, { headBox: [0.4, 0.1, 0.2, 0.2] }, photo)).toBe(spots[0]);
  expect(clearOfHeads(spots, { headBox: [0.2, 0.1, 0.2, 0.2] }, photo)).toBe(spots[1]);
  const friend = [0.1, 0.1, 0.1, 0.1];
  expect(clearOfHeads(spots, { headBox: [0.4, 0.1, 0.2, 0.2], otherHeads: [friend] }, photo)).toBe(spots[1]);
  expect(clearOfHeads(spots, { headBox: [0.8, 0.1, 0.1, 0.1], otherHeads: [friend] }, photo)).toBe(spots[0]);
});

test("every head lies inside a sticker's rounded corners, on any card", () => {
  holds(look, frame, (look, frame) => {
    const photo = bleed(look, frame);
    const stickers = stickersOnHeads(look);
    [look.headBox, ...look.otherHeads].forEach((box, index) => {
      const head = locate(box, photo);
      const cover = stickerRect(stickers[index], photo);
      const gaps = [head.left - cover.left, head.top - cover.top];
      expect([cover.width - head.width, cover.height - head.height]).toEqual(
        gaps.map((gap) => expect.closeTo(2 * gap)),
      );
      expect(Math.min(...gaps)).toBeGreaterThan(0);
      expect(Math.hypot(...gaps.map((gap) => Math.max(0, cover.borderRadius - gap)))).toBeLessThan(cover.borderRadius);
    });
  });
});

test("stickers are trusted only where every head was looked for, or the user placed them", () => {
  const found = { ...standing, otherHeads: [] };
  expect(doubtAbout(found, undefined)).toBeUndefined();
  expect(doubtAbout(found, [])).toBe("noSticker");
  expect(doubtAbout(standing, undefined)).toBe("oneHead");
  expect(doubtAbout({ ...found, headBox: null, otherHeads: [standing.headBox] }, undefined)).toBe("noHead");
  expect(doubtAbout(standing, stickersOnHeads(standing))).toBeUndefined();
});

test("a sticker cannot be lost off the photo, and the smallest can still be picked up", () => {
  const tiny = resized(movedTo({ center: [0.5, 0.5], side: 0.2 }, [-3, 7]), 0);
  const photo = { left: 0, top: 0, width: 300, height: 400 };
  expect(tiny).toEqual({ center: [0, 1], side: 0.03 });
  expect([stickerAt([tiny], [20, 380], photo, 44), stickerAt([tiny], [30, 380], photo, 44)]).toEqual([0, -1]);
});
