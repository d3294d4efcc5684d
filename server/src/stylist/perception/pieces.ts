import type { Point } from "@outfit-rating/contract";
import { GARMENT_PARTS, PATTERNS, type Part, type Pattern } from "../labels";
import type { SeenPiece } from "../observation";
import type { Figure } from "./figure";
import { measureColors } from "./garmentColors";
import { sureOf, type Judgement } from "./judgement";
import type { Light } from "./light";
import { isOnePiece, nameWorn, type Worn } from "./naming";
import { boxOf, centerOf, chanceOf, islands, type PartMap } from "./partMap";
import { pixelsAt } from "./pixels";
import type { Regions } from "./regions";

const FEWEST_CELLS = 8;
const SURE_OF_PATTERN = 0.7;
const SURE_OF_SECOND_PATTERN = 0.9;
/** Of the parser's highest probability for a piece. */
const SURE_ENOUGH_TO_MEASURE = 0.6;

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

function partsOf({ slot, kind }: Worn, onePiece: boolean): Part[] {
  if (slot === "extra") return EXTRA_PARTS[kind!] ?? [];
  return slot === "top" && onePiece ? ["onePiece", "top"] : [slot];
}

/** Cells with the piece on all four sides. A thin piece keeps them all. */
function interior({ columns }: PartMap, cells: number[]): number[] {
  const own = new Set(cells);
  const inner = cells.filter((cell) => [-1, 1, -columns, columns].every((step) => own.has(cell + step)));
  return inner.length >= FEWEST_CELLS ? inner : cells;
}

/** The cells to take colors from. The doubtful ones are edges, or a neighboring garment. */
function surest(map: PartMap, parts: Part[], cells: number[]): number[] {
  const chances = chanceOf(map, parts);
  const best = Math.max(...cells.map((cell) => chances[cell]!));
  return cells.filter((cell) => chances[cell]! >= best * SURE_ENOUGH_TO_MEASURE);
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
  if (!garment) return null;
  // The judge names one pattern a photo: the boldest garment's. Any other may only have caught some of that.
  const isBoldest = GARMENT_PARTS.every((part) => judgement.patterned[part] <= judgement.patterned[garment]);
  const chance = Math.min(judgement.patterned[garment], 1 - judgement.pattern.solid);
  if (chance < (isBoldest ? SURE_OF_PATTERN : SURE_OF_SECOND_PATTERN)) return null;
  return (isBoldest && sureOf(judgement.pattern, PATTERNS, SURE_OF_PATTERN)) || "print";
}

/**
 * Joins what the judge says is worn to where the parser sees it, and measures its colors there.
 * A garment that the parser cannot find is left out.
 */
export function describePieces(figure: Figure, regions: Regions, judgement: Judgement, light: Light): SeenPiece[] {
  const { map } = figure;
  const onePiece = isOnePiece(judgement, regions);
  const located = nameWorn(judgement, regions).flatMap((worn) => {
    const parts = partsOf(worn, onePiece);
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
      colors: isOpaque ? measureColors(pixelsAt(figure, surest(map, parts, cells)), pattern !== null, light) : [],
      pattern,
      share: cells.length / area,
      box: largest ? boxOf(map, cells) : null,
      anchor: largest ? anchorOf(map, largest) : null,
    };
  });
}
