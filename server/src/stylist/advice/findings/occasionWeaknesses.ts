import type { Occasion } from "@outfit-rating/contract";
import { addAccent, addLayer } from "../fixes/additions";
import { fromCloset, type Fix } from "../fixes/fix";
import { quieten, replace } from "../fixes/swaps";
import { takeOff } from "../fixes/tweaks";
import { betterOccasion, dressGap, offenders, welcomePieces, type Objection } from "../look/dressCodes";
import { isKind, type Garment } from "../look/garment";
import { mainPieces, type Look } from "../look/look";
import { accentPieces, isAllNeutral } from "../look/palette";
import type { FindingId } from "../words/phrasebook";
import { DRESS_CODE_WORDS, EVENTS } from "../words/terms";
import { EXCELLENT, MISMATCH, type WeaknessRule } from "./rule";

/** Under this mark, one swap will not do. */
const FAR_OFF = 25;
/** A piece this many points from taking the blame is still worth a word. */
const NEAR_MISS = 18;

function rethink(look: Look, a: Garment[]): Fix {
  if (!look.traditional) return fromCloset(`swap.rethink.${look.occasion}`, { a }, a);
  const needsMore = dressGap(look) === "under" && betterOccasion(look) !== "formal";
  return fromCloset(needsMore ? "swap.traditional.finer" : "swap.traditional.simpler", { a });
}

/** A named swap for the first of the pieces, unless it is the right kind already or the whole outfit has to go. */
function upgrade(look: Look, a: Garment[]): (Fix | false | undefined)[] {
  const isRightKind = welcomePieces(look).includes(a[0]!);
  const isWithinReach = !look.traditional && look.scores.occasion >= FAR_OFF;
  return [
    isWithinReach && isRightKind && look.occasion === "work" && fromCloset("swap.classic", { a }, a),
    isWithinReach && !(isRightKind && a.length > 1) && replace(look, a.slice(0, 1)),
    rethink(look, a),
  ];
}

function answers(look: Look, culprits: Garment[]): (Fix | false | undefined)[] {
  const [worst, second] = culprits;
  return [
    look.occasion === "formal" &&
      look.scores.occasion < FAR_OFF && {
        ...rethink(look, [...new Set([...culprits, ...mainPieces(look)])].slice(0, 2)),
        removes: [...look.clothes, ...culprits],
      },
    !second && worst?.slot === "extra" && takeOff(look, worst),
    replace(look, culprits),
    rethink(look, culprits),
  ];
}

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

/** The worn pieces that do least for the occasion. Plain pants go anywhere. */
function weakLinks(look: Look): Garment[] {
  const welcome = welcomePieces(look);
  const others = mainPieces(look).filter(
    (garment) => !welcome.includes(garment) && !(isKind(garment, "pants") && !garment.pattern),
  );
  return others.length > 0 && !look.traditional ? others.slice(0, 2) : mainPieces(look);
}

export const OCCASION_WEAKNESSES: WeaknessRule[] = [
  ...OBJECTIONS.map(([id, occasion, objection]): WeaknessRule => ({
    id,
    topic: objection === "footwear" ? "shoes" : objection,
    weight: 1,
    below: EXCELLENT,
    find(look) {
      const a = look.occasion === occasion ? offenders(look, objection).slice(0, 2) : [];
      return a.length > 0 && { cast: { a }, fixes: answers(look, a) };
    },
  })),
  {
    id: "occasion.loud",
    topic: "pattern",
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
      return other && { cast: { a, other: EVENTS[other] }, fixes: upgrade(look, a) };
    },
  },
  {
    id: "occasion.offKey",
    topic: "dress code",
    weight: 0.3,
    below: 58,
    find: (look) => ({ cast: { a: weakLinks(look) }, fixes: upgrade(look, weakLinks(look)) }),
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
  {
    id: "occasion.couldCommit",
    topic: "commitment",
    weight: 0.1,
    below: EXCELLENT,
    mildFrom: 0,
    find(look) {
      const a = weakLinks(look).slice(-1);
      return { cast: { a }, fixes: upgrade(look, a) };
    },
  },
];
