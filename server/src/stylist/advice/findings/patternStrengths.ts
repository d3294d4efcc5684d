import { matches } from "../../colors/harmony";
import { accentPieces, patternedClothes, plainPieces } from "../look/palette";
import type { StrengthRule } from "./rule";

export const PATTERN_STRENGTHS: StrengthRule[] = [
  {
    id: "color.framedPattern",
    topic: "pattern",
    weight: 0.9,
    find(look) {
      const [a, second] = patternedClothes(look);
      const b = plainPieces(look).find((piece) => piece.color.neutral && look.clothes.includes(piece));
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
      return a && (!second || look.traditional) && { a };
    },
  },
];
