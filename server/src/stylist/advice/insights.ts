import { matches } from "../colors/harmony";
import { nameColor } from "../colors/names";
import { SWATCHES, type SwatchName } from "../colors/swatches";
import type { Fix } from "./fixes/fix";
import { describeItem, isNeutralSwatch, partnerOf, rankColors, standIns } from "./fixes/shopping";
import { POCKET_SQUARE, SILK_SCARF, TRADITIONAL_ADDITIONS, WARDROBE, type Item } from "./fixes/wardrobe";
import { isKind, type Garment } from "./look/garment";
import { lowerPiece, surelyLacks, type Look } from "./look/look";
import { accentPieces, patternedClothes } from "./look/palette";
import { outerLength, taper, topLength } from "./look/shape";
import type { Line } from "./words/line";
import { seedOf } from "./words/speaker";

export type Alternative = Line & { hex: string };

/** One or two notes on the outline. They describe it and leave the judging to the fit mark. */
export function silhouetteNotes(look: Look): Line[] {
  const { outer, top, bottom, lead, seen, traditional } = look;
  if (traditional) return [{ id: "silhouette.traditional", cast: { a: lead } }];
  const [shape, hem, layer] = [taper(look), topLength(look), outerLength(look)];
  const notes: (Line | undefined)[] = [
    shape && top && lowerPiece(look) && layer !== "long"
      ? { id: `silhouette.${shape}`, cast: { a: [outer ?? top, bottom ?? []].flat() } }
      : undefined,
    layer && { id: `silhouette.${layer}Layer`, cast: { a: outer! } },
    hem && !outer ? { id: `silhouette.${hem}Break`, cast: { a: top!, b: bottom! } } : undefined,
  ];
  const measured = notes.filter((note) => note !== undefined).slice(0, 2);
  if (measured.length > 0) return measured;
  if (outer) return [{ id: "silhouette.framed", cast: { a: outer } }];
  if (top && bottom && !seen.onePiece) return [{ id: "silhouette.twoBlocks", cast: { a: top, b: bottom } }];
  if (seen.onePiece) return [{ id: "silhouette.onePiece", cast: { a: lead } }];
  return [{ id: seen.framing === "full" ? "silhouette.unclear" : "silhouette.partial", cast: { a: lead } }];
}

type Option = { item: Item; replaces?: Garment };

function optionsFor(look: Look, leaving: Garment[], needsLayer: boolean): Option[] {
  const { outer, top, bottom, shoes, occasion, traditional } = look;
  if (traditional) return TRADITIONAL_ADDITIONS.map((item) => ({ item }));
  // A suggestion names the first item of a rail, so an alternative takes another.
  const pick = (items: readonly Item[]): Item | undefined => items[1 + (seedOf(look, "item") % (items.length - 1))];
  const swaps = [top, outer, shoes, bottom].flatMap((garment) => {
    const items = garment ? standIns(look, garment) : [];
    const item = garment && (pick(items) ?? (leaving.includes(garment) ? undefined : items[0]));
    return item ? { item, replaces: garment } : [];
  });
  const layer = needsLayer ? [{ item: pick(WARDROBE[occasion].outer)! }] : [];
  const options: Option[] = [...layer, ...swaps].slice(0, 3);
  const spares = (
    isKind(outer, "suit", "blazer") && !leaving.includes(outer)
      ? [POCKET_SQUARE, SILK_SCARF]
      : [SILK_SCARF, WARDROBE[occasion].bag[0]!]
  ).map((item) => ({ item }));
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
      !used.includes(name) &&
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
