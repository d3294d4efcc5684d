import { converter } from "culori";
import { COLOR_REGIONS, type ColorFamily, type ColorRegion } from "./regions";

export type NamedColor = {
  name: string;
  family: ColorFamily;
  /** Goes with anything: black, white, the grays and browns, navy, olive and denim. */
  neutral: boolean;
  /** CIE L*, chroma and hue angle. */
  lightness: number;
  chroma: number;
  hue: number;
};

/** Materials whose colors people name in their own way. */
export type Material = "denim" | "leather";

const NEUTRAL_FAMILIES: readonly ColorFamily[] = ["black", "gray", "white", "beige", "brown", "navy", "olive"];

/** Tried before the common regions. Denim is blue however dark or faded, and black leather catches the light. */
const MATERIAL_REGIONS: Record<Material, readonly ColorRegion[]> = {
  denim: [
    { name: "dark blue", family: "blue", l: [0, 27], c: [6.5, 40], h: [225, 305] },
    { name: "blue", family: "blue", l: [27, 58], c: [5, 40], h: [215, 305] },
    { name: "light blue", family: "blue", l: [58, 86], c: [4, 40], h: [200, 286] },
  ],
  leather: [
    { name: "black", family: "black", l: [0, 33], c: [0, 6] },
    { name: "black", family: "black", l: [0, 26], c: [0, 10], h: [230, 345] },
  ],
};

const toLch = converter("lch65");

function within(value: number, range: ColorRegion["h"]): boolean {
  if (!range) return true;
  const [from, below] = range;
  return from <= below ? value >= from && value < below : value >= from || value < below;
}

const holding =
  (l: number, c: number, h: number) =>
  (region: ColorRegion): boolean =>
    within(l, region.l) && within(c, region.c) && within(h, region.h);

/** The last region is unbounded, so one always matches. */
export const regionAt = (l: number, c: number, h: number): ColorRegion => COLOR_REGIONS.find(holding(l, c, h))!;

/** The everyday name of a garment's color. */
export function nameColor(hex: string, material?: Material): NamedColor {
  const lch = toLch(hex);
  if (!lch) throw new Error(`Not a color: ${hex}`);
  const { l, c, h = 0 } = lch;
  const ofMaterial = material && MATERIAL_REGIONS[material].find(holding(l, c, h));
  const { name, family } = ofMaterial ?? regionAt(l, c, h);
  const neutral = Boolean(ofMaterial) || NEUTRAL_FAMILIES.includes(family);
  return { name, family, neutral, lightness: l, chroma: c, hue: h };
}
