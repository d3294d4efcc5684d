import type { SeasonEstimate } from "@outfit-rating/contract";
import type { Observation } from "./observation";

/** The part of the stylist that needs the models. Both calls reject with a `PhotoRefusal` for a photo they cannot use. */
export type Stylist = {
  /** The digest that its Observations carry. Scores made by different models cannot be compared. */
  models: string;
  observe(photo: Buffer): Promise<Observation>;
  estimateSeason(selfie: Buffer): Promise<SeasonEstimate>;
};
