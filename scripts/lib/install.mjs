import { existsSync } from "node:fs";
import { join } from "node:path";
import { readJson, ROOT, runSetupStep } from "./run.mjs";
import { requireSupportedSystem } from "./system.mjs";

/** npm writes this last, so it is missing after an install that was cut short. */
export const INSTALLED = "node_modules/.package-lock.json";

/** @returns {boolean} */
function matchesLock() {
  if (!existsSync(join(ROOT, INSTALLED))) return false;
  const installed = readJson(INSTALLED).packages;
  return Object.entries(readJson("package-lock.json").packages).every(
    ([path, { version, optional }]) => path === "" || optional || installed[path]?.version === version,
  );
}

/**
 * Brings node_modules in line with the lock file, if it is not.
 * @returns {Promise<void>}
 */
export async function installPackages() {
  requireSupportedSystem();
  if (matchesLock()) return;
  const npm = process.env.npm_execpath;
  if (!npm) throw new Error("Packages are missing. Run this through its npm script, or run `npm ci` first.");
  await runSetupStep("Installing packages", [
    npm,
    "install",
    "--no-save",
    // No package here needs its install script.
    "--ignore-scripts",
    // The npm that started this script passes its own options down.
    ...[`--prefix=${ROOT}`, "--include=dev", "--no-global", "--no-dry-run", "--loglevel=error"],
  ]);
}
