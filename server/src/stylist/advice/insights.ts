import { matches } from "../colors/harmony";
import { nameColor } from "../colors/names";
import { SWATCHES, type SwatchName } from "../colors/swatches";
import { describeItem, isNeutralSwatch, partnerOf, rankColors, standIns } from "./fixes/shopping";
import { SCARF, TRADITIONAL_ADDITIONS, WARDROBE, type Item } from "./fixes/wardrobe";
import type { Garment } from "./look/garment";
import { mainPieces, surelyLacks, type Look } from "./look/look";
import { accentPieces, patternedClothes } from "./look/palette";
import { outerLength, taper, topLength } from "./look/shape";
import type { Line } from "./words/line";

export type Alternative = Line & { hex: string };

/** One or two notes on the outline. They describe it and leave the judging to the fit mark. */
export function silhouetteNotes(look: Look): Line[] {
  const { outer, top, bottom, lead, seen, traditional } = look;
  if (traditional) return [{ id: "silhouette.traditional", cast: { a: lead } }];
  const [shape, hem, layer] = [taper(look), topLength(look), outerLength(look)];
  const notes: (Line | undefined)[] = [
    shape && { id: `silhouette.${shape}`, cast: { a: mainPieces(look) } },
    layer && { id: `silhouette.${layer}Layer`, cast: { a: outer! } },
    hem && !outer ? { id: `silhouette.${hem}Break`, cast: { a: top!, b: bottom! } } : undefined,
  ];
  const measured = notes.filter((note) => note !== undefined).slice(0, 2);
  if (measured.length > 0) return measured;
  if (outer) return [{ id: "silhouette.framed", cast: { a: outer } }];
  if (top && bottom) return [{ id: "silhouette.twoBlocks", cast: { a: top, b: bottom } }];
  return [{ id: seen.onePiece ? "silhouette.onePiece" : "silhouette.partial", cast: { a: lead } }];
}

type Option = { item: Item; replaces?: Garment };

function optionsFor(look: Look): Option[] {
  const { outer, top, bottom, shoes, occasion, traditional } = look;
  if (traditional) return TRADITIONAL_ADDITIONS.map((item) => ({ item }));
  const swaps = [top, outer, shoes, bottom].flatMap((garment) => {
    const item = garment && standIns(look, garment).at(-1);
    return item ? { item, replaces: garment } : [];
  });
  const layer = surelyLacks(look, "outer") ? [{ item: WARDROBE[occasion].outer.at(-1)! }] : [];
  const options: Option[] = [...layer, ...swaps].slice(0, 3);
  const spares = [{ item: WARDROBE[occasion].bag[0]! }, { item: SCARF }];
  return [...options, ...spares.slice(0, Math.max(2 - options.length, 0))];
}

/** Two or three pieces to try another time, each in its own color, with at most one strong color in the outfit. */
export function alternatives(look: Look): Alternative[] {
  const used: SwatchName[] = [];
  const hasColor = accentPieces(look).length > 0 || patternedClothes(look).length > 0;
  return optionsFor(look).map(({ item, replaces }, index) => {
    const partner = partnerOf(look, replaces ? [replaces] : []);
    const isFresh = (name: SwatchName): boolean =>
      !used.includes(name) &&
      !(replaces?.color && matches(nameColor(SWATCHES[name]), replaces.color)) &&
      (isNeutralSwatch(name) || (!hasColor && used.every(isNeutralSwatch)));
    const ranked = rankColors(item.colors, partner);
    const color = ranked.find(isFresh) ?? ranked[0]!;
    used.push(color);
    const cast = { item: describeItem(item, color), color };
    const line: Line = !replaces
      ? { id: "alternative.add", cast: { ...cast, b: partner ?? look.lead } }
      : partner
        ? {
            id: index % 2 === 0 ? "alternative.swap" : "alternative.another",
            cast: { ...cast, a: replaces, b: partner },
          }
        : { id: "alternative.instead", cast: { ...cast, a: replaces } };
    return { ...line, hex: SWATCHES[color] };
  });
}
