import type { Box } from "@outfit-rating/contract";
import type { RunNetwork, Tensor } from "./networks";
import { cutOut, type Picture, type Size } from "./picture";

/** A quick look at the whole photo finds the wearer; a closer one tells their clothes apart. In 14-pixel patches. */
export const VIEW_SIZES = {
  wide: { width: 14 * 16, height: 14 * 18 },
  close: { width: 14 * 16, height: 14 * 30 },
} satisfies Record<string, Size>;

export type View = keyof typeof VIEW_SIZES;

export type Encoded = { picture: Picture; pixels: Tensor<Uint8Array>; tokens: Tensor };

export async function encodeView(run: RunNetwork, photo: Picture, region: Box, view: View): Promise<Encoded> {
  const picture = await cutOut(photo, region, VIEW_SIZES[view]);
  const pixels = { data: picture.data, dims: [1, picture.height, picture.width, 3] };
  const { tokens } = await run<"tokens">("dinov2", { pixels });
  return { picture, pixels, tokens };
}
