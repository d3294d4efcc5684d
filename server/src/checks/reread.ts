import { PLAN_OCCASIONS, type EstimateRequest, type Review } from "@outfit-rating/contract";
import type { Asker } from "../reviews/observe";
import { reviewOf } from "../reviews/review";
import type { Services } from "../services";
import { findCheck } from "./lookup";
import { outfitOf } from "./outfit";

/** A check's outfit reviewed for another occasion, plan or voice, or with `changes` made. The check stays as it is. */
export async function rereadCheck(
  services: Services,
  asker: Asker,
  id: string,
  request: Partial<EstimateRequest>,
): Promise<Review> {
  const { check } = await findCheck(services.db, asker.userId, id);
  const outfit = await outfitOf(services, asker, check);
  const { plan, occasion = plan && PLAN_OCCASIONS[plan], voice = check.review.voice, changes = [] } = request;
  const outing = occasion ? { occasion, plan } : check.review;
  return reviewOf({ ...outfit, corrections: [...outfit.corrections, ...changes] }, { ...outing, voice });
}
