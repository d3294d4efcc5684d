import { EXTRAS, MAIN_PARTS, type Extra } from "@outfit-rating/contract";
import type { Observation, Sighting } from "../observation";
import { ranked, sureOf } from "./chances";
import { SURE_OF } from "./confidence";
import { passesFor } from "./lookAlikes";
import type { Outfit } from "./outfit";
import { settlePiece } from "./settlePiece";

/** At most one of each group is worn, so their chances add up. */
const RIVALS: Extra[][] = [
  ["cap", "beanie", "brimhat"],
  ["tie", "bowtie"],
  ["sunglasses", "glasses"],
  ["necklace", "bignecklace"],
];

function isWorn(type: Extra, extras: Record<Extra, Sighting>): boolean {
  const rivals = RIVALS.find((group) => group.includes(type)) ?? [type];
  const chance = rivals.reduce((sum, rival) => sum + (passesFor("type", type, rival) ? extras[rival].worn : 0), 0);
  return (
    chance >= SURE_OF.extra &&
    ranked(Object.fromEntries(rivals.map((rival) => [rival, extras[rival].worn])))[0] === type
  );
}

/** The one place where doubt is settled. */
export function settle(observation: Observation): Outfit {
  const { framing, marks, change, headBox, otherHeads, parts, extras } = observation;
  const pieces = [
    ...MAIN_PARTS.filter((part) => parts[part].worn >= SURE_OF.part).map((part) =>
      settlePiece(part, { part }, parts[part]),
    ),
    ...EXTRAS.filter((type) => isWorn(type, extras)).map((type) =>
      settlePiece(type, { part: "extra", type }, extras[type]),
    ),
  ];
  const sightings = { ...parts, ...extras };
  const hero = sureOf(observation.hero, SURE_OF.hero);
  return {
    framing,
    marks,
    change,
    headBox,
    otherHeads,
    pieces,
    maybeWorn: [...MAIN_PARTS, ...EXTRAS].filter(
      (id) => sightings[id].worn > 1 - SURE_OF.absence && !pieces.some((piece) => piece.id === id),
    ),
    style: ranked(observation.style)[0]!,
    heroId: pieces.find(({ details }) => details.part === hero && hero !== "extra")?.id ?? null,
    dressCode: sureOf(observation.dressCode, SURE_OF.dressCode) ?? null,
    flaw: sureOf(observation.flaw, SURE_OF.flaw) ?? null,
  };
}
