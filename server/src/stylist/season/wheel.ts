import { SEASONS, type Season } from "@outfit-rating/contract";
import type { Traits } from "./traits";

const WARMTH_PULL = 1.5;

/**
 * The seasons lie on a circle: clear at 0°, light at 90°, soft at 180° and deep at 270°. Warmth stretches that plane
 * along its Spring-Autumn diagonal, and coolness along Summer-Winter. The angle moves smoothly with every trait, so a
 * second photo lands in the same season or the next, unless the coloring sits at the very center.
 */
export function seasonOf({ warmth, lightness, clarity }: Traits): Season {
  const towardSpring = (lightness + clarity) * Math.exp(WARMTH_PULL * warmth);
  const towardSummer = (lightness - clarity) * Math.exp(-WARMTH_PULL * warmth);
  const turns = (Math.atan2(towardSummer, towardSpring) / (2 * Math.PI) + 1 / 8 + 1) % 1;
  return SEASONS[Math.floor(turns * SEASONS.length)]!;
}
