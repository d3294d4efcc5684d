import { brightness, chroma, hue, typicalSkin, type Complexion, type Lab } from "./complexion";

/** A highlight with more chroma than this is a colored light or a colored thing, not a white one. */
const TINTED_CHROMA = 10;

/** Where the skin is the brightest thing in view, the highlight tells its depth and little about the light. */
const highlightIsSkin = ({ highlight, skin }: Complexion): boolean =>
  chroma(highlight) > chroma(skin) / 2 && Math.abs(hue(highlight) - hue(skin)) < 25;

const isDim = (complexion: Complexion): boolean => complexion.highlight[0] < (highlightIsSkin(complexion) ? 25 : 50);

const isBlownOut = ({ clippedShare }: Complexion): boolean => clippedShare > 0.25;

const isUneven = ({ skinLightnessRange: [low, high] }: Complexion): boolean => high - low > 50;

/** Grayscale, or a hue that no skin has. The hue of a near-gray is noise, so it is not held against it. */
const isFiltered = ({ skin }: Complexion): boolean =>
  chroma(skin) < 2.5 || (chroma(skin) > 8 && (hue(skin) < 20 || hue(skin) > 95));

/** A colored wall or sky tints only the highlight. Colored light pushes the skin the same way. */
function isTinted({ highlight, skin }: Complexion): boolean {
  if (chroma(highlight) <= TINTED_CHROMA) return false;
  const [, a, b] = typicalSkin(skin);
  const push = (skin[1] - a) * highlight[1] + (skin[2] - b) * highlight[2];
  return push / chroma(highlight) > 6;
}

const FAULTS: [applies: (complexion: Complexion) => boolean, advice: string][] = [
  [isDim, "This photo is too dim to read colors from. Face a window in daylight, with a pale wall behind you."],
  [isBlownOut, "The light is too strong to read colors in. Step out of direct sun and turn the flash off."],
  [isUneven, "The light falls too unevenly to read colors in. Turn to face the window straight on."],
  [isFiltered, "A filter or colored light is changing this photo's colors. Try again in daylight, with no filter."],
  [isTinted, "The light looks tinted. Turn lamps off and try again in daylight, by a white or gray wall."],
];

/** What to do about light too poor to judge colors in, or null. No rule asks how light the skin is. */
export const adviceOnLight = (complexion: Complexion): string | null =>
  FAULTS.find(([applies]) => applies(complexion))?.[1] ?? null;

/**
 * Takes a faint cast out of a color. Only half goes, since an off-white highlight is as likely paint as light,
 * and none once the highlight is plainly colored.
 */
export function withoutCast(color: Lab, highlight: Lab): Lab {
  const trust = 0.5 / (1 + (chroma(highlight) / TINTED_CHROMA) ** 6);
  const share = (trust * brightness(color)) / brightness(highlight);
  return [color[0], color[1] - share * highlight[1], color[2] - share * highlight[2]];
}
