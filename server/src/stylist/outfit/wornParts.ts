import { MAIN_PARTS, type MainPart } from "@outfit-rating/contract";
import type { Chances } from "../observation";
import { chanceOfAny, ranked } from "./chances";
import { SURE_OF } from "./confidence";

/** Each group holds the parts that can cover one half of a person. */
const COVERINGS: MainPart[][] = [
  ["outer", "top", "onePiece"],
  ["bottom", "onePiece"],
];

/** Where a half is surely covered but no one part is sure, the likeliest is listed, under its wider word. */
export function wornParts(chanceWorn: (part: MainPart) => number): MainPart[] {
  const worn = new Set(MAIN_PARTS.filter((part) => chanceWorn(part) >= SURE_OF.part));
  for (const group of COVERINGS) {
    const chances = Object.fromEntries(group.map((part) => [part, chanceWorn(part)])) as Chances<MainPart>;
    if (group.some((part) => worn.has(part)) || chanceOfAny(chances) < SURE_OF.covering) continue;
    const wearsSeparates = worn.has("top") || worn.has("bottom");
    worn.add(ranked(chances).find((part) => part !== "onePiece" || !wearsSeparates)!);
  }
  return MAIN_PARTS.filter((part) => worn.has(part));
}

/** What the same cloth may turn out to be instead. */
const TAKEN_FOR: Partial<Record<MainPart, MainPart>> = { top: "onePiece", bottom: "onePiece", onePiece: "bottom" };

/** The chance that a listed part's cloth is there at all. Black is black, whether it is a dress or a top and a skirt. */
export function chanceOfCloth(part: MainPart, listed: MainPart[], chanceWorn: (part: MainPart) => number): number {
  const rival = TAKEN_FOR[part];
  return Math.min(1, chanceWorn(part) + (rival && !listed.includes(rival) ? chanceWorn(rival) : 0));
}
