import {
  CATEGORY_WEIGHTS,
  OCCASIONS,
  scoresByCategory,
  weightedSum,
  type Correction,
  type Occasion,
  type Review,
} from "@outfit-rating/contract";
import { checks, type CheckRow } from "../db/schema";
import { ApiError } from "../http/errors";
import { PhotoRefusal } from "../photos/refusal";
import { observePhoto, type Asker } from "../reviews/observe";
import type { OutfitRecord } from "../reviews/review";
import type { Services } from "../services";
import { observationSchema, type Marks, type Observation } from "../stylist/observation";
import { BadCorrection, correct } from "../stylist/outfit/correct";
import { settle } from "../stylist/outfit/settle";
import { isCheck } from "./lookup";

/** The marks that give a review's own scores, and its total for each other occasion. */
export function marksBehind({ occasion, categories, occasionTotals }: Review): Marks {
  const { occasion: own, ...marks } = scoresByCategory(categories);
  const rest = weightedSum({ ...marks, occasion: 0 });
  const suitFor = (other: Occasion): number =>
    Math.min(Math.max(Math.round((100 * (occasionTotals[other] - rest)) / CATEGORY_WEIGHTS.occasion), 0), 100);
  const suits = OCCASIONS.map((each) => [each, each === occasion ? own : suitFor(each)]);
  return { ...marks, suits: Object.fromEntries(suits) };
}

/** A check stored without an Observation gets its pieces from a new look, and keeps the marks that it was given. */
async function lookAgain(services: Services, asker: Asker, check: CheckRow): Promise<Observation> {
  const seen = await observePhoto(services, asker, check.photoId).catch((error: unknown) => {
    if (!(error instanceof PhotoRefusal)) throw error;
    throw new ApiError(422, error.code, "The stylist can't make out this older photo, so its review stays as it is.");
  });
  const observation = { ...seen, models: `${seen.models} with earlier marks`, marks: marksBehind(check.review) };
  await services.db.update(checks).set({ observation }).where(isCheck(check.userId, check.id));
  return observation;
}

/** The outfit that a check's own reviews are made from. */
export async function outfitOf(services: Services, asker: Asker, check: CheckRow): Promise<Required<OutfitRecord>> {
  const observation = observationSchema.safeParse(check.observation).data ?? (await lookAgain(services, asker, check));
  return { observation, corrections: check.corrections, declined: check.declined };
}

/** Other models may see other pieces, and then a correction can have nothing left to correct. */
function stillApplying(observation: Observation, corrections: Correction[]): Correction[] {
  let outfit = settle(observation);
  return corrections.filter((correction) => {
    try {
      outfit = correct(outfit, [correction]);
      return true;
    } catch (error) {
      if (error instanceof BadCorrection) return false;
      throw error;
    }
  });
}

/** A check's outfit as the current models see it, so that its scores can stand beside a new photo's. */
export async function comparableOutfitOf(services: Services, asker: Asker, check: CheckRow): Promise<OutfitRecord> {
  const own = observationSchema.safeParse(check.observation).data;
  const observation =
    own?.models === services.stylist.models ? own : await observePhoto(services, asker, check.photoId);
  return { observation, corrections: stillApplying(observation, check.corrections), declined: check.declined };
}
