import { hueGap, isAccent, isDark } from "../../colors/harmony";
import { addAccent, repeatColor } from "../fixes/additions";
import { fromCloset } from "../fixes/fix";
import { addContrast, quieten } from "../fixes/swaps";
import { takeOff } from "../fixes/tweaks";
import { isOffLimits, toGarment, type Garment, type PlainGarment } from "../look/garment";
import { mainPieces, sizableClothes, type Look } from "../look/look";
import {
  accentPieces,
  allPlainClothes,
  isAllNeutral,
  isWhollySeen,
  patternedClothes,
  plainPieces,
} from "../look/palette";
import { EXCELLENT, type WeaknessRule } from "./rule";

/** Rich color is the point of much traditional dress, so its accents are never faulted. */
const faultableAccents = (look: Look): PlainGarment[] =>
  look.traditional ? [] : accentPieces(look).filter((piece) => !isOffLimits(piece));

/** Counts glimpses and unsure extras too, since the claim is that nothing repeats the color. */
const isEchoed = ({ seen }: Look, { pieceIds, colors: [main] }: Garment): boolean =>
  seen.pieces
    .filter(({ id }) => !pieceIds.includes(id))
    .flatMap((piece) => toGarment(piece, seen.onePiece).colors)
    .some((color) => main && (color.family === main.family || (!color.neutral && hueGap(color, main) < 30)));

const loneAccent = (look: Look): PlainGarment | undefined =>
  faultableAccents(look).find((accent) => accent.share < 0.6 && !isEchoed(look, accent));

function isAllDark(look: Look): boolean {
  const pieces = [...look.clothes, ...plainPieces(look)];
  return (
    !look.traditional && isWhollySeen(look) && pieces.every(({ color }) => color && isDark(color) && !isAccent(color))
  );
}

const linkColors: WeaknessRule["find"] = ({ lead }) => ({
  cast: { a: lead },
  fixes: [repeatColor(lead), fromCloset("swap.twoColors", { a: lead })],
});

export const COLOR_WEAKNESSES: WeaknessRule[] = [
  {
    id: "color.tooMany",
    topic: "palette",
    weight: 1,
    below: 62,
    find(look) {
      const accents = faultableAccents(look).slice(0, 3);
      const smallest = accents[2];
      return smallest && { cast: { a: accents }, fixes: [takeOff(look, smallest), quieten(look, smallest)] };
    },
  },
  {
    id: "color.clash",
    topic: "palette",
    weight: 0.95,
    below: 60,
    find(look) {
      const [a, b] = faultableAccents(look);
      return a && b && hueGap(a.color, b.color) > 30 && { cast: { a, b }, fixes: [quieten(look, b), quieten(look, a)] };
    },
  },
  {
    id: "color.rivalPatterns",
    topic: "pattern",
    weight: 1,
    below: 64,
    find(look) {
      const [a, b] = patternedClothes(look);
      return !look.traditional && a && b && { cast: { a, b }, fixes: [quieten(look, b), quieten(look, a)] };
    },
  },
  {
    id: "color.patternAndAccent",
    topic: "pattern",
    weight: 0.85,
    below: 58,
    find(look) {
      const [a] = patternedClothes(look);
      const b = faultableAccents(look).find(({ color }) => !a?.colors.some((other) => other.family === color.family));
      return a && b && { cast: { a, b }, fixes: [quieten(look, b), quieten(look, a)] };
    },
  },
  {
    id: "color.busyPattern",
    topic: "pattern",
    weight: 0.6,
    below: 58,
    find(look) {
      const [a] = patternedClothes(look);
      return !look.traditional && a && { cast: { a }, fixes: [quieten(look, a), repeatColor(a)] };
    },
  },
  {
    id: "color.stray",
    topic: "palette",
    weight: 0.7,
    below: 58,
    find(look) {
      const a = loneAccent(look);
      return a && { cast: { a }, fixes: [look.clothes.includes(a) ? repeatColor(a) : quieten(look, a)] };
    },
  },
  {
    id: "color.nearMiss",
    topic: "palette",
    weight: 0.7,
    below: 58,
    find(look) {
      const clothes = allPlainClothes(look);
      const a = clothes.find(({ color }) => color.family === "black");
      const b = clothes.find(({ color }) => ["navy", "dark brown"].includes(color.name) && color.chroma > 13);
      return !look.traditional && a && b && { cast: { a, b }, fixes: [addContrast(look), quieten(look, b)] };
    },
  },
  {
    id: "color.allDark",
    topic: "palette",
    weight: 0.65,
    below: 64,
    find: (look) =>
      isAllDark(look) &&
      sizableClothes(look).length > 1 && { cast: { a: mainPieces(look) }, fixes: [addContrast(look), addAccent(look)] },
  },
  {
    id: "color.drab",
    topic: "palette",
    weight: 0.45,
    below: 58,
    find: (look) => isAllNeutral(look) && { cast: { a: mainPieces(look) }, fixes: [addAccent(look)] },
  },
  {
    id: "color.noThread",
    topic: "palette",
    weight: 0.25,
    below: 58,
    find: linkColors,
  },
  {
    id: "color.couldEcho",
    topic: "echo",
    weight: 0.6,
    below: EXCELLENT,
    mildFrom: 0,
    find(look) {
      const print = patternedClothes(look).find(
        (garment) =>
          garment.colors[0] && isAccent(garment.colors[0]) && garment.share < 0.6 && !isEchoed(look, garment),
      );
      const a = loneAccent(look) ?? print;
      return a && { cast: { a }, fixes: [repeatColor(a)] };
    },
  },
  {
    id: "color.couldLift",
    topic: "accent",
    weight: 0.65,
    below: EXCELLENT,
    mildFrom: 0,
    find: (look) => isAllDark(look) && { cast: { a: mainPieces(look) }, fixes: [addAccent(look)] },
  },
  {
    id: "color.safe",
    topic: "accent",
    weight: 0.6,
    below: EXCELLENT,
    mildFrom: 0,
    find: (look) => isAllNeutral(look) && { cast: { a: mainPieces(look) }, fixes: [addAccent(look)] },
  },
  {
    id: "color.couldLink",
    topic: "echo",
    weight: 0.2,
    below: EXCELLENT,
    mildFrom: 0,
    find: linkColors,
  },
];
