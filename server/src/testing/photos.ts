import { randomBytes } from "node:crypto";
import sharp from "sharp";

/** A small picture unlike any other, so that the server has not seen it before. */
export const uniquePhoto = (): Promise<Buffer> =>
  sharp(randomBytes(6 * 8 * 3), { raw: { width: 6, height: 8, channels: 3 } })
    .resize(96, 128)
    .jpeg()
    .toBuffer();
