import { expect, test } from "vitest";
import type { PieceKind } from "../labels";
import { buildObservation, seenPiece, type ObservationOverrides } from "../testing/build";
import { readLook } from "./look/look";
import { silhouetteNotes } from "./silhouette";

const notesOn = (kinds: PieceKind[], overrides: ObservationOverrides = {}) =>
  silhouetteNotes(
    readLook(buildObservation({ pieces: kinds.map((kind) => seenPiece(kind, "#1e2b4d")), ...overrides }), "date"),
  ).map(({ id }) => id.replace("silhouette.", ""));

const tapered = { lowerToUpperWidth: 0.4, topHem: 0.28, outerHem: null, lowerHem: 0.84 };

test("a measured outline is described", () => {
  expect(notesOn(["tee", "pants"], { outline: tapered })).toEqual(["narrow", "highBreak"]);
});

test("pants that reach over the shoes are not called narrow", () => {
  expect(notesOn(["tee", "pants"], { outline: { ...tapered, lowerHem: 0.92 } })).toEqual(["highBreak"]);
});

test("the outline of a seated wearer is not used", () => {
  expect(notesOn(["tee", "pants"], { outline: tapered, headBox: [0.4, 0, 0.2, 0.25] })).toEqual(["twoBlocks"]);
});

test("without an outline, the note comes from the hem, the layer or the cut", () => {
  expect(notesOn(["tee", "shorts"])).toEqual(["shortHem"]);
  expect(notesOn(["puffer", "jeans"])).toEqual(["padded"]);
  expect(notesOn(["tee", "jeans"], { cut: "slim" })).toEqual(["close"]);
});
