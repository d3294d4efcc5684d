import { spawnSync } from "node:child_process";
import { expect, test } from "vitest";
import { PACKAGE_ROOT } from "../paths";
import { CLI } from "../testing/serverProcess";
import { VERSION } from "../version";

test.each([
  [["--version"], 0, VERSION],
  [["serve", "--help"], 0, "--demo"],
  [["serve", "--dmeo"], 2, "Did you mean --demo?"],
  [["rate", "photo.jpg", "--occasion", "work", "--plan", "Coffee"], 2, "goes with --occasion date"],
  [[], 2, "Usage: outfit-rating"],
  [["serve"], 1, "AUTH_SECRET is missing"],
])("%j exits with %i", (args, exitCode, words) => {
  const [node, ...start] = CLI;
  const { status, stdout, stderr } = spawnSync(node, [...start, ...args], { cwd: PACKAGE_ROOT, env: {} });
  expect([status, `${stdout}${stderr}`]).toEqual([exitCode, expect.stringContaining(words)]);
});

test.each([[["serve", "--demo"]], [["rate", "photo.jpg"]]])("%j names a bad thread count", (args) => {
  const [node, ...start] = CLI;
  const env = { STYLIST_THREADS: "many" };
  const { status, stderr } = spawnSync(node, [...start, ...args], { cwd: PACKAGE_ROOT, env });
  expect([status, `${stderr}`]).toEqual([1, expect.stringContaining("STYLIST_THREADS: ")]);
});
