import type { Season, SeasonEstimate } from "@outfit-rating/contract";
import { PhotoRefusal } from "../../photos/refusal";
import colors from "./colors.json";
import type { Complexion } from "./complexion";
import { adviceOnLight, withoutCast } from "./light";
import { PALETTES } from "./palettes";
import { measureTraits } from "./traits";
import { seasonOf } from "./wheel";

const NEUTRAL_WARMTH = 0.2;

/** Neutral unless the measured warmth is clear and the season agrees, so the two never contradict each other. */
function undertoneOf(season: Season, warmth: number): SeasonEstimate["undertone"] {
  if (/Spring|Autumn/.test(season)) return warmth > NEUTRAL_WARMTH ? "warm" : "neutral";
  return warmth < -NEUTRAL_WARMTH ? "cool" : "neutral";
}

/** Throws a `poor_light` refusal, with advice, when the light is too poor to judge colors in. */
export function estimateSeason(complexion: Complexion): SeasonEstimate {
  const advice = adviceOnLight(complexion);
  if (advice) throw new PhotoRefusal("poor_light", advice);

  const { skin, hair, highlight } = complexion;
  const traits = measureTraits(withoutCast(skin, highlight), hair && withoutCast(hair, highlight));
  const season = seasonOf(traits);
  const { character, best, avoid } = PALETTES[season];
  const basis = hair ? "the skin and hair colors in this photo" : "the skin color in this photo alone";
  return {
    season,
    undertone: undertoneOf(season, traits.warmth),
    summary: `You are probably a ${season}: try ${character}. This is an estimate from ${basis}, and other light can shift it.`,
    bestHex: best.map((name) => colors[name]),
    avoidHex: avoid.map((name) => colors[name]),
    colorNames: Object.fromEntries([...best, ...avoid].map((name) => [colors[name], name])),
  };
}
