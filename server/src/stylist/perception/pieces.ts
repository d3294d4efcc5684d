import type { Point } from "@outfit-rating/contract";
import { GARMENT_PARTS, ONE_PIECE_KINDS, PATTERNS, type Part, type Pattern } from "../labels";
import type { SeenPiece } from "../observation";
import type { Figure } from "./figure";
import { measureColors } from "./garmentColors";
import { chanceOfAny, sureOf, type GarmentPart, type Judgement } from "./judgement";
import type { Light } from "./light";
import { isOnePiece, nameWorn, type Worn } from "./naming";
import { boxOf, centerOf, islands, type PartMap } from "./partMap";
import { pixelsAt } from "./pixels";
import type { Regions } from "./regions";

const FEWEST_CELLS = 8;
const SURE_OF_PATTERN = 0.7;

/** Jewelry and ties are too small for the parser to outline. */
const EXTRA_PARTS: Record<string, Part[]> = {
  bag: ["bag"],
  backpack: ["bag"],
  hat: ["hat"],
  scarf: ["scarf"],
  belt: ["belt"],
  sunglasses: ["eyewear"],
  glasses: ["eyewear"],
};

/** How far to trust the parser on each garment, given what the judge thinks is worn. */
export function garmentBelief({ outer, top, bottom }: Judgement): Record<GarmentPart, number> {
  const onePiece = chanceOfAny(top, ONE_PIECE_KINDS);
  const firmly = (chance: number): number => Math.max(0, chance) ** 3;
  return {
    outer: firmly(1 - outer.none),
    top: firmly(1 - onePiece - top.hidden),
    bottom: firmly(1 - bottom.none - bottom.hidden),
    onePiece: firmly(onePiece),
  };
}

function partsOf({ slot, kind }: Worn, onePiece: boolean): Part[] {
  if (slot === "extra") return EXTRA_PARTS[kind!] ?? [];
  return slot === "top" && onePiece ? ["onePiece", "top"] : [slot];
}

/** Cells with the piece on all four sides, since edges bleed into their neighbors. A thin piece keeps them all. */
function interior({ columns }: PartMap, cells: number[]): number[] {
  const own = new Set(cells);
  const inner = cells.filter((cell) => [-1, 1, -columns, columns].every((step) => own.has(cell + step)));
  return inner.length >= FEWEST_CELLS ? inner : cells;
}

/** The cell nearest the middle. The middle itself may be off the piece, as with an open coat. */
function anchorOf(map: PartMap, cells: number[]): Point {
  const [x, y, width, height] = boxOf(map, cells);
  const distance = ([across, down]: Point): number => Math.hypot(across - x - width / 2, down - y - height / 2);
  return interior(map, interior(map, cells))
    .map((cell) => centerOf(map, cell))
    .reduce((best, point) => (distance(point) < distance(best) ? point : best));
}

function patternOf(parts: Part[], judgement: Judgement): Pattern | null {
  const garment = GARMENT_PARTS.find((part) => part === parts[0]);
  if (!garment || Math.min(judgement.patterned[garment], 1 - judgement.pattern.solid) < SURE_OF_PATTERN) return null;
  // The judge names one pattern a photo: the boldest garment's.
  const isBoldest = GARMENT_PARTS.every((part) => judgement.patterned[part] <= judgement.patterned[garment]);
  return (isBoldest && sureOf(judgement.pattern, PATTERNS, SURE_OF_PATTERN)) || "print";
}

/** Where the judge is sure of an outer layer and the parser sees none, the parser has taken it for the top. */
function findOuter(regions: Regions, worn: Worn[]): Regions {
  const isMissing = regions.outer.length < FEWEST_CELLS && worn.some(({ slot }) => slot === "outer");
  return isMissing ? { ...regions, outer: regions.top, top: [] } : regions;
}

/**
 * Joins what the judge says is worn to where the parser sees it, and measures its colors there.
 * A garment that the parser cannot find is left out.
 */
export function describePieces(figure: Figure, parsed: Regions, judgement: Judgement, light: Light): SeenPiece[] {
  const { map } = figure;
  const everything = nameWorn(judgement, parsed);
  const regions = findOuter(parsed, everything);
  const located = everything.flatMap((worn) => {
    const parts = partsOf(worn, isOnePiece(judgement, parsed));
    const found = islands(
      map,
      parts.flatMap((part) => regions[part]),
    );
    const patches = found.filter((patch) => patch.length >= Math.max(FEWEST_CELLS, found[0]!.length / 6));
    return patches.length || worn.slot === "extra" ? { ...worn, parts, patches, cells: patches.flat() } : [];
  });
  const area = Math.max(1, located.flatMap(({ cells }) => cells).length);
  return located.map(({ slot, kind, confidence, parts, patches: [largest], cells }) => {
    const pattern = patternOf(parts, judgement);
    const isOpaque = !parts.includes("eyewear");
    return {
      id: slot === "extra" ? kind! : slot,
      slot,
      kind,
      confidence,
      colors: isOpaque ? measureColors(pixelsAt(figure, interior(map, cells)), pattern !== null, light) : [],
      pattern,
      share: cells.length / area,
      box: largest ? boxOf(map, cells) : null,
      anchor: largest ? anchorOf(map, largest) : null,
    };
  });
}
