// Builds what the package ships. npm runs this before it packs a tarball or installs from a git URL.
import { lstatSync, mkdirSync, unlinkSync } from "node:fs";
import { join } from "node:path";
import { ROOT } from "./lib/run.mjs";

const { npm_command = "", npm_config_global, npm_config_global_prefix = "", npm_config_local_prefix } = process.env;

// npm also runs it after installing a clone's own packages, where nothing needs building yet.
const isCloneSetup = ["ci", "install"].includes(npm_command) && npm_config_local_prefix === ROOT;

/**
 * `npm install -g GIT_URL` passes -g on to the setup of its temporary clone, which replaces the empty folder
 * that awaits the package with a link to that clone. npm then deletes the clone, and the install fails.
 */
function undoLinkToClone() {
  const lib = process.platform === "win32" ? "" : "lib";
  const folder = join(npm_config_global_prefix, lib, "node_modules/outfit-rating");
  if (!lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(folder);
  mkdirSync(folder);
}

if (isCloneSetup && npm_config_global && process.env._PACOTE_NO_PREPARE_) undoLinkToClone();
else if (!isCloneSetup || npm_config_global) await import("./build.mjs");
