import { NO_OUTFIT_MESSAGE, OCCASIONS, type CategoryScores, type SeasonEstimate } from "@outfit-rating/contract";
import { PhotoRefusal } from "../photos/refusal";
import type { Observation } from "../stylist/observation";
import type { Stylist } from "../stylist/stylist";
import { blazerAndJeans } from "../stylist/testing/samples";

/** A result, an error to throw, or a function that gives either when it likes. */
type Step<Result> = Result | Error | (() => Promise<Result>);

const BEST_COLORS = {
  "#f3e9d2": "Cream",
  "#c19a6b": "Camel",
  "#954535": "Chestnut",
  "#5a3825": "Chocolate",
  "#d9432f": "Tomato red",
  "#b7410e": "Rust",
  "#e07b28": "Pumpkin",
  "#d4a017": "Mustard",
  "#8a9a5b": "Moss",
  "#6b6b2a": "Olive",
  "#2e5234": "Forest green",
  "#1f7a7a": "Teal",
};
const AVOID_COLORS = {
  "#ffffff": "Pure white",
  "#f9e1ee": "Icy pink",
  "#d6248f": "Fuchsia",
  "#bfaee0": "Lavender",
  "#7c8ea3": "Blue gray",
  "#2a4bc4": "Royal blue",
};

export const SAMPLE_SEASON: SeasonEstimate = {
  season: "True Autumn",
  undertone: "warm",
  summary: "You are probably a True Autumn. This is an estimate, and other light can shift it.",
  bestHex: Object.keys(BEST_COLORS),
  avoidHex: Object.keys(AVOID_COLORS),
  colorNames: { ...BEST_COLORS, ...AVOID_COLORS },
};

export const noOutfit = (): PhotoRefusal => new PhotoRefusal("no_outfit", NO_OUTFIT_MESSAGE);

/** An outfit with these scores for every occasion. One number sets all four categories, and so the total. */
export function scoring(scores: number | CategoryScores): Observation {
  const { occasion, ...marks } =
    typeof scores === "number" ? { fit: scores, color: scores, occasion: scores, accessories: scores } : scores;
  const suits = Object.fromEntries(OCCASIONS.map((name) => [name, occasion])) as Observation["marks"]["suits"];
  return { ...blazerAndJeans, marks: { ...marks, suits } };
}

/** A step that keeps the stylist busy until the test calls `finish`. */
export function heldStep(): { step: Step<Observation>; started: Promise<void>; finish(): void } {
  let start: () => void;
  let finish = (): void => {};
  const started = new Promise<void>((resolve) => (start = resolve));
  const finished = new Promise<void>((resolve) => (finish = resolve));
  const step = (): Promise<Observation> => {
    start();
    return finished.then(() => blazerAndJeans);
  };
  return { step, started, finish };
}

async function play<Result>(step: Step<Result>): Promise<Result> {
  if (step instanceof Error) throw step;
  return step instanceof Function ? step() : step;
}

/** Stands in for the models. It plays the steps that it is given, in order, and then sees the same sample each time. */
export class ScriptedStylist implements Stylist {
  looks = 0;
  /** Change it to act as if the models had been retrained. */
  models = blazerAndJeans.models;
  private outfits: Step<Observation>[] = [];
  private seasons: Step<SeasonEstimate>[] = [];

  nextOutfits(...steps: Step<Observation>[]): void {
    this.outfits = steps;
  }

  nextSeasons(...steps: Step<SeasonEstimate>[]): void {
    this.seasons = steps;
  }

  async observe(): Promise<Observation> {
    this.looks += 1;
    return { ...(await play(this.outfits.shift() ?? blazerAndJeans)), models: this.models };
  }

  estimateSeason(): Promise<SeasonEstimate> {
    return play(this.seasons.shift() ?? SAMPLE_SEASON);
  }
}
