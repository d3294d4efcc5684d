import type { Figure } from "./figure";
import type { RunNetwork, Tensor } from "./networks";
import type { Picture } from "./picture";
import { encodeTiles, isolateOutfit } from "./tiles";

/** The judge's inputs, by their names in its graph. */
export type Evidence = Record<"tiles" | "patches" | "parts", Tensor>;

export async function gatherEvidence(run: RunNetwork, photo: Picture, figure: Figure): Promise<Evidence> {
  return {
    tiles: await encodeTiles(run, await isolateOutfit(photo, figure)),
    patches: figure.tokens,
    parts: figure.map.probabilities,
  };
}
