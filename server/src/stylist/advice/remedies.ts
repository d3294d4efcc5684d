import {
  FIELDS,
  weightedSum,
  type Correction,
  type DetailChanges,
  type Details,
  type MainPart,
} from "@outfit-rating/contract";
import { has, isA } from "../wardrobe/traits";
import { keepsCovered, lacks, type Worn } from "./clothes";
import { faultsOf, type Fault } from "./faults";
import { withChanges, type Look } from "./look";
import { colorsToGoWith, offersFor, type Offer } from "./rail";
import type { Remedy } from "./rules/rule";

/** A change, tried on. `item` is the piece as it then is, and `worth` ranks it. */
export type Fix = { remedy: Remedy; change: Correction; item?: Worn; after: Look; gain: number; worth: number };

export const effortOf = (remedy: Remedy): "now" | "swap" =>
  ["remove", "tuck", "hem"].includes(remedy) ? "now" : "swap";

/** Changes that differ only in color, of which the first that works is taken. `favor` is in points of the total. */
type Option = { changes: Correction[]; favor: number };

// In points of the total: needing no other clothes, layering a piece rather than losing it, staying with its kind,
// and the log of a rail's share.
const NO_SHOPPING = 3;
const KEEPS_THE_PIECE = 4;
const KEEPS_THE_STYLE = 2;
const PER_LOG_SHARE = 1.5;
const COLORS_TRIED = 3;

/** Every field is set or cleared, so that nothing of the old piece is left. */
function replacing(old: Worn, { part: _, ...item }: Details, look: Look): Correction {
  const { likely } = look.outfit.pieces.find(({ id }) => id === old.id)!;
  const cleared = FIELDS.filter((field) => likely[field] ?? old[field]).map((field) => [field, null]);
  return { pieceId: old.id, details: { ...Object.fromEntries(cleared), ...item } };
}

type Allows = (item: Details) => boolean;

const inColors = (look: Look, item: Details, old?: Worn, allows: Allows = () => true): Details[] =>
  colorsToGoWith(look, item, old)
    .map((color) => ({ ...item, color }))
    .filter(allows)
    .slice(0, COLORS_TRIED);

const optionOf = (look: Look, { item, share }: Offer, old?: Worn, allows?: Allows): Option => ({
  changes: inColors(look, item, old, allows).map((details) => (old ? replacing(old, details, look) : { details })),
  favor: PER_LOG_SHARE * Math.log(share),
});

const fromRail = (look: Look, part: MainPart, old?: Worn): Option[] =>
  offersFor(look, part, old).map((offer) => optionOf(look, offer, old));

const asWorn = (a: Worn, details: DetailChanges | null): Option[] => [
  { changes: [{ pieceId: a.id, details }], favor: NO_SHOPPING },
];

/** The same kind of piece, but for these details. */
function another(a: Worn, details: DetailChanges): Option[] {
  return [{ changes: [{ pieceId: a.id, details }], favor: KEEPS_THE_STYLE }];
}

function inAnotherColor(a: Worn, look: Look, cleared: DetailChanges): Option[] {
  const item: Details = { part: a.part, type: a.type };
  const changes = inColors(look, item, a).map(({ color }) => ({ pieceId: a.id, details: { ...cleared, color } }));
  return a.part === "extra" ? [] : [{ changes, favor: 0 }];
}

/** A jacket comes off only where what is under it is known to have sleeves. */
function mayComeOff(a: Worn, look: Look): boolean {
  if (a.part !== "outer") return a.part === "extra" || a.part === "bag";
  return !keepsCovered(look) && (isA(look.top, "shirt", "sweater") || look.top?.type === "tee");
}

const OPTIONS: Record<Remedy, (a: Worn, look: Look) => Option[]> = {
  swap: (a, look) => (a.part === "extra" ? [] : fromRail(look, a.part, a)),
  remove: (a, look) => (mayComeOff(a, look) ? asWorn(a, null) : []),
  cover: (a, look) =>
    a === look.upper && !has(a, "type", "jumpsuit", "overalls") && lacks(look, "outer")
      ? fromRail(look, "outer").map((option) => ({ ...option, favor: option.favor + KEEPS_THE_PIECE }))
      : [],
  plain: (a, look) => inAnotherColor(a, look, { pattern: null, ...(a.fabric !== "denim" && { fabric: null }) }),
  recolor: (a, look) => inAnotherColor(a, look, a.pattern ? { pattern: null } : {}),
  lengthen: (a, { occasion }) =>
    isA(a, "dress", "skirt") && a.length ? another(a, { length: occasion === "formal" ? "maxi" : "midi" }) : [],
  shorten: (a, look) => (isA(a, "dress", "skirt") && !keepsCovered(look) ? another(a, { length: "midi" }) : []),
  tuck: (a, { bottom }) =>
    bottom && a.hem === "untucked" && !has(a, "type", "hoodie", "sweatshirt", "tunic")
      ? asWorn(a, { hem: "tucked" })
      : [],
  hem: (a) => asWorn(a, { length: "toshoe" }),
  sizeDown: (a) => another(a, a.part === "bottom" ? { shape: "straight" } : { cut: "regular" }),
  unripped: (a) => another(a, { trim: null }),
  bowtie: (a) => another(a, { type: "bowtie", color: "black" }),
};

/** Tries each option in the first color that `works`, and ranks them. */
function tryOn(look: Look, remedy: Remedy, options: Option[], works: (fix: Fix) => boolean): Fix[] {
  return options.flatMap(({ changes, favor }) => {
    for (const change of changes) {
      const after = withChanges(look, [change]);
      const item = change.pieceId ? after.pieces.find(({ id }) => id === change.pieceId) : after.pieces.at(-1);
      const fix = {
        remedy,
        change,
        item,
        after,
        gain: after.total - look.total,
        worth: weightedSum(after.scores) + favor,
      };
      if (works(fix)) return fix;
    }
    return [];
  });
}

/** A piece that is brought in has no fault of its own, or it would be the next thing to change. */
const isFaultless = ({ item, after }: Fix): boolean => !item || faultsOf(item, after).length === 0;

/** The commonest faultless piece for a part, in place of `old` or added, whether or not it raises the total. */
export function standIn(look: Look, part: MainPart, old?: Worn, allows?: Allows): Fix | undefined {
  for (const offer of offersFor(look, part, old)) {
    const [fix] = tryOn(look, old ? "swap" : "cover", [optionOf(look, offer, old, allows)], isFaultless);
    if (fix) return fix;
  }
  return undefined;
}

/** Every way to put a fault right, the best first. Each raises the total, or at least takes no other clothes and costs nothing. */
export function fixesFor({ rule, cast: { a } }: Fault, look: Look): Fix[] {
  const cures = (fix: Fix): boolean => {
    const piece = fix.after.pieces.find(({ id }) => id === a.id);
    if (piece && faultsOf(piece, fix.after).some((fault) => fault.rule === rule)) return false;
    return effortOf(fix.remedy) === "now" ? fix.gain >= 0 : fix.gain > 0 && isFaultless(fix);
  };
  return rule.remedies
    .flatMap((remedy) => tryOn(look, remedy, OPTIONS[remedy](a, look), cures))
    .sort((x, y) => y.worth - x.worth);
}
