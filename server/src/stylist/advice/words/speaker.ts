import { createHash } from "node:crypto";
import type { Voice } from "@outfit-rating/contract";
import type { Look } from "../look/look";
import { fill, type Worded } from "./fill";
import { capitalizeSentences } from "./grammar";
import type { Line } from "./line";
import { PHRASEBOOK } from "./phrasebook";
import { EVENTS } from "./terms";

/** A number that is fixed for one outfit and purpose. It rests only on what survives recompressing the photo. */
export function seedOf({ outer, top, bottom, occasion }: Look, purpose: string): number {
  const clothes = [outer, top, bottom].map((garment) => [garment?.short, garment?.color?.family]);
  return createHash("sha256")
    .update(JSON.stringify([clothes, occasion, purpose]))
    .digest()
    .readUInt32BE();
}

export function say({ id, cast, turn = 0 }: Line, look: Look, voice: Voice, known?: ReadonlySet<string>): Worded {
  const variants = PHRASEBOOK[id][voice];
  const template = variants[(seedOf(look, id) + turn) % variants.length]!;
  const { text, pieceIds } = fill(template, { event: EVENTS[look.occasion], ...cast }, known);
  return { text: capitalizeSentences(text), pieceIds };
}

const ABOUT_COLOR =
  /^(color\.|swap\.(accent|plain|recolor)|now\.lint|accessories\.(pop|bright|unmatched|shoes(Continue|Anchor|Lighten)))/;

/** Says lines that are read in a row: "the navy blazer" once and "the blazer" after, unless its color is the point. */
export function passage(look: Look, voice: Voice): (line: Line) => Worded {
  const known = new Set<string>();
  return (line) => {
    const worded = say(line, look, voice, ABOUT_COLOR.test(line.id) ? undefined : known);
    for (const id of worded.pieceIds) known.add(id);
    return worded;
  };
}
