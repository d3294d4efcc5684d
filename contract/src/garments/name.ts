import { colorWord } from "./colors";
import type { Details, Value } from "./fields";
import { familyOf, TYPE_WORDS, type Family } from "./types";

const PATTERN_WORDS: Record<Value<"pattern">, string> = {
  stripe: "striped",
  check: "checked",
  floral: "floral",
  animal: "animal-print",
  dots: "polka-dot",
  graphic: "graphic",
  camo: "camo",
  print: "printed",
  colorblock: "two-tone",
};
const TRIM_WORDS: Record<Value<"trim">, string> = { ripped: "ripped", ruffle: "ruffled", embellished: "embellished" };
const SHAPE_WORDS: Partial<Record<Value<"shape">, string>> = {
  skinny: "skinny",
  wide: "wide-leg",
  flare: "flared",
  pencil: "pencil",
  aline: "A-line",
  pleated: "pleated",
};
const LENGTH_WORDS: Partial<Record<Value<"length">, string>> = { mini: "mini", midi: "midi", maxi: "maxi" };

/** People say these before the color ("pleated cream skirt"), and the rest after it ("tan suede boots"). */
const LEADING = new Set([
  ...Object.values(TRIM_WORDS),
  "striped",
  "checked",
  "printed",
  "two-tone",
  "sheer",
  "quilted",
  "pleated",
  "flared",
  "wide-leg",
]);
/** Words that a noun already says. */
const IMPLIED: Record<string, string[]> = {
  jeans: ["denim"],
  sweater: ["knit"],
  turtleneck: ["knit"],
  cardigan: ["knit"],
  leggings: ["skinny"],
  gown: ["maxi"],
};
const MOST_ADJECTIVES = 2;

/** "biker jacket", or the wider word where the type is doubtful. */
export const nounOf = (details: Details, family: Family = familyOf(details)): string =>
  details.type ? TYPE_WORDS[details.type].noun : family;

/** The piece as a person would name it: "black leather biker jacket". `shade` is a truer word for its color. */
export function nameOf(details: Details, family: Family = familyOf(details), shade?: string): string {
  const { part, color, pattern, fabric, trim, shape, length } = details;
  const noun = nounOf(details, family);
  const adjectives = [
    trim && TRIM_WORDS[trim],
    pattern && PATTERN_WORDS[pattern],
    fabric,
    part === "bottom" && shape && SHAPE_WORDS[shape],
    (family === "skirt" || family === "dress") && length && LENGTH_WORDS[length],
  ]
    .flatMap((word) => (word && !noun.includes(word) && !IMPLIED[noun]?.includes(word) ? word : []))
    .slice(0, MOST_ADJECTIVES);
  // A pattern already says that there are several colors.
  const named = color && !(color === "multi" && pattern) ? [colorWord(color, part)] : [];
  return [
    ...adjectives.filter((word) => LEADING.has(word)),
    ...(shade ? [shade] : named),
    ...adjectives.filter((word) => !LEADING.has(word)),
    noun,
  ].join(" ");
}
