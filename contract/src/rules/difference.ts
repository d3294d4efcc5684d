/** How far a score moves, 95 times in 100, when a photo is mirrored, cropped, relit or recompressed. */
export const SCORE_NOISE = { total: 4, category: 5 } as const;

/** The change between two photos' scores. One that is within the noise is no change, and so 0. */
export const scoreChange = (before: number, after: number, of: keyof typeof SCORE_NOISE = "total"): number =>
  Math.abs(after - before) > SCORE_NOISE[of] ? after - before : 0;
