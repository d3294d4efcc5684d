import {
  CATEGORIES,
  CATEGORY_LABELS,
  CATEGORY_WEIGHTS,
  FIELDS,
  pickWinner,
  type Category,
  type Correction,
  type Voice,
} from "@outfit-rating/contract";
import type { Observation } from "../observation";
import { settle } from "../outfit/settle";
import { mainPieces, type Worn } from "./clothes";
import { faultsOf } from "./faults";
import { POOR, readLook, withChanges, type Look } from "./look";
import { praiseFor } from "./praise";
import type { Brief } from "./review";
import { gistOf } from "./rules/rule";
import { castPieces, type Line } from "./words/line";
import { phrase, say } from "./words/say";

export type Contender = { observation: Observation; corrections?: Correction[] };
type Side = { letter: string; look: Look };

/** A smaller lead in a category is not worth a mention. */
const CLEAR_LEAD = 4;

const RESULTS: Record<"win" | "tie" | "neither", Record<Voice, string>> = {
  win: {
    supportive: "{x} is the stronger choice for {event}.",
    balanced: "{x} wins for {event}.",
    brutal: "Wear {x} for {event}, and let {y} think about what it did.",
  },
  tie: {
    supportive: "They are level for {event}, so wear the one you enjoy more.",
    balanced: "It is a tie for {event}.",
    brutal: "A tie for {event}. Flip a coin.",
  },
  neither: {
    supportive: "Both would suit another day better.",
    balanced: "Neither really suits {event}.",
    brutal: "Neither should go to {event}.",
  },
};

/** A field that only one photo showed clearly is no difference. */
const isSame = (a: Worn, b: Worn): boolean =>
  a.part === b.part && FIELDS.every((field) => !a[field] || !b[field] || a[field] === b[field]);

/** Pieces that the other outfit surely does not have. */
const ownPieces = ({ look }: Side, { look: other }: Side): Worn[] =>
  look.pieces.filter(
    (piece) =>
      !other.pieces.some((theirs) => isSame(piece, theirs)) &&
      !other.outfit.maybeWorn.some((what) => what === piece.part || what === piece.type),
  );

/** A finding that holds of one outfit only, and rests on a piece that differs. */
function edgeIn(category: Category, side: Side, other: Side): Line | undefined {
  const faults = ({ look }: Side) => look.pieces.flatMap((piece) => faultsOf(piece, look));
  const praise = ({ look }: Side) => praiseFor(look, []);
  const [good, bad] = (
    [
      [praise, side, other],
      [faults, other, side],
    ] as const
  ).map(([findings, own, rival]) => {
    const [differing, shared] = [ownPieces(own, rival), findings(rival).map(({ rule }) => rule.gist)];
    const found = findings(own).find(
      ({ rule, cast }) =>
        rule.category === category &&
        !shared.includes(rule.gist) &&
        castPieces(cast).some((piece) => differing.includes(piece)),
    );
    return found && phrase(own.look, gistOf(found)).text;
  });
  const why = [good && "in {x}, {good}", bad && "in {y}, {bad}"].filter(Boolean).join(", while ");
  const cast = { x: side.letter, y: other.letter, good, bad, part: CATEGORY_LABELS[category].toLowerCase() };
  return why ? { words: [`{x} leads on {part}: ${why}.`], cast } : undefined;
}

/** The reason behind the lead that adds most to this side's total. */
function edgeOf(side: Side, other: Side): Line | undefined {
  const lead = (category: Category): number => side.look.scores[category] - other.look.scores[category];
  return CATEGORIES.filter((category) => lead(category) >= CLEAR_LEAD)
    .sort((x, y) => lead(y) * CATEGORY_WEIGHTS[y] - lead(x) * CATEGORY_WEIGHTS[x])
    .flatMap((category) => edgeIn(category, side, other) ?? [])[0];
}

/** What differs, when no rule can say why it matters. */
function differenceOf(first: Side, second: Side): Line {
  const [a, b] = [ownPieces(first, second).slice(0, 2), ownPieces(second, first).slice(0, 2)];
  const has = [a.length > 0 && "{x} has {a.full}", b.length > 0 && "{y} has {b.full}"].filter(Boolean).join(", where ");
  return { words: [`The difference is that ${has}.`], cast: { x: first.letter, y: second.letter, a, b } };
}

/** Why one outfit wins, or why they tie, from what differs between the two descriptions. Swapping them changes only the letters. */
export function explainComparison(
  a: Contender,
  b: Contender,
  brief: Pick<Brief, "occasion" | "voice" | "plan">,
): string {
  const { occasion, voice, plan } = brief;
  const sideOf = (letter: string, { observation, corrections = [] }: Contender): Side => ({
    letter,
    look: withChanges(readLook(settle(observation), occasion, plan), corrections),
  });
  // Equal totals are ordered by content, since the slot must not decide who is named first.
  const content = ({ look }: Side): string => JSON.stringify([look.scores, look.pieces]);
  const [first, second] = [sideOf("A", a), sideOf("B", b)].sort(
    (x, y) => y.look.total - x.look.total || content(x).localeCompare(content(y)),
  ) as [Side, Side];
  const isTie = pickWinner(first.look.total, second.look.total) === "tie";
  const result = (name: keyof typeof RESULTS): Line => ({
    words: [RESULTS[name][voice]],
    cast: { x: first.letter, y: second.letter },
  });

  if (ownPieces(first, second).length + ownPieces(second, first).length === 0) {
    const gap = isTie ? "" : " The gap in the scores comes from the photos, not from any piece that differs.";
    const words = [`These are nearly the same outfit, with {a} in both.${gap}`];
    return say(first.look, {
      words,
      cast: { a: first.look.pieces.length > 0 ? mainPieces(first.look) : "the same clothes" },
    }).text;
  }
  const lines = [
    result(isTie ? "tie" : "win"),
    edgeOf(first, second) ?? differenceOf(first, second),
    edgeOf(second, first) ?? [],
    Math.max(first.look.scores.occasion, second.look.scores.occasion) < POOR ? result("neither") : [],
  ];
  return say(first.look, ...lines.flat()).text;
}
