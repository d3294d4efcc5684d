const IRREGULAR_PLURALS: Record<string, string> = {
  is: "are",
  "isn't": "aren't",
  was: "were",
  has: "have",
  "hasn't": "haven't",
  does: "do",
  "doesn't": "don't",
  it: "they",
  "it's": "they're",
  its: "their",
  itself: "themselves",
};

/** Makes a singular verb or pronoun agree with its subject. The object pronoun is written "them", since "it" is taken. */
export function agree(word: string, plural: boolean): string {
  if (word === "them") return plural ? "them" : "it";
  if (!plural) return word;
  return IRREGULAR_PLURALS[word] ?? word.replace(/(?<=\w[^aeiou])ies$/, "ys").replace(/(?<=ss|sh|ch|x|o)es$|s$/, "");
}

export const withArticle = (words: string, plural = false): string =>
  plural ? words : `${/^[aeiou]/.test(words) ? "an" : "a"} ${words}`;

// British English, for a list with no comma before its "and".
const LIST = new Intl.ListFormat("en-GB");

export const listOf = (items: readonly string[]): string => LIST.format(items);

export const capitalizeSentences = (text: string): string =>
  text.replace(/(?<=^|[.?!] )[a-z]/g, (letter) => letter.toUpperCase());
