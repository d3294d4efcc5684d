import { matches } from "../colors/harmony";
import { nameColor } from "../colors/names";
import { SWATCHES, type SwatchName } from "../colors/swatches";
import type { Fix } from "./fixes/fix";
import { describeItem, isNeutralSwatch, partnerOf, rankColors, standIns } from "./fixes/shopping";
import { TRADITIONAL_ADDITIONS, WARDROBE, WATCH, type Item } from "./fixes/wardrobe";
import { type Garment } from "./look/garment";
import { shownTop, surelyLacks, type Look } from "./look/look";
import { accentPieces, patternedClothes } from "./look/palette";
import type { Line } from "./words/line";
import { seedOf } from "./words/speaker";

export type Alternative = Line & { hex: string };

type Option = { item: Item; replaces?: Garment };

function optionsFor(look: Look, leaving: Garment[], needsLayer: boolean): Option[] {
  const { outer, bottom, shoes, occasion, traditional } = look;
  if (traditional) return TRADITIONAL_ADDITIONS.map((item) => ({ item }));
  // A suggestion names the first item of a rail, so an alternative takes another.
  const pick = (items: readonly Item[]): Item | undefined => items[1 + (seedOf(look, "item") % (items.length - 1))];
  // A suggestion has offered a stand-in for each garment that leaves, so those that stay come first.
  const worn = [shownTop(look), outer, shoes, bottom].filter((garment) => garment !== undefined);
  const swaps = [
    ...worn.filter((garment) => !leaving.includes(garment)),
    ...worn.filter((garment) => leaving.includes(garment)),
  ].flatMap((garment) => {
    const items = standIns(look, garment);
    const item = pick(items) ?? (leaving.includes(garment) ? undefined : items[0]);
    return item ? { item, replaces: garment } : [];
  });
  const layer = needsLayer ? [{ item: pick(WARDROBE[occasion].outer)! }] : [];
  const options: Option[] = [...layer, ...swaps].slice(0, 3);
  const spares = [WARDROBE[occasion].bag[0]!, WATCH].map((item) => ({ item }));
  return [...options, ...spares.slice(0, Math.max(2 - options.length, 0))];
}

/**
 * Two or three pieces to try another time, each in its own color, with at most one strong color in the outfit.
 * None is matched to a garment that the suggestions remove.
 */
export function alternatives(look: Look, suggestions: Fix[]): Alternative[] {
  const leaving = suggestions.flatMap(({ removes }) => removes);
  const needsLayer = surelyLacks(look, "outer") && !suggestions.some(({ id }) => id === "swap.layer");
  const used: SwatchName[] = [];
  const hasColor = accentPieces(look).length > 0 || patternedClothes(look).length > 0;
  return optionsFor(look, leaving, needsLayer).map(({ item, replaces }, index) => {
    const partner = partnerOf(look, replaces ? [replaces, ...leaving] : leaving);
    const isFresh = (name: SwatchName): boolean =>
      ![...used, replaces?.colors[0]?.name].includes(name) &&
      !(replaces?.color && matches(nameColor(SWATCHES[name]), replaces.color)) &&
      (isNeutralSwatch(name) || (!hasColor && used.every(isNeutralSwatch)));
    const ranked = rankColors(item.colors, partner);
    const color = ranked.find(isFresh) ?? ranked[0]!;
    used.push(color);
    const withPartner = replaces ? "alternative.swap" : "alternative.add";
    const alone = replaces ? "alternative.instead" : "alternative.own";
    return {
      id: partner ? withPartner : alone,
      cast: { item: describeItem(item, color), color, a: replaces ?? [], b: partner ?? [] },
      hex: SWATCHES[color],
      turn: index,
    };
  });
}
