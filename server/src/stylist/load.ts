import { MODELS_DIGEST } from "./perception/judgement";
import { measureComplexion } from "./perception/measureComplexion";
import { openNetworks } from "./perception/networks";
import { observe } from "./perception/observe";
import { estimateSeason } from "./season/estimate";
import type { Stylist } from "./stylist";

/** Downloads any missing weights first, and rejects if they cannot be had. */
export async function loadStylist(): Promise<Stylist> {
  const run = await openNetworks();
  return {
    models: MODELS_DIGEST,
    observe: (photo) => observe(run, photo),
    estimateSeason: async (selfie) => estimateSeason(await measureComplexion(run, selfie)),
  };
}
