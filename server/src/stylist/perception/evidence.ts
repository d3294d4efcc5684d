import type { Figure } from "./figure";
import type { RunNetwork, Tensor } from "./networks";
import type { Picture } from "./picture";
import { cutTiles, frameTiles } from "./tiles";

/** The judge's inputs, by their names in its graph. */
export type Evidence = Record<"tiles" | "frames" | "patches" | "parts", Tensor> & { pixels: Tensor<Uint8Array> };

export async function gatherEvidence(run: RunNetwork, photo: Picture, figure: Figure): Promise<Evidence> {
  const frames = frameTiles(figure, photo);
  const { tokens: tiles } = await run<"tokens">("siglip2", { pixels: await cutTiles(photo, figure, frames) });
  const [left, top, across, down] = figure.map.region;
  // As shares of the parser's grid, which tells the judge what each of a tile's patches shows.
  const onGrid = frames.flatMap(([x, y, width, height]) => [
    (x - left) / across,
    (y - top) / down,
    width / across,
    height / down,
  ]);
  return {
    tiles,
    frames: { data: Float32Array.from(onGrid), dims: [frames.length, 4] },
    patches: figure.tokens,
    parts: figure.map.probabilities,
    pixels: figure.pixels,
  };
}
