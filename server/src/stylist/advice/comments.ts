import type { Category } from "@outfit-rating/contract";
import type { Flaw } from "../observation";
import { isGarment } from "../wardrobe/traits";
import { isTraditional, lacks, mainPieces } from "./clothes";
import { WANTED, type Fault } from "./faults";
import { FAIR, GOOD, isFor, POOR, type Look } from "./look";
import type { Praise } from "./praise";
import { gistOf, lineOf } from "./rules/rule";
import type { Line } from "./words/line";
import { phrase } from "./words/say";

const FLAW_WORDS: Record<Flaw, string> = {
  long: "Something runs long: {a} would look sharper with the hems taken up.",
  baggy: "{a} [hangs] too loose to hold a shape.",
  tight: "{a} [pulls] a little, and would hang better with more room.",
  rumpled: "{a} [looks] creased, which blurs the line.",
  bulky: "{a} [adds] up to a lot of bulk, and the outline gets lost.",
  choppy: "The lengths of {a} cut the outfit into blocks instead of one line.",
};

const byScore = (score: number, good: string, fair: string, poor: string): string =>
  score >= GOOD ? good : score >= POOR ? fair : poor;

/** What can be said of a category from its score alone, with the pieces that it rests on. */
const PLAINLY: Record<Category, (look: Look) => Line> = {
  color(look) {
    const a = look.pieces.filter((piece) => piece.color && piece.part !== "extra").slice(0, 4);
    const verdict = byScore(
      look.scores.color,
      "and it holds together",
      "which is wearable, but nothing ties it together",
      "and it doesn't add up to a scheme",
    );
    return {
      words: [a.length > 0 ? `The palette is {a.color}, ${verdict}.` : "The colors are hard to name in this light."],
      cast: { a },
    };
  },
  fit(look) {
    const { flaw } = look.outfit;
    const plain = byScore(
      look.scores.fit,
      "{a} [sits] cleanly, with no pulling or bunching.",
      "{a} [fits] well enough, without making a clear shape.",
      "{a} [doesn't] make a clean outline.",
    );
    return {
      words: [flaw && !isTraditional(look) && look.scores.fit < GOOD ? FLAW_WORDS[flaw] : plain],
      cast: { a: orOutfit(look) },
    };
  },
  accessories(look) {
    const a = look.pieces
      .filter((piece) => !isGarment(piece) && !["suit", "barefoot"].includes(piece.type!))
      .slice(0, 3);
    const isSpare = a.length <= 1 && lacks(look, "bag") && lacks(look, "belt");
    const worn = isSpare
      ? "{a} [does] all the finishing, with no bag or belt to help."
      : byScore(
          look.scores.accessories,
          "{a} [finishes] the outfit without crowding it.",
          "{a} [does] the job, but [adds] little to {b.short}.",
          "{a} [doesn't] add much to {b.short}.",
        );
    return {
      words: [a.length > 0 ? worn : "No accessories show, so {b} [b:has] to carry the outfit alone."],
      cast: { a, b: orOutfit(look) },
    };
  },
  occasion(look) {
    const isGrand = isTraditional(look) && look.scores.occasion < FAIR && !isFor(look, "formal", "party");
    const words = isGrand
      ? "{a} [is] dressier than {event} needs, which is yours to choose."
      : byScore(
          look.scores.occasion,
          "{a} [is] at the right level for {event}.",
          "{a} will pass for {event}, though something {wanted} would suit it better.",
          "Next to what people wear for {event}, {a} will look out of place.",
        );
    return { words: [words], cast: { a: orOutfit(look), wanted: WANTED[look.occasion] } };
  },
};

const orOutfit = (look: Look): Line["cast"][string] => (look.pieces.length > 0 ? mainPieces(look) : "the outfit");

/** Explains a category's score: with praise, with a fault, or with one against the other. */
export function commentOn(look: Look, category: Category, praise: Praise | undefined, fault: Fault | undefined): Line {
  const score = look.scores[category];
  if (praise && (!fault || score >= GOOD)) return lineOf(praise);
  if (!fault || score >= GOOD) return PLAINLY[category](look);
  const [good, bad] = [praise, fault].map((finding) => finding && phrase(look, gistOf(finding)).text);
  const words = good
    ? ["{good}, but {bad}."]
    : ["This loses points because {bad}.", "The score drops here because {bad}."];
  return { words, cast: { good, bad } };
}
