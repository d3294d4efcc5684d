/// <reference path="../../db/fs-native-extensions.d.ts" />
import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";
import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { pipeline } from "node:stream/promises";
import envPaths from "env-paths";

/** A byte range of a publisher's safetensors file, pinned by revision and checksum. */
export type Weights = {
  file: string;
  repository: string;
  revision: string;
  offset: number;
  size: number;
  sha256: string;
};

async function hasChecksum(path: string, sha256: string): Promise<boolean> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path, { highWaterMark: 1 << 20 }), hash);
  return hash.digest("hex") === sha256;
}

/** Notes which state of a file was verified. It is in the user's cache, since the file's own folder may be read-only. */
function receiptFor(path: string): string {
  const name = createHash("sha256").update(path).digest("hex");
  return join(envPaths("outfit-rating", { suffix: "" }).cache, "verified", name);
}

async function stateOf(path: string, { sha256 }: Weights): Promise<string> {
  const { size, mtimeMs } = await stat(path);
  return `${sha256} ${size} ${mtimeMs}`;
}

/** With nowhere to keep a receipt, the next start only has to hash the file again. */
async function keepReceipt(path: string, state: string): Promise<void> {
  const receipt = receiptFor(path);
  await mkdir(dirname(receipt), { recursive: true })
    .then(() => writeFile(receipt, state))
    .catch(() => {});
}

async function isIntact(path: string, weights: Weights): Promise<boolean> {
  if (!existsSync(path)) return false;
  const state = await stateOf(path, weights);
  if (state === (await readFile(receiptFor(path), "utf8").catch(() => ""))) return true;
  if (!(await hasChecksum(path, weights.sha256))) return false;
  await keepReceipt(path, state);
  return true;
}

/** A download gets its name only once it is whole and verified. Until then it is a .part file, which the next resumes. */
async function fetchWeights(weights: Weights, path: string, hub: string): Promise<void> {
  const { downloadRange } = await import("./download");
  const { file, repository, revision, offset, size, sha256 } = weights;
  const partial = `${path}.${sha256.slice(0, 8)}.part`;
  const url = `${hub}/${repository}/resolve/${revision}/model.safetensors`;
  await downloadRange({ url, offset, size, label: repository }, partial);

  const isWhole = await hasChecksum(partial, sha256);
  if (isWhole) await rename(partial, path);
  for (const name of await readdir(dirname(path)))
    if (name.startsWith(`${file}.`) && name.endsWith(".part")) await rm(join(dirname(path), name));
  if (!isWhole) throw new Error("its checksum is wrong");
  await keepReceipt(path, await stateOf(path, weights));
}

/** Processes that share a folder take turns. The system holds the lock, so it ends with its process. */
async function inTurn(folder: string, work: () => Promise<void>): Promise<void> {
  const { waitForLock } = await import("fs-native-extensions");
  await mkdir(folder, { recursive: true });
  const lock = await open(join(folder, "download.lock"), "a");
  await waitForLock(lock.fd)
    .then(work)
    .finally(() => lock.close());
}

/** Leaves a verified copy in `folder`. A file is hashed once, and again only if its size or modification time changes. */
export async function ensureWeights(weights: Weights, folder: string, hub: string): Promise<void> {
  const path = resolve(folder, weights.file);
  if (await isIntact(path, weights)) return;
  try {
    await inTurn(folder, async () => {
      if (!(await isIntact(path, weights))) await fetchWeights(weights, path, hub);
    });
  } catch (cause) {
    throw new Error(
      `${path} is ${existsSync(path) ? "damaged" : "missing"}, and downloading it from ${hub} failed: ` +
        `${(cause as Error).message}.\nRun this again to resume. Behind a proxy, set HTTPS_PROXY. ` +
        "MODELS_DIR must name a folder that can be written to, or that holds a good copy.",
      { cause },
    );
  }
}
