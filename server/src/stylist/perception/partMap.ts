import type { Box, Point } from "@outfit-rating/contract";
import type { Tensor } from "./networks";
import { SEGMENTS, type Segment } from "./segments";

/** The parser's grid over one region of the photo. A cell is an index into it, row by row. */
export type PartMap = { region: Box; columns: number; rows: number; probabilities: Tensor };

export const toPartMap = (probabilities: Tensor, region: Box): PartMap => ({
  region,
  rows: probabilities.dims[1]!,
  columns: probabilities.dims[2]!,
  probabilities,
});

/** For each cell, the probability that it shows any of `parts`. */
export function chanceOf({ rows, columns, probabilities }: PartMap, parts: readonly Segment[]): Float32Array {
  const chances = new Float32Array(rows * columns);
  for (const part of parts) {
    const start = SEGMENTS.indexOf(part) * chances.length;
    for (let cell = 0; cell < chances.length; cell++) chances[cell]! += probabilities.data[start + cell]!;
  }
  return chances;
}

/** Makes background of `cells`. */
export function erase({ rows, columns, probabilities }: PartMap, cells: readonly number[]): void {
  SEGMENTS.forEach((segment, index) => {
    for (const cell of cells) probabilities.data[index * rows * columns + cell] = Number(segment === "background");
  });
}

export function cellsShowing(map: PartMap, parts: readonly Segment[]): number[] {
  const chances = chanceOf(map, parts);
  return [...chances.keys()].filter((cell) => chances[cell]! >= 0.45);
}

export const rowOf = ({ columns }: PartMap, cell: number): number => Math.floor(cell / columns);

export function centerOf(map: PartMap, cell: number): Point {
  const [x, y, width, height] = map.region;
  return [x + (width * ((cell % map.columns) + 0.5)) / map.columns, y + (height * (rowOf(map, cell) + 0.5)) / map.rows];
}

export function boxOf(map: PartMap, cells: readonly number[]): Box {
  const [x, y, width, height] = map.region;
  let [left, top, right, bottom] = [map.columns, map.rows, 0, 0];
  for (const cell of cells) {
    const [column, row] = [cell % map.columns, rowOf(map, cell)];
    [left, right] = [Math.min(left, column), Math.max(right, column + 1)];
    [top, bottom] = [Math.min(top, row), Math.max(bottom, row + 1)];
  }
  const [across, down] = [width / map.columns, height / map.rows];
  return widen([x + left * across, y + top * down, (right - left) * across, (bottom - top) * down], 0, 0);
}

/** Grows each side by a share of the box's own size, stopping at the photo's edges. */
export function widen([x, y, width, height]: Box, across: number, down: number): Box {
  const [left, top] = [Math.max(0, x - width * across), Math.max(0, y - height * down)];
  return [left, top, Math.min(1, x + width * (1 + across)) - left, Math.min(1, y + height * (1 + down)) - top];
}

/** Splits cells into groups that touch, or come within `reach` cells of each other. Largest first. */
export function islands({ columns }: PartMap, cells: readonly number[], reach = 1): number[][] {
  const unvisited = new Set(cells);
  const groups: number[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const group = [seed];
    for (const cell of group) {
      const column = cell % columns;
      for (let across = Math.max(-reach, -column); across <= Math.min(reach, columns - 1 - column); across++) {
        for (let down = -reach; down <= reach; down++) {
          const neighbor = cell + down * columns + across;
          if (unvisited.delete(neighbor)) group.push(neighbor);
        }
      }
    }
    groups.push(group);
  }
  return groups.sort((a, b) => b.length - a.length);
}
