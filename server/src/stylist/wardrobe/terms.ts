// What the wardrobe model knows of an outfit, as named terms. Training reads them from here too.
// Each mark has its own terms, so a color cannot move the fit, nor a hem the accessories.
import { familyOf, type Category, type Details, type Field, type Part } from "@outfit-rating/contract";
import type { Flaw } from "../observation";
import { areKin, compete, isAccent, isBright, isEarthy, toneOf } from "./colors";
import {
  baresShoulders,
  dressiness,
  has,
  isA,
  isGarment,
  isHeeled,
  isLoud,
  isRoomy,
  isShiny,
  isSlim,
  pairsOf,
} from "./traits";

export type Description = { pieces: Details[]; flaw: Flaw | null };
export type Terms = Record<Category, string[]>;

type Term = string | false | undefined;
type Worn = Partial<Record<Part, Details>> & Description & { garments: Details[] };

/** Terms that can only help (1) or only hurt (-1), whatever accidents the training photos hold. */
export const SIGNS: Record<Category, Record<string, 1 | -1>> = {
  fit: {
    "waist shown": 1,
    "shirt tail out": -1,
    "hems pool": -1,
    "hems pool, too long": -1,
    "sleeves pushed": 1,
    "roomy over roomy": -1,
    "baggy outer": -1,
    "baggy top": -1,
    "baggy bottom": -1,
    "bulky outer": -1,
    belted: 1,
  },
  color: {
    "colors compete": -1,
    "three accents": -1,
    "four colors": -1,
    "two patterns": -1,
    "two loud patterns": -1,
    "three patterns": -1,
    "lone bright accessory": -1,
    "accent echoed": 1,
    tonal: 1,
  },
  accessories: { "shoes match bag": 1, "shoes far more casual": -1, belt: 1, necklace: 1, "bag far more casual": -1 },

  occasion: { "shirt tail out": -1, "hems pool": -1, "beach or no shoes": -1 },
};

const fieldTerms = (piece: Details, fields: Field[]): Term[] =>
  fields.map((field) => piece[field] && `${piece.part} ${field} ${piece[field]}`);

const volumeOf = (piece: Details): string => (isRoomy(piece) ? "roomy" : isSlim(piece) ? "slim" : "regular");
const isWorn = ({ pieces }: Worn, type: string): boolean => pieces.some((piece) => piece.type === type);
const tailIsOut = ({ top }: Worn): Term => has(top, "type", "shirt") && has(top, "hem", "untucked") && "shirt tail out";
const hemsPool = ({ bottom }: Worn): Term => has(bottom, "length", "pooling") && "hems pool";

function fitTerms(worn: Worn): Term[] {
  const { outer, top, bottom, garments, flaw } = worn;
  return [
    ...garments.map((piece) => `${piece.part} level ${dressiness(piece)}`),
    ...garments.flatMap((piece) => fieldTerms(piece, ["shape"])),
    top && bottom && `${volumeOf(top)} over ${volumeOf(bottom)}`,
    outer && bottom && `${volumeOf(outer)} layer over ${volumeOf(bottom)}`,
    outer?.length && bottom?.shape && `${outer.length} layer over ${familyOf(bottom)}`,
    has(top, "hem", "tucked", "cropped") && "waist shown",
    tailIsOut(worn),
    hemsPool(worn),
    has(bottom, "length", "pooling") && flaw === "long" && "hems pool, too long",
    has(outer ?? top, "sleeves", "pushed") && "sleeves pushed",
    isWorn(worn, "belt") && "belted",
    isWorn(worn, "suit") && "suit",
    // The photo's flaw is charged to the pieces that could cause it, so that changing them wins the points back.
    flaw !== null && flaw !== "long" && `flaw ${flaw}`,
    ...garments.map((piece) => flaw === "baggy" && isRoomy(piece) && `baggy ${piece.part}`),
    flaw === "bulky" && isRoomy(outer) && "bulky outer",
  ];
}

function colorTerms({ pieces, garments, outer, top, bottom }: Worn): Term[] {
  const colored = pieces.filter(({ color, part }) => color && part !== "extra");
  const accessories = colored.filter((piece) => !isGarment(piece));
  const accents = new Set(colored.filter(isAccent).map(({ color }) => color)).size;
  const patterned = colored.filter(({ pattern }) => pattern);
  const isEchoed = (piece: Details): boolean => colored.some((other) => other !== piece && areKin(piece, other));
  const upper = outer ?? top;
  return [
    ...garments.map(({ color }) => color && `wears ${color}`),
    ...garments.map(({ pattern }) => pattern && `wears ${pattern}`),
    upper?.color && bottom?.color && `${toneOf(upper)} over ${toneOf(bottom)}`,
    new Set(colored.filter((piece) => isGarment(piece) || isAccent(piece)).map(({ color }) => color)).size >= 4 &&
      "four colors",
    accents === 1 && "one accent",
    accents >= 3 && "three accents",
    pairsOf(colored).some(([a, b]) => compete(a, b)) && "colors compete",
    patterned.length >= 2 && "two patterns",
    patterned.length >= 3 && "three patterns",
    colored.filter(isLoud).length >= 2 && "two loud patterns",
    garments.length > 1 && pairsOf(garments).every(([a, b]) => areKin(a, b)) && "tonal",
    garments.length > 1 && garments.every(isEarthy) && "earth tones",
    accessories.some((piece) => isAccent(piece) && isEchoed(piece)) && "accent echoed",
    accessories.some((piece) => isBright(piece) && !isEchoed(piece)) && "lone bright accessory",
  ];
}

/** Levels of dressiness between a piece and the clothes, at which it belongs to another outfit. */
const FAR_MORE_CASUAL = 1.5;

const DEPENDS_ON_OCCASION = ["cap", "beanie", "brimhat", "tie", "bowtie", "sunglasses", "gloves"];
const NEVER_JUDGED = ["headwrap", "scarf", "glasses"];

function accessoryTerms({ pieces, garments, shoes, bag }: Worn): Term[] {
  const level = garments.reduce((sum, piece) => sum + dressiness(piece), 0) / garments.length;
  return [
    // Whether a hat, a tie or sunglasses help depends on where they are going, so only the occasion's mark counts them.
    ...pieces.map(
      (piece) => !isGarment(piece) && ![...DEPENDS_ON_OCCASION, ...NEVER_JUDGED].includes(piece.type!) && piece.type,
    ),
    ...[shoes, bag].flatMap((piece) =>
      piece
        ? [
            `has ${piece.part}`,
            `${piece.part} level ${dressiness(piece)}`,
            level - dressiness(piece) >= FAR_MORE_CASUAL && `${piece.part} far more casual`,
            garments.some((garment) => areKin(piece, garment)) && `${piece.part} echo`,
          ]
        : [],
    ),
    shoes && bag && areKin(shoes, bag) && "shoes match bag",
    `clothes level ${Math.round(level)}`,
  ];
}

function pieceTerms(piece: Details): Term[] {
  const { part, type } = piece;
  // Traditional dress is marked highly and often worn with these, which says nothing of them under other clothes.
  if (has(piece, "type", "slides", "barefoot")) return ["has shoes", "shoes level 1", "beach or no shoes"];
  if (part === "extra") return [!NEVER_JUDGED.includes(type!) && type, isA(piece, "hat") && "hat"];
  return [
    `has ${part}`,
    `${part} family ${familyOf(piece)}`,
    `${part} level ${dressiness(piece)}`,
    isBright(piece) && `${part} bright`,
    isLoud(piece) && `${part} loud`,
    piece.pattern && `${part} patterned`,
    isShiny(piece) && `${part} shiny`,
    ...fieldTerms(piece, ["type", "neck", "shape", "cut"]),
  ];
}

// Trying a change on alters one piece, so the terms of the others are kept.
const REMEMBERED = new WeakMap<Details, Term[]>();

function rememberedTermsOf(piece: Details): Term[] {
  if (!REMEMBERED.has(piece)) REMEMBERED.set(piece, pieceTerms(piece));
  return REMEMBERED.get(piece)!;
}

function occasionTerms(worn: Worn): Term[] {
  const { pieces, garments, outer, top, bottom, onePiece, shoes } = worn;
  const [upper, lower] = [top ?? onePiece, bottom ?? onePiece];
  const levels = [...garments, ...(shoes ? [shoes] : [])].map(dressiness);
  const isMini = has(lower, "length", "mini");
  return [
    ...pieces.flatMap(rememberedTermsOf),
    ...garments.map(({ fabric }) => fabric && `wears ${fabric}`),
    ...garments.map(({ pattern }) => pattern && `wears ${pattern}`),
    ...garments.map(({ color }) => color && `wears ${color}`),
    outer?.length && `outer length ${outer.length}`,
    lower?.length && lower.length !== "pooling" && `${familyOf(lower)} length ${lower.length}`,
    isMini && (isWorn(worn, "tights") ? "mini with tights" : "mini"),
    !outer && upper?.sleeves === "nosleeve" && "bare arms",
    !outer && upper && baresShoulders(upper) && "bare shoulders",
    has(top, "hem", "cropped") && "bare midriff",
    tailIsOut(worn),
    hemsPool(worn),
    shoes && isHeeled(shoes) && "heels",
    `lowest level ${Math.min(...levels)}`,
    `highest level ${Math.max(...levels)}`,
    upper && lower && `level ${dressiness(outer ?? upper)} over ${dressiness(lower)}`,
  ];
}

const named = (terms: Term[]): string[] => [...new Set(terms)].filter((term) => typeof term === "string");

export function termsOf(description: Description): Terms {
  const worn: Worn = { ...description, garments: description.pieces.filter(isGarment) };
  for (const piece of description.pieces) worn[piece.part] = piece;
  return {
    fit: named(fitTerms(worn)),
    color: named(colorTerms(worn)),
    accessories: named(accessoryTerms(worn)),
    occasion: named(occasionTerms(worn)),
  };
}
