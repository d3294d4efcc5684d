import { quantile } from "simple-statistics";
import { PhotoRefusal } from "../../photos/refusal";
import { chroma, type Complexion, type Lab } from "../season/complexion";
import { showsPerson, sightWearer } from "./figure";
import { findFace } from "./head";
import { highlightOf } from "./light";
import type { RunNetwork } from "./networks";
import { boxOf, cellsShowing, centerOf } from "./partMap";
import { decodePicture } from "./picture";
import { medianLab, pixelsAt, toLab } from "./pixels";

const FEWEST_FACE_CELLS = 250;
const FEWEST_HAIR_CELLS = 80;
/** Down the face: below the eyes, above a beard. */
const CHEEKS = [0.42, 0.66] as const;
const BLOWN_OUT = 253;
const COLORLESS = 5;

const noFace = (): PhotoRefusal =>
  new PhotoRefusal("no_face", "We couldn't see a face clearly. Take a close selfie, looking at the camera.");

/** Black hair shines gray, so colorless hair is measured in its darkest third. Gray hair is light there too. */
export function hairColor(pixels: Lab[]): Lab {
  const middle = medianLab(pixels);
  const darkest = [...pixels].sort((a, b) => a[0] - b[0]).slice(0, Math.ceil(pixels.length / 3));
  return chroma(middle) < COLORLESS ? medianLab(darkest) : middle;
}

export async function measureComplexion(run: RunNetwork, jpeg: Buffer): Promise<Complexion> {
  const views = await sightWearer(run, await decodePicture(jpeg));
  const { wide, close } = views;
  const [uncovered, hair] = [new Set(cellsShowing(close.map, ["face"])), cellsShowing(close.map, ["hair"])];
  const face = findFace(close)?.filter((cell) => uncovered.has(cell)) ?? [];
  if (!showsPerson(views) || face.length < FEWEST_FACE_CELLS) throw noFace();

  const [, top, , height] = boxOf(close.map, face);
  const cheeks = face.filter((cell) => {
    const depth = (centerOf(close.map, cell)[1] - top) / height;
    return depth >= CHEEKS[0] && depth <= CHEEKS[1];
  });
  if (cheeks.length === 0) throw noFace();
  const skin = pixelsAt(close, face);
  const lightness = skin.map((pixel) => toLab(pixel)[0]);
  return {
    skin: medianLab(pixelsAt(close, cheeks).map(toLab)),
    hair: hair.length < FEWEST_HAIR_CELLS ? null : hairColor(pixelsAt(close, hair).map(toLab)),
    skinLightnessRange: [quantile(lightness, 0.1), quantile(lightness, 0.9)],
    clippedShare: skin.filter((pixel) => Math.max(...pixel) >= BLOWN_OUT).length / skin.length,
    highlight: toLab(highlightOf(wide.picture)),
  };
}
