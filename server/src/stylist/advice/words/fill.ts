import { adjectivesOf, nameOf, shortNameOf, type Garment } from "../look/garment";
import { agree, listOf } from "./grammar";
import type { Cast } from "./line";

export type Worded = { text: string; pieceIds: string[] };

const PLACEHOLDER = /\{(\w+)(?:\.(\w+)|:([\w']+))?\}/g;

/** "your" owns up to a guess: "your shoes", where a known kind gets "the sneakers". */
const determiner = ([first]: Garment[]): string => (first?.kind ? "the" : "your");

/** Says a shared color or pattern once: "black coat and pants". A garment with none goes first, so as not to borrow one. */
function namesOf(garments: Garment[]): string {
  const looksAlike = new Set(garments.map(adjectivesOf)).size === 1;
  const ordered = [...garments.filter((g) => !adjectivesOf(g)), ...garments.filter(adjectivesOf)];
  return listOf(ordered.map((garment, index) => (looksAlike && index > 0 ? garment.noun : nameOf(garment))));
}

const FORMS: Record<string, (garments: Garment[]) => string> = {
  full: (garments) => `${determiner(garments)} ${namesOf(garments)}`,
  short: (garments) => `${determiner(garments)} ${listOf(garments.map(shortNameOf))}`,
  bare: (garments) => `${determiner(garments)} ${listOf(garments.map(({ short }) => short))}`,
  name: namesOf,
  color: (garments) => listOf([...new Set(garments.flatMap(({ colors }) => colors[0]?.name ?? []))]),
};

/** Fills a template, and notes the pieces that it ended up naming. Those in `known` get their short names. */
export function fill(template: string, cast: Cast, known: ReadonlySet<string> = new Set()): Worded {
  const pieceIds = new Set<string>();
  const text = template.replace(PLACEHOLDER, (placeholder, name: string, form = "full", word?: string) => {
    const role = cast[name];
    if (typeof role === "string") return role;
    const garments = [role ?? []].flat();
    const isKnown = garments.every((garment) => garment.pieceIds.some((id) => known.has(id)));
    // "A knit dress in place of the dress" needs the old one's full name.
    const hasNamesake = garments.some(({ short }) =>
      Object.values(cast).some((other) => typeof other === "string" && other.endsWith(` ${short}`)),
    );
    const named = FORMS[form === "full" && isKnown && !hasNamesake ? "short" : form];
    const words = word ? agree(word, garments.length > 1 || garments.some((g) => g.plural)) : named?.(garments);
    if (!words || garments.length === 0) throw new Error(`Nothing fills ${placeholder} in "${template}"`);
    for (const id of garments.flatMap((garment) => garment.pieceIds)) pieceIds.add(id);
    return words;
  });
  return { text, pieceIds: [...pieceIds] };
}
