// This runs before any package is installed, and on old versions of Node, so it imports neither a library nor new APIs.
import { existsSync, readFileSync } from "node:fs";

/** The systems that onnxruntime-node has binaries for. */
const PLATFORMS = ["linux x64", "linux arm64", "darwin arm64", "win32 x64", "win32 arm64"];
const LOADED_LIBRARIES = "/proc/self/maps";

/** @typedef {{ version: string, requiresModules: boolean, platform: string, musl: boolean }} System */

/** @returns {System} */
const thisSystem = () => ({
  version: process.version,
  // Some of the server's libraries `require` ES modules.
  requiresModules: "require_module" in process.features && process.features.require_module === true,
  platform: `${process.platform} ${process.arch}`,
  musl: existsSync(LOADED_LIBRARIES) && readFileSync(LOADED_LIBRARIES, "utf8").includes("/ld-musl-"),
});

/**
 * Says what `system` lacks, if anything.
 * @param {System} system
 * @returns {string | undefined}
 */
export function unmetNeed({ version, requiresModules, platform, musl }) {
  if (!requiresModules) return `Node 20.19 or a later 20, or 22.12 or later. This is Node ${version}.`;
  if (platform === "darwin x64")
    return "a Mac with Apple silicon, and the arm64 build of Node. The models cannot run on Intel or under Rosetta.";
  if (!PLATFORMS.includes(platform))
    return `Linux or Windows on x64 or arm64, or a Mac with Apple silicon. This is ${platform}.`;
  if (musl) return "a Linux with glibc, such as Debian. The models cannot run on musl, which Alpine uses.";
  return undefined;
}

/**
 * Ends the process, saying why, on a system that cannot run the product.
 * @returns {void}
 */
export function requireSupportedSystem() {
  const need = unmetNeed(thisSystem());
  if (!need) return;
  console.error(`Outfit Rating needs ${need}`);
  process.exit(1);
}
