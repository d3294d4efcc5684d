import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./run.mjs";

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!statSync(join(ROOT, path)).isDirectory()) return [path];
  return readdirSync(join(ROOT, path))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/**
 * Calls `build` unless `output` was last built, to the end, from the same contents and settings.
 * @param {{ output: string, sources: string[], settings?: unknown }} target Paths are from the root.
 * @param {(folder: string) => Promise<unknown>} build
 * @returns {Promise<void>}
 */
export async function buildIfStale({ output, sources, settings }, build) {
  const hash = createHash("sha256").update(JSON.stringify([settings]));
  for (const file of sources.flatMap(filesUnder)) hash.update(`\0${file}\0`).update(readFileSync(join(ROOT, file)));
  const fingerprint = hash.digest("hex");

  const folder = join(ROOT, output);
  const stamp = `${folder}.sha256`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, "utf8") === fingerprint) return;
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, fingerprint);
}
