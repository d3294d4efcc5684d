import { hueGap, isAccent, isDark, lightnessGap, matches, toneOf } from "../../colors/harmony";
import { isFirm } from "../../colors/hedge";
import type { NamedColor } from "../../colors/names";
import { isKind, isPlain } from "../look/garment";
import { extra, mainPieces } from "../look/look";
import { accentPieces, allPlainClothes } from "../look/palette";
import type { StrengthRule } from "./rule";

/** A rich tan goes with anything, but it is not quiet. */
const isStrong = (color: NamedColor): boolean => isAccent(color) || color.chroma >= 33;

const allClothesAre =
  (holds: (color: NamedColor) => boolean): StrengthRule["find"] =>
  (look) => {
    const clothes = allPlainClothes(look);
    return clothes.length > 1 && clothes.every(({ color }) => holds(color)) && { a: clothes.slice(0, 2) };
  };

export const COLOR_STRENGTHS: StrengthRule[] = [
  {
    id: "color.accent",
    topic: "palette",
    weight: 1,
    find(look) {
      const [accent, second] = accentPieces(look);
      const quiet = allPlainClothes(look).filter(({ color }) => color.neutral);
      return (
        !second &&
        accent &&
        (look.clothes.includes(accent) || accent.share > 0.15) &&
        accent.color.chroma >= 25 &&
        quiet.length > 0 && { a: accent, b: quiet.slice(0, 2) }
      );
    },
  },
  {
    id: "color.muted",
    topic: "palette",
    weight: 0.7,
    find(look) {
      const clothes = allPlainClothes(look);
      const [a, second] = clothes.filter(({ color }) => !color.neutral);
      const b = clothes.find(({ color }) => color.neutral);
      return a && !second && isFirm(a.color) && a.color.chroma < 25 && b && { a, b };
    },
  },
  {
    id: "color.allBlack",
    topic: "palette",
    weight: 0.8,
    find: allClothesAre((color) => color.family === "black" && isFirm(color)),
  },
  {
    id: "color.deep",
    topic: "palette",
    weight: 0.75,
    find: allClothesAre((color) => color.neutral && isDark(color)),
  },
  {
    id: "color.matching",
    topic: "palette",
    weight: 0.92,
    find(look) {
      const [a, b] = allPlainClothes(look);
      return (
        a &&
        b &&
        a.color.family !== "black" &&
        [a, b].every(({ color, kind }) => kind && isFirm(color) && color.name === a.color.name) && { a: [a, b] }
      );
    },
  },
  {
    id: "color.tonal",
    topic: "palette",
    weight: 0.9,
    find(look) {
      const clothes = allPlainClothes(look);
      const [a, b] = clothes;
      if (!a || !b || clothes.every(({ color }) => color.family === "black")) return;
      return (
        clothes.every(
          ({ color }) =>
            toneOf(color) === toneOf(a.color) && (toneOf(color) !== "gray" || lightnessGap(color, a.color) < 40),
        ) && { a, b }
      );
    },
  },
  {
    id: "color.contrast",
    topic: "palette",
    weight: 0.85,
    find(look) {
      const clothes = allPlainClothes(look).sort((a, b) => b.color.lightness - a.color.lightness);
      const [light, dark] = [clothes[0], clothes.at(-1)];
      return light && dark && lightnessGap(light.color, dark.color) >= 48 && { a: light, b: dark };
    },
  },
  {
    id: "color.neutrals",
    topic: "palette",
    weight: 0.6,
    find(look) {
      const clothes = allPlainClothes(look);
      const other = clothes.find(({ color }) => color.family !== clothes[0]?.color.family);
      return clothes.every(({ color }) => !isAccent(color)) && other && { a: clothes[0]!, b: other };
    },
  },
  {
    id: "color.leadAndFoil",
    topic: "palette",
    weight: 0.55,
    find(look) {
      const clothes = allPlainClothes(look).sort((a, b) => b.color.chroma - a.color.chroma);
      const [a, b] = [clothes[0], clothes.at(-1)];
      return a && b && !isAccent(b.color) && a.color.chroma - b.color.chroma >= 12 && { a, b };
    },
  },
  {
    id: "color.neighbors",
    topic: "palette",
    weight: 0.95,
    find(look) {
      const [a, b] = accentPieces(look);
      return a && b && hueGap(a.color, b.color) <= 45 && { a, b };
    },
  },
  {
    id: "color.boldPair",
    topic: "palette",
    weight: 0.95,
    find(look) {
      const [a, b] = accentPieces(look);
      return a && b && hueGap(a.color, b.color) > 45 && { a, b };
    },
  },
  {
    id: "color.statement",
    topic: "palette",
    weight: 0.8,
    find(look) {
      const [a, second] = allPlainClothes(look);
      return a && !second && a.share > 0.4 && a.slot !== "bottom" && isStrong(a.color) && { a };
    },
  },
  {
    id: "color.canvas",
    topic: "palette",
    weight: 0.6,
    find(look) {
      const [a, second] = allPlainClothes(look);
      return a && !second && !isStrong(a.color) && { a };
    },
  },
  {
    id: "color.echo",
    topic: "echo",
    weight: 0.75,
    find(look) {
      const { shoes } = look;
      if (!isPlain(shoes) || !isFirm(shoes.color)) return;
      const b = [extra(look, "bag"), extra(look, "belt"), look.outer ?? look.top]
        .filter(isPlain)
        .find(({ color }) => isFirm(color) && color.name === shoes.color.name);
      // Black with black is no echo in an outfit that is black all over.
      const standsOut = look.clothes.some(({ color }) => !color || !matches(color, shoes.color));
      return b && standsOut && (isKind(b, "bag", "belt") || shoes.color.family !== "black") && { a: shoes, b };
    },
  },
  { id: "color.settled", topic: "palette", weight: 0.2, find: (look) => ({ a: mainPieces(look) }) },
];
