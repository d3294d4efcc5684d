import type { Box } from "@outfit-rating/contract";
import type { Tensor } from "./networks";
import { boxOf, centerOf, islands, type PartMap } from "./partMap";

const FEWEST_FACE_CELLS = 3;
/** People who stand together have faces of about one size, at least a face's width apart. */
const LEAST_FACE_HEIGHT = 0.55;
const LEAST_FACE_GAP = 1.2;
/** A lower face is a print on a shirt, or a child in arms. In face heights below the highest. */
const LOWEST_FACE = 2;

const middleOf = ([x, , width]: Box): number => x + width / 2;

/** Every face in the view, whoever's it is. Largest first. */
export function findFaces(map: PartMap, { data }: Tensor): number[][] {
  const cells = [...data.keys()].filter((cell) => data[cell]! >= 0.4);
  return islands(map, cells).filter(({ length }) => length >= FEWEST_FACE_CELLS);
}

function sideBySide(faces: Box[]): Box[] {
  const large = faces.filter((face) => face[3] >= LEAST_FACE_HEIGHT * faces[0]![3]);
  const highest = Math.min(...large.map(([, y]) => y));
  return large
    .filter(([, y, , height]) => y <= highest + LOWEST_FACE * height)
    .filter((face, index, all) =>
      all.slice(0, index).every((other) => Math.abs(middleOf(face) - middleOf(other)) >= LEAST_FACE_GAP * other[2]),
    );
}

/** Shares out the cells of people who stand side by side: each goes to the face that it is most nearly under. */
export function splitPeople(map: PartMap, cells: number[], faces: number[][]): number[][] {
  const shown = new Set(cells);
  const middles = sideBySide(
    faces
      .filter((face) => face.filter((cell) => shown.has(cell)).length > face.length / 2)
      .map((face) => boxOf(map, face)),
  ).map(middleOf);
  if (middles.length < 2) return [cells];
  const people = middles.map((): number[] => []);
  for (const cell of cells) {
    const gaps = middles.map((middle) => Math.abs(centerOf(map, cell)[0] - middle));
    people[gaps.indexOf(Math.min(...gaps))]!.push(cell);
  }
  return people;
}
