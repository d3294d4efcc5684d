import { createHash } from "node:crypto";
import type { Occasion, Plan } from "@outfit-rating/contract";
import type { Look } from "../look";
import { castPieces, fill, sentences, type Line, type Said } from "./line";

const EVENTS: Record<Occasion | Plan, string> = {
  everyday: "an ordinary day",
  date: "a date",
  work: "the office",
  travel: "a travel day",
  party: "a party",
  formal: "a formal event",
  coffee: "a coffee date",
  dinner: "a dinner date",
  interview: "an interview",
  "long-flight": "a long flight",
  wedding: "a wedding",
  "black-tie": "a black-tie event",
};

/** A number that is fixed for one photo's outfit, so that a correction does not reword what it leaves alone. */
function seedOf({ seen, occasion }: Look, purpose: unknown): number {
  const clothes = seen.pieces.map(({ family, likely }) => likely.part !== "extra" && [family, likely.color]);
  return createHash("sha256")
    .update(JSON.stringify([clothes.filter(Boolean), occasion, purpose]))
    .digest()
    .readUInt32BE();
}

/** Part of a sentence. Every line may speak of the `{event}`. */
export const phrase = (look: Look, { words, cast }: Line): Said =>
  fill({ words, cast: { event: EVENTS[look.plan ?? look.occasion], ...cast } }, (ways) =>
    ways > 1 ? seedOf(look, [words[0], castPieces(cast)[0]?.id]) % ways : 0,
  );

/** Whole sentences. A piece that they only offer is not among their `pieceIds`. */
export function say(look: Look, ...lines: Line[]): Said {
  const { text, pieceIds } = sentences(...lines.map((line) => phrase(look, line)));
  return { text, pieceIds: pieceIds.filter((id) => look.pieces.some((piece) => piece.id === id)) };
}
