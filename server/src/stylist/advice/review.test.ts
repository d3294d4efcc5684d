import { OCCASIONS, VOICES } from "@outfit-rating/contract";
import { expect, test } from "vitest";
import { BOTTOM_KINDS, OUTER_KINDS, TOP_KINDS } from "../labels";
import { buildObservation, seenPiece } from "../testing/build";
import { blazerAndJeans, eveningGown, mirrorSelfie } from "../testing/samples";
import { reviewOutfit } from "./review";

const texts = (...args: Parameters<typeof reviewOutfit>) => reviewOutfit(...args).feedback.map(({ text }) => text);

test("a piece keeps its photographed color, and is named by its color in daylight", () => {
  const colors = [{ hex: "#b8a27c", daylightHex: "#eeeeea", share: 1 }];
  const { pieces, palette } = reviewOutfit(
    buildObservation({ pieces: [seenPiece("tee", null, { colors })] }),
    "date",
    "balanced",
  );
  expect(pieces).toMatchObject([{ id: "top", kind: "tee", name: "white tee", hex: "#b8a27c" }]);
  expect(palette).toEqual([{ name: "white", hex: "#b8a27c" }]);
});

test("an unsure kind is not guessed", () => {
  const pieces = [seenPiece("shirt", "#ffffff"), seenPiece("pants", "#1e2b4d"), seenPiece("shoes", "#141416")];
  const review = reviewOutfit(buildObservation({ pieces, marks: { accessories: 90 } }), "everyday", "balanced");
  expect(review.pieces[2]).toMatchObject({ kind: null, name: "black shoes" });
  expect(review.categories.find(({ category }) => category === "accessories")?.comment).toMatch(/your black shoes/i);
});

test("a suit jacket with pants is spoken of as one suit", () => {
  const pieces = [seenPiece("suit", "#1e2b4d"), seenPiece("shirt", "#ffffff"), seenPiece("pants", "#1e2b4d")];
  const { feedback } = reviewOutfit(buildObservation({ pieces, marks: { fit: 90 } }), "everyday", "balanced");
  expect(feedback.find(({ text }) => text.includes("navy suit"))?.pieceIds).toEqual(
    expect.arrayContaining(["outer", "bottom"]),
  );
});

test("a piece is named in full once in the lists, and by its noun after that", () => {
  const pieces = [seenPiece("mididress", "#c0222b", { share: 1 })];
  const marks = { fit: 90, color: 30, accessories: 90, suits: { date: 90 } };
  const [first, second] = texts(buildObservation({ pieces, marks }), "date", "balanced");
  expect([first, second]).toEqual([expect.stringContaining("red midi dress"), expect.stringMatching(/the dress/i)]);
});

test("the occasion changes the advice", () => {
  const about = (occasion: "work" | "travel") =>
    reviewOutfit(blazerAndJeans, occasion, "balanced").feedback.find(
      ({ kind, pieceIds }) => kind !== "insight" && pieceIds.includes("shoes"),
    )?.kind;
  expect([about("work"), about("travel")]).toEqual(["weakness", "strength"]);
  expect(reviewOutfit(eveningGown, "work", "balanced").verdict).toMatch(/overdressed|too dressy|far less/i);
});

test("the small shifts of recompression leave the words alone", () => {
  const shifted = structuredClone(mirrorSelfie);
  shifted.marks.fit += 1;
  shifted.marks.suits.date -= 1;
  for (const piece of shifted.pieces) {
    piece.share *= 1.02;
    piece.colors[0].daylightHex = `${piece.colors[0].daylightHex.slice(0, -1)}9`;
  }
  for (const voice of VOICES) expect(texts(shifted, "date", voice)).toEqual(texts(mirrorSelfie, "date", voice));
});

test("no verdict covers over 5% of outfits, even when all are black and score alike", () => {
  const outfits = OUTER_KINDS.flatMap((outer) =>
    TOP_KINDS.flatMap((top) =>
      BOTTOM_KINDS.map((bottom) =>
        buildObservation({ pieces: [outer, top, bottom].map((kind) => seenPiece(kind, "#18181b")) }),
      ),
    ),
  );
  for (const occasion of OCCASIONS) {
    const counts = new Map<string, number>();
    for (const { verdict } of outfits.map((seen) => reviewOutfit(seen, occasion, "balanced"))) {
      counts.set(verdict, (counts.get(verdict) ?? 0) + 1);
    }
    expect(Math.max(...counts.values()) / outfits.length).toBeLessThanOrEqual(0.05);
  }
});
