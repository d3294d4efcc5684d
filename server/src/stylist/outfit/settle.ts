import {
  EXTRAS,
  familyOf,
  FIELDS,
  MAIN_PARTS,
  takes,
  type Details,
  type Guesses,
  type Part,
} from "@outfit-rating/contract";
import type { Observation, Sighting } from "../observation";
import { chanceOfAny, ranked, sureOf } from "./chances";
import type { Outfit, OutfitPiece } from "./outfit";

const SURE = 0.6;
const POSSIBLE = 0.2;

function settlePiece(id: string, part: Part, { fields, place }: Sighting, given: Partial<Details>): OutfitPiece {
  const above = (least: number): Details =>
    FIELDS.reduce<Details>(
      (details, field) => {
        const value = sureOf(fields[field] ?? {}, least);
        return value && takes(details, field, value) ? { ...details, [field]: value } : details;
      },
      { part, ...given },
    );
  const details = above(SURE);
  const guesses = { type: ranked(fields.type ?? {}).slice(0, 3), color: ranked(fields.color ?? {}).slice(0, 3) };
  const plain = chanceOfAny(fields.pattern ?? {}) < POSSIBLE;
  return { id, details, family: familyOf(details), likely: above(0.3), plain, guesses: guesses as Guesses, place };
}

/** The one place where doubt is settled. */
export function settle(observation: Observation): Outfit {
  const { framing, marks, change, headBox, otherHeads, parts, extras } = observation;
  const pieces = [
    ...MAIN_PARTS.filter((part) => parts[part].worn >= SURE).map((part) => settlePiece(part, part, parts[part], {})),
    ...EXTRAS.filter((type) => extras[type].worn >= SURE).map((type) =>
      settlePiece(type, "extra", extras[type], { type }),
    ),
  ];
  const sightings = { ...parts, ...extras };
  const hero = sureOf(observation.hero, 0.4);
  return {
    framing,
    marks,
    change,
    headBox,
    otherHeads,
    pieces,
    maybeWorn: [...MAIN_PARTS, ...EXTRAS].filter((id) => sightings[id].worn >= POSSIBLE && sightings[id].worn < SURE),
    style: ranked(observation.style)[0] ?? "basic",
    heroId: pieces.find(({ details }) => details.part === hero)?.id ?? null,
    dressCode: sureOf(observation.dressCode, SURE) ?? null,
    flaw: sureOf(observation.flaw, SURE) ?? null,
  };
}
