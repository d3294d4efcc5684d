import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { INSTALLED, installPackages } from "./install.mjs";
import { ROOT } from "./run.mjs";

/**
 * Gives a line for each file under `path`, tests aside, with its size and modification time.
 * @param {string} path
 * @returns {string[]}
 */
function describeFiles(path) {
  const stats = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return [`${path} ${stats?.size} ${stats?.mtimeMs}`];
  return readdirSync(join(ROOT, path))
    .filter((name) => !name.includes(".test."))
    .flatMap((name) => describeFiles(`${path}/${name}`));
}

/**
 * Installs the packages and calls `build`, unless `output` was last built, to the end, from the same files and settings.
 * @param {{ output: string, sources: string[], settings?: string[] }} target Paths are from the root.
 * @param {(folder: string) => Promise<unknown>} build
 * @returns {Promise<void>}
 */
export async function buildIfStale({ output, sources, settings = [] }, build) {
  const inputs = ["package.json", "package-lock.json", INSTALLED, ...sources];
  const describeInputs = () => [...settings, ...inputs.flatMap(describeFiles)].sort().join("\n");
  const folder = join(ROOT, output);
  const stamp = `${folder}.inputs`;
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, "utf8") === describeInputs()) return;

  await installPackages();
  const builtFrom = describeInputs();
  for (const path of [stamp, folder]) rmSync(path, { recursive: true, force: true });
  await build(folder);
  writeFileSync(stamp, builtFrom);
}
