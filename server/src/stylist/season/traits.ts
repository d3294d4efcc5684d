import { brightness, chroma, hue, typicalSkin, type Lab } from "./complexion";

/** The three scales of seasonal analysis, each from -1 to 1: cool to warm, deep to light, soft to clear. */
export type Traits = { warmth: number; lightness: number; clarity: number };

/** The middle of a measure among people, and how far a clear departure from it is. Sources: docs/color-season.md. */
type Norm = [middle: number, spread: number];

const SKIN_HUE: Norm = [50, 9];
const SKIN_LIGHTNESS: Norm = [60, 12];
const SKIN_RELATIVE_CHROMA: Norm = [1, 0.4];
const HAIR_LIGHTNESS: Norm = [30, 14];
const SKIN_TO_HAIR_CONTRAST: Norm = [1.9, 0.9];

const standing = (value: number, [middle, spread]: Norm): number => Math.tanh((value - middle) / spread);

/** Natural hair gains chroma as it lightens, so golden or ashen is judged against hair of the same depth. */
const hairChromaNorm = ([L]: Lab): Norm => [Math.min(20, Math.max(2, 0.5 * (L - 10))), 8];

export function measureTraits(skin: Lab, hair: Lab | null): Traits {
  const warmth = standing(hue(skin), SKIN_HUE);
  const lightness = standing(skin[0], SKIN_LIGHTNESS);
  const clarity = standing(chroma(skin) / chroma(typicalSkin(skin)), SKIN_RELATIVE_CHROMA);
  if (!hair) return { warmth, lightness, clarity };

  // Blue or violet dye has chroma too, but is not warm.
  const richness = standing(hair[1] + hair[2] > 0 ? chroma(hair) : 0, hairChromaNorm(hair));
  const contrast = standing(brightness(skin) / brightness(hair), SKIN_TO_HAIR_CONTRAST);
  return {
    warmth: 0.65 * warmth + 0.35 * richness,
    // Hair leads, or skin depth alone would settle the season of everyone with dark skin.
    lightness: 0.3 * lightness + 0.7 * standing(hair[0], HAIR_LIGHTNESS),
    clarity: 0.25 * clarity + 0.55 * contrast + 0.2 * richness,
  };
}
