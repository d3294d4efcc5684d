import {
  familyOf,
  FIELDS,
  kindOf,
  takes,
  TYPE_WORDS,
  type Details,
  type Family,
  type Field,
  type Guesses,
  type PieceType,
} from "@outfit-rating/contract";
import type { Chances, Sighting } from "../observation";
import { chanceOfAny, ranked, sureOf } from "./chances";
import { SURE_OF } from "./confidence";
import { passesFor } from "./lookAlikes";
import type { OutfitPiece } from "./outfit";
import { shadeOf } from "./shades";

const MOST_GUESSES = 4;
/** A detail that is more likely plain or out of sight than not is never guessed at. */
const SHOWING = 0.5;

const isSurface = (field: Field): boolean => ["pattern", "fabric", "trim"].includes(field);

function barFor(field: Field): number {
  if (field === "type" || field === "color" || field === "trim") return SURE_OF[field];
  return isSurface(field) ? SURE_OF.surface : SURE_OF.wear;
}

/** The word that is least likely to be wrong, and the chance that it is fair. An exact match counts for most. */
function bestWord(field: Field, piece: Details, chances: Chances): { word: string; chance: number } | undefined {
  const fair = (word: string): number => chanceOfAny(chances, (other) => passesFor(field, word, other));
  const possible = Object.keys(chances).filter((word) => takes(piece, field, word));
  const [word] = ranked(Object.fromEntries(possible.map((each) => [each, chances[each]! + fair(each)])));
  const showing = chanceOfAny(chances);
  // What the answers leave is "plain" for a surface, and otherwise "out of sight", which contradicts none of them.
  return word && showing >= SHOWING ? { word, chance: fair(word) / (isSurface(field) ? 1 : showing) } : undefined;
}

/** These hold of the cloth, whichever part it belongs to. */
const isOfCloth = (field: Field): boolean => field === "color" || isSurface(field);

function describe(
  given: Details,
  { worn, fields }: Sighting,
  cloth: number,
): Pick<OutfitPiece, "details" | "likely" | "certain"> {
  const [details, likely, certain] = [{ ...given }, { ...given }, { ...given }];
  for (const field of FIELDS) {
    const best = bestWord(field, likely, fields[field] ?? {});
    if (!best) continue;
    const [detail, chance] = [{ [field]: best.word }, best.chance * (isOfCloth(field) ? cloth : worn)];
    Object.assign(likely, detail);
    if (chance >= barFor(field)) Object.assign(details, detail);
    if (chance >= SURE_OF.premise) Object.assign(certain, detail);
  }
  return { details, likely, certain: cloth >= SURE_OF.premise ? certain : null };
}

/** The chance that the piece is of a type that each wider word covers. */
function widerChances(key: "family" | "kind", { fields }: Sighting): Chances {
  const chances: Chances = {};
  for (const [type, chance] of Object.entries(fields.type ?? {})) {
    const word = TYPE_WORDS[type as PieceType][key];
    if (word) chances[word] = (chances[word] ?? 0) + chance;
  }
  return chances;
}

function widerWords(details: Details, sighting: Sighting): Pick<OutfitPiece, "family" | "kind"> {
  if (details.type) return { family: familyOf(details), kind: kindOf(details) };
  // Pants and skirts have no everyday word in common, so there the likelier one has to do.
  const family = sureOf(widerChances("family", sighting), details.part === "bottom" ? 0 : SURE_OF.family) as
    Family | undefined;
  return {
    family: family && family !== "layer" ? family : familyOf(details),
    kind: sureOf(widerChances("kind", sighting), SURE_OF.family / sighting.worn) ?? null,
  };
}

/** `cloth` is the chance that it is there, as this part or as another. */
export function settlePiece(id: string, given: Details, sighting: Sighting, cloth = sighting.worn): OutfitPiece {
  const { type = {}, color = {}, pattern = {} } = sighting.fields;
  const { details, likely, certain } = describe(given, sighting, cloth);
  return {
    id,
    details,
    ...widerWords(details, sighting),
    shade: likely.color && !details.color && !details.pattern ? shadeOf(color, SURE_OF.color / cloth) : null,
    likely,
    certain,
    plain: 1 - chanceOfAny(pattern) >= SURE_OF.absence,
    guesses: { type: ranked(type).slice(0, MOST_GUESSES), color: ranked(color).slice(0, MOST_GUESSES) } as Guesses,
    place: sighting.place,
  };
}
