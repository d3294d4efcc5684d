import { once } from "node:events";
import { join } from "node:path";
import { Worker } from "node:worker_threads";
import { crc32, deflateSync } from "node:zlib";
import { PHOTO_LONG_EDGE } from "@outfit-rating/contract";
import sharp from "sharp";
import { PACKAGE_ROOT } from "../paths";
import { pixelsThatFit, type InspectedPhoto } from "./inspect";
import { tooManyPixels } from "./refusal";

const COPIES_OF_A_TILE = 3;
const PNG_HEADER_BYTES = 33;

/** sharp can convert pixels into a profile, but cannot be told that they are in one. A PNG's iCCP chunk can. */
function withProfile(png: Buffer, icc: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.from("iCCPicc\0\0"), deflateSync(icc)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(chunk.length - "iCCP".length);
  checksum.writeUInt32BE(crc32(chunk));
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), length, chunk, checksum, png.subarray(PNG_HEADER_BYTES)]);
}

/** Gives a small, upright PNG. Each photo gets its own thread, since WebAssembly blocks and never returns memory. */
export async function heicToPng({ bytes, header }: InspectedPhoto): Promise<Buffer> {
  const mostTilePixels = pixelsThatFit(header, COPIES_OF_A_TILE);
  const worker = new Worker(join(PACKAGE_ROOT, "server/src/photos/heic.worker.mjs"), {
    workerData: { bytes, longEdge: PHOTO_LONG_EDGE, mostTilePixels },
    execArgv: [],
  });
  const [pixels] = await once(worker, "message").finally(() => worker.terminate());
  if (!pixels) throw tooManyPixels(mostTilePixels);
  const { data, width, height } = pixels;
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .png({ compressionLevel: 0 })
    .toBuffer();
  // iPhones and Samsungs write Display P3, which would look dull if read as sRGB.
  return header.icc ? withProfile(png, header.icc) : png;
}
