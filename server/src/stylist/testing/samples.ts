import type { Observation } from "../observation";
import { buildObservation, dressedAs, seenPiece } from "./build";

export const blazerAndJeans: Observation = buildObservation({
  pieces: [
    seenPiece("blazer", "#1f2a48"),
    seenPiece("tee", "#ecebe6"),
    seenPiece("jeans", "#46607f"),
    seenPiece("sneakers", "#e6e5e1"),
  ],
  dressCode: dressedAs("smart-casual"),
  cut: "regular",
  marks: {
    fit: 76,
    color: 78,
    accessories: 56,
    suits: { everyday: 88, date: 76, work: 62, travel: 80, party: 55, formal: 20 },
  },
  outline: { lowerToUpperWidth: 0.62, topHem: 0.4, outerHem: 0.45, lowerHem: 0.93 },
});

export const hoodieAndShorts: Observation = buildObservation({
  pieces: [
    seenPiece("hoodie", "#8b8c90", { share: 0.6 }),
    seenPiece("shorts", "#b3262d", { share: 0.28 }),
    seenPiece("sneakers", "#2f8a4c"),
  ],
  dressCode: dressedAs("athletic"),
  cut: "oversized",
  marks: {
    fit: 42,
    color: 40,
    accessories: 38,
    suits: { everyday: 68, date: 20, work: 10, travel: 74, party: 16, formal: 5 },
  },
  outline: { lowerToUpperWidth: 0.6, topHem: 0.5, outerHem: null, lowerHem: 0.68 },
});

export const eveningGown: Observation = buildObservation({
  pieces: [
    seenPiece("gown", "#0f5a40", { share: 0.9, box: [0.28, 0.2, 0.44, 0.72], anchor: [0.5, 0.45] }),
    seenPiece("heels", "#17171a", { box: [0.42, 0.92, 0.16, 0.05], anchor: [0.5, 0.94] }),
    seenPiece("bag", "#17171a"),
    seenPiece("necklace", null, { share: 0, box: null, anchor: null }),
  ],
  dressCode: dressedAs("black-tie"),
  cut: "slim",
  marks: {
    fit: 92,
    color: 90,
    accessories: 86,
    suits: { everyday: 10, date: 52, work: 9, travel: 5, party: 82, formal: 96 },
  },
  outline: { lowerToUpperWidth: 1.05, topHem: null, outerHem: null, lowerHem: 0.96 },
});

/** Cut off at the knee, with a layer whose kind is unclear. */
export const mirrorSelfie: Observation = buildObservation({
  framing: "knee",
  pieces: [
    seenPiece("outer", "#5b5c3a"),
    seenPiece("sweater", "#e9dfc8", { pattern: "stripe" }),
    seenPiece("pants", "#18181b"),
    seenPiece("scarf", "#6a1f2c", { box: [0.4, 0.17, 0.2, 0.1], anchor: [0.5, 0.22] }),
  ],
  marks: {
    fit: 64,
    color: 72,
    accessories: 63,
    suits: { everyday: 86, date: 60, work: 58, travel: 84, party: 36, formal: 12 },
  },
});

export const SAMPLE_OBSERVATIONS: Observation[] = [blazerAndJeans, hoodieAndShorts, eveningGown, mirrorSelfie];
