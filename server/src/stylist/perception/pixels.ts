import { convertLab65ToRgb, convertRgbToLab65, formatHex } from "culori";
import { median } from "simple-statistics";
import type { Lab } from "../season/complexion";
import type { Outlined } from "./figure";
import { rowOf } from "./partMap";
import { rgbAt, type Rgb } from "./picture";

/** The pixel at each cell's center. An average would invent a gray that a striped shirt does not have. */
export function pixelsAt({ map, picture }: Outlined, cells: readonly number[]): Rgb[] {
  const pitch = picture.width / map.columns;
  return cells.map((cell) =>
    rgbAt(
      picture,
      Math.floor((rowOf(map, cell) + 0.5) * pitch) * picture.width + Math.floor(((cell % map.columns) + 0.5) * pitch),
    ),
  );
}

export function toLab([red, green, blue]: Rgb): Lab {
  const { l, a, b } = convertRgbToLab65({ r: red / 255, g: green / 255, b: blue / 255 });
  return [l, a, b];
}

export const toHex = ([l, a, b]: Lab): string => formatHex(convertLab65ToRgb({ l, a, b }));

export const medianLab = (colors: Lab[]): Lab =>
  [0, 1, 2].map((axis) => median(colors.map((color) => color[axis]!))) as Lab;
