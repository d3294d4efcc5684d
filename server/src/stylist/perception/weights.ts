import { createHash, randomUUID } from "node:crypto";
import { createReadStream, createWriteStream, existsSync } from "node:fs";
import { mkdir, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { SingleBar } from "cli-progress";

/** A byte range of a publisher's safetensors file, pinned by revision and checksum. */
export type Weights = {
  file: string;
  repository: string;
  revision: string;
  offset: number;
  size: number;
  sha256: string;
};

async function isIntact(path: string, { sha256 }: Weights): Promise<boolean> {
  if (!existsSync(path)) return false;
  const hash = createHash("sha256");
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest("hex") === sha256;
}

async function download({ repository, revision, offset, size }: Weights, hub: string, path: string): Promise<void> {
  const response = await fetch(`${hub}/${repository}/resolve/${revision}/model.safetensors`, {
    headers: { range: `bytes=${offset}-${offset + size - 1}` },
  });
  if (response.status !== 206 || !response.body) throw new Error(`${hub} answered ${response.status}`);
  const bar = new SingleBar({
    format: `${repository} {bar} {percentage}% of ${Math.round(size / 1e6)} MB`,
    noTTYOutput: true,
  });
  bar.start(size, 0);
  async function* counted(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
    for await (const chunk of chunks) {
      bar.increment(chunk.length);
      yield chunk;
    }
  }
  await pipeline(counted(response.body), createWriteStream(path)).finally(() => bar.stop());
}

/** Leaves a verified copy in `folder`. A download gets its name only once it is whole, so a broken one never counts. */
export async function ensureWeights(weights: Weights, folder: string, hub: string): Promise<void> {
  const path = join(folder, weights.file);
  if (await isIntact(path, weights)) return;
  const partial = `${path}.${randomUUID()}.part`;
  try {
    await mkdir(folder, { recursive: true });
    await download(weights, hub, partial);
    if (!(await isIntact(partial, weights))) throw new Error("its checksum is wrong");
    await rename(partial, path);
  } catch (cause) {
    await rm(partial, { force: true });
    throw new Error(
      `Could not download ${weights.repository} into ${folder}: ${(cause as Error).message}. ` +
        `Check the connection, or set MODELS_DIR to a folder that holds ${weights.file}.`,
      { cause },
    );
  }
}
