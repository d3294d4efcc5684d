import { median, quantile } from "simple-statistics";
import type { Outline } from "../observation";
import type { Figure } from "./figure";
import { rowOf } from "./partMap";
import type { Size } from "./picture";
import type { Regions } from "./regions";

/** Any wider, and the wearer is seated, striding or has their arms out. */
const WIDEST_UPRIGHT = 0.5;
const FEWEST_CELLS = 40;

export function measureOutline({ map, cells, box }: Figure, regions: Regions, photo: Size): Outline | null {
  const { outer, top, bottom, onePiece, legwear } = regions;
  const upper = [...outer, ...top, ...onePiece];
  if ((box[2] * photo.width) / (box[3] * photo.height) > WIDEST_UPRIGHT || upper.length < FEWEST_CELLS) return null;

  const rowAt = (region: number[], share: number): number =>
    quantile(
      region.map((cell) => rowOf(map, cell)),
      share,
    );
  const [shoulders, floor] = [rowAt(upper, 0.01), rowAt(cells, 1)];
  const depthOf = (row: number): number => Math.min(1, Math.max(0, (row - shoulders) / Math.max(1, floor - shoulders)));
  const hemOf = (region: number[]): number | null =>
    region.length < FEWEST_CELLS ? null : depthOf(rowAt(region, 0.97));

  const widths = new Array<number>(map.rows).fill(0);
  for (const cell of [...upper, ...bottom, ...legwear]) widths[rowOf(map, cell)]!++;
  const widthAt = (depth: number): number =>
    median([0, ...widths.filter((_, row) => Math.abs(depthOf(row) - depth) < 0.05)]);

  return {
    lowerToUpperWidth: widthAt(0.68) / Math.max(1, widthAt(0.17)),
    topHem: bottom.length < FEWEST_CELLS ? null : hemOf(top),
    outerHem: hemOf(outer),
    lowerHem: hemOf([...bottom, ...onePiece]),
  };
}
