import { SLOTS, type CategoryScores, type Occasion } from "@outfit-rating/contract";
import { DRESS_CODES, type DressCode, type ExtraKind } from "../../labels";
import type { Observation } from "../../observation";
import { isKind, WHOLE_OUTFIT, type Garment } from "./garment";
import { DRESSES } from "./kinds";
import { SLIVER, trustedGarments } from "./trust";

/** One Observation read for one occasion: what every rule is given. */
export type Look = {
  seen: Observation;
  occasion: Occasion;
  scores: CategoryScores;
  outer: Garment | undefined;
  top: Garment | undefined;
  bottom: Garment | undefined;
  shoes: Garment | undefined;
  extras: Garment[];
  /** The outer layer, top and bottom, most prominent first. */
  clothes: Garment[];
  /** The clothes, then the shoes and extras. */
  all: Garment[];
  /** The garment that the eye meets first. */
  lead: Garment;
  dressCode: DressCode;
  /** How dressed up the whole outfit is, on the scale of a garment's `level`. */
  level: number;
  traditional: boolean;
};

const DRESS_CODE_LEVELS: Record<DressCode, number> = {
  lounge: 1,
  athletic: 1,
  casual: 2,
  "smart-casual": 3,
  party: 3.7,
  business: 4,
  "cultural-formal": 4.7,
  "black-tie": 5,
};

/** Above this, something may be worn already. */
const MAY_BE_WORN = 0.2;

export const scoresFor = ({ marks }: Observation, occasion: Occasion): CategoryScores => ({
  color: marks.color,
  fit: marks.fit,
  occasion: marks.suits[occasion],
  accessories: marks.accessories,
});

function joinSuit(garments: Garment[]): Garment[] {
  const jacket = garments.find((garment) => isKind(garment, "suit"));
  const pants = garments.find((garment) => isKind(garment, "pants"));
  if (!jacket || !pants) return garments;
  const suit: Garment = {
    ...jacket,
    pieceIds: [...jacket.pieceIds, ...pants.pieceIds],
    noun: "suit",
    short: "suit",
    share: jacket.share + pants.share,
  };
  return [suit, ...garments.filter((garment) => garment !== jacket && garment !== pants)];
}

export function readLook(seen: Observation, occasion: Occasion): Look {
  const garments = joinSuit(trustedGarments(seen));
  const [outer, top, bottom, shoes] = (["outer", "top", "bottom", "shoes"] as const).map((slot) =>
    garments.find((garment) => garment.slot === slot),
  );
  const extras = garments.filter(({ slot }) => slot === "extra");
  // The eye meets upper garments first, and a known kind makes a better subject than a guess.
  const prominence = ({ slot, kind, share }: Garment): number => share * (slot === "bottom" ? 1 : 2) * (kind ? 1 : 0.4);
  const clothes = [outer, top, bottom]
    .filter((garment) => garment !== undefined)
    .sort((a, b) => prominence(b) - prominence(a));
  const dressCode = DRESS_CODES.reduce((best, code) => (seen.dressCode[code] > seen.dressCode[best] ? code : best));
  const traditional = seen.pieces.some(({ kind }) => kind === "traditional") || dressCode === "cultural-formal";
  // Traditional dress is often several cloths, which are better spoken of as a whole than guessed at.
  const whole = { ...WHOLE_OUTFIT, pieceIds: clothes.flatMap(({ pieceIds }) => pieceIds) };
  const lead = traditional ? clothes.find((garment) => isKind(garment, "traditional", ...DRESSES)) : clothes[0];
  return {
    seen,
    occasion,
    scores: scoresFor(seen, occasion),
    outer,
    top,
    bottom,
    shoes,
    extras,
    clothes,
    all: [...clothes, ...(shoes ? [shoes] : []), ...extras],
    lead: lead ?? whole,
    dressCode,
    level: DRESS_CODES.reduce((sum, code) => sum + seen.dressCode[code] * DRESS_CODE_LEVELS[code], 0),
    traditional,
  };
}

export const extra = ({ extras }: Look, ...kinds: ExtraKind[]): Garment | undefined =>
  extras.find((garment) => isKind(garment, ...kinds));

export const surelyLacks = ({ seen }: Look, thing: ExtraKind | "outer"): boolean =>
  seen.mayWear[thing] <= MAY_BE_WORN && !seen.pieces.some(({ id }) => id === thing);

/** Large enough in the photo for a rule to lean on. */
export const isSizable = ({ slot, share }: Garment): boolean =>
  share >= (slot === "shoes" || slot === "extra" ? 0.015 : SLIVER);

export const sizableClothes = (look: Look): Garment[] => look.clothes.filter(isSizable);

/** The one or two garments that stand for the outfit, from the top down. */
export function mainPieces(look: Look): Garment[] {
  // "The coat and outfit" would not read as two garments.
  const clothes = sizableClothes(look).filter(({ slot, kind }) => kind || slot !== "top" || !look.seen.onePiece);
  return clothes.length > 1 && !look.traditional
    ? clothes.slice(0, 2).sort((a, b) => SLOTS.indexOf(a.slot) - SLOTS.indexOf(b.slot))
    : [look.lead];
}

/** The top, unless an outer layer all but hides it. */
export const shownTop = ({ top, outer }: Look): Garment | undefined =>
  top && (!outer || isSizable(top)) ? top : undefined;

/** The garment that shows most above the waistline. */
export const upperPiece = ({ clothes, lead, traditional }: Look): Garment =>
  (traditional ? undefined : clothes.find(({ slot }) => slot !== "bottom")) ?? lead;

/** The garment that reaches lowest. */
export const lowerPiece = ({ bottom, top, seen }: Look): Garment | undefined =>
  bottom ?? (seen.onePiece ? top : undefined);

/** Someone in traditional dress or a scarf may be covered on purpose. */
export const mayUncover = (look: Look): boolean =>
  !look.traditional && !look.seen.pieces.some(({ id }) => id === "scarf");
