// The weaknesses and suggestions of a review. The first of each, and `firstChange`, are one point.
import type { Correction, Voice } from "@outfit-rating/contract";
import type { Worn } from "./clothes";
import { faultsOf, type Fault } from "./faults";
import { FAIR, POOR, type Look } from "./look";
import { gistOf, lineOf } from "./rules/rule";
import { breachesOf } from "./rules/plans";
import { startOver } from "./startOver";
import { courseFor, firstFixable, TOO_GOOD_TO_MISS, WORTH_A_SWAP, type Course, type Step } from "./steps";
import { makeDo, optionalTouch, suggest, suggestOptionally, type Suggestion } from "./suggestions";
import { jokesAbout } from "./words/jokes";
import { introducing, type Line, type Said } from "./words/line";
import { say } from "./words/say";

export type Changes = {
  firstChange: string | null;
  /** What is wrong, for the verdict. Absent when the outfit is ready. */
  gist?: Line;
  faults: Fault[];
  /** What a fresh start leaves behind. */
  leaving?: Worn[];
  weaknesses: Said[];
  suggestions: Suggestion[];
};

const MOST_POINTS = 3;
/** When the whole outfit has to change, a single swap is worth offering from this gain. */
const WORTH_A_STOPGAP = 4;

/** Someone with no brown loafers is not then offered black ones. */
function sameAsk(look: Look, change: Correction, other: Correction): boolean {
  const askOf = ({ pieceId, details }: Correction): string => {
    const type = details?.type ?? (details?.color && look.pieces.find(({ id }) => id === pieceId)?.type);
    return JSON.stringify([pieceId, type ?? (details && Object.entries(details).sort())]);
  };
  return askOf(change) === askOf(other);
}

/** One step for each piece that is worth a mention, on the outfit as it stands. */
function stepsOn(look: Look, course: Course): Step[] {
  const [first, ...later] = course === "start over" ? [] : course;
  const isReady = course.length === 0;
  const breaking = breachesOf(look.plan, look).map(({ cast }) => cast.a.id);
  const named = [...breaking, ...later.map(({ fault }) => fault.cast.a.id)];
  const rank = ({ id }: Worn): number => (named.includes(id) ? named.indexOf(id) : named.length);
  const others = look.pieces
    .filter(({ id }) => id !== first?.fault.cast.a.id)
    .flatMap((piece) => {
      const faults = faultsOf(piece, look);
      const due = faults.filter(({ rule }) => rule.evident ?? breaking.includes(piece.id));
      // An outfit that is ready is not nitpicked, nor is the hero of one that is close.
      const bar = isReady ? 0 : piece === look.hero ? POOR : FAIR;
      const arguable = faults.filter(({ rule }) => named.includes(piece.id) || look.scores[rule.category] < bar);
      const leastGain = named.includes(piece.id) && piece.part !== "extra" ? 1 : WORTH_A_SWAP;
      const minor = isReady || piece === look.hero ? [] : faults.filter((fault) => !arguable.includes(fault));
      return (
        firstFixable(due, look, 0) ??
        firstFixable(arguable, look, leastGain) ??
        firstFixable(minor, look, TOO_GOOD_TO_MISS) ??
        []
      );
    })
    .sort((x, y) => rank(x.fault.cast.a) - rank(y.fault.cast.a) || y.fixes[0]!.gain - x.fixes[0]!.gain);
  // Two pieces that clash are one point.
  return [first ?? [], others]
    .flat()
    .filter((step, index, all) =>
      all.slice(0, index).every(({ fault }) => fault.rule !== step.fault.rule || fault.rule.category === "occasion"),
    );
}

function jokeOn(look: Look, fault: Fault | undefined, voice: Voice): Line[] {
  if (!fault || voice !== "brutal") return [];
  const words = fault.rule.joke ? [fault.rule.joke] : jokesAbout(fault.cast.a, look.occasion);
  return words.length > 0 ? [{ words, cast: fault.cast }] : [];
}

/** Only the first fault gets a joke, and no reason is spelled out twice. */
const wordFaults = (look: Look, steps: Step[], voice: Voice): Said[] =>
  steps.map(({ fault }, index) => {
    if (index === 0) return say(look, introducing(lineOf(fault)), ...jokeOn(look, fault, voice));
    const isRepeat = steps[index - 1]!.fault.rule === fault.rule;
    return say(look, isRepeat ? { words: ["The same goes for {a}."], cast: fault.cast } : lineOf(fault));
  });

export function changesFor(look: Look, voice: Voice, declined: readonly Correction[]): Changes {
  const isDeclined = (change: Correction): boolean => declined.some((other) => sameAsk(look, change, other));
  const course = courseFor(look);
  const all = stepsOn(look, course).map(({ fault, fixes }) => ({
    fault,
    fixes: fixes.filter(({ change }) => !isDeclined(change)),
  }));
  const open = all.filter(({ fixes }) => fixes.length > 0);
  const told = (steps: Step[]): Pick<Changes, "faults" | "weaknesses"> => ({
    faults: steps.map(({ fault }) => fault),
    weaknesses: wordFaults(look, steps, voice),
  });

  if (course === "start over") {
    const { gist, weakness, suggestion, leaving } = startOver(look);
    // The first weakness has named the clothes, so one comes up again only if changing it alone would help a lot.
    const comesOff = open.find(({ fault, fixes }) => fault.rule.evident && fixes[0]!.remedy === "remove");
    const helpsMost = open.find((step) => step !== comesOff && step.fixes[0]!.gain >= WORTH_A_STOPGAP);
    const steps = [comesOff ?? [], helpsMost ?? []].flat();
    const { faults, weaknesses } = told(steps);
    const stopgaps = steps.map((step) =>
      suggest(look, step.fault.cast.a, step.fixes[0]!, voice, {
        opening: step === helpsMost ? "Short of that, " : "",
        leaving: look.pieces,
      }),
    );
    return {
      firstChange: "all",
      gist,
      faults,
      leaving,
      weaknesses: [
        say(look, weakness, ...(steps.length > 0 ? [] : jokeOn(look, open[0]?.fault, voice))),
        ...weaknesses,
      ],
      suggestions: [suggestion, ...stopgaps],
    };
  }

  if (course.length === 0) {
    const [step] = open;
    const touch = step
      ? suggestOptionally(look, step.fault.cast.a, step.fixes[0]!, voice)
      : optionalTouch(look, voice, isDeclined);
    return { firstChange: null, ...told(open.slice(0, 1)), suggestions: [touch] };
  }

  const steps = (open.length > 0 ? open : all.slice(0, 1)).slice(0, MOST_POINTS);
  return {
    firstChange: steps[0]!.fault.cast.a.id,
    gist: gistOf(steps[0]!.fault),
    ...told(steps),
    suggestions: steps.map(({ fault: { cast }, fixes: [fix] }) =>
      fix
        ? suggest(look, cast.a, fix, voice, { leaving: steps.map(({ fault }) => fault.cast.a) })
        : makeDo(look, cast.a),
    ),
  };
}
