import type { SeasonEstimate } from "@outfit-rating/contract";
import type { Observation } from "./observation";

/** The part of the stylist that needs the models. Both calls reject with a `PhotoRefusal` for a photo they cannot use. */
export type Stylist = {
  observe(photo: Buffer): Promise<Observation>;
  estimateSeason(selfie: Buffer): Promise<SeasonEstimate>;
};
