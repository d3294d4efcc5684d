import type { Observation } from "../observation";
import { buildObservation } from "./build";

export const blazerAndJeans: Observation = buildObservation({
  pieces: [
    {
      part: "outer",
      type: "blazer",
      color: "navy",
      worn: "open",
      length: "hip",
      sleeves: "fullsleeve",
      place: { box: [0.3, 0.19, 0.4, 0.33], anchor: [0.35, 0.4] },
    },
    { part: "top", type: "tee", color: "white", neck: "crew", hem: "untucked" },
    { part: "bottom", type: "jeans", color: "blue", fabric: "denim", shape: "straight", length: "toshoe" },
    { part: "shoes", type: "sneakers", color: "white" },
  ],
  style: { classic: 0.8 },
  hero: { outer: 0.9 },
  dressCode: { "smart-casual": 0.9 },
  change: {
    date: { shoes: 0.2 },
    work: { shoes: 0.7, top: 0.15 },
    party: { shoes: 0.4, top: 0.3 },
    formal: { all: 0.9 },
  },
  marks: {
    fit: 76,
    color: 78,
    accessories: 56,
    suits: { everyday: 88, date: 76, work: 62, travel: 80, party: 55, formal: 20 },
  },
});

export const hoodieAndShorts: Observation = buildObservation({
  pieces: [
    { part: "top", type: "hoodie", color: "gray", cut: "loose", sleeves: "fullsleeve", place: { share: 0.6 } },
    { part: "bottom", type: "shorts", color: "red", length: "knee" },
    { part: "shoes", type: "runners", color: "green" },
  ],
  style: { sporty: 0.9 },
  dressCode: { athletic: 0.9 },
  change: {
    everyday: { shoes: 0.3 },
    date: { all: 0.8 },
    work: { all: 0.95 },
    party: { all: 0.8 },
    formal: { all: 0.99 },
  },
  marks: {
    fit: 42,
    color: 40,
    accessories: 38,
    suits: { everyday: 68, date: 20, work: 10, travel: 74, party: 16, formal: 5 },
  },
});

export const eveningGown: Observation = buildObservation({
  pieces: [
    {
      part: "onePiece",
      type: "gown",
      color: "green",
      fabric: "satin",
      length: "maxi",
      neck: "vneck",
      sleeves: "nosleeve",
    },
    { part: "shoes", type: "heelsandals", color: "black" },
    { part: "bag", type: "clutch", color: "black" },
    { part: "extra", type: "necklace", place: null },
  ],
  style: { glam: 0.9 },
  hero: { onePiece: 0.95 },
  dressCode: { "black-tie": 0.9 },
  change: {
    everyday: { onePiece: 0.5, all: 0.45 },
    date: { onePiece: 0.5 },
    work: { onePiece: 0.5, all: 0.45 },
    travel: { all: 0.9 },
  },
  marks: {
    fit: 92,
    color: 90,
    accessories: 86,
    suits: { everyday: 10, date: 52, work: 9, travel: 5, party: 82, formal: 96 },
  },
});

/** Cut off at the knee, with a layer whose type is unclear. */
export const mirrorSelfie: Observation = buildObservation({
  framing: "knee",
  pieces: [
    { part: "outer", color: "olive", worn: "open" },
    { part: "top", type: "sweater", color: "cream", pattern: "stripe", fabric: "knit" },
    { part: "bottom", type: "pants", color: "black" },
    { part: "extra", type: "scarf", color: "burgundy" },
  ],
  change: { party: { top: 0.6 }, formal: { all: 0.9 } },
  marks: {
    fit: 64,
    color: 72,
    accessories: 63,
    suits: { everyday: 86, date: 60, work: 58, travel: 84, party: 36, formal: 12 },
  },
});

export const SAMPLE_OBSERVATIONS: Observation[] = [blazerAndJeans, hoodieAndShorts, eveningGown, mirrorSelfie];
