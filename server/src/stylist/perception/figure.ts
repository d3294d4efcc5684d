import type { Box } from "@outfit-rating/contract";
import { encodeView, type Encoded, type View } from "./encode";
import type { RunNetwork } from "./networks";
import { boxOf, chanceOf, islands, toPartMap, widen, type PartMap } from "./partMap";
import { WHOLE, type Picture } from "./picture";

/** The main person in one view. */
export type Figure = Encoded & {
  map: PartMap;
  cells: number[];
  box: Box;
  /** The highest probability, anywhere in the view, of showing a person. */
  presence: number;
};

export type Sighting = { wide: Figure; close: Figure };

/** The wide view is generous, since a seated wearer's legs are faint there and what it leaves out is lost. */
const FAINTEST: Record<View, number> = { wide: 0.12, close: 0.3 };

function prominence(map: PartMap, cells: number[]): number {
  const [x, , width] = boxOf(map, cells);
  const offCenter = Math.abs((x + width / 2 - map.region[0]) / map.region[2] - 0.5);
  return cells.length * (1 - offCenter);
}

/** Always finds something, however faint: `presence` says whether to believe it. */
async function findFigure(run: RunNetwork, photo: Picture, region: Box, view: View): Promise<Figure> {
  const encoded = await encodeView(run, photo, region, view);
  const { parts } = await run<"parts">("parser", { tokens: encoded.tokens, pixels: encoded.pixels });
  const map = toPartMap(parts, region);
  const person = chanceOf(map, ["background"]).map((background) => 1 - background);
  const presence = person.reduce((most, chance) => Math.max(most, chance));
  const likely = [...person.keys()].filter((cell) => person[cell]! >= presence * FAINTEST[view]);
  const cells = islands(map, likely, 2).reduce((a, b) => (prominence(map, b) > prominence(map, a) ? b : a));
  return { ...encoded, map, cells, box: boxOf(map, cells), presence };
}

export async function sightWearer(run: RunNetwork, photo: Picture): Promise<Sighting> {
  const wide = await findFigure(run, photo, WHOLE, "wide");
  return { wide, close: await findFigure(run, photo, widen(wide.box, 0.16, 0.06), "close") };
}

export const showsPerson = ({ wide, close }: Sighting): boolean => Math.min(wide.presence, close.presence) >= 0.5;
