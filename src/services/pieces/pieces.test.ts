import { COLORS, PART_FIELDS, PARTS, takes } from "@outfit-rating/contract";
import fc from "fast-check";
import { missingPieces, questionsAbout } from "./choices";
import { cropTo } from "./crop";
import { MARKER_RADIUS, spreadMarkers } from "./markers";

const SEEDED = { seed: 13, numRuns: 150 };
const share = fc.double({ min: 0, max: 1, noNaN: true });
const labels = (choices) => choices.map(({ label }) => label);
const piece = (id, details, guesses) => ({ id, details, guesses });

test("no dot covers another, the ring or the frame's edge", () => {
  const frame = { width: 288, height: 240 };
  const ring = { x: 230, y: 225, radius: 63 };
  const anchor = fc.tuple(share, share).map(([x, y]) => ({ x: x * frame.width, y: y * frame.height }));
  const crowd = fc.tuple(anchor, fc.array(anchor, { maxLength: 8 })).map(([one, rest]) => [one, one, one, ...rest]);
  fc.assert(
    fc.property(crowd, (anchors) => {
      const spots = spreadMarkers(anchors, frame, [ring]);
      spots.forEach(({ x, y }, index) => {
        const gaps = [ring, ...spots.slice(index + 1)].map(
          (other) => Math.hypot(x - other.x, y - other.y) - (other.radius ?? MARKER_RADIUS),
        );
        expect(Math.min(...gaps, x, y, frame.width - x, frame.height - y)).toBeGreaterThan(MARKER_RADIUS - 0.001);
      });
    }),
    SEEDED,
  );
});

test("a dot with room stays on its anchor", () => {
  const anchors = [
    { x: 100, y: 50 },
    { x: 100, y: 90 },
  ];
  expect(spreadMarkers(anchors, { width: 300, height: 300 }, [])).toEqual(anchors);
});

test("a crop fills its square, undistorted, with the piece's middle in it", () => {
  const edge = fc.integer({ min: 200, max: 1280 });
  fc.assert(
    fc.property(share, share, share, share, edge, edge, (x, y, w, h, imageWidth, imageHeight) => {
      const box = [x, y, w * (1 - x), h * (1 - y)];
      const { left, top, width, height } = cropTo(box, { imageWidth, imageHeight }, 76);
      expect(width / height).toBeCloseTo(imageWidth / imageHeight);
      const middle = [left + (x + box[2] / 2) * width, top + (y + box[3] / 2) * height];
      const margins = [-left, -top, left + width - 76, top + height - 76, ...middle, ...middle.map((at) => 76 - at)];
      expect(Math.min(...margins)).toBeGreaterThan(-0.001);
    }),
    SEEDED,
  );
});

test("the stylist's own guesses are offered first, and another part only while it is free", () => {
  const top = piece(
    "top",
    { part: "top", type: "hoodie", color: "navy" },
    { type: ["hoodie", "polo"], color: ["navy", "purple"] },
  );
  const [type, color] = questionsAbout(top, [top, piece("bottom", { part: "bottom" })]).main;
  expect(labels(type.likely).slice(0, 3)).toEqual(["Hoodie", "Polo shirt", "Sweater"]);
  expect(labels(color.likely).slice(0, 2)).toEqual(["Navy", "Purple"]);
  expect([...color.likely, ...color.others]).toHaveLength(COLORS.length);
  expect(labels(type.others)).toContain("Cardigan");
  expect(labels(type.others)).not.toContain("Jeans");
});

test.each(PARTS)("every answer offered for a %s is one that it can take, under a label of its own", (part) => {
  for (const type of PART_FIELDS[part].type) {
    const worn = piece(part, { part, type });
    const { main, finer } = questionsAbout(worn, [worn]);
    for (const { likely, others } of [...main, ...finer]) {
      const choices = [...likely, ...others];
      const refused = choices.filter(({ changes: { part: to = part, ...rest } }) =>
        Object.entries(rest).some(([field, value]) => !takes({ part: to, type }, field, value)),
      );
      expect([refused, new Set(labels(choices)).size]).toEqual([[], choices.length]);
    }
  }
});

test("missing shoes are the first thing to add, and nothing worn is offered", () => {
  const questions = missingPieces([
    piece("onePiece", { part: "onePiece" }),
    piece("belt", { part: "extra", type: "belt" }),
  ]);
  expect(questions[0].title).toBe("Shoes");
  const offered = questions.flatMap(({ likely, others }) => labels([...likely, ...others]));
  expect(["Dress", "Belt", "Tie"].map((label) => offered.includes(label))).toEqual([false, false, true]);
});
