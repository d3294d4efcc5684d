const IRREGULAR_PLURALS: Record<string, string> = {
  is: "are",
  "isn't": "aren't",
  has: "have",
  does: "do",
  "doesn't": "don't",
  it: "they",
  "it's": "they're",
  its: "their",
};

/** Makes a singular verb or pronoun agree with its subject. The object pronoun is written "them", since "it" is taken. */
export function agree(word: string, plural: boolean): string {
  if (word === "them") return plural ? "them" : "it";
  if (!plural) return word;
  return IRREGULAR_PLURALS[word] ?? word.replace(/(?<=\w[^aeiou])ies$/, "ys").replace(/(?<=ss|sh|ch|x|o)es$|s$/, "");
}

export const isPlural = (noun: string): boolean => /[^s]s$|feet$/.test(noun);

export const withArticle = (name: string): string =>
  isPlural(name) ? name : `${/^[aeiou]/i.test(name) ? "an" : "a"} ${name}`;

// British English, for a list with no comma before its "and".
const LIST = new Intl.ListFormat("en-GB");

export const listOf = (items: readonly string[]): string => LIST.format(items);

export const capitalize = (text: string): string =>
  text.replace(/(?<=^|[.?!] )[a-z]/g, (letter) => letter.toUpperCase());
