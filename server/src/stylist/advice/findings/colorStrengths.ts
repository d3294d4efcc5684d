import { hueGap, isAccent, lightnessGap, matches, toneOf } from "../../colors/harmony";
import { safeWord } from "../../colors/hedge";
import { isKind, isPlain } from "../look/garment";
import { extra, mainPieces } from "../look/look";
import { accentPieces, allPlainClothes, patternedClothes, plainPieces } from "../look/palette";
import type { StrengthRule } from "./rule";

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
        look.clothes.includes(accent) &&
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
      return a && !second && a.color.chroma < 25 && b && { a, b };
    },
  },
  {
    id: "color.allBlack",
    topic: "palette",
    weight: 0.8,
    find(look) {
      const clothes = allPlainClothes(look);
      return clothes.length > 1 && clothes.every(({ color }) => color.family === "black") && { a: clothes.slice(0, 2) };
    },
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
        [a, b].every(({ color }) => safeWord(color) === a.color.name) && { a: [a, b] }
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
      return clothes.every(({ color }) => color.neutral) && other && { a: clothes[0]!, b: other };
    },
  },
  {
    id: "color.neighbors",
    topic: "palette",
    weight: 0.95,
    from: 66,
    find(look) {
      const [a, b] = accentPieces(look);
      return a && b && hueGap(a.color, b.color) <= 45 && { a, b };
    },
  },
  {
    id: "color.boldPair",
    topic: "palette",
    weight: 0.95,
    from: 66,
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
      return a && !second && a.share > 0.4 && a.slot !== "bottom" && isAccent(a.color) && { a };
    },
  },
  {
    id: "color.canvas",
    topic: "palette",
    weight: 0.6,
    find(look) {
      const [a, second] = allPlainClothes(look);
      return a && !second && a.share > 0.4 && a.slot !== "bottom" && !isAccent(a.color) && { a };
    },
  },
  {
    id: "color.framedPattern",
    topic: "pattern",
    weight: 0.9,
    find(look) {
      const [a, second] = patternedClothes(look);
      const b = plainPieces(look).find(
        (piece) =>
          piece.color.neutral && (look.clothes.includes(piece) || (look.seen.onePiece && piece === look.shoes)),
      );
      return a && !second && b && !accentPieces(look).some((piece) => look.clothes.includes(piece)) && { a, b };
    },
  },
  {
    id: "color.pickedUp",
    topic: "pattern",
    weight: 1,
    find(look) {
      const [a] = patternedClothes(look);
      const b = accentPieces(look).find(({ color }) => a?.colors.some((other) => matches(color, other)));
      return a && a.share > 0.15 && b && { a, b };
    },
  },
  {
    id: "color.patternMix",
    topic: "pattern",
    weight: 0.8,
    from: 64,
    find(look) {
      const [a, b] = patternedClothes(look);
      return !look.traditional && a && b && { a, b };
    },
  },
  {
    id: "color.patternLeads",
    topic: "pattern",
    weight: 0.55,
    find(look) {
      const [a, second] = patternedClothes(look);
      return a && (!second || look.traditional) && a.pattern !== "graphic" && a.colors.length > 1 && { a };
    },
  },
  {
    id: "color.patternFocus",
    topic: "pattern",
    weight: 0.5,
    find(look) {
      const [a, second] = patternedClothes(look);
      return a && !second && { a };
    },
  },
  {
    id: "color.echo",
    topic: "echo",
    weight: 0.75,
    find(look) {
      const { shoes } = look;
      if (!isPlain(shoes)) return;
      const b = [extra(look, "bag"), extra(look, "belt"), look.outer ?? look.top]
        .filter(isPlain)
        .find(({ color }) => color.name === shoes.color.name);
      // Black with black is no echo in an outfit that is black all over.
      const standsOut = look.clothes.some(({ color }) => !color || !matches(color, shoes.color));
      return b && standsOut && (isKind(b, "bag", "belt") || shoes.color.family !== "black") && { a: shoes, b };
    },
  },
  { id: "color.settled", topic: "palette", weight: 0.2, find: (look) => ({ a: mainPieces(look) }) },
];
