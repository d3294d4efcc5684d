import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = resolve(fileURLToPath(new URL("../..", import.meta.url)));

const STOP_SIGNALS = /** @type {const} */ (["SIGINT", "SIGTERM"]);

/** @type {(path: string) => any} */
export const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), "utf8"));

/**
 * Runs Node in the root folder, with no shell, so that it works alike on every system.
 * @param {string[]} args
 * @param {NodeJS.WriteStream} output Where the child's standard output goes.
 * @returns {Promise<boolean>} Whether it succeeded.
 */
async function runNode(args, output = process.stdout) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: ["ignore", output, "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
  const stop = (/** @type {NodeJS.Signals} */ signal) => {
    child.kill(signal);
    process.kill(process.pid, signal);
  };
  for (const signal of STOP_SIGNALS) process.once(signal, stop);
  const [exitCode] = await once(child, "exit");
  for (const signal of STOP_SIGNALS) process.off(signal, stop);
  return exitCode === 0;
}

/**
 * Runs a step that the real command depends on. It prints to standard error only, and a failure ends this process.
 * @param {string} activity
 * @param {string[]} args
 * @returns {Promise<void>}
 */
export async function runSetupStep(activity, args) {
  console.error(`${activity}...`);
  if (await runNode(args, process.stderr)) return;
  console.error(`${activity} failed.`);
  process.exit(1);
}

/**
 * Runs every step, even after one fails, then names the failures and sets the exit code.
 * @param {Record<string, string[]>} steps Node's arguments, by title.
 * @returns {Promise<void>}
 */
export async function runInTurn(steps) {
  const failed = [];
  for (const [title, args] of Object.entries(steps)) {
    console.log(`\n== ${title}`);
    if (!(await runNode(args))) failed.push(title);
  }
  if (failed.length === 0) return;
  console.error(`\nFailed: ${failed.join("; ")}`);
  process.exitCode = 1;
}
