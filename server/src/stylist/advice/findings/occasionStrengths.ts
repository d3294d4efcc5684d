import { OCCASIONS } from "@outfit-rating/contract";
import { isDark } from "../../colors/harmony";
import { dressGap, welcomePieces } from "../look/dressCodes";
import { isKind } from "../look/garment";
import { mainPieces } from "../look/look";
import { accentPieces, allPlainClothes } from "../look/palette";
import { DRESS_CODE_WORDS } from "../words/terms";
import type { StrengthRule } from "./rule";

export const OCCASION_STRENGTHS: StrengthRule[] = [
  {
    id: "occasion.traditional",
    topic: "dress code",
    weight: 1,
    find: ({ traditional, lead }) => traditional && { a: lead },
  },
  ...OCCASIONS.map((occasion): StrengthRule => ({
    id: `occasion.sets.${occasion}`,
    topic: "dress code",
    weight: 0.9,
    find(look) {
      const clothes = welcomePieces(look).filter((piece) => look.clothes.includes(piece));
      return look.occasion === occasion && clothes.length > 0 && { a: clothes.slice(0, 2) };
    },
  })),
  {
    id: "occasion.walkable",
    topic: "shoes",
    weight: 1,
    from: 50,
    find: ({ occasion, shoes }) => occasion === "travel" && isKind(shoes, "sneakers", "flats") && { a: shoes },
  },
  {
    id: "occasion.cabinLayer",
    topic: "layers",
    weight: 0.7,
    find({ occasion, outer, top }) {
      const comesOff = isKind(outer, "jacket", "denim", "cardigan", "trench", "coat", "leather", "puffer");
      return occasion === "travel" && comesOff && top && { a: outer };
    },
  },
  {
    id: "occasion.festive",
    topic: "sparkle",
    weight: 0.8,
    find(look) {
      const bright = accentPieces(look).find(({ color, slot }) => color.chroma > 45 && slot !== "extra");
      const a = look.clothes.find(({ pattern }) => pattern === "shine") ?? bright;
      return look.occasion === "party" && a && { a };
    },
  },
  {
    id: "occasion.eveningDark",
    topic: "sparkle",
    weight: 0.5,
    from: 66,
    find(look) {
      const [a] = allPlainClothes(look);
      return ["formal", "date", "party"].includes(look.occasion) && a && isDark(a.color) && { a };
    },
  },
  {
    id: "occasion.rightCode",
    topic: "dress code",
    weight: 0.55,
    find: (look) =>
      !dressGap(look) &&
      look.dressCode !== look.occasion &&
      (look.dressCode !== "party" || look.occasion === "date") &&
      look.seen.dressCode[look.dressCode] > 0.5 && { a: mainPieces(look), code: DRESS_CODE_WORDS[look.dressCode] },
  },
  ...OCCASIONS.map((occasion): StrengthRule => ({
    id: `occasion.sets.${occasion}`,
    topic: "dress code",
    weight: 0.4,
    find: (look) => look.occasion === occasion && { a: mainPieces(look) },
  })),
];
