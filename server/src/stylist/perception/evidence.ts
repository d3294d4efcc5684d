import type { Sighting } from "./figure";
import type { RunNetwork, Tensor } from "./networks";
import type { Picture } from "./picture";
import { encodeTiles, isolateOutfit } from "./tiles";

/** The judge's inputs, by their names in its graph. */
export type Evidence = Record<"tiles" | "scene" | "patches" | "parts", Tensor>;

export async function gatherEvidence(run: RunNetwork, photo: Picture, { wide, close }: Sighting): Promise<Evidence> {
  const width = wide.tokens.dims[1]!;
  return {
    tiles: await encodeTiles(run, await isolateOutfit(photo, close)),
    scene: { data: wide.tokens.data.slice(0, width), dims: [width] },
    patches: close.tokens,
    parts: close.map.probabilities,
  };
}
