import {
  CATEGORIES,
  CATEGORY_WEIGHTS,
  pickWinner,
  totalScore,
  type Category,
  type Occasion,
  type Voice,
} from "@outfit-rating/contract";
import type { Observation } from "../observation";
import { findStrengths, findWeaknesses } from "./findings/find";
import { MISMATCH, TELLING, type Finding } from "./findings/rule";
import { isOffLimits, type Garment } from "./look/garment";
import { mainPieces, readLook, type Look } from "./look/look";
import { garmentsIn, type Line } from "./words/line";
import { say } from "./words/speaker";

type Side = { letter: string; look: Look };

/** A smaller lead in a category is not worth a mention. */
const CLEAR_LEAD = 4;

/** The category in which one side's lead adds most to its total. */
function bestLead(side: Side, other: Side, atLeast: number): Category | undefined {
  const lead = (category: Category): number => side.look.scores[category] - other.look.scores[category];
  return CATEGORIES.filter((category) => lead(category) >= atLeast).sort(
    (x, y) => lead(y) * CATEGORY_WEIGHTS[y] - lead(x) * CATEGORY_WEIGHTS[x],
  )[0];
}

function piecesBehind(look: Look, category: Category, findings: Finding[]): Garment[] {
  const finding = findings.find((candidate) => candidate.category === category && candidate.weight >= TELLING);
  if (category === "accessories") {
    const worn = [look.shoes ?? [], look.extras].flat().filter((piece) => !isOffLimits(piece));
    if (worn.length > 0) return worn.slice(0, 2);
  }
  return finding && category === "occasion" ? garmentsIn(finding.cast).slice(0, 2) : mainPieces(look);
}

function edge(side: Side, other: Side, category: Category): Line {
  return {
    id: `compare.edge.${category}`,
    cast: {
      x: side.letter,
      y: other.letter,
      a: piecesBehind(side.look, category, findStrengths(side.look)),
      b: piecesBehind(other.look, category, findWeaknesses(other.look)),
    },
  };
}

function reasons(first: Side, second: Side, isTie: boolean): Line[] {
  const letters = { x: first.letter, y: second.letter };
  const decider = bestLead(first, second, isTie ? CLEAR_LEAD : 1);
  const reply = bestLead(second, first, CLEAR_LEAD);
  const level: Line = {
    id: "compare.level",
    cast: { ...letters, a: mainPieces(first.look), b: mainPieces(second.look) },
  };
  const lines: (Line | false | undefined)[] = [
    { id: isTie ? "compare.tie" : "compare.win", cast: letters },
    decider ? edge(first, second, decider) : level,
    reply && { id: "compare.reply", cast: { ...letters, part: reply } },
    [first, second].every(({ look }) => look.scores.occasion < MISMATCH) && { id: "compare.neither", cast: {} },
  ];
  return lines.flatMap((line) => line || []);
}

/** Why one outfit wins, or why they tie. Swapping the two changes only the letters. */
export function explainComparison(a: Observation, b: Observation, occasion: Occasion, voice: Voice): string {
  const sides = [
    { letter: "A", look: readLook(a, occasion) },
    { letter: "B", look: readLook(b, occasion) },
  ];
  const total = ({ look }: Side): number => totalScore(look.scores);
  // Equal totals are ordered by content, since the slot must not decide who is named first.
  const content = ({ look }: Side): string => JSON.stringify([look.scores, look.all]);
  const [first, second] = sides.sort((x, y) => total(y) - total(x) || (content(x) < content(y) ? -1 : 1)) as [
    Side,
    Side,
  ];
  const lines: Line[] =
    content(first) === content(second)
      ? [{ id: "compare.same", cast: { a: mainPieces(first.look) } }]
      : reasons(first, second, pickWinner(total(first), total(second)) === "tie");
  return lines.map((line) => say(line, first.look, voice).text).join(" ");
}
