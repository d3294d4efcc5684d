import type { Occasion } from "@outfit-rating/contract";
import { addAccent, addLayer } from "../fixes/additions";
import { answers, FAR_OFF, upgrade } from "../fixes/redress";
import { quieten, replace } from "../fixes/swaps";
import { betterOccasion, dressGap, offenders, wantsFinery, welcomePieces, type Objection } from "../look/dressCodes";
import { isKind, type Garment } from "../look/garment";
import { mainPieces, type Look } from "../look/look";
import { accentPieces, isAllNeutral } from "../look/palette";
import type { FindingId } from "../words/phrasebook";
import { DRESS_CODE_WORDS, EVENTS, WANTED } from "../words/terms";
import { EXCELLENT, HIGH_MARK, MISMATCH, type WeaknessRule } from "./rule";

/** A piece this many points from taking the blame is still worth a word. */
const NEAR_MISS = 18;

const OBJECTIONS: [FindingId, Occasion, Objection][] = [
  ["occasion.dressy", "everyday", "dressy"],
  ["occasion.casual.date", "date", "casual"],
  ["occasion.dressy", "date", "dressy"],
  ["occasion.office", "date", "office"],
  ["occasion.casual.work", "work", "casual"],
  ["occasion.short", "work", "short"],
  ["occasion.nightOut", "work", "nightOut"],
  ["occasion.dressy", "work", "dressy"],
  ["occasion.footwear", "travel", "footwear"],
  ["occasion.trailing", "travel", "trailing"],
  ["occasion.shortInTransit", "travel", "short"],
  ["occasion.fussy", "travel", "fussy"],
  ["occasion.casual.party", "party", "casual"],
  ["occasion.casual.formal", "formal", "casual"],
  ["occasion.short", "formal", "short"],
];

/** One or two pieces to blame. Shoes and bags alone do not make an outfit far too casual, so a garment joins them. */
function culpritsFor(look: Look, objection: Objection): Garment[] {
  const all = offenders(look, objection);
  const isClothing = (garment: Garment): boolean => look.clothes.includes(garment);
  const isFarTooCasual = objection === "casual" && look.scores.occasion < FAR_OFF;
  if (!all[0] || !isFarTooCasual || all.slice(0, 2).some(isClothing)) return all.slice(0, 2);
  return [all.find(isClothing) ?? look.lead, all[0]];
}

/** The worn pieces that do least for the occasion. Plain pants go anywhere. */
function weakLinks(look: Look): Garment[] {
  const welcome = welcomePieces(look);
  const others = mainPieces(look).filter(
    (garment) => !welcome.includes(garment) && !(isKind(garment, "pants") && !garment.pattern),
  );
  return others.length > 0 && !look.traditional ? others.slice(0, 2) : mainPieces(look);
}

const wantedFor = (look: Look): string =>
  look.traditional
    ? `something ${wantsFinery(look) ? "more festive" : "lighter"} in the same style`
    : WANTED[look.occasion];

const couldCommit: WeaknessRule["find"] = (look) => {
  const a = weakLinks(look).slice(-1);
  return { cast: { a, wanted: wantedFor(look) }, fixes: upgrade(look, a) };
};

export const OCCASION_WEAKNESSES: WeaknessRule[] = [
  ...OBJECTIONS.map(([id, occasion, objection]): WeaknessRule => ({
    id,
    topic: objection === "footwear" ? "shoes" : objection,
    weight: 1,
    below: EXCELLENT,
    find(look) {
      const a = look.occasion === occasion ? culpritsFor(look, objection) : [];
      return a.length > 0 && { cast: { a }, fixes: answers(look, a) };
    },
  })),
  {
    id: "occasion.loud",
    topic: "loud",
    weight: 0.7,
    below: 50,
    find(look) {
      if (look.traditional || (look.occasion !== "work" && look.occasion !== "formal")) return;
      const atWork = look.occasion === "work";
      const a =
        look.clothes.find(
          ({ pattern }) => pattern === "animal" || pattern === "graphic" || (atWork && pattern === "shine"),
        ) ??
        accentPieces(look).find(
          ({ color, share, slot }) => atWork && slot !== "extra" && color.chroma > 60 && share > 0.3,
        );
      return a && { cast: { a }, fixes: [quieten(look, a)] };
    },
  },
  {
    id: "occasion.noLayer",
    topic: "layers",
    weight: 0.55,
    below: 66,
    find(look) {
      const { occasion, top } = look;
      const isLight = isKind(top, "tank", "tee", "minidress");
      return occasion === "travel" && isLight && { cast: { a: top }, fixes: [addLayer(look)] };
    },
  },
  {
    id: "occasion.subdued",
    topic: "accent",
    weight: 0.6,
    below: 60,
    find(look) {
      const isQuiet = isAllNeutral(look) && look.clothes.every(({ pattern }) => !pattern) && look.level < 3.4;
      return look.occasion === "party" && isQuiet && { cast: { a: mainPieces(look) }, fixes: [addAccent(look)] };
    },
  },
  {
    id: "occasion.underdressed",
    topic: "casual",
    weight: 0.5,
    below: 58,
    find(look) {
      const isCodeRight = look.dressCode === "smart-casual" && ["work", "date"].includes(look.occasion);
      if (dressGap(look) !== "under" || isCodeRight) return;
      const a = look.occasion === "formal" ? mainPieces(look) : weakLinks(look);
      const isClose = look.scores.occasion >= MISMATCH && ["work", "date"].includes(look.occasion);
      return {
        cast: { a, code: DRESS_CODE_WORDS[look.dressCode] },
        fixes: [isClose && addLayer(look), ...upgrade(look, a)],
      };
    },
  },
  {
    id: "occasion.overdressed",
    topic: "dressy",
    weight: 0.5,
    below: 58,
    find(look) {
      if (dressGap(look) !== "over") return;
      const a = mainPieces(look);
      const layer = look.occasion !== "work" && look.scores.occasion >= MISMATCH && addLayer(look);
      return {
        cast: { a, code: DRESS_CODE_WORDS[look.traditional ? "cultural-formal" : look.dressCode] },
        fixes: [layer, ...upgrade(look, a)],
      };
    },
  },
  {
    id: "occasion.otherPlans",
    topic: "dress code",
    weight: 0.45,
    below: 58,
    find(look) {
      const other = betterOccasion(look);
      const a = weakLinks(look);
      // An ordinary day and a travel day are too alike to set against each other.
      if (other === "everyday" && look.occasion === "travel") return;
      return other && { cast: { a, other: EVENTS[other] }, fixes: upgrade(look, a) };
    },
  },
  {
    id: "occasion.offKey",
    topic: "dress code",
    weight: 0.3,
    below: 58,
    find: (look) => ({ cast: { a: weakLinks(look), wanted: wantedFor(look) }, fixes: upgrade(look, weakLinks(look)) }),
  },
  {
    id: "occasion.mostCasual",
    topic: "casual",
    weight: 0.7,
    below: EXCELLENT,
    mildFrom: 0,
    find(look) {
      const [a] = offenders(look, "casual", NEAR_MISS);
      return a && { cast: { a }, fixes: [replace(look, [a])] };
    },
  },
  { id: "occasion.couldCommit", topic: "commitment", weight: 0.45, below: HIGH_MARK, mildFrom: 0, find: couldCommit },
  { id: "occasion.couldCommit", topic: "commitment", weight: 0.1, below: EXCELLENT, mildFrom: 0, find: couldCommit },
];
