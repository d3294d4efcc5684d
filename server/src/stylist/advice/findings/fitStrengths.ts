import type { PieceKind } from "../../labels";
import { isKind, type Garment } from "../look/garment";
import { SHORT_HEMS, SKIRTS } from "../look/kinds";
import { extra, isSizable, lowerPiece, mainPieces, shownTop, sizableClothes, type Look } from "../look/look";
import { isRoomy, lowerHem, outerLength, taper, topLength } from "../look/shape";
import type { StrengthRule } from "./rule";

/** What a good fit means for each kind. */
const TRAITS: Partial<Record<PieceKind, string>> = {
  tee: "a simple, straight hang",
  shirt: "a clean line from the collar down",
  polo: "a clean line from the collar down",
  blouse: "a soft drape",
  sweater: "a soft, full shape",
  cardigan: "a soft drape",
  hoodie: "an easy, rounded shape",
  tank: "a spare, clean line",
  coat: "a strong, simple outline",
  jacket: "a firm outline",
  trench: "a long, clean line",
  leather: "a firm outline",
  denim: "a firm, boxy shape",
  puffer: "a rounded, padded shape",
  fur: "a full, soft outline",
  cape: "a wide, easy drape",
  pants: "a clean line down to the hem",
  jeans: "a clean line down to the hem",
};

/** The cut is read for the whole outfit, and a layer is seldom what makes it close. */
function closeCutPieces(look: Look): Garment[] {
  const under = sizableClothes(look).filter((garment) =>
    garment === look.outer ? isKind(garment, "suit", "blazer") : !isKind(garment, "hoodie", ...SKIRTS),
  );
  return under.length > 0 && !look.traditional ? under.slice(0, 2) : mainPieces(look);
}

export const FIT_STRENGTHS: StrengthRule[] = [
  {
    id: "fit.traditional",
    topic: "shape",
    weight: 1,
    find: ({ traditional, lead }) => traditional && { a: lead },
  },
  {
    id: "fit.suit",
    topic: "shape",
    weight: 1,
    from: 64,
    find: ({ outer }) => outer?.noun === "suit" && { a: outer },
  },
  {
    id: "fit.volumeAbove",
    topic: "volume",
    weight: 0.9,
    find(look) {
      const { outer, top, bottom } = look;
      const a = outer ?? top;
      const hasVolume = isRoomy(look) || isKind(a, "coat", "fur", "puffer", "cape");
      const isSlimBelow = isKind(bottom, "jeans", "pants", "leggings") && taper(look) === "narrow";
      return a && bottom && hasVolume && isSlimBelow && { a, b: bottom };
    },
  },
  {
    id: "fit.volumeBelow",
    topic: "volume",
    weight: 0.9,
    find(look) {
      const { outer, top, bottom } = look;
      return !outer && top && bottom && taper(look) === "wide" && { a: bottom, b: top };
    },
  },
  {
    id: "fit.sweep",
    topic: "shape",
    weight: 0.9,
    find(look) {
      const { top, outer } = look;
      return isKind(top, "gown", "maxidress", "mididress", "dress") && !outer && taper(look) === "wide" && { a: top };
    },
  },
  {
    id: "fit.waistline",
    topic: "waist",
    weight: 0.8,
    find: (look) => topLength(look) === "high" && !look.outer && { a: look.top!, b: look.bottom! },
  },
  {
    id: "fit.belted",
    topic: "waist",
    weight: 0.85,
    find(look) {
      const belt = extra(look, "belt");
      return belt && look.seen.onePiece && look.top && { a: belt, b: look.top };
    },
  },
  {
    id: "fit.longLayer",
    topic: "lengths",
    weight: 0.8,
    find(look) {
      const b = look.bottom ?? look.top;
      return outerLength(look) === "long" && b && { a: look.outer!, b };
    },
  },
  {
    id: "fit.shortLayer",
    topic: "lengths",
    weight: 0.8,
    find(look) {
      const b = lowerPiece(look);
      return outerLength(look) === "short" && b && (lowerHem(look) ?? 0) > 0.62 && { a: look.outer!, b };
    },
  },
  {
    id: "fit.shortAndCovered",
    topic: "lengths",
    weight: 0.65,
    find({ outer, top, bottom }) {
      const b = outer ?? top;
      const isSubstantial = isKind(b, "sweater", "coat", "blazer", "trench", "hoodie");
      return isSubstantial && isKind(bottom, ...SHORT_HEMS) && { a: bottom, b };
    },
  },
  {
    id: "fit.structure",
    topic: "shape",
    weight: 0.7,
    from: 62,
    find(look) {
      const { outer, seen } = look;
      const top = shownTop(look);
      const isTailored = isKind(outer, "blazer", "trench", "leather", "denim") && seen.cut !== "oversized";
      return isTailored && top && { a: outer, b: top };
    },
  },
  {
    id: "fit.tailored",
    topic: "shape",
    weight: 0.62,
    from: 64,
    find: ({ outer }) => isKind(outer, "suit", "blazer") && { a: outer },
  },
  {
    id: "fit.oneLine",
    topic: "shape",
    weight: 0.6,
    find: ({ top, outer, seen }) => seen.onePiece && !outer && top && { a: top },
  },
  {
    id: "fit.close",
    topic: "cut",
    weight: 0.7,
    from: 62,
    find: (look) => look.seen.cut === "slim" && { a: closeCutPieces(look) },
  },
  {
    id: "fit.easy",
    topic: "cut",
    weight: 0.7,
    find: (look) => isRoomy(look) && { a: mainPieces(look) },
  },
  {
    id: "fit.trueToSize",
    topic: "cut",
    weight: 0.52,
    from: 62,
    find: (look) => look.seen.cut === "regular" && { a: mainPieces(look) },
  },
  {
    id: "fit.softOverFirm",
    topic: "shape",
    weight: 0.5,
    find: ({ outer, top, bottom }) =>
      !outer &&
      isKind(top, "sweater", "hoodie", "blouse", "tee", "tank") &&
      isKind(bottom, "jeans", "pants") && { a: top, b: bottom },
  },
  {
    id: "fit.collar",
    topic: "shape",
    weight: 0.5,
    find: ({ outer, top, bottom }) => !outer && isKind(top, "shirt", "polo") && bottom && { a: top, b: bottom },
  },
  {
    id: "fit.layered",
    topic: "shape",
    weight: 0.5,
    find(look) {
      const b = lowerPiece(look);
      return look.outer && b && isSizable(look.outer) && { a: look.outer, b };
    },
  },
  {
    id: "fit.skirtLine",
    topic: "shape",
    weight: 0.5,
    find({ top, outer, bottom }) {
      const b = outer ?? top;
      return b && isKind(bottom, ...SKIRTS) && { a: bottom, b };
    },
  },
  {
    id: "fit.trueToType",
    topic: "shape",
    weight: 0.4,
    find(look) {
      const a = sizableClothes(look).find(({ kind }) => kind && TRAITS[kind]);
      return a && { a, trait: TRAITS[a.kind!]! };
    },
  },
  { id: "fit.inProportion", topic: "shape", weight: 0.3, find: (look) => ({ a: mainPieces(look) }) },
];
