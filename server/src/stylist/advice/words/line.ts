import { colorWord, nameOf, nounOf, type PieceType } from "@outfit-rating/contract";
import type { Worn } from "../clothes";
import { agree, capitalize, isPlural, listOf, withArticle } from "./grammar";

export type Cast = Record<string, Worn | Worn[] | string | undefined>;

/**
 * Ways to say one thing, and who is in it. A way that names someone absent from the cast is passed over.
 *
 * `{a}` is "the blazer". Where the point rests on more, `{a.colored}` is "the navy blazer" and `{a.full}` "the navy
 * velvet blazer". `{a.any}` is "a navy blazer", `{a.noun}` "blazer" and `{a.color}` "navy".
 * `[is]` agrees with `a`, and `[b:is]` with `b`.
 */
export type Line = { words: readonly string[]; cast: Cast };
export type Said = { text: string; pieceIds: string[] };

const SLOT = /\{(\w+)(?:\.(\w+))?\}/g;
const VERB = /\[(?:(\w+):)?([\w']+)\]/g;

const piecesIn = (role: Cast[string]): Worn[] => (typeof role === "object" ? [role].flat() : []);
export const castPieces = (cast: Cast): Worn[] => Object.values(cast).flatMap(piecesIn);

/** Beside the "pants", "top" or "fur coat" that they replace, these need a word more. */
const OFFERED_AS: Partial<Record<PieceType, string>> = {
  trousers: "tailored",
  shirt: "button-up",
  overcoat: "wool",
  loafers: "leather",
  flats: "pointed",
};

function leadFor({ type, sleeves }: Worn): string {
  if (type === "ankleboots" || type === "sandals") return "flat ";
  return type === "gown" && sleeves === "fullsleeve" ? "long-sleeved " : "";
}

const offeredAs = (piece: Worn): string =>
  leadFor(piece) +
  nameOf(piece, piece.family).replace(/\w+$/, (noun) => [OFFERED_AS[piece.type!] ?? [], noun].flat().join(" "));

const FORMS: Record<string, (piece: Worn) => string> = {
  noun: (piece) => nounOf(piece, piece.family),
  colored: ({ part, type, color, pattern, family, shade }) => nameOf({ part, type, color, pattern }, family, shade),
  full: (piece) => nameOf(piece, piece.family, piece.shade),
  any: (piece) => withArticle(offeredAs(piece)),
  color: ({ color, part, shade }) => shade ?? colorWord(color!, part),
};

/** Hats are easily taken for one another, and no point rests on the kind. */
const widened = (piece: Worn): Worn => (piece.family === "hat" ? { ...piece, type: undefined } : piece);

function refer(pieces: Worn[], form: string | undefined): string {
  const distinct = pieces.filter(
    (piece, index) => form !== "color" || pieces.findIndex(({ color }) => color === piece.color) === index,
  );
  const list = listOf([...new Set(distinct.map(widened).map(FORMS[form ?? "noun"]!))]);
  return form === undefined || form === "colored" || form === "full" ? `the ${list}` : list;
}

/** Names the subject in full, for its first mention. */
export const introducing = ({ words, cast }: Line): Line => ({
  words: words.map((template) => template.replace(/\{a(\.colored)?\}/, "{a.full}")),
  cast,
});

const canSay = (template: string, cast: Cast): boolean =>
  [...template.matchAll(SLOT)].every(([, role, form]) => {
    const pieces = piecesIn(cast[role!]);
    if (pieces.length === 0) return typeof cast[role!] === "string";
    return form !== "color" || pieces.every(({ color }) => color);
  });

/** Words for part of a sentence. `pick` chooses among so many ways. */
export function fill({ words, cast }: Line, pick: (ways: number) => number = () => 0): Said {
  const ways = words.filter((template) => canSay(template, cast));
  const template = ways[pick(ways.length)];
  if (!template) throw new Error(`Nobody is cast for "${words[0]}".`);
  const pieceIds = new Set<string>();
  const text = template
    .replace(SLOT, (_, name: string, form?: string) => {
      const role = cast[name];
      if (typeof role === "string") return role;
      for (const { id } of piecesIn(role)) pieceIds.add(id);
      return refer(piecesIn(role), form);
    })
    .replace(VERB, (_, name: string | undefined, word: string) => {
      const subject = piecesIn(cast[name ?? "a"]);
      return agree(word, subject.length > 1 || subject.some((piece) => isPlural(nounOf(piece, piece.family))));
    });
  return { text, pieceIds: [...pieceIds] };
}

export function sentences(...parts: Said[]): Said {
  return {
    text: capitalize(parts.map(({ text }) => text).join(" ")),
    pieceIds: [...new Set(parts.flatMap(({ pieceIds }) => pieceIds))],
  };
}
