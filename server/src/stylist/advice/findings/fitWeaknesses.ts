import { FLAWS, type Flaw } from "../../labels";
import { addBelt, addLayer } from "../fixes/additions";
import { fromCloset, type Fix } from "../fixes/fix";
import { cuff, fasten, fitTweaks, openLayer, press, pushSleeves, takeOff, tuck } from "../fixes/tweaks";
import { isKind, type Garment } from "../look/garment";
import { mainPieces, upperPiece, type Look } from "../look/look";
import { isRoomy, outerLength, taper, topLength } from "../look/shape";
import { EXCELLENT, HIGH_MARK, type WeaknessRule } from "./rule";

const closerCut = (a: Garment): Fix => fromCloset("swap.closerCut", { a }, [a]);
const shorter = (a: Garment): Fix => fromCloset("swap.shorter", { a }, [a]);
const tailor = ({ lead }: Look): Fix => fromCloset("swap.tailor", { a: lead });

const FLAW_FIXES: Record<Flaw, (look: Look) => (Fix | undefined)[]> = {
  long: (look) => [cuff(look), tailor(look)],
  baggy: (look) => [tuck(look), addBelt(look), tailor(look)],
  tight: ({ lead }) => [fromCloset("swap.easierCut", { a: lead }, [lead])],
  rumpled: (look) => [press(look), ...fitTweaks(look)],
  bulky: (look) => [takeOff(look, look.outer), tailor(look)],
  choppy: (look) => [tuck(look), fromCloset("swap.lengths", { a: look.bottom ?? look.lead })],
};

/** Ideas of proportion that traditional dress is not held to. */
const PROPORTIONS: WeaknessRule[] = [
  {
    id: "fit.volumeTwice",
    topic: "volume",
    weight: 0.9,
    below: 60,
    find(look) {
      const { outer, top, bottom } = look;
      const a = outer ?? top;
      if (!a || !bottom || !isRoomy(look) || taper(look) !== "wide" || outerLength(look) === "long") return;
      return { cast: { a, b: bottom }, fixes: [!outer && tuck(look), closerCut(a)] };
    },
  },
  {
    id: "fit.oversized",
    topic: "volume",
    weight: 0.8,
    below: 60,
    find: (look) =>
      look.seen.cut === "oversized" && { cast: { a: look.lead }, fixes: [pushSleeves(look), closerCut(look.lead)] },
  },
  {
    id: "fit.longTop",
    topic: "waist",
    weight: 0.8,
    below: 62,
    find: (look) =>
      topLength(look) === "low" &&
      !look.outer && { cast: { a: look.top!, b: look.bottom! }, fixes: [tuck(look), shorter(look.top!)] },
  },
  {
    id: "fit.longOnLong",
    topic: "lengths",
    weight: 0.75,
    below: 58,
    find(look) {
      const b = look.clothes.find((garment) => isKind(garment, "maxiskirt", "maxidress", "midiskirt", "mididress"));
      return b && outerLength(look) === "long" && { cast: { a: look.outer!, b }, fixes: [shorter(look.outer!)] };
    },
  },
  {
    id: "fit.topHeavy",
    topic: "volume",
    weight: 0.7,
    below: 56,
    find(look) {
      const { outer, bottom } = look;
      if (!isKind(outer, "fur", "puffer", "cape") || !bottom || taper(look) === "wide") return;
      return { cast: { a: outer, b: bottom }, fixes: [openLayer(look), closerCut(outer)] };
    },
  },
  {
    id: "fit.noWaistline",
    topic: "waist",
    weight: 0.65,
    below: 58,
    find(look) {
      const { top, outer, seen } = look;
      if (!top || outer || !seen.onePiece || !isRoomy(look)) return;
      return { cast: { a: top }, fixes: [addBelt(look), closerCut(top)] };
    },
  },
  {
    id: "fit.slack",
    topic: "volume",
    weight: 0.55,
    below: 58,
    find(look) {
      if (look.seen.cut !== "relaxed" || mainPieces(look).length < 2) return;
      return { cast: { a: mainPieces(look) }, fixes: [tuck(look), pushSleeves(look), closerCut(look.lead)] };
    },
  },
  {
    id: "fit.layersApart",
    topic: "shape",
    weight: 0.45,
    below: 58,
    find(look) {
      const { outer } = look;
      const b = look.bottom ?? look.top;
      if (!outer || !b || isKind(outer, "suit")) return;
      const fixes = [outerLength(look) === "long" && shorter(outer), fasten(look), tuck(look), closerCut(outer)];
      return { cast: { a: outer, b }, fixes };
    },
  },
  {
    id: "fit.halvesApart",
    topic: "shape",
    weight: 0.45,
    below: 58,
    find(look) {
      const { outer, top, bottom } = look;
      if (outer || !top || !bottom) return;
      return { cast: { a: top, b: bottom }, fixes: [tuck(look), addBelt(look), addLayer(look), tailor(look)] };
    },
  },
  {
    id: "fit.couldDefine",
    topic: "waist",
    weight: 0.5,
    below: EXCELLENT,
    mildFrom: 0,
    find: (look) => topLength(look) === "low" && { cast: { a: look.top!, b: look.bottom! }, fixes: [tuck(look)] },
  },
  {
    id: "fit.couldLayer",
    topic: "layers",
    weight: 0.5,
    below: EXCELLENT,
    mildFrom: 0,
    find: (look) =>
      look.occasion !== "party" &&
      look.top &&
      !isKind(look.top, "hoodie") &&
      look.bottom && { cast: { a: look.top }, fixes: [addLayer(look)] },
  },
];

export const FIT_WEAKNESSES: WeaknessRule[] = [
  ...FLAWS.map((flaw): WeaknessRule => ({
    id: `fit.${flaw}`,
    topic: "volume",
    weight: 1,
    below: HIGH_MARK,
    find: (look) =>
      look.seen.flaw === flaw &&
      (flaw !== "choppy" || mainPieces(look).length > 1) && {
        cast: { a: flaw === "bulky" ? upperPiece(look) : mainPieces(look) },
        fixes: FLAW_FIXES[flaw](look),
      },
  })),
  ...PROPORTIONS.map((rule): WeaknessRule => ({ ...rule, find: (look) => !look.traditional && rule.find(look) })),
  {
    id: "fit.unsettled",
    topic: "shape",
    weight: 0.25,
    below: 58,
    find: (look) => ({ cast: { a: look.lead }, fixes: [!look.traditional && tailor(look), ...fitTweaks(look)] }),
  },
  {
    id: "fit.couldSharpen",
    topic: "finish",
    weight: 0.2,
    below: EXCELLENT,
    mildFrom: 0,
    find: (look) => ({ cast: { a: look.lead }, fixes: fitTweaks(look) }),
  },
];
