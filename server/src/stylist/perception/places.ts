import type { Point } from "@outfit-rating/contract";
import type { Place } from "../observation";
import type { Outlined } from "./figure";
import { boxOf, centerOf, chanceOf, islands, type PartMap } from "./partMap";
import { medianLab, pixelsAt, toHex, toLab } from "./pixels";
import type { Regions } from "./regions";
import { SEGMENTS, type Segment } from "./segments";

export type Places = Partial<Record<Segment, Place>>;

const WORN = SEGMENTS.slice(SEGMENTS.indexOf("outer"), SEGMENTS.indexOf("trinket"));
const FEWEST_CELLS = 8;
/** Of the parser's highest probability for a piece. */
const SURE_ENOUGH_TO_MEASURE = 0.6;

/** Cells with the piece on all four sides. A thin piece keeps them all. */
function interior({ columns }: PartMap, cells: number[]): number[] {
  const own = new Set(cells);
  const inner = cells.filter((cell) => [-1, 1, -columns, columns].every((step) => own.has(cell + step)));
  return inner.length >= FEWEST_CELLS ? inner : cells;
}

/** The cells to take colors from. The doubtful ones are edges, or a neighboring garment. */
function surest(map: PartMap, segment: Segment, cells: number[]): number[] {
  const chances = chanceOf(map, [segment]);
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

/** Where each segment is, and its color as photographed. One that the parser cannot find is left out. */
export function locate(figure: Outlined, regions: Regions): Places {
  const { map } = figure;
  const located = WORN.flatMap((segment) => {
    const found = islands(map, regions[segment]);
    const patches = found.filter((patch) => patch.length >= Math.max(FEWEST_CELLS, found[0]!.length / 6));
    return patches[0] ? { segment, largest: patches[0], cells: patches.flat() } : [];
  });
  const area = located.reduce((sum, { cells }) => sum + cells.length, 0);
  return Object.fromEntries(
    located.map(({ segment, largest, cells }): [Segment, Place] => {
      const hex =
        segment === "eyewear" ? null : toHex(medianLab(pixelsAt(figure, surest(map, segment, cells)).map(toLab)));
      return [segment, { box: boxOf(map, cells), anchor: anchorOf(map, largest), share: cells.length / area, hex }];
    }),
  );
}
