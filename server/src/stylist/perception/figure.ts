import type { Box } from "@outfit-rating/contract";
import { findFaces, splitPeople } from "./company";
import { encodeView, type Encoded, type View } from "./encode";
import { brighten, brightnessOf, DIM } from "./light";
import type { RunNetwork } from "./networks";
import { boxOf, chanceOf, erase, islands, toPartMap, widen, type PartMap } from "./partMap";
import { WHOLE, type Picture } from "./picture";

/** The cells of a picture that show one person. */
export type Outlined = { picture: Picture; map: PartMap; cells: number[] };

/** The main person in one view. */
export type Figure = Encoded &
  Outlined & {
    box: Box;
    /** The highest probability, anywhere in the view, of showing a person. */
    presence: number;
    /** Everyone's, the wearer's included. */
    faces: Box[];
  };

export type Views = { wide: Figure; close: Figure };

/** The wide view is generous, since a seated wearer's legs are faint there and what it leaves out is lost. */
const FAINTEST: Record<View, number> = { wide: 0.12, close: 0.3 };

function prominence(map: PartMap, cells: number[]): number {
  const [x, , width] = boxOf(map, cells);
  const offCenter = Math.abs((x + width / 2 - map.region[0]) / map.region[2] - 0.5);
  return cells.length * (1 - offCenter);
}

const mostProminent = (map: PartMap, groups: number[][]): number[] =>
  groups.reduce((a, b) => (prominence(map, b) > prominence(map, a) ? b : a));

/** Always finds something, however faint: `presence` says whether to believe it. */
async function findFigure(run: RunNetwork, photo: Picture, region: Box, view: View): Promise<Figure> {
  const encoded = await encodeView(run, photo, region, view);
  const { parts, faces: anyFace } = await run<"parts" | "faces">("parser", {
    tokens: encoded.tokens,
    pixels: encoded.pixels,
  });
  const map = toPartMap(parts, region);
  const person = chanceOf(map, ["background"]).map((background) => 1 - background);
  const presence = person.reduce((most, chance) => Math.max(most, chance));
  const likely = [...person.keys()].filter((cell) => person[cell]! >= presence * FAINTEST[view]);
  const faces = findFaces(map, anyFace);
  const people = splitPeople(map, likely, faces);
  const wearer = mostProminent(map, people);
  erase(map, people.filter((other) => other !== wearer).flat());
  const cells = mostProminent(map, islands(map, wearer, 2));
  return { ...encoded, map, cells, box: boxOf(map, cells), presence, faces: faces.map((face) => boxOf(map, face)) };
}

export async function sightWearer(run: RunNetwork, photo: Picture): Promise<Views> {
  const wide = await findFigure(run, photo, WHOLE, "wide");
  return { wide, close: await findFigure(run, photo, widen(wide.box, 0.16, 0.06), "close") };
}

/** Brightens a dim photo and looks again, or its white would be gray and its navy black. `brightness` is as taken. */
export async function sightInGoodLight(
  run: RunNetwork,
  taken: Picture,
): Promise<Views & { photo: Picture; brightness: number }> {
  const views = await sightWearer(run, taken);
  const brightness = brightnessOf(views.wide.picture, views.close.picture);
  if (brightness >= DIM) return { ...views, photo: taken, brightness };
  const photo = brighten(taken, brightness);
  return { ...(await sightWearer(run, photo)), photo, brightness };
}

export const showsPerson = ({ wide, close }: Views): boolean => Math.min(wide.presence, close.presence) >= 0.5;
