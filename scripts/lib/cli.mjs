import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { readJson, ROOT } from "./run.mjs";
import { buildCli } from "./targets.mjs";

/**
 * Becomes `outfit-rating WORDS...` plus this script's own arguments. It stays in this process, which gets the signals.
 * @param {string[]} words
 * @returns {Promise<void>}
 */
export async function becomeCli(...words) {
  await buildCli();
  process.argv.splice(2, 0, ...words);
  await import(pathToFileURL(join(ROOT, readJson("package.json").bin["outfit-rating"])).href);
}
