import { fork } from "node:child_process";
import { once } from "node:events";
import { crc32, deflateSync } from "node:zlib";
import { PHOTO_LONG_EDGE } from "@outfit-rating/contract";
import { hasPlainInks, isHeic, pixelsThatFit, type InspectedPhoto } from "./inspect";
import { tooManyPixels } from "./refusal";

export type ShrinkJob = Record<"isHeic" | "hasPlainInks", boolean> &
  Record<"longEdge" | "mostTilePixels", number> & { bytes: Buffer };
export type ShrinkResult = { small: Buffer | null } | { failure: string };

const COPIES_OF_A_TILE = 3;
const PNG_HEADER_BYTES = 33;
const TIMEOUT_MS = 120_000;

/** sharp can convert pixels into a profile, but cannot be told that they are in one. A PNG's iCCP chunk can. */
function withProfile(png: Buffer, icc: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.from("iCCPicc\0\0"), deflateSync(icc)]);
  const [length, checksum] = [Buffer.alloc(4), Buffer.alloc(4)];
  length.writeUInt32BE(chunk.length - "iCCP".length);
  checksum.writeUInt32BE(crc32(chunk));
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), length, chunk, checksum, png.subarray(PNG_HEADER_BYTES)]);
}

async function runApart(job: ShrinkJob): Promise<Buffer | null> {
  const child = fork(new URL("shrink.process.mjs", import.meta.url), {
    execArgv: [],
    serialization: "advanced",
    stdio: "ignore",
    timeout: TIMEOUT_MS,
  });
  let result = { failure: "The decoder ran out of memory or time" } as ShrinkResult;
  // A send that fails means that the process has ended, which is reported below.
  child.once("message", (message: ShrinkResult) => (result = message)).send(job, () => {});
  await once(child, "close");
  if ("failure" in result) throw new Error(result.failure);
  return result.small;
}

/** Shrinks a photo, without loss, in a process of its own: neither malloc nor WebAssembly gives memory back sooner. */
export async function shrinkApart({ bytes, header }: InspectedPhoto): Promise<Buffer> {
  const mostTilePixels = pixelsThatFit(header, COPIES_OF_A_TILE);
  const kind = { isHeic: isHeic(header), hasPlainInks: hasPlainInks(header) };
  const small = await runApart({ ...kind, bytes, longEdge: PHOTO_LONG_EDGE, mostTilePixels });
  if (!small) throw tooManyPixels(mostTilePixels);
  // iPhones and Samsungs write Display P3, which would look dull if read as sRGB.
  return kind.isHeic && header.icc ? withProfile(small, header.icc) : small;
}
