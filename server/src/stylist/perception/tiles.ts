import type { Box } from "@outfit-rating/contract";
import type { Figure } from "./figure";
import type { Tensor } from "./networks";
import { boxOf, centerOf, chanceOf, widen, type PartMap } from "./partMap";
import { cutOut, type Picture, type Size } from "./picture";

const TILE = { width: 224, height: 224 };
const UPPER_SHARE = 0.56;
const FEET_SHARE = 0.24;
/** SigLIP's graph skips most patches of this gray, so it must be exported again if this changes. */
export const BACKDROP_GRAY = 176;
/** A frame that always hugged the figure would make every cut look alike. */
const NARROWEST_FRAME = 0.42;
/** Keeps hems and edges that the parser was unsure of. */
const MATTE_REACH = 3;

function atLeast(aspect: number, box: Box, photo: Size): Box {
  return widen(box, Math.max(0.05, (aspect / ((box[2] * photo.width) / (box[3] * photo.height)) - 1) / 2), 0.02);
}

/** The whole outfit, then its upper part and its feet, where collars, hems and shoes are large enough to read. */
export function frameTiles({ map, cells, box }: Figure, photo: Size): Box[] {
  const whole = atLeast(NARROWEST_FRAME, box, photo);
  const [x, y, width, height] = whole;
  const shins = y + height * (1 - FEET_SHARE);
  const [left, , across] = boxOf(
    map,
    cells.filter((cell) => centerOf(map, cell)[1] >= shins),
  );
  const feet = across > 0 ? atLeast(1, [left, shins, across, height * FEET_SHARE], photo) : whole;
  return [whole, [x, y, width, height * UPPER_SHARE], feet];
}

/** How much of each cell to keep: the wearer, but not their face, the room or anyone else. */
function matteOf({ map, cells }: Figure): Float32Array {
  const [background, face] = [chanceOf(map, ["background"]), chanceOf(map, ["face"])];
  const near = new Uint8Array(background.length);
  for (const cell of cells) {
    for (let down = -MATTE_REACH; down <= MATTE_REACH; down++) {
      const beside = cell + down * map.columns;
      if (beside >= 0) near.fill(1, Math.max(0, beside - MATTE_REACH), beside + MATTE_REACH + 1);
    }
  }
  const firm = (chance: number): number => Math.min(1, Math.max(0, 3.5 * chance - 0.25));
  return background.map((chance, cell) => near[cell]! * firm(1 - chance) * (1 - firm(face[cell]! * 0.75)));
}

/** Reads the matte between cells. It is empty outside the region that was parsed. */
function sample({ columns, rows, region }: PartMap, matte: Float32Array, x: number, y: number): number {
  const across = ((x - region[0]) / region[2]) * columns - 0.5;
  const down = ((y - region[1]) / region[3]) * rows - 0.5;
  if (across < -0.5 || down < -0.5 || across > columns - 0.5 || down > rows - 0.5) return 0;
  const column = Math.min(columns - 2, Math.max(0, Math.floor(across)));
  const row = Math.min(rows - 2, Math.max(0, Math.floor(down)));
  const [right, below] = [Math.min(1, Math.max(0, across - column)), Math.min(1, Math.max(0, down - row))];
  const cell = row * columns + column;
  const upper = matte[cell]! * (1 - right) + matte[cell + 1]! * right;
  const lower = matte[cell + columns]! * (1 - right) + matte[cell + columns + 1]! * right;
  return upper * (1 - below) + lower * below;
}

/** The outfit on a plain ground with the face blanked, so that neither a room nor a face can move a score. */
async function isolate(photo: Picture, frame: Box, map: PartMap, matte: Float32Array): Promise<Uint8Array> {
  const { data, width, height } = await cutOut(photo, frame, TILE);
  for (let row = 0, value = 0; row < height; row++) {
    const y = frame[1] + (frame[3] * (row + 0.5)) / height;
    for (let column = 0; column < width; column++) {
      const kept = sample(map, matte, frame[0] + (frame[2] * (column + 0.5)) / width, y);
      for (const end = value + 3; value < end; value++)
        data[value] = data[value]! * kept + BACKDROP_GRAY * (1 - kept) + 0.5;
    }
  }
  return data;
}

export async function cutTiles(photo: Picture, figure: Figure, frames: Box[]): Promise<Tensor<Uint8Array>> {
  const matte = matteOf(figure);
  const tiles = await Promise.all(frames.map((frame) => isolate(photo, frame, figure.map, matte)));
  return { data: Buffer.concat(tiles), dims: [frames.length, TILE.height, TILE.width, 3] };
}
