// Builds what the package ships. npm runs this before it packs a tarball or installs from a git URL.
import { ROOT } from "./lib/run.mjs";
import { buildPackage } from "./lib/targets.mjs";

const { npm_command = "", npm_config_cache, npm_config_global, npm_config_local_prefix } = process.env;

// npm also runs it after installing a clone's own packages, where nothing needs building yet.
const isCloneSetup = ["ci", "install"].includes(npm_command) && npm_config_local_prefix === ROOT;

// npm clones a git URL into its cache and passes -g on to that clone's setup, which overwrites the install under way.
if (isCloneSetup && npm_config_global && npm_config_cache && ROOT.startsWith(npm_config_cache)) {
  console.error("npm cannot build a git URL for a global install. Run `npm pack URL`, then `npm install -g ./FILE`.");
  process.exit(1);
}

if (!isCloneSetup || npm_config_global) await buildPackage();
