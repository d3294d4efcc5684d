import { OCCASIONS, type Occasion } from "@outfit-rating/contract";
import type { PieceKind } from "../../labels";
import { isKind, type Garment } from "./garment";
import { shownTop, type Look } from "./look";

export type Objection = "casual" | "dressy" | "short" | "nightOut" | "office" | "footwear" | "trailing" | "fussy";

type Expectations = {
  /** The outfit levels that belong. */
  levels: readonly [lowest: number, highest: number];
  /** Kinds that set the right tone, best first. */
  welcome: readonly PieceKind[];
  /** Kinds that break it, each with the occasion mark under which it takes the blame. */
  objections: Partial<Record<Objection, Partial<Record<PieceKind, number>>>>;
};

const EXPECTATIONS: Record<Occasion, Expectations> = {
  everyday: {
    levels: [1.5, 3.1],
    welcome: [
      "jeans",
      "denim",
      "sneakers",
      "sweater",
      "tee",
      "hoodie",
      "trench",
      "polo",
      "cardigan",
      "shirt",
      "jacket",
      "shorts",
      "joggers",
      "tank",
      "flats",
      "boots",
    ],
    objections: { dressy: { gown: 70, tie: 62, suit: 62, fur: 60, heels: 60, cape: 52 } },
  },
  date: {
    levels: [2.6, 4.2],
    welcome: [
      "mididress",
      "minidress",
      "dress",
      "blazer",
      "leather",
      "blouse",
      "suit",
      "heels",
      "midiskirt",
      "maxidress",
      "jumpsuit",
      "miniskirt",
      "shirt",
      "trench",
      "coat",
    ],
    objections: {
      casual: {
        joggers: 70,
        hoodie: 68,
        backpack: 62,
        puffer: 62,
        sneakers: 60,
        shorts: 58,
        leggings: 55,
        tee: 52,
        jeans: 46,
      },
      dressy: { gown: 65 },
      office: { tie: 68 },
    },
  },
  work: {
    levels: [2.8, 4.3],
    welcome: [
      "suit",
      "blazer",
      "tie",
      "trench",
      "shirt",
      "blouse",
      "midiskirt",
      "dress-shoes",
      "pants",
      "mididress",
      "coat",
    ],
    objections: {
      casual: {
        joggers: 78,
        shorts: 78,
        hoodie: 75,
        tank: 68,
        sneakers: 68,
        leggings: 66,
        sandals: 66,
        denim: 62,
        jeans: 60,
        tee: 58,
        puffer: 55,
      },
      short: { minidress: 62, miniskirt: 62 },
      nightOut: { fur: 62, leather: 55 },
      dressy: { gown: 78 },
    },
  },
  travel: {
    levels: [0, 2.8],
    welcome: [
      "sneakers",
      "joggers",
      "hoodie",
      "flats",
      "jeans",
      "backpack",
      "cardigan",
      "denim",
      "sweater",
      "leggings",
      "tee",
      "puffer",
      "polo",
    ],
    objections: {
      footwear: { heels: 75, "dress-shoes": 52 },
      trailing: { gown: 78, maxidress: 58, maxiskirt: 58 },
      short: { minidress: 58, miniskirt: 58 },
      fussy: { suit: 62, fur: 60, tie: 58, cape: 52, blazer: 48 },
    },
  },
  party: {
    levels: [2.9, Infinity],
    welcome: ["minidress", "gown", "fur", "mididress", "dress", "suit", "heels", "leather", "miniskirt", "blazer"],
    objections: {
      casual: {
        joggers: 68,
        hoodie: 66,
        backpack: 64,
        puffer: 62,
        sneakers: 56,
        cardigan: 54,
        jeans: 56,
        shorts: 50,
        tee: 46,
      },
    },
  },
  formal: {
    levels: [4.3, Infinity],
    welcome: ["gown", "suit", "tie", "maxidress", "heels", "dress-shoes", "mididress", "blazer"],
    objections: {
      casual: {
        shorts: 84,
        joggers: 84,
        hoodie: 83,
        jeans: 82,
        sneakers: 80,
        denim: 78,
        leggings: 76,
        puffer: 76,
        tee: 74,
        backpack: 72,
        leather: 70,
        tank: 66,
        polo: 66,
        sweater: 62,
        cardigan: 62,
        sandals: 58,
        boots: 56,
        jacket: 50,
      },
      short: { minidress: 65, miniskirt: 65 },
    },
  },
};

const onShow = (look: Look): Garment[] =>
  look.all.filter((garment) => garment.slot !== "top" || garment === shownTop(look));

/**
 * The worn pieces that an objection applies to, worst first. `slack` adds those that narrowly escape it.
 * A likely kind is enough, since the mark agrees with it and the sentence stays vague.
 * Traditional dress is not held to these lists.
 */
export function offenders(look: Look, objection: Objection, slack = 0): Garment[] {
  const limits = EXPECTATIONS[look.occasion].objections[objection] ?? {};
  const limitOf = ({ likelyKind }: Garment): number => (likelyKind && limits[likelyKind]) ?? -Infinity;
  return onShow(look)
    .filter((garment) => !look.traditional && look.scores.occasion < limitOf(garment) + slack)
    .sort((a, b) => limitOf(b) - limitOf(a));
}

/** The worn pieces that suit the occasion, best first. */
export const welcomePieces = (look: Look): Garment[] =>
  EXPECTATIONS[look.occasion].welcome.flatMap((kind) => onShow(look).filter((garment) => isKind(garment, kind)));

/** Whether the whole outfit is dressed under or over the occasion. */
export function dressGap({ level, occasion }: Look): "under" | "over" | undefined {
  const [lowest, highest] = EXPECTATIONS[occasion].levels;
  if (level < lowest) return "under";
  return level > highest ? "over" : undefined;
}

/** Which way traditional dress should move for the occasion. */
export const wantsFinery = (look: Look): boolean =>
  (dressGap(look) === "under" && betterOccasion(look) !== "formal") ||
  (dressGap(look) !== "over" && (look.occasion === "formal" || look.occasion === "party"));

/** The occasion that the outfit suits best, if it suits that well and clearly better than this one. */
export function betterOccasion({ seen: { marks }, scores }: Look): Occasion | undefined {
  const best = OCCASIONS.reduce((a, b) => (marks.suits[b] > marks.suits[a] + 3 ? b : a));
  return marks.suits[best] >= Math.max(68, scores.occasion + 15) ? best : undefined;
}
