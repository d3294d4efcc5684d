// Builds what the package ships. npm runs this before it packs a tarball or installs from a git URL.
import { ROOT } from "./lib/run.mjs";

const { npm_command = "", npm_config_global, npm_config_local_prefix, _PACOTE_NO_PREPARE_ } = process.env;

// npm also runs it after installing a clone's own packages, where nothing needs building yet.
const isCloneSetup = ["ci", "install"].includes(npm_command) && npm_config_local_prefix === ROOT;

// npm passes -g on to the setup of its temporary clone, which then overwrites the install that is under way.
if (isCloneSetup && npm_config_global && _PACOTE_NO_PREPARE_) {
  console.error("npm cannot build a git URL for a global install. Run `npm pack URL`, then `npm install -g ./FILE`.");
  process.exit(1);
}

if (!isCloneSetup || npm_config_global) await import("./build.mjs");
