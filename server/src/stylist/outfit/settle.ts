import { EXTRAS, MAIN_PARTS, type Extra, type MainPart } from "@outfit-rating/contract";
import type { Chances, Observation, Sighting } from "../observation";
import { chanceOfAny, ranked, sureOf } from "./chances";
import { SURE_OF } from "./confidence";
import { passesFor } from "./lookAlikes";
import type { Outfit } from "./outfit";
import { settlePiece } from "./settlePiece";
import { chanceOfCloth, wornParts } from "./wornParts";

/** At most one of each group is worn, so their chances add up. */
const RIVALS: Extra[][] = [
  ["cap", "beanie", "brimhat"],
  ["tie", "bowtie"],
  ["sunglasses", "glasses"],
  ["necklace", "bignecklace"],
];

const chancesWorn = <Name extends string>(names: Name[], sightings: Record<Name, Sighting>): Chances<Name> =>
  Object.fromEntries(names.map((name) => [name, sightings[name].worn])) as Chances<Name>;

function isWorn(type: Extra, extras: Record<Extra, Sighting>): boolean {
  const rivals = chancesWorn(RIVALS.find((group) => group.includes(type)) ?? [type], extras);
  return ranked(rivals)[0] === type && chanceOfAny(rivals, (rival) => passesFor("type", type, rival)) >= SURE_OF.extra;
}

/** The one place where doubt is settled. */
export function settle(observation: Observation): Outfit {
  const { framing, marks, change, headBox, otherHeads, parts, extras } = observation;
  const chanceWorn = (part: MainPart): number => parts[part].worn;
  const listed = wornParts(chanceWorn);
  const pieces = [
    ...listed.map((part) => settlePiece(part, { part }, parts[part], chanceOfCloth(part, listed, chanceWorn))),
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
