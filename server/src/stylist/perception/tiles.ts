import type { Box } from "@outfit-rating/contract";
import type { Figure } from "./figure";
import type { RunNetwork, Tensor } from "./networks";
import { chanceOf, widen, type PartMap } from "./partMap";
import { cutOut, WHOLE, type Picture } from "./picture";

const TILE = { width: 224, height: 224 };
const PORTRAIT = { width: 224, height: 384 };
/** SigLIP's graph skips most patches of this gray, so it must be exported again if this changes. */
export const BACKDROP_GRAY = 176;
/** A frame that always hugged the figure would make every cut look alike. */
const NARROWEST_FRAME = 0.42;
/** Keeps hems and edges that the parser was unsure of. */
const MATTE_REACH = 3;

function frameOf({ box }: Figure, photo: Picture): Box {
  const aspect = (box[2] * photo.width) / (box[3] * photo.height);
  return widen(box, Math.max(0.05, (NARROWEST_FRAME / aspect - 1) / 2), 0.02);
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
export async function isolateOutfit(photo: Picture, figure: Figure): Promise<Picture> {
  const frame = frameOf(figure, photo);
  const portrait = await cutOut(photo, frame, PORTRAIT);
  const { data, width, height } = portrait;
  const matte = matteOf(figure);
  for (let row = 0, value = 0; row < height; row++) {
    const y = frame[1] + (frame[3] * (row + 0.5)) / height;
    for (let column = 0; column < width; column++) {
      const kept = sample(figure.map, matte, frame[0] + (frame[2] * (column + 0.5)) / width, y);
      for (const end = value + 3; value < end; value++)
        data[value] = data[value]! * kept + BACKDROP_GRAY * (1 - kept) + 0.5;
    }
  }
  return portrait;
}

/** Encodes the whole outfit, then its upper and lower parts, where collars and shoes are large enough to read. */
export async function encodeTiles(run: RunNetwork, portrait: Picture): Promise<Tensor> {
  const whole = await cutOut(portrait, WHOLE, TILE);
  const tileBytes = whole.data.length;
  const data = Buffer.concat([whole.data, portrait.data.subarray(0, tileBytes), portrait.data.subarray(-tileBytes)]);
  const { tokens } = await run<"tokens">("siglip2", { pixels: { data, dims: [3, TILE.height, TILE.width, 3] } });
  return tokens;
}
