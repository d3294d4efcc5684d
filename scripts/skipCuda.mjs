// On Linux x64, onnxruntime-node's postinstall downloads CUDA libraries unless their files exist, and fails the install
// if it cannot. The stylist runs on the CPU, and a package cannot pass settings to a dependency's script. So this
// preinstall, which npm runs first, leaves empty files in their place. ONNXRUNTIME_NODE_INSTALL=cuda12 overwrites them.
import { appendFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

const require = createRequire(import.meta.url);
const platform = `${process.platform}/${process.arch}`;

// A clone has .npmrc for this.
const isInstalledPackage = import.meta.url.includes("/node_modules/");

if (isInstalledPackage) {
  const metadata = require.resolve("onnxruntime-node/script/install-metadata.js");
  for (const file of Object.keys(require(metadata).manifests[`${platform}:cuda12`] ?? {})) {
    appendFileSync(join(metadata, "../../bin/napi-v6", platform, file), "");
  }
}
