import type { Figures } from "./figures";

/** Every sixth photo: enough to catch a broken model or rule, and quick enough for CI. */
export const SAMPLE_STRIDE = 6;

/** The cross-validated figures, less about twice what a sample of 60 outfits varies by. */
const FLOORS: Figures = {
  "outfits accepted": 0.96,
  "non-outfits refused": 0.85,
  "occasion rank correlation": 0.82,
  "total rank correlation": 0.76,
  "types right": 0.88,
  "types seen": 0.63,
  "colors right": 0.88,
  "colors seen": 0.61,
  "wear right": 0.86,
  "wear seen": 0.57,
  "extras right": 0.85,
  "first change right": 0.65,
};

export const shortfalls = (figures: Figures): string[] =>
  Object.entries(FLOORS).flatMap(([name, floor]) =>
    figures[name]! >= floor ? [] : `${name} is under its floor of ${floor}`,
  );
