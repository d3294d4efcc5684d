/** CIELAB under D65. */
export type Lab = [L: number, a: number, b: number];

/** What is measured from a selfie. The season is decided from this alone. */
export type Complexion = {
  skin: Lab;
  /** Null when no hair shows. */
  hair: Lab | null;
  /** The 10th and 90th percentile of L* over the face's skin. */
  skinLightnessRange: [low: number, high: number];
  /** The share of skin pixels that are blown out. */
  clippedShare: number;
  /** The mean of the photo's brightest 2% of pixels: a cue to dim or tinted light. */
  highlight: Lab;
};

export const chroma = ([, a, b]: Lab): number => Math.hypot(a, b);

/** In degrees: 0 is red and 90 is yellow. */
export const hue = ([, a, b]: Lab): number => (Math.atan2(b, a) * 180) / Math.PI;

/** Exposure scales L* + 16, a* and b* by one factor, so a ratio of them is the same in more or less light. */
export const brightness = ([L]: Lab): number => L + 16;

/** Typical skin in a photo, at the lightness of this skin. The darkest skin has less chroma, in the same hue. */
export function typicalSkin(skin: Lab): Lab {
  const scale = Math.min(1, brightness(skin) / 60);
  return [skin[0], 16 * scale, 19 * scale];
}
