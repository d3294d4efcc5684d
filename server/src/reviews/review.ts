import { reviewSchema, scoresByCategory, totalScore, type Correction, type Review } from "@outfit-rating/contract";
import { ApiError } from "../http/errors";
import { reviewOutfit, type Brief } from "../stylist/advice/review";
import type { Observation } from "../stylist/observation";
import { BadCorrection } from "../stylist/outfit/correct";

/** An outfit as the server keeps it: what the models saw, and apart from that, what its wearer has said. */
export type OutfitRecord = { observation: Observation; corrections?: Correction[]; declined?: Correction[] };

/** A plan that belongs to another occasion is left out. */
export type Reading = Pick<Brief, "occasion" | "plan" | "voice">;

/** Every review that the server gives is made here. The total is ours, whatever the stylist says. */
export function reviewOf(
  { observation, corrections, declined }: OutfitRecord,
  { occasion, plan, voice }: Reading,
): Review {
  try {
    const review = reviewSchema.parse(reviewOutfit(observation, { occasion, plan, voice, corrections, declined }));
    return { ...review, totalScore: totalScore(scoresByCategory(review.categories)) };
  } catch (error) {
    throw error instanceof BadCorrection ? new ApiError(400, "invalid_request", error.message) : error;
  }
}
