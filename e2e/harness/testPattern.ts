import type { Box } from "@outfit-rating/contract";
import sharp from "sharp";
import type { Observation } from "../../server/src/stylist/observation";
import { buildObservation } from "../../server/src/stylist/testing/build";

type Patch = { x: number; y: number; width: number; height: number; pixels: number };

/** Colors that the app never draws, so that finding one in a picture means finding that part of the photo. */
const PAINT = { head: [255, 0, 255], top: [0, 255, 0], shoes: [0, 0, 255] } as const;
type Part = keyof typeof PAINT;

/** A figure of three squares, off-center in a photo of any size, and what a stylist would see in it. */
export async function testPattern(width: number, height: number): Promise<{ photo: Buffer; seen: Observation }> {
  const square = (top: number, side: number): Box => {
    const across = (side * height) / width;
    return [0.66 - across / 2, top, across, side];
  };
  const boxes: Record<Part, Box> = { head: square(0.05, 0.12), top: square(0.26, 0.3), shoes: square(0.85, 0.1) };
  const shapes = Object.entries(boxes).map(
    ([part, [x, y, w, h]]) =>
      `<rect x="${x * 100}%" y="${y * 100}%" width="${w * 100}%" height="${h * 100}%" fill="rgb(${PAINT[part as Part]})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes.join("")}</svg>`;
  const at = (box: Box) => ({ box, anchor: [box[0] + box[2] / 2, box[1] + box[3] / 2] as [number, number] });
  return {
    photo: await sharp(Buffer.from(svg)).flatten({ background: "#999" }).jpeg({ quality: 95 }).toBuffer(),
    seen: buildObservation({
      headBox: boxes.head,
      pieces: [
        { part: "top", type: "tee", color: "navy", place: at(boxes.top) },
        { part: "shoes", type: "sneakers", color: "white", place: at(boxes.shoes) },
      ],
    }),
  };
}

/** The bounds of a part's color in a picture, or undefined when not one pixel has it. */
export async function findPatch(picture: Buffer, part: Part): Promise<Patch | undefined> {
  const { data, info } = await sharp(picture).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom, pixels] = [Infinity, Infinity, 0, 0, 0];
  for (let index = 0; index < info.width * info.height; index++) {
    if (!PAINT[part].every((level, channel) => Math.abs(data.readUInt8(index * 3 + channel) - level) < 60)) continue;
    const [x, y] = [index % info.width, Math.floor(index / info.width)];
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), Math.max(bottom, y)];
    pixels++;
  }
  return pixels ? { x: left, y: top, width: right - left + 1, height: bottom - top + 1, pixels } : undefined;
}
