import { EXTRAS, FIELDS, MAIN_PARTS, OCCASIONS } from "@outfit-rating/contract";
import { observationSchema, type Observation, type Sighting } from "../observation";
import { ranked } from "../outfit/chances";
import { chanceWorn, MODELS_DIGEST, type Judgement } from "./judgement";
import type { Places } from "./places";
import { EXTRA_SEGMENTS, type Segment } from "./segments";

type Whereabouts = Pick<Observation, "headBox" | "otherHeads"> & { places: Places };

/** Less likely than this, and a piece's details are not worth storing. */
const FAINTEST = 0.1;

const byName = <Name extends string>(names: readonly Name[], valueOf: (name: Name) => unknown): unknown =>
  Object.fromEntries(names.map((name) => [name, valueOf(name)]));

/** Joins what the judge says to where the parser sees it. No doubt is settled here. */
export function recordObservation(judgement: Judgement, { places, ...heads }: Whereabouts): Observation {
  const { ask, marks } = judgement;
  function sightingOf(subject: string, segment: Segment | undefined): Sighting {
    const worn = chanceWorn(judgement, subject);
    if (worn < FAINTEST || !segment) return { worn, fields: {}, place: null };
    const fields = FIELDS.map((field) => [field, ask(segment, field)] as const).filter(
      ([, chances]) => ranked(chances).length > 0,
    );
    return { worn, fields: Object.fromEntries(fields), place: places[segment] ?? null };
  }
  return observationSchema.parse({
    version: 2,
    models: MODELS_DIGEST,
    framing: ranked(ask("outfit", "framing"))[0],
    marks,
    parts: byName(MAIN_PARTS, (part) => sightingOf(part, part)),
    extras: byName(EXTRAS, (extra) => sightingOf(extra, EXTRA_SEGMENTS[extra])),
    style: ask("outfit", "style"),
    hero: ask("outfit", "hero"),
    dressCode: ask("outfit", "dressCode"),
    flaw: ask("outfit", "flaw"),
    change: byName(OCCASIONS, (occasion) => ask("outfit", `change.${occasion}`)),
    ...heads,
  });
}
